export const INVITE_CODE_LENGTH = 8;

const CODE_IN_LINK = /join\/([a-z\d]{8})\b/i;
const CODE_IN_SENTENCE = /code(?: is)?\W+([a-z\d]{4}[\s-]?[a-z\d]{4})\b/i;

/** Splits `inviteCode` into two groups with a no-break space: "K7QM 4XPD". */
export function formatInviteCode(inviteCode) {
  return `${inviteCode.slice(0, 4)}\u00a0${inviteCode.slice(4)}`;
}

/** Returns the code in `text`, which is typed characters, an invite link or a whole invitation. */
export function parseInviteCode(text) {
  const candidate = (text.match(CODE_IN_LINK) ?? text.match(CODE_IN_SENTENCE))?.[1] ?? text;
  return candidate
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase()
    .slice(0, INVITE_CODE_LENGTH);
}
