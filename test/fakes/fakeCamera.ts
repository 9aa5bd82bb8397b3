import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  CameraPreviewProps,
  CameraService,
  StillPhoto,
} from '@/services/camera/cameraService';

export interface FakeCamera extends CameraService {
  isPresent: boolean;
  /** The number of previews that are mounted. */
  previewCount: number;
  stillPhoto: StillPhoto;
  /** When set, a preview that mounts reports it instead of becoming ready. */
  mountError: Error | null;
}

export function createFakeCamera(): FakeCamera {
  function FakePreview({ ref, onReady, onError }: CameraPreviewProps): null {
    const reportMount = useEffectEvent(() =>
      camera.mountError ? onError(camera.mountError) : onReady(),
    );
    useImperativeHandle(ref, () => ({ takePhoto: async () => camera.stillPhoto }), []);
    useEffect(() => {
      camera.previewCount++;
      reportMount();
      return () => void camera.previewCount--;
    }, []);
    return null;
  }

  const camera: FakeCamera = {
    isPresent: true,
    previewCount: 0,
    stillPhoto: {
      uri: 'file:///cache/still.jpg',
      widthPx: 3024,
      heightPx: 4032,
      focalLength35Mm: 26,
    },
    mountError: null,
    isAvailable: async () => camera.isPresent,
    Preview: FakePreview,
  };
  return camera;
}
