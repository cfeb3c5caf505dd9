const MAX_CREST_LENGTH = 3;

function splitWords(name) {
  return name.split(/[\s/&,.()'"+–-]+/).filter(Boolean);
}

// Array.from splits by code point, so an emoji or an astral letter is not cut in half.
function getPrefix(text, length) {
  return Array.from(text).slice(0, length).join('').toUpperCase();
}

/** Returns a crest's text: "Harbor 17U" is H17, "Harbor Beach" is HB and "Eastlake" is EAS. */
export function getTeamInitials(name) {
  const words = splitWords(name);
  const nameWords = words.filter(word => !/\d/.test(word));
  const ageGroup = name.match(/(?:^|\D)(\d{1,2})(?!\d)/)?.[1];
  if (nameWords.length > 0 && ageGroup) {
    return getPrefix(nameWords[0], 1) + ageGroup;
  }
  if (nameWords.length > 1) {
    return getPrefix(nameWords.map(word => getPrefix(word, 1)).join(''), MAX_CREST_LENGTH);
  }
  return getPrefix(nameWords[0] ?? words[0] ?? '', MAX_CREST_LENGTH);
}

/** Returns the first letters of the first and last word of a person's `name`. */
export function getPersonInitials(name) {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return getPrefix(firstWord, 1) + getPrefix(otherWords.at(-1) ?? '', 1);
}
