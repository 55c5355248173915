const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With Expo's default, singleTask, reopening the app from the launcher closes Google Play's payment
 * sheet, which cancels a payment that is being approved in a bank's app.
 */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    mainActivity.$['android:launchMode'] = 'singleTop';
    return modConfig;
  });
