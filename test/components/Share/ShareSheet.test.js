import {NavigationContext} from '@react-navigation/native';
import {
  notifyManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns';

import {ShareSheet} from '../../../components/Share/ShareSheet';
import {apiClient} from '../../../services/api/client';
import {ServicesContext} from '../../../services/ServicesContext';
import {useAuthenticationStore} from '../../../stores/authentication';

jest.mock('../../../components/Common/Toast');
jest.mock('../../../services/api/client', () => ({apiClient: {get: jest.fn(), post: jest.fn()}}));

// The default scheduler is a timer, which can fire after the act() scope of a render or a press.
notifyManager.setScheduler(queueMicrotask);

const reel = {id: 'reel', title: 'Kills', clipCount: 3, videoUrl: 'https://example.com/reel.mp4'};

function createLink(token, overrides) {
  const url = `https://example.com/s/${token}`;
  return {
    url,
    targetType: 'reel',
    createdBy: 'user',
    expiresAt: addDays(new Date(), 90),
    ...overrides,
  };
}

const newLink = createLink('new');

async function renderSheet(target) {
  const services = {
    clipboard: {setText: jest.fn()},
    linkSharing: {shareText: jest.fn()},
    photoLibrary: {requestPermission: jest.fn(async () => true), saveFile: jest.fn()},
    systemSettings: {open: jest.fn()},
  };
  const defaultOptions = {queries: {gcTime: Infinity}, mutations: {gcTime: Infinity}};
  const queryClient = new QueryClient({defaultOptions});
  await render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContext value={{}}>
          <ShareSheet isVisible target={target} />
        </NavigationContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return services;
}

function openSheet(existingLinks = []) {
  apiClient.get.mockResolvedValue({items: existingLinks});
  return renderSheet({type: 'reel', reel});
}

async function copyLink() {
  await fireEvent.press(screen.getByLabelText('Copy link'));
  await screen.findByLabelText('Link copied');
}

beforeEach(() => {
  onlineManager.setOnline(true);
  useAuthenticationStore.setState({userId: 'user'});
  apiClient.post.mockReset().mockResolvedValue(newLink);
});

test('opening the sheet and saving the video publish nothing', async () => {
  await openSheet();

  await fireEvent.press(screen.getByLabelText('Save video'));

  await screen.findByLabelText('Saved to photos');
  expect(apiClient.post).not.toHaveBeenCalled();
});

test('passes a new link to the system share sheet', async () => {
  const {linkSharing} = await openSheet();

  await fireEvent.press(screen.getByLabelText('Share link'));

  await waitFor(() => expect(linkSharing.shareText).toHaveBeenCalledWith(newLink.url));
});

test('copies the link that the user already has', async () => {
  const existingLink = createLink('existing');
  const {clipboard} = await openSheet([existingLink]);

  await copyLink();

  expect(clipboard.setText).toHaveBeenCalledWith(existingLink.url);
});

test.each([
  ['belongs to another user', {createdBy: 'other'}],
  ['expires soon', {expiresAt: addDays(new Date(), 2)}],
])('does not reuse a link that %s', async (_, overrides) => {
  const {clipboard} = await openSheet([createLink('existing', overrides)]);

  await copyLink();

  expect(clipboard.setText).toHaveBeenCalledWith(newLink.url);
});

test('does not reuse a link that was revoked while the sheet was open', async () => {
  const {clipboard} = await openSheet([createLink('revoked')]);
  apiClient.get.mockResolvedValue({items: []});

  await copyLink();

  expect(clipboard.setText).toHaveBeenCalledWith(newLink.url);
});

test('shows why a link could not be created', async () => {
  apiClient.post.mockRejectedValue(new Error('Not allowed'));
  await openSheet();

  await fireEvent.press(screen.getByLabelText('Copy link'));

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('is disabled with a message while offline', async () => {
  onlineManager.setOnline(false);

  await openSheet();

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Share link')).toBeDisabled();
});

test('offers the settings when adding photos is denied', async () => {
  const {photoLibrary} = await openSheet();
  photoLibrary.requestPermission.mockResolvedValue(false);

  await fireEvent.press(screen.getByLabelText('Save video'));

  expect(await screen.findByLabelText('Open Settings')).toBeOnTheScreen();
});

test('says so when saving fails', async () => {
  const {photoLibrary} = await openSheet();
  photoLibrary.saveFile.mockRejectedValue(new Error('No space left on device'));

  await fireEvent.press(screen.getByLabelText('Save video'));

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});

describe('for an analyzed match', () => {
  const match = {
    id: 'match',
    status: 'ready',
    date: new Date(),
    videoUrl: 'https://example.com/match.mp4',
  };

  function openMatchSheet(reelStatus) {
    const matchReels = [{reel: {...reel, status: reelStatus}}];
    apiClient.get.mockImplementation(async path => ({
      items: path === '/matches/match/reels' ? matchReels : [],
    }));
    return renderSheet({type: 'match', match});
  }

  const selectReels = () => fireEvent.press(screen.getByRole('radio', {name: 'Reel'}));

  test('the switch changes the target of the link', async () => {
    await openMatchSheet('ready');

    await selectReels();
    await screen.findByText(reel.title);
    await copyLink();

    const expectedBody = {targetType: 'reel', targetId: reel.id};
    expect(apiClient.post.mock.calls).toEqual([['/share-links', expectedBody]]);
  });

  test('a reel without a video is not offered', async () => {
    await openMatchSheet('failed');

    await selectReels();

    expect(await screen.findByText('No reel from this match yet')).toBeOnTheScreen();
  });

  test('saving the match does not mark its reel as saved', async () => {
    await openMatchSheet('ready');
    await fireEvent.press(screen.getByLabelText('Save video'));
    await screen.findByLabelText('Saved to photos');

    await selectReels();

    expect(await screen.findByLabelText('Save video')).toBeOnTheScreen();
  });
});
