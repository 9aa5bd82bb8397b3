import createEmitter, { type Emitter, type Handler } from 'mitt';

import {
  createAccessRepository,
  type AccessRepository,
} from '@/repositories/maps/accessRepository';
import {
  createDownloadRepository,
  type DownloadRepository,
} from '@/repositories/maps/downloadRepository';
import {
  createFeatureRepository,
  type FeatureRepository,
} from '@/repositories/maps/featureRepository';
import type { MapSource } from '@/repositories/maps/mapSource';
import {
  createPackageRepository,
  type PackageRepository,
} from '@/repositories/maps/packageRepository';
import { trackAccess } from '@/repositories/maps/trackAccess';
import {
  createWebMapRepository,
  type WebMapRecord,
  type WebMapRepository,
} from '@/repositories/maps/webMapRepository';
import type { Unsubscribe } from '@/services/subscription';

import type { AccountResources, AppResources } from '../resources';

type MapEvents = {
  /** The id of a map or layer that was denied or granted. */
  accessChanged: string;
  connectivityChanged: undefined;
  demoAnchorChanged: undefined;
  /** A package was completed or deleted. */
  packagesChanged: undefined;
  /** Failed requests are worth another attempt. */
  retryDue: undefined;
  /** The id of a layer whose browsing cache has a new snapshot. */
  snapshotSaved: string;
  webMapFetched: WebMapRecord;
};

/** What the map stores of one account share. */
export interface MapResources {
  source: MapSource;
  access: AccessRepository;
  downloads: DownloadRepository;
  features: FeatureRepository;
  packages: PackageRepository;
  webMaps: WebMapRepository;
  emitEvent: Emitter<MapEvents>['emit'];
  watchEvent<Name extends keyof MapEvents>(
    name: Name,
    handler: Handler<MapEvents[Name]>,
  ): Unsubscribe;
  /** Whether `source` is worth calling. A network that claims to be online can still fail. */
  isOnline(): boolean;
  getIsoTime(): string;
  getMonotonicMs(): number;
  getFreeBytes(): Promise<number | null>;
  /** Does nothing after sign-out. */
  showError(error: unknown): void;
  /** Aborts at sign-out. */
  signal: AbortSignal;
}

export async function createMapResources(
  { services, deviceStore }: AppResources,
  { database, showError, signal }: AccountResources,
  source: MapSource,
): Promise<MapResources> {
  const emitter = createEmitter<MapEvents>();
  signal.addEventListener('abort', () => emitter.all.clear());

  const access = await createAccessRepository(database, {
    onChange: (itemId) => emitter.emit('accessChanged', itemId),
    onSaveError: showError,
  });
  return {
    source: trackAccess(source, access),
    access,
    downloads: createDownloadRepository(database),
    features: createFeatureRepository(database),
    packages: createPackageRepository(database),
    webMaps: createWebMapRepository(database),
    emitEvent: emitter.emit,
    watchEvent(name, handler) {
      emitter.on(name, handler);
      return () => emitter.off(name, handler);
    },
    isOnline: () => source.isBundled || deviceStore.getState().isOnline,
    getIsoTime: () => new Date(services.clock.getTimeMs()).toISOString(),
    getMonotonicMs: () => services.clock.getMonotonicMs(),
    getFreeBytes: () => services.files.getFreeBytes(),
    showError,
    signal,
  };
}
