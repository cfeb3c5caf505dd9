/**
 * Joins query results by name into one result for `QueryView`. Its `data` has the same names, and is
 * undefined until every query has data.
 */
export function combineQueries(queriesByName) {
  const entries = Object.entries(queriesByName);
  const queries = Object.values(queriesByName);
  const hasAllData = queries.every(query => query.data !== undefined);
  return {
    data: hasAllData
      ? Object.fromEntries(entries.map(([name, query]) => [name, query.data]))
      : undefined,
    error: queries.find(query => query.error)?.error,
    isPaused: queries.some(query => query.isPaused),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
