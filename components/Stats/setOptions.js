/** Returns the options of a set filter. The first, with the value null, is the whole match. */
export function getSetOptions(match, wholeMatchLabel) {
  const setOptions = match.sets.map(({setNo}) => ({value: setNo, label: `Set ${setNo}`}));
  return [{value: null, label: wholeMatchLabel}, ...setOptions];
}
