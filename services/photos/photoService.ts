import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageLayerProps {
  uri: string;
  onLoad(): void;
  onError(error: Error): void;
}

export interface JpegTarget {
  longSidePx: number;
  maxByteCount: number;
}

export interface PhotoService {
  /** Fills its parent with the centre crop of an image, which `captureJpeg` sees after `onLoad`. */
  ImageLayer: ComponentType<ImageLayerProps>;
  /**
   * Writes an opaque view with `collapsable={false}` to a temporary file and returns its URI. The
   * quality is the highest that fits `maxByteCount`, or the lowest when none does.
   */
  captureJpeg(viewRef: RefObject<View | null>, target: JpegTarget): Promise<string>;
}
