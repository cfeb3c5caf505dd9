// Renders the app with React Native's own components, which refuse much that a browser accepts.
import {render, screen} from '@testing-library/react-native';

import {App} from '../../App';
import {linking} from '../../navigation/linking';
import {apiClient} from '../../services/api/client';
import {restoreAuthentication, signIn, signOut} from '../../stores/authentication';
import {createFakeServices} from '../fakes/services';
import {RESPONSES_BY_PATH} from './responses';

jest.mock('expo-font', () => ({useFonts: () => [true], isLoaded: () => true}));
jest.mock('expo-video', () => {
  const {useState} = require('react');
  const {createFakeVideoPlayer} = require('../fakes/videoPlayer');
  return {VideoView: 'VideoView', useVideoPlayer: () => useState(createFakeVideoPlayer)[0]};
});
jest.useFakeTimers();

const services = createFakeServices();

apiClient.defaults.adapter = config => {
  const data = RESPONSES_BY_PATH[config.url];
  return data ? Promise.resolve({data}) : Promise.reject({config, response: {status: 404}});
};

function renderRoute(route) {
  jest.spyOn(linking, 'getInitialURL').mockReturnValue('rallyline://route');
  jest.spyOn(linking, 'getStateFromPath').mockReturnValue({routes: [route]});
  return render(<App services={services} />);
}

beforeAll(() => restoreAuthentication(services.secureStore));
beforeEach(() => signOut());

test('Sign in renders', async () => {
  await renderRoute({name: 'SignIn'});

  expect(await screen.findByText('Create account')).toBeOnTheScreen();
});

test.each([
  ['Tabs', {screen: 'Home'}, 'See all'],
  ['Tabs', {screen: 'Library'}, 'vs Northgate'],
  ['Tabs', {screen: 'Team'}, 'Riley Okafor'],
  ['Tabs', {screen: 'Profile'}, 'Dana Whitfield'],
  ['Match', {matchId: 'match'}, 'Ace · #0 Okafor'],
  ['NewMatch', {teamId: 'team'}, 'Go Live'],
  ['ScheduleStream', {teamId: 'team'}, 'Start time'],
  ['Reminders', {}, 'Reminders are on'],
  ['LiveViewer', {matchId: 'live'}, 'Last 5 points'],
  ['Scorer', {token: 'token'}, '+1 Home'],
  ['Invite', {teamId: 'team'}, 'Invite code'],
  ['TeamSetup', {}, 'Set up your team'],
])('%s %j renders', async (name, params, expectedText) => {
  await signIn({token: 'token', user: RESPONSES_BY_PATH['/me']});

  await renderRoute({name, params});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
