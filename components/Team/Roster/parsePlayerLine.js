const POSITION_ALIASES = {
  S: ['s', 'set', 'setter'],
  OH: ['oh', 'outside', 'outside hitter', 'ls', 'left side', 'power'],
  OPP: [
    'opp',
    'op',
    'oppo',
    'opposite',
    'opposite hitter',
    'rs',
    'right side',
    'right side hitter',
  ],
  MB: ['mb', 'mh', 'middle', 'middle blocker', 'middle hitter'],
  L: ['l', 'lib', 'libero'],
  DS: ['ds', 'defensive specialist'],
  other: ['other', 'utility', 'util'],
};
const MAX_POSITION_WORD_COUNT = 3;

// Details that rosters often carry and that could be mistaken for a jersey or a name.
const IGNORED_DETAILS = [
  /[^\s,;|]{1,64}@[^\s,;|]+/g, // email address
  /(\+\d{1,3} ?)?\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}/g, // phone number
  /\b\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}\b/g, // date
  /\b[4-7] ?['’′] ?(\d{1,2}(''|["”″])*)?|\b[4-7]-\d{1,2}\b|\b\d{3} ?cm\b/g, // height
  /\b(class of )?(19|20)\d\d([/–-]\d{2,4})?\b/gi, // year or season
  /\b\d{1,2}th( grade)?\b|\bgrade \d{1,2}\b/gi, // grade
  /[\u2190-\u2bff\ufe0f\u200d]|[\ud83c-\ud83e][\udc00-\udfff]/g, // emoji and symbols
];
const SCHOOL_CLASS = /^(fr|so|jr|sr|freshman|sophomore|junior|senior|c|captain)\.?$/i;
const MARKED_NUMBER = /(?:#|№|\b(?:no|nr|number|jersey)\b[.:]?) ?\d+\b/gi;
const BARE_NUMBER = /\b\d+\b\.?/g;
// In running text, these are more likely a last initial or a surname than a position.
const NAME_LIKE_ALIAS = /^([A-Z]\.|Oh|Power)$/;

/** Returns the position that `text` names, the first of several such as "OH/DS", or undefined. */
export function parsePosition(text) {
  const alias = text
    .split(/[/,]/)[0]
    .toLowerCase()
    .replace(/[.\s-]+/g, ' ')
    .trim();
  return Object.keys(POSITION_ALIASES).find(position => POSITION_ALIASES[position].includes(alias));
}

/** Splits a spreadsheet, CSV or table row at the first kind of delimiter that it contains. */
export function splitCells(line) {
  const delimiter = ['\t', '|', ';', ','].find(candidate => line.includes(candidate)) ?? ',';
  const unquotedDelimiter = new RegExp(`[${delimiter}](?=(?:[^"]*"[^"]*")*[^"]*$)`);
  const hasQuotedCell = new RegExp(`(^|[${delimiter}]) *"`).test(line);
  return line.split(hasQuotedCell ? unquotedDelimiter : delimiter).map(cell =>
    cell
      .trim()
      .replace(/^"(.*)"$/, '$1')
      .replace(/""/g, '"'),
  );
}

/** Collapses white space and turns "Okafor, Riley" into "Riley Okafor". */
export function normalizeName(name) {
  return name
    .replace(/,\s*(jr|sr|ii|iii)\b/i, ' $1')
    .replace(/^([^,]+),([^,]+)$/, '$2 $1')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Separates a position at either end of `text` from the name. */
function splitPosition(text) {
  const words = text.split(' ');
  if (words.length > 2 && /^[A-Z/]+$/.test(words[0]) && parsePosition(words[0])) {
    return {name: words.slice(1).join(' '), position: parsePosition(words[0])};
  }
  for (
    let wordCount = Math.min(MAX_POSITION_WORD_COUNT, words.length - 1);
    wordCount > 0;
    wordCount--
  ) {
    const suffix = words.slice(-wordCount).join(' ');
    const isLastInitial = suffix.length === 1 && words.length === 2;
    const position = parsePosition(suffix);
    if (position && !isLastInitial && !NAME_LIKE_ALIAS.test(suffix)) {
      return {name: words.slice(0, -wordCount).join(' '), position};
    }
  }
  return {name: text};
}

function splitPhrases(line) {
  // One comma between two words, with none around the number, is "Last, First" and not a CSV row.
  const isReversedName = /^[^,\t|;]*[^\d\s,], *[^\d\s,][^,\t|;]*$/.test(line);
  const cells = splitCells(line);
  const hasOneNameCell = isReversedName && !parsePosition(cells.at(-1));
  return (hasOneNameCell ? [line] : cells)
    .flatMap(cell =>
      cell
        .replace(MARKED_NUMBER, '|')
        .replace(BARE_NUMBER, '|')
        .split(/-?[|():–—]-?|(?:^|\s)-|-(?:\s|$)/),
    )
    .map(phrase => phrase.replace(/\s+/g, ' ').trim())
    .filter(phrase => /[^\s.,#*"'/-]/.test(phrase));
}

/**
 * Reads a line that has no column headings. Returns `{jerseys, name, position}`, where `jerseys`
 * holds every number that could be the jersey.
 */
export function parsePlayerLine(rawLine) {
  // A colon separates phrases, so the words on either side of a removed detail do not join.
  const line = IGNORED_DETAILS.reduce((text, pattern) => text.replace(pattern, ':'), rawLine);
  const numberTexts = line.match(MARKED_NUMBER) ?? line.match(BARE_NUMBER) ?? [];
  const jerseys = numberTexts.map(text => Number(text.replace(/\D/g, '')));

  const phrases = splitPhrases(line);
  const positionPhrases = phrases.filter(
    phrase => parsePosition(phrase) && !NAME_LIKE_ALIAS.test(phrase),
  );
  const [firstPhrase = '', ...otherPhrases] = phrases.filter(
    phrase => !positionPhrases.includes(phrase),
  );
  // A single word is a first-name column. Phrases after a full name are a hometown or a note.
  const lastName = firstPhrase.includes(' ')
    ? ''
    : (otherPhrases.find(phrase => !SCHOOL_CLASS.test(phrase)) ?? '');
  const fullText = `${firstPhrase} ${lastName}`.trim();

  const {name, position} =
    positionPhrases.length > 0
      ? {name: fullText, position: parsePosition(positionPhrases[0])}
      : splitPosition(fullText);
  return {jerseys, name: normalizeName(name), position};
}
