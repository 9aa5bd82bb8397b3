import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { ImageLayerProps } from './photoService';

/** Both platforms' image loaders apply the EXIF orientation of the file. */
export function ImageLayer({ uri, onLoad, onError }: ImageLayerProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      resizeMode="cover"
      // Android fades an image in for 300 ms after `onLoad`, which would be captured translucent.
      fadeDuration={0}
      onLoad={() => onLoad()}
      onError={({ nativeEvent }) => onError(new Error(`Cannot load image: ${nativeEvent.error}`))}
      style={StyleSheet.absoluteFill}
    />
  );
}
