import {format} from 'date-fns';

const MAX_OPPONENT_LENGTH = 40;
// White space, and the characters that file systems or file URIs reserve.
const RESERVED_CHARACTERS = /[\s\\/:*?"<>|#%]+/g;

/** Returns a name such as "2027-01-02 vs Northgate, set 2.pdf". `setNo` may be null. */
export function getExportFileName(match, setNo, extension) {
  const opponent = [...match.opponent.replace(RESERVED_CHARACTERS, ' ')]
    .slice(0, MAX_OPPONENT_LENGTH)
    .join('')
    .trim();
  const setSuffix = setNo === null ? '' : `, set ${setNo}`;
  return `${format(match.date, 'yyyy-MM-dd')} vs ${opponent}${setSuffix}.${extension}`;
}
