import { z } from 'zod';

import { ignoreInvalid, optionalNumber, optionalObject } from '../replySchemas';
import type { LayerJson } from './layerJson';

const overridingDefinitionSchema = z.object({
  drawingInfo: ignoreInvalid(z.object({ renderer: optionalObject, transparency: optionalNumber })),
  // An empty expression is kept: it clears the filter of the layer item.
  definitionExpression: ignoreInvalid(z.string().trim()),
  elevationInfo: optionalObject,
});

/** What the web map or the layer item sets in place of the service's own values. */
export interface AuthorOverrides {
  renderer?: unknown;
  transparency?: number;
  definitionExpression?: string;
  elevationInfo?: unknown;
  popupInfo?: unknown;
  customParameters?: Record<string, string>;
}

/** For each property, the first of `layers` that sets it wins. */
export function mergeOverrides(...layers: (LayerJson | undefined)[]): AuthorOverrides {
  const overrides: AuthorOverrides = {};
  for (const layer of layers) {
    const definition = overridingDefinitionSchema.parse(layer?.layerDefinition ?? {});
    overrides.renderer ??= definition.drawingInfo?.renderer;
    overrides.transparency ??= definition.drawingInfo?.transparency;
    overrides.definitionExpression ??= definition.definitionExpression;
    overrides.elevationInfo ??= definition.elevationInfo;
    overrides.popupInfo ??= layer?.popupInfo;
    overrides.customParameters ??= layer?.customParameters;
  }
  return overrides;
}
