import {getApiUrl} from '../api/client';

const SCORER_LINK_PATTERN = /^(?:rallyline:\/|https?:\/\/\S+)\/scorer\/([\w-]+)\/?$/;

/** Returns the text of the scorer QR code: a link, so that the system camera opens it too. */
export function getScorerLink(token) {
  return getApiUrl(`/scorer/${token}`);
}

/** Returns the token in the scanned `text`, or null when it is not a scorer link. */
export function parseScorerLink(text) {
  return text.trim().match(SCORER_LINK_PATTERN)?.[1] ?? null;
}
