import type { BasemapService } from './basemap/basemapService';
import type { BrowserSignIn } from './browserSignIn/browserSignIn';
import type { CameraService } from './camera/cameraService';
import type { Clock } from './clock/clock';
import type { DatabaseService } from './database/databaseService';
import type { FileService } from './files/fileService';
import type { GlService } from './gl/glService';
import type { LocationService } from './location/locationService';
import type { MailService } from './mail/mailService';
import type { MotionService } from './motion/motionService';
import type { NetworkService } from './network/networkService';
import type { PermissionService } from './permissions/permissionService';
import type { PhotoService } from './photos/photoService';
import type { ReceiverTransport } from './receiver/receiverTransport';
import type { SecureStorage } from './secureStorage/secureStorage';
import type { SystemService } from './system/systemService';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  backendUrl: string;
  basemap: BasemapService;
  browserSignIn: BrowserSignIn;
  camera: CameraService;
  clock: Clock;
  database: DatabaseService;
  files: FileService;
  gl: GlService;
  location: LocationService;
  mail: MailService;
  motion: MotionService;
  network: NetworkService;
  permissions: PermissionService;
  photos: PhotoService;
  receiverTransport: ReceiverTransport;
  secureStorage: SecureStorage;
  system: SystemService;
}
