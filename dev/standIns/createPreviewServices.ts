import { createExpoBrowserSignIn } from '@/services/browserSignIn/expoBrowserSignInAdapter';
import { createSystemClock } from '@/services/clock/systemClockAdapter';
import { createExpoDatabase } from '@/services/database/expoDatabaseAdapter';
import type { Services } from '@/services/services';

import type { SimulatorStore } from '../simulator/simulatorStore';
import { createBasemapStandIn } from './basemapStandIn';
import { createCameraStandIn } from './cameraStandIn';
import { createGlStandIn } from './glStandIn';
import {
  createNetworkStandIn,
  createPermissionStandIn,
  createSecureStorageStandIn,
  createSystemStandIn,
} from './platformStandIns';
import { createPositioningStandIns } from './positioningStandIns';
import { createReportStandIns } from './reportStandIns';

/** The real adapters that run in a browser, and stand-ins for what a desk lacks. */
export function createPreviewServices(simulator: SimulatorStore): Services {
  return {
    backendUrl: simulator.getState().backendUrl,
    browserSignIn: createExpoBrowserSignIn(),
    clock: createSystemClock(),
    database: createExpoDatabase(),
    gl: createGlStandIn(),
    basemap: createBasemapStandIn(),
    camera: createCameraStandIn(simulator),
    network: createNetworkStandIn(simulator),
    permissions: createPermissionStandIn(simulator),
    secureStorage: createSecureStorageStandIn(),
    system: createSystemStandIn(simulator),
    ...createPositioningStandIns(simulator),
    ...createReportStandIns(simulator),
  };
}
