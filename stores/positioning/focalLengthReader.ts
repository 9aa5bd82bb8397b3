import { isPlausibleFocalLength } from '@/domain/positioning/fieldOfView';
import type { CameraHandle } from '@/services/camera/cameraService';

import type { AppResources } from '../resources';

/**
 * The camera has no field-of-view API, so the returned function takes one photo and stores its EXIF
 * focal length. It tries once in each run of the app. On a failure the default stays in use.
 */
export function createFocalLengthReader({
  services,
  settingsStore,
}: AppResources): (camera: CameraHandle) => Promise<void> {
  let hasTried = false;

  async function storeFocalLength(camera: CameraHandle): Promise<void> {
    const { uri, focalLength35Mm } = await camera.takePhoto();
    if (focalLength35Mm !== null && isPlausibleFocalLength(focalLength35Mm)) {
      await settingsStore.getState().updateSettings({ focalLength35Mm });
    }
    await services.files.deleteTemporaryFile(uri);
  }

  return async (camera) => {
    if (hasTried || settingsStore.getState().settings.focalLength35Mm !== null) return;
    hasTried = true;
    await Promise.allSettled([storeFocalLength(camera)]);
  };
}
