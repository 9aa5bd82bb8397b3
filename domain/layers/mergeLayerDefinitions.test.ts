import { buildLayer } from '@/test/builders/layerBuilders';

import { addRemovedLayers, mergeLayerDefinitions } from './mergeLayerDefinitions';

it('keeps the stored sublayers of a service that failed as a whole', () => {
  const storedLayers = ['gas.0', 'gas.1', 'gasworks'].map((id) => buildLayer({ id }));

  const layers = mergeLayerDefinitions([buildLayer({ id: 'gas', status: 'failed' })], storedLayers);

  expect(layers.map(({ id }) => id)).toEqual(['gas.0', 'gas.1']);
});

it('replaces a stored definition with one that denies access', () => {
  const deniedLayer = buildLayer({ status: 'noAccess' });

  expect(mergeLayerDefinitions([deniedLayer], [buildLayer()])).toEqual([deniedLayer]);
});

it('does not bring back the downloaded sublayers of a denied service', () => {
  const deniedService = buildLayer({ id: 'gas', status: 'noAccess' });

  expect(addRemovedLayers([deniedService], [buildLayer({ id: 'gas.0' })])).toEqual([deniedService]);
});
