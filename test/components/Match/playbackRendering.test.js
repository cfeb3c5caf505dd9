import {NavigationContext} from '@react-navigation/native';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, render} from '@testing-library/react-native';
import {useVideoPlayer} from 'expo-video';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {Text} from '../../../components/Common/Text';
import {MatchWithVideo} from '../../../components/Match/MatchWithVideo';
import {rallyKeys} from '../../../services/api/rallies';
import {ServicesContext} from '../../../services/ServicesContext';
import {createFakeVideoPlayer} from '../../fakes/videoPlayer';

jest.mock('expo-video', () => ({useVideoPlayer: jest.fn(), VideoView: () => null}));
jest.mock('../../../services/api/client', () => ({apiClient: {get: () => new Promise(() => {})}}));
// Every visible part of the page holds a Text, so its calls show what has rendered.
jest.mock('../../../components/Common/Text', () => ({Text: jest.fn(() => null)}));

const RALLY_COUNT = 250;
const RALLY_INTERVAL_MS = 20000;
const TOUCH_INTERVAL_MS = 2000;

const match = {
  id: 'match',
  teamId: 'team',
  status: 'ready',
  videoUrl: 'video',
  durationSec: 5400,
  notices: [],
  sets: [],
  format: {bestOf: 5},
};

function createRally(index) {
  const startMs = index * RALLY_INTERVAL_MS;
  const actions = Array.from({length: 5}, (_, touchIndex) => ({
    id: `${index}.${touchIndex}`,
    type: 'dig',
    tMs: startMs + touchIndex * TOUCH_INTERVAL_MS,
    player: {label: `player ${touchIndex}`},
    passRating: null,
    speedKmh: null,
    contactHeightMeters: null,
  }));
  const score = {setNo: 1 + Math.floor(index / 50), pointsHome: 0, pointsAway: 0};
  return {
    id: `${index}`,
    index,
    title: `title ${index}`,
    startMs,
    endMs: startMs + 10000,
    actions,
    ...score,
  };
}

/** Returns the strings that have rendered since the last mockClear. */
function listRenderedTexts(prefix = '') {
  return Text.mock.calls
    .map(([{children}]) => String([children].flat()[0]))
    .filter(text => text.startsWith(prefix));
}

async function renderMatchPage() {
  const player = createFakeVideoPlayer();
  useVideoPlayer.mockReturnValue(player);
  const queryClient = new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
  const rallies = Array.from({length: RALLY_COUNT}, (_, index) => createRally(index));
  queryClient.setQueryData(rallyKeys.list(match.id), rallies);
  Text.mockClear();
  await render(
    <GestureHandlerRootView>
      <ServicesContext value={{}}>
        <NavigationContext value={{addListener: () => () => {}, isFocused: () => true}}>
          <QueryClientProvider client={queryClient}>
            <MatchWithVideo match={match} fullscreen={{isFullscreen: false}} />
          </QueryClientProvider>
        </NavigationContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return player;
}

/** Leaves only the renders of the playback tick from `previousMs` to `positionMs` recorded. */
async function renderTick(previousMs, positionMs) {
  const player = await renderMatchPage();
  await act(() => player.reportPosition(previousMs));
  Text.mockClear();
  await act(() => player.reportPosition(positionMs));
}

beforeEach(() => jest.useFakeTimers());

test('mounts only the first rows of 250 rallies', async () => {
  await renderMatchPage();

  expect(new Set(listRenderedTexts('title')).size).toBe(10);
});

test('renders nothing for a tick within one second and one touch', async () => {
  await renderTick(2100, 2200);

  expect(listRenderedTexts()).toEqual([]);
});

test('renders only the playhead for a tick into the next second', async () => {
  await renderTick(2900, 3000);

  expect(listRenderedTexts()).toEqual(['0:03']);
});

test('renders only the two touches whose highlight changes', async () => {
  await renderTick(3500, 3600);

  expect(listRenderedTexts()).toEqual(['Dig', 'player 1', 'Dig', 'player 2']);
});

test('renders only the two rows whose selection changes', async () => {
  await renderTick(9900, RALLY_INTERVAL_MS);

  expect(listRenderedTexts('title')).toEqual(['title 0', 'title 1']);
});
