import { createGoogleBasemap } from './basemap/googleBasemapAdapter';
import { createExpoBrowserSignIn } from './browserSignIn/expoBrowserSignInAdapter';
import { createExpoCamera } from './camera/expoCameraAdapter';
import { createSystemClock } from './clock/systemClockAdapter';
import { createExpoDatabase } from './database/expoDatabaseAdapter';
import { createExpoFiles } from './files/expoFileAdapter';
import { createExpoGl } from './gl/expoGlAdapter';
import { createExpoLocation } from './location/expoLocationAdapter';
import { createExpoMail } from './mail/expoMailAdapter';
import { createExpoMotion } from './motion/expoMotionAdapter';
import { createExpoNetwork } from './network/expoNetworkAdapter';
import { createExpoPermissions } from './permissions/expoPermissionAdapter';
import { createExpoPhotos } from './photos/expoPhotoAdapter';
import { createBleReceiverTransport } from './receiver/bleReceiverAdapter';
import { createExpoSecureStorage } from './secureStorage/expoSecureStorageAdapter';
import type { Services } from './services';
import { createExpoSystem } from './system/expoSystemAdapter';

export function createDeviceServices(): Services {
  const motion = createExpoMotion();
  return {
    // Without the variable the demo still works, and sign-in reports an unreachable server.
    backendUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    basemap: createGoogleBasemap(),
    browserSignIn: createExpoBrowserSignIn(),
    camera: createExpoCamera(motion),
    clock: createSystemClock(),
    database: createExpoDatabase(),
    files: createExpoFiles(),
    gl: createExpoGl(),
    location: createExpoLocation(),
    mail: createExpoMail(),
    motion,
    network: createExpoNetwork(),
    permissions: createExpoPermissions(),
    photos: createExpoPhotos(),
    receiverTransport: createBleReceiverTransport(),
    secureStorage: createExpoSecureStorage(),
    system: createExpoSystem(),
  };
}
