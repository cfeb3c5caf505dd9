/** Returns `home`, `away`, or null when the video ends before either side has won enough sets. */
export function getMatchWinner({setsHome, setsAway, format}) {
  if (setsHome === setsAway || Math.max(setsHome, setsAway) < format.bestOf / 2) {
    return null;
  }
  return setsHome > setsAway ? 'home' : 'away';
}
