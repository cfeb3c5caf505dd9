const FIRST_MONTH_OF_SEASON = 6; // July, counted from zero.

/** Returns the label of the season that contains `date`, such as "2026–27". */
export function getSeasonLabel(date) {
  const startYear = date.getFullYear() - (date.getMonth() < FIRST_MONTH_OF_SEASON ? 1 : 0);
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}

/** Adds one to every year in `label`. Returns an empty string when it names no year. */
export function getNextSeasonLabel(label) {
  const nextLabel = label.replace(/\b(\d{4}|\d{2})\b/g, year =>
    String(Number(year) + 1)
      .padStart(year.length, '0')
      .slice(-year.length),
  );
  return nextLabel === label ? '' : nextLabel;
}

/** Returns the options of a season filter over `teams`. The first, `null`, is every season. */
export function getSeasonOptions(teams) {
  const seasons = [...new Set(teams.map(team => team.season))];
  return [{value: null, label: 'All seasons'}, ...seasons.map(value => ({value, label: value}))];
}
