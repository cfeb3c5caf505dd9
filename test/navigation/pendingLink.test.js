import {savePendingLink, takePendingLink} from '../../navigation/pendingLink';

const ROUTE = {name: 'TeamSetup', params: {inviteCode: 'K7QM4XPD'}};
const HOUR_MS = 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

test('a saved link is returned once', async () => {
  await savePendingLink(ROUTE);

  expect(await takePendingLink()).toEqual(ROUTE);
  expect(await takePendingLink()).toBeNull();
});

test('a link from more than a day ago is dropped', async () => {
  await savePendingLink(ROUTE);
  const laterMs = Date.now() + 25 * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);

  expect(await takePendingLink()).toBeNull();
});
