import type { ConfigContext } from 'expo/config';

/** Adds the Google Maps keys of the build environment to app.json. Without a key, maps are grey. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
      hasGoogleMapsKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
  };
}
