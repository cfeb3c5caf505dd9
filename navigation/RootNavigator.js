import {DarkTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {LinkSentScreen} from '../components/Auth/LinkSentScreen';
import {SignInLinkScreen} from '../components/Auth/SignInLinkScreen';
import {SignInScreen} from '../components/Auth/SignInScreen';
import {SignUpScreen} from '../components/Auth/SignUpScreen';
import {MatchDayHost} from '../components/Capture/MatchDayHost';
import {ShareLinkScreen} from '../components/Share/ShareLinkScreen';
import {colors} from '../constants/theme';
import {useAuthenticationStore} from '../stores/authentication';
import {linking} from './linking';
import {stackScreens} from './stackScreens';
import {TabNavigator} from './TabNavigator';
import {useSignInRedirect} from './useSignInRedirect';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.barBackground,
  },
};
const SCREEN_OPTIONS = {
  headerShown: false,
  orientation: 'portrait_up',
  title: 'Rallyline',
  // From iOS 26, a swipe anywhere goes back by default, which competes with scrubbing.
  fullScreenGestureEnabled: false,
};

/** Mount it after the stored session is restored: the launch link is resolved once, against that session. */
export function RootNavigator() {
  const userId = useAuthenticationStore(state => state.userId);
  const navigationRef = useNavigationContainerRef();
  useSignInRedirect(navigationRef, userId);

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} linking={linking}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {/* A new navigationKey drops every route, so no screen outlives its account. */}
        <Stack.Group navigationKey={userId ?? 'signedOut'}>
          {userId ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {stackScreens.map(screen => (
                <Stack.Screen key={screen.name} {...screen} />
              ))}
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="LinkSent" component={LinkSentScreen} />
            </>
          )}
          <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
          <Stack.Screen name="ShareLink" component={ShareLinkScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {userId && <MatchDayHost key={userId} />}
    </NavigationContainer>
  );
}
