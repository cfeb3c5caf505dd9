/**
 * Puts the matches of `uploads` that the server does not have yet before `matches`, so that a match
 * recorded without a connection is listed too. `filters` are those of the server's list.
 */
export function addLocalMatches(matches, uploads, {teamId, status, search}) {
  const localMatches = uploads
    .filter(upload => !upload.isMatchCreated && !matches.some(({id}) => id === upload.matchId))
    .map(upload => ({...upload.match, status: 'uploading'}))
    .filter(
      match =>
        (!teamId || match.teamId === teamId) &&
        (!status || match.status === status) &&
        (!search || match.opponent.toLowerCase().includes(search.toLowerCase())),
    );
  return [...localMatches.reverse(), ...matches];
}
