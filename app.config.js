const {version} = require('./package.json');

const APPLICATION_ID = 'app.rallyline';
const BACKGROUND_COLOR = '#010914';

module.exports = {
  name: 'Rallyline',
  slug: 'rallyline',
  version,
  scheme: 'rallyline',
  platforms: ['ios', 'android'],
  // Each screen sets its own orientation through the native stack.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {bundleIdentifier: APPLICATION_ID, config: {usesNonExemptEncryption: false}},
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Rallyline uses the camera to film matches and scan the scorer code.',
        microphonePermission: 'Rallyline records the sound of the match with its video.',
      },
    ],
    ['expo-image-picker', {photosPermission: 'Rallyline uploads the match videos that you pick.'}],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-notifications',
    ['expo-secure-store', {faceIDPermission: false}],
    'expo-video',
  ],
};
