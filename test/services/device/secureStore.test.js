import AsyncStorage from '@react-native-async-storage/async-storage';

import {secureStore} from '../../../services/device/secureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async key => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

beforeEach(() => secureStore.setItem('authentication', 'token'));

test('returns the stored item', async () => {
  expect(await secureStore.getItem('authentication')).toBe('token');
});

test('ignores an item of an earlier installation', async () => {
  await AsyncStorage.clear();
  expect(await secureStore.getItem('authentication')).toBeNull();
});
