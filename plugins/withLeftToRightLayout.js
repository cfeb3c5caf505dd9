const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

/**
 * Keeps Android from mirroring the app in a right-to-left locale, which would reverse timelines and
 * court zones. iOS mirrors only apps that are translated.
 */
module.exports = config =>
  withAndroidManifest(config, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
