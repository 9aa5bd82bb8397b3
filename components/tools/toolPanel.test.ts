import { buildFeature, buildMapLayer } from '@/test/builders/layerBuilders';

import { applyTap, createFeaturePanel } from './toolPanel';

const main = { layer: buildMapLayer(), feature: buildFeature() };
const easement = { layer: buildMapLayer({ geometryType: 'polygon' }), feature: buildFeature() };

it('returns to the first hit after the last', () => {
  expect(createFeaturePanel([main, easement], 2)).toMatchObject({ asset: main, hitIndex: 0 });
});

it('closes the Feature sheet after a tap on empty ground', () => {
  expect(applyTap(createFeaturePanel([main], 0), [])).toEqual({ type: 'closed' });
});

it('keeps a tool open after a tap on an asset', () => {
  expect(applyTap({ type: 'distance' }, [main])).toEqual({ type: 'distance' });
});

it('starts a waiting tool on the first tapped asset that suits it', () => {
  expect(applyTap({ type: 'picker', tool: 'boundary' }, [main, easement])).toEqual({
    type: 'boundary',
    asset: easement,
  });
});
