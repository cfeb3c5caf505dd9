import {getButton} from './controls.mjs';

export function createShareLink(account, targetType, target, matchId) {
  return account.post('/share-links', {targetType, targetId: target.id, matchId});
}

/** Opens the share sheet with the button `buttonName`, and returns the URL that it copies. */
export async function copyShareLink(page, buttonName) {
  await getButton(page, buttonName).click();
  return copyLink(page);
}

/** Returns the URL that the open share sheet copies. */
export async function copyLink(page) {
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Link copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}
