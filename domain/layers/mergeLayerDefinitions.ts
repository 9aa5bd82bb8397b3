import type { Layer } from '@/contract/layers';

/** A service that cannot be read arrives as one layer, whose id is the prefix of its sublayers'. */
function isPartOf(layer: Layer, parent: Layer): boolean {
  return layer.id === parent.id || layer.id.startsWith(`${parent.id}.`);
}

/** Replaces each layer whose definition failed to load with its stored definition. */
export function mergeLayerDefinitions(fetchedLayers: Layer[], storedLayers: Layer[]): Layer[] {
  return fetchedLayers.flatMap((layer) => {
    if (layer.status !== 'failed') return [layer];
    const replacements = storedLayers.filter((storedLayer) => isPartOf(storedLayer, layer));
    return replacements.some(({ status }) => status !== 'failed') ? replacements : [layer];
  });
}

/** Adds the downloaded layers that the map no longer lists, unless access to them was revoked. */
export function addRemovedLayers(layers: Layer[], removedLayers: Layer[]): Layer[] {
  const layerIds = new Set(layers.map(({ id }) => id));
  const deniedLayers = layers.filter(({ status }) => status === 'noAccess');
  const accessibleLayers = removedLayers.filter(
    (layer) =>
      !layerIds.has(layer.id) && !deniedLayers.some((deniedLayer) => isPartOf(layer, deniedLayer)),
  );
  return [...accessibleLayers, ...layers];
}
