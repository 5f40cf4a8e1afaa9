const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DOWNLOADS = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * expo-camera asks Google Play to download its scanner screen when the app is installed. The app
 * never opens that screen, and reads barcodes with the model that is bundled.
 */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== DOWNLOADS),
      { $: { 'android:name': DOWNLOADS, 'tools:node': 'remove' } },
    ];
    return android;
  });
