import {filterMatches} from '../../services/api/filterMatches';

/**
 * Puts the matches of `uploads` that the server does not have yet before `matches`, so that a match
 * recorded without a connection is listed too. `filters` are those of the server's list.
 */
export function addLocalMatches(matches, uploads, filters) {
  const localMatches = uploads
    .filter(upload => !upload.isMatchCreated && !matches.some(({id}) => id === upload.matchId))
    .map(upload => ({...upload.match, status: 'uploading'}))
    .reverse();
  return [...filterMatches(localMatches, filters), ...matches];
}
