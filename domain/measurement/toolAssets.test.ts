import { buildFeature, buildLayerData, buildMapLayer } from '@/test/builders/layerBuilders';

import { findCurrentAsset } from './toolAssets';

const asset = { layer: buildMapLayer(), feature: buildFeature() };

it('follows an edit that a refresh delivers', () => {
  const editedFeature = buildFeature({ attributes: { STATUS: 'Abandoned' } });

  expect(findCurrentAsset([buildLayerData({ features: [editedFeature] })], asset)?.feature).toBe(
    editedFeature,
  );
});

it('keeps an asset that has left the loaded area', () => {
  expect(findCurrentAsset([buildLayerData({ features: [] })], asset)?.feature).toBe(asset.feature);
});

it('drops an asset when access to its layer is withdrawn', () => {
  expect(
    findCurrentAsset([buildLayerData({ features: [], state: { status: 'noAccess' } })], asset),
  ).toBeNull();
});
