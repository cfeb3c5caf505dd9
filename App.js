import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from './components/Common/ErrorBoundary';
import {ToastHost} from './components/Common/Toast';
import {fontAssets} from './constants/fontAssets';
import {colors} from './constants/theme';
import {RootNavigator} from './navigation/RootNavigator';
import {persistOptions} from './services/api/persistence';
import {queryClient} from './services/api/queryClient';
import {ServicesContext} from './services/ServicesContext';
import {UploadQueueProvider} from './services/upload/UploadQueueProvider';
import {useAuthenticationStore} from './stores/authentication';

/** The whole app. `services` holds everything that needs a phone; see services/device. */
export function App({services}) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useAuthenticationStore(state => state.isRestored);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <UploadQueueProvider>
              <ErrorBoundary onError={services.crashReports.reportError}>
                {(areFontsLoaded || fontError) && isSessionRestored && <RootNavigator />}
              </ErrorBoundary>
            </UploadQueueProvider>
          </PersistQueryClientProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
