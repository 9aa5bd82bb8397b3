import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { BasemapService } from './basemapService';
import { GoogleBasemap } from './GoogleBasemap';

export function createGoogleBasemap(): BasemapService {
  // The Google Maps SDK crashes the app when a map mounts in a build without a key.
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  return { Basemap: hasKey ? GoogleBasemap : null };
}
