import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Uploads and background refresh read the token while the phone is locked.
const OPTIONS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

// The iOS keychain outlives the app. A marker in the app's own storage tells that this installation wrote the item.
const getMarkerKey = key => `secureStore:${key}`;

export const secureStore = {
  async getItem(key) {
    const hasMarker = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return hasMarker ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
