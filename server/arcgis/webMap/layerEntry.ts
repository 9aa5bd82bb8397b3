import type { Layer } from '@/contract/layers';

import type { UnsupportedReason } from '../layers/layerStatus';
import type { AuthorOverrides } from './authorOverrides';
import { createSublayerId } from './layerId';

/** What is needed to list a layer, even one whose service cannot be read. */
export type LayerListing = Pick<
  Layer,
  'id' | 'webMapId' | 'name' | 'groupNames' | 'visible' | 'opacity'
>;

export type FeatureSource =
  | { kind: 'service'; url: string; subtypeCode?: number }
  | { kind: 'inline'; layerDefinition: unknown; featureSet: unknown };

/** One row of the app's layer list. An operational layer expands to one or more of these. */
export interface LayerEntry {
  listing: LayerListing;
  /** False when `listing.name` is only an identifier, which the definition's name replaces. */
  isTitled: boolean;
  overrides: AuthorOverrides;
  source: FeatureSource | { kind: 'unsupported'; reason: UnsupportedReason };
}

interface SublayerProperties extends Partial<
  Pick<Layer, 'name' | 'groupNames' | 'visible' | 'opacity'>
> {
  /** The sublayer id, subtype code or index in a feature collection. */
  key: number;
}

export function createSublayerListing(
  parent: LayerListing,
  { key, name, groupNames = [], visible = true, opacity = 1 }: SublayerProperties,
): LayerListing {
  return {
    id: createSublayerId(parent.id, key),
    webMapId: parent.webMapId,
    name: name ?? `${parent.name} ${key}`,
    groupNames: [...parent.groupNames, parent.name, ...groupNames],
    visible: parent.visible && visible,
    opacity: parent.opacity * opacity,
  };
}
