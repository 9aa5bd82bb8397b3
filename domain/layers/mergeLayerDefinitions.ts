import type { Layer } from '@/contract/layers';

/** A deleted service or a blocked host fails for good. Any other failure may pass. */
export function hasTransientFailure({ status, statusReason }: Layer): boolean {
  return status === 'failed' && statusReason !== 'notFound' && statusReason !== 'blockedHost';
}

/** A service that cannot be read arrives as one layer, whose id is the prefix of its sublayers'. */
function isPartOf(layer: Layer, parent: Layer): boolean {
  return layer.id === parent.id || layer.id.startsWith(`${parent.id}.`);
}

function replaceFailedLayer(failedLayer: Layer, storedLayers: Layer[]): Layer[] {
  const replacements = storedLayers.filter((layer) => isPartOf(layer, failedLayer));
  return replacements.some(({ status }) => status !== 'failed') ? replacements : [failedLayer];
}

/** Replaces each layer that has a transient failure with its stored definition. */
export function mergeLayerDefinitions(fetchedLayers: Layer[], storedLayers: Layer[]): Layer[] {
  return fetchedLayers.flatMap((layer) =>
    hasTransientFailure(layer) ? replaceFailedLayer(layer, storedLayers) : [layer],
  );
}

/** Adds the downloaded layers that the map or their service has lost, unless access was revoked. */
export function addRemovedLayers(layers: Layer[], removedLayers: Layer[]): Layer[] {
  const unlistedLayers = removedLayers.filter(
    (removedLayer) => !layers.some((layer) => isPartOf(removedLayer, layer)),
  );
  const listedLayers = layers.flatMap((layer) =>
    layer.status === 'failed' ? replaceFailedLayer(layer, removedLayers) : [layer],
  );
  return [...unlistedLayers, ...listedLayers];
}
