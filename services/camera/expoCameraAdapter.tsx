import { CameraView } from 'expo-camera';
import { hasPlatformFeatureAsync, isDevice } from 'expo-device';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SENSOR_ASPECT_RATIO } from '@/domain/positioning/fieldOfView';

import type { MotionService } from '../motion/motionService';
import { isScreenLandscape } from '../system/screenShape';
import type { CameraPreviewProps, CameraService, StillPhoto } from './cameraService';
import { createCaptureQueue } from './captureQueue';
import { createStillRotationTracker, type StillRotationTracker } from './stillRotation';

const JPEG_QUALITY = 0.92;

interface Size {
  width: number;
  height: number;
}

/**
 * Returns the smallest 4:3 frame that covers a view. The image always has the screen's shape, so in
 * a split-screen view of the other shape it leaves margins, at the scale that the overlay assumes.
 */
function computeFrameSize({ width, height }: Size): Size {
  const longSide = Math.max(width, height, Math.min(width, height) * SENSOR_ASPECT_RATIO);
  const shortSide = longSide / SENSOR_ASPECT_RATIO;
  return isScreenLandscape()
    ? { width: longSide, height: shortSide }
    : { width: shortSide, height: longSide };
}

async function takePhoto(
  camera: CameraView | null,
  tracker: StillRotationTracker,
): Promise<StillPhoto> {
  if (!camera) throw new Error('takePhoto requires a mounted camera preview');
  const getRotationDeg = tracker.freezeRotation();
  const { uri, exif } = await camera.takePictureAsync({
    exif: true,
    shutterSound: false,
    quality: JPEG_QUALITY,
  });
  // The manipulator also applies the EXIF orientation, which Android leaves out of the size.
  const context = ImageManipulator.manipulate(uri).rotate(getRotationDeg(exif?.Orientation));
  try {
    const image = await context.renderAsync();
    const still = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    const focalLength35Mm = exif?.FocalLenIn35mmFilm || exif?.FocalLengthIn35mmFilm || null;
    return { uri: still.uri, widthPx: still.width, heightPx: still.height, focalLength35Mm };
  } finally {
    context.release();
    new File(uri).delete();
  }
}

/** `CameraView.isAvailableAsync` exists only on the web. Every iOS device has a rear camera. */
async function hasRearCamera(): Promise<boolean> {
  return Platform.OS === 'android' ? hasPlatformFeatureAsync('android.hardware.camera') : isDevice;
}

export function createExpoCamera(motion: MotionService): CameraService {
  // The native view has the sensor's shape and overflows its parent. Android then streams 4:3
  // without letterboxing, and iOS, which crops a still to the view, returns the whole frame.
  function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
    const cameraRef = useRef<CameraView>(null);
    const [viewSize, setViewSize] = useState<Size | null>(null);
    const [tracker] = useState(createStillRotationTracker);
    const [queue] = useState(createCaptureQueue);
    // The screen's new shape can arrive after the view's new layout.
    useWindowDimensions();
    useEffect(() => motion.watchMotion(tracker.addSample), [tracker]);
    useImperativeHandle(ref, () => ({
      takePhoto: () => queue.runCapture(() => takePhoto(cameraRef.current, tracker)),
    }));

    function handleReady(): void {
      queue.markReady();
      onReady();
    }

    return (
      <View
        testID="camera-preview"
        style={styles.container}
        onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      >
        {viewSize && (
          <CameraView
            ref={cameraRef}
            style={computeFrameSize(viewSize)}
            ratio="4:3"
            animateShutter={false}
            onCameraReady={handleReady}
            onMountError={({ message }) => onError(new Error(message))}
          />
        )}
      </View>
    );
  }

  return { isAvailable: hasRearCamera, Preview: CameraPreview };
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
