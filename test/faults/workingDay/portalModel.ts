import type { Feature } from '@/contract/features';
import { buildPosition, TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildMain } from '@/test/support/mapFixture';
import type { TestDevice } from '@/test/support/startTestDevice';

import type { RandomSource } from './randomSource';

export const PORTAL_USERS = ['crew', 'inspector'] as const;
export const STREET_LENGTH_M = 900;
const INITIAL_ASSET_COUNT = 9;
const PAGE_SIZE = 4;
const DEGREES_PER_METER = (buildPosition(1000, 0)[0] - TEST_ORIGIN.lon) / 1000;

/** A part of the one street, which runs east from `TEST_ORIGIN`. */
export interface Interval {
  westM: number;
  eastM: number;
}

/** One version of one main. An edit replaces it with another `tag`. */
export interface Asset extends Interval {
  objectId: number;
  tag: string;
}

interface Revision {
  assets: Asset[];
  /** The highest reading of the device's clock while this was the layer's current revision. */
  lastDeviceTimeMs: number;
}

export interface PublishedLayer {
  name: string;
  /** Oldest first. */
  revisions: Revision[];
  hasBeenDenied: boolean;
}

export interface PublishedMap {
  id: string;
  owner: (typeof PORTAL_USERS)[number];
  layers: PublishedLayer[];
}

/** Publishes one map for each user, and remembers everything that its layers have ever held. */
export interface PortalModel {
  maps: PublishedMap[];
  /** Adds, moves or deletes one asset, and returns a description of the edit. */
  editLayer(layer: PublishedLayer): string;
  /** Call it before every change of the device's clock. */
  recordDeviceTime(): void;
}

function convertToFeature({ objectId, tag, westM, eastM }: Asset): Feature {
  return { ...buildMain(objectId, [westM, 0], [eastM, 0]), attributes: { TAG: tag } };
}

export function convertToEastM(lon: number): number {
  return (lon - TEST_ORIGIN.lon) / DEGREES_PER_METER;
}

export function convertToAsset({ objectId, attributes, geometry }: Feature): Asset {
  const [westM, eastM] = (geometry.coordinates as number[][]).map(([lon]) =>
    Math.round(convertToEastM(lon)),
  );
  return { objectId, tag: String(attributes.TAG), westM, eastM };
}

export function formatAsset({ objectId, tag, westM, eastM }: Asset): string {
  return `${tag} #${objectId} at ${westM}-${eastM} m`;
}

export function createPortalModel(device: TestDevice, random: RandomSource): PortalModel {
  const { portal, services } = device;
  let editCount = 0;

  function createAsset(layerName: string, objectId: number): Asset {
    const westM = random.drawInteger(1, STREET_LENGTH_M);
    const eastM = westM + random.selectItem([2, 2, 40, 300]);
    return { objectId, tag: `${layerName} v${editCount}`, westM, eastM };
  }

  function createLayer(name: string): PublishedLayer {
    const assets = Array.from({ length: INITIAL_ASSET_COUNT }, (_, index) =>
      createAsset(name, index + 1),
    );
    return { name, revisions: [{ assets, lastDeviceTimeMs: 0 }], hasBeenDenied: false };
  }

  const maps = PORTAL_USERS.map((owner): PublishedMap => {
    const layers = [`${owner} water`, `${owner} gas`].map(createLayer);
    const id = portal.publishWebMap({
      title: `${owner} street`,
      sharedWith: owner,
      layers: layers.map(({ name, revisions }) => ({
        name,
        features: revisions[0].assets.map(convertToFeature),
        maxRecordCount: PAGE_SIZE,
      })),
    });
    return { id, owner, layers };
  });

  function recordDeviceTime(): void {
    for (const { revisions } of maps.flatMap(({ layers }) => layers)) {
      const revision = revisions.at(-1)!;
      revision.lastDeviceTimeMs = Math.max(revision.lastDeviceTimeMs, services.clock.getTimeMs());
    }
  }

  function editLayer({ name, revisions }: PublishedLayer): string {
    recordDeviceTime();
    editCount++;
    const previousAssets = revisions.at(-1)!.assets;
    const kind = previousAssets.length > 0 ? random.selectItem(['add', 'move', 'delete']) : 'add';
    const objectId =
      kind === 'add' ? INITIAL_ASSET_COUNT + editCount : random.selectItem(previousAssets).objectId;
    const assets = previousAssets.filter((asset) => asset.objectId !== objectId);
    if (kind !== 'delete') assets.push(createAsset(name, objectId));
    revisions.push({ assets, lastDeviceTimeMs: 0 });
    const editedAt = new Date(Date.UTC(2040, 0, 1, 0, editCount));
    portal.editLayer(name, () => assets.map(convertToFeature), editedAt);
    return `${kind} #${objectId} of ${name} (v${editCount})`;
  }

  return { maps, editLayer, recordDeviceTime };
}
