import {View} from 'react-native';

import {createFakeNetwork} from './network';
import {createFakeNotifications} from './notifications';
import {createFakeSecureStore} from './secureStore';
import {createFakeUploadFiles} from './uploadFiles';

/** The device services that screens use while they render. */
export function createFakeServices() {
  return {
    battery: {getUnpluggedLevel: async () => null},
    camera: {
      RecorderView: View,
      ScannerView: View,
      hasPermission: async () => true,
      requestPermission: async () => true,
    },
    crashReports: {reportError: jest.fn()},
    datePicker: {InlinePicker: View},
    keepAwake: {setActive: jest.fn()},
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    screenReader: {isEnabled: async () => false},
    secureStore: createFakeSecureStore(),
    uploadFiles: createFakeUploadFiles(),
    videoPicker: {removeCopies: jest.fn()},
  };
}
