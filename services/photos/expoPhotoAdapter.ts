import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { ImageLayer } from './ImageLayer';
import type { JpegTarget, PhotoService } from './photoService';

const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2];
const MIN_JPEG_QUALITY = 0.1;

async function saveJpeg(image: ImageRef, quality: number): Promise<File> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return new File(uri);
}

async function saveWithinBudget(image: ImageRef, maxByteCount: number): Promise<File> {
  for (const quality of JPEG_QUALITIES) {
    const file = await saveJpeg(image, quality);
    if (file.size <= maxByteCount) return file;
    file.delete();
  }
  return saveJpeg(image, MIN_JPEG_QUALITY);
}

async function compressImage(uri: string, target: JpegTarget): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Each of these holds a bitmap of about 12 MB until it is released or garbage collected.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const source = await context.renderAsync();
    nativeObjects.push(source);
    const longSide = source.width >= source.height ? 'width' : 'height';
    const resized = await context.resize({ [longSide]: target.longSidePx }).renderAsync();
    nativeObjects.push(resized);
    return (await saveWithinBudget(resized, target.maxByteCount)).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createExpoPhotos(): PhotoService {
  return {
    ImageLayer,
    async captureJpeg(viewRef, target) {
      // No size is passed: iOS reads it as points and Android as pixels. iOS's default drawing
      // method returns a blank image for a view that is larger than the screen.
      const capture = await captureRef(viewRef, {
        format: 'jpg',
        quality: 1,
        useRenderInContext: true,
      });
      try {
        // iOS returns a path and Android a URI.
        return await compressImage(capture.startsWith('/') ? `file://${capture}` : capture, target);
      } finally {
        releaseCapture(capture);
      }
    },
  };
}
