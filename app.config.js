const {version} = require('./package.json');

const APPLICATION_ID = 'app.rallyline';
const BACKGROUND_COLOR = '#010914';
const PHOTOS_PERMISSION = 'Rallyline uploads the match videos that you pick.';

// The first segment of each link that the server issues.
const LINK_SEGMENTS = ['sign-in', 'join', 'club-invite', 'team', 'scorer', 's'];

/** Returns the host whose links open the app, or null for a development server without HTTPS. */
function getLinkHost() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl?.startsWith('https://')) {
    return new URL(apiUrl).hostname;
  }
  if (process.env.NODE_ENV === 'production') {
    throw new Error(`EXPO_PUBLIC_API_URL is ${apiUrl}; a release build needs an https:// URL`);
  }
  return null;
}

function createIntentFilter(host) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_SEGMENTS.map(segment => ({scheme: 'https', host, pathPrefix: `/${segment}/`})),
  };
}

module.exports = () => {
  const linkHost = getLinkHost();
  return {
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
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      config: {usesNonExemptEncryption: false},
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#062B57'},
      allowBackup: false,
      intentFilters: linkHost ? [createIntentFilter(linkHost)] : undefined,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The project template asks to draw over other apps, which only a debug build does.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      './plugins/withLeftToRightLayout',
      '@react-native-community/datetimepicker',
      'expo-background-task',
      [
        'expo-camera',
        {
          cameraPermission: 'Rallyline uses the camera to film matches and scan the scorer code.',
          microphonePermission: 'Rallyline records the sound of the match with its video.',
        },
      ],
      'expo-font',
      ['expo-image-picker', {photosPermission: PHOTOS_PERMISSION}],
      [
        'expo-media-library',
        {
          photosPermission: PHOTOS_PERMISSION,
          savePhotosPermission: 'Rallyline saves the reels and stat cards that you choose.',
          granularPermissions: [],
        },
      ],
      ['expo-notifications', {icon: './assets/notification-icon.png', color: '#2F8CFF'}],
      ['expo-secure-store', {faceIDPermission: false}],
      [
        'expo-splash-screen',
        {image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR},
      ],
      'expo-video',
    ],
  };
};
