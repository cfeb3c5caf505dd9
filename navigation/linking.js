import {getStateFromPath, StackActions} from '@react-navigation/native';
import {getLinkingURL} from 'expo-linking';

import {API_URL} from '../config';
import {useAuthenticationStore} from '../stores/authentication';
import {linkPaths} from './linkPaths';
import {savePendingLink} from './pendingLink';

const PUBLIC_ROUTE_NAMES = ['SignInLink', 'ShareLink'];

/** Puts a screen to go back to under the link's own, and defers a link that needs an account. */
function resolveLink(path, config) {
  const route = getStateFromPath(path, config)?.routes[0];
  if (!route) {
    return undefined;
  }
  if (useAuthenticationStore.getState().userId) {
    return {index: 1, routes: [{name: 'Tabs'}, route]};
  }
  if (PUBLIC_ROUTE_NAMES.includes(route.name)) {
    return {index: 1, routes: [{name: 'SignIn'}, route]};
  }
  savePendingLink(route);
  return undefined;
}

export const linking = {
  prefixes: ['rallyline://', API_URL].filter(Boolean),
  config: {screens: linkPaths},
  // React Navigation's default gives up on the launch URL after 150 ms; this call is synchronous.
  getInitialURL: getLinkingURL,
  getStateFromPath: resolveLink,
  // A link that arrives while the app runs is pushed, so that it cannot close a recording or a form.
  getActionFromState: ({routes}) => StackActions.push(routes.at(-1).name, routes.at(-1).params),
};
