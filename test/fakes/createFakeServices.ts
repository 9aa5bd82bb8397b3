import type { FakePortal } from '@/dev/portal/startFakePortal';
import type { Services } from '@/services/services';

import { createFakeBasemap } from './fakeBasemap';
import { createFakeBrowserSignIn } from './fakeBrowserSignIn';
import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeFiles } from './fakeFiles';
import { createFakeGl } from './fakeGl';
import { createFakeLocation } from './fakeLocation';
import { createFakeMail } from './fakeMail';
import { createFakeMotion } from './fakeMotion';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotos } from './fakePhotos';
import { createFakeReceiverTransport } from './fakeReceiver';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSystem } from './fakeSystem';

export interface DeviceDirectories {
  databases: string;
  documents: string;
  cache: string;
}

export function createFakeServices(
  backendUrl: string,
  portal: FakePortal,
  directories: DeviceDirectories,
) {
  return {
    backendUrl,
    basemap: createFakeBasemap(),
    browserSignIn: createFakeBrowserSignIn(portal),
    camera: createFakeCamera(),
    clock: createFakeClock(),
    database: createFakeDatabase(directories.databases),
    files: createFakeFiles(directories.documents),
    gl: createFakeGl(),
    location: createFakeLocation(),
    mail: createFakeMail(),
    motion: createFakeMotion(),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    photos: createFakePhotos(directories.cache),
    receiverTransport: createFakeReceiverTransport(),
    secureStorage: createFakeSecureStorage(),
    system: createFakeSystem(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
