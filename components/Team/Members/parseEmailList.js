import {emailSchema} from '../../Common/schemas';

/**
 * Reads addresses from a typed list, a spreadsheet column or a mail's To line. Returns the distinct
 * `emails`, and the `invalidEntries` that look like an attempt at one. Display names are ignored.
 */
export function parseEmailList(text) {
  const entries = text
    .split(/[\s,;<>()"]+/)
    .map(entry => entry.replace(/^mailto:|\.$/gi, '').toLowerCase())
    .filter(entry => /@|\w\w\.\w\w/.test(entry));
  const isValid = entry => emailSchema.safeParse(entry).success;
  return {
    emails: [...new Set(entries.filter(isValid))],
    invalidEntries: entries.filter(entry => !isValid(entry)),
  };
}
