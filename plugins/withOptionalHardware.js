const { withAndroidManifest } = require('expo/config-plugins');

const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
];

/**
 * Google Play treats the hardware behind each permission as required, and would hide the app from
 * devices that can still show the 2D map.
 */
module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return mod;
  });
};
