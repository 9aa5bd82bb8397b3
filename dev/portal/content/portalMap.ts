import { createHash } from 'node:crypto';

import type { Feature } from '@/contract/features';
import type { AuthoredLayer } from '@/domain/demo/sampleLayers';
import type { LatLon } from '@/domain/geodesy/localFrame';

import type { TestUsername } from '../testAccounts';

export interface PortalLayer extends AuthoredLayer {
  features: Feature[];
  /** The page size of queries. */
  maxRecordCount?: number;
  /** The web map's SQL filter on the service's features. */
  definitionExpression?: string;
  /** The web map lists the layer, but its service answers every user with error 403. */
  isRestricted?: boolean;
}

export interface OrientedPosition extends LatLon {
  headingDeg: number;
}

/** A web map together with the feature service that holds its layers. */
export interface PortalMap {
  id: string;
  title: string;
  /** `public` stands for another organisation's map, which every user can find. */
  sharedWith: TestUsername | 'public';
  modifiedAtMs: number;
  /** In drawing order. */
  layers: PortalLayer[];
  thumbnailView: OrientedPosition & { heightM: number };
}

/** Derives a repeatable id in ArcGIS's format of 32 hexadecimal digits. */
export function createItemId(name: string): string {
  return createHash('sha256').update(name).digest('hex').slice(0, 32);
}
