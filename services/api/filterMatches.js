import {addHours} from 'date-fns';

// As on the server, a game stays upcoming while it is being played.
const GAME_DURATION_HOURS = 3;

/**
 * Applies the `GET /matches` filters on the phone, for matches that the server cannot be asked
 * about: those cached while offline, and those not yet uploaded.
 */
export function filterMatches(matches, {teamId, season, status, search, upcoming}) {
  const searchWords = search?.toLowerCase().split(/\s+/) ?? [];
  return matches.filter(match => {
    const searchedText = [match.opponent, match.location, match.teamName].join(' ').toLowerCase();
    return (
      (!teamId || match.teamId === teamId) &&
      (!season || match.season === season) &&
      (!status || match.status === status) &&
      (upcoming === undefined || isUpcoming(match) === upcoming) &&
      searchWords.every(word => searchedText.includes(word))
    );
  });
}

export function isUpcoming(match, now = new Date()) {
  return match.status === 'scheduled' && addHours(match.date, GAME_DURATION_HOURS) > now;
}
