import { isPlausibleFocalLength } from '@/domain/positioning/fieldOfView';
import type { CameraHandle } from '@/services/camera/cameraService';

import type { SettingsStore } from '../settingsStore';

/**
 * The camera has no field-of-view API, so the returned function takes one photo and stores its EXIF
 * focal length. It tries once in each run of the app. On a failure the default stays in use.
 */
export function createFocalLengthReader(
  settingsStore: SettingsStore,
): (camera: CameraHandle) => Promise<void> {
  let hasTried = false;
  return async (camera) => {
    const { settings, updateSettings } = settingsStore.getState();
    if (hasTried || settings.focalLength35Mm !== null) return;
    hasTried = true;
    const [photo] = await Promise.allSettled([camera.takePhoto()]);
    const focalLength35Mm = photo.status === 'fulfilled' ? photo.value.focalLength35Mm : null;
    if (focalLength35Mm !== null && isPlausibleFocalLength(focalLength35Mm)) {
      await updateSettings({ focalLength35Mm });
    }
  };
}
