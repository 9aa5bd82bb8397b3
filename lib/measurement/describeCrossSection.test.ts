import { buildMainGeometry } from '@/test/builders/geometryBuilders';
import { buildLayerData } from '@/test/builders/layerBuilders';
import { buildCrossSection, buildLayerOf } from '@/test/builders/measurementBuilders';

import { createFormatter } from '../format/formatter';
import { describeCrossSection, describeShallowestCrossing } from './describeCrossSection';

const formatter = createFormatter('metric', 'en-GB');

it('lists each crossing with the clearance to its neighbour between them', () => {
  const sewers = buildLayerOf(
    [buildMainGeometry(-1, -3), buildMainGeometry(2)],
    {
      name: 'Sewers',
      zMode: 'relative',
      depthReference: 'invert',
      diameterField: { name: 'SIZE', unit: 'mm' },
    },
    { SIZE: 1200 },
  );

  const { rows } = describeCrossSection(buildCrossSection([sewers]), formatter);

  expect(rows.slice(1, 4)).toEqual([
    {
      label: '1. 1 (Sewers)',
      value: '1.0 m left, depth 3.0 m to invert (recorded), diameter 1,200 mm',
    },
    { label: 'Horizontal clearance, 1 to 2', value: '1.8 m ±0.85 m' },
    { label: '2. 2 (Sewers)', value: '2.0 m right, depth 1.0 m (assumed), diameter 1,200 mm' },
  ]);
});

it('qualifies an empty section in its summary when a layer is missing', () => {
  const failedLayer = buildLayerData({
    features: [],
    state: { status: 'failed', fetchedAt: null },
  });

  const { summary } = describeCrossSection(buildCrossSection([failedLayer]), formatter);

  expect(summary).toBe('No line was found crossing the 10 m section, but layers are missing');
});

it('names the shallowest crossing by its number', () => {
  const mains = [buildMainGeometry(-1, -3), buildMainGeometry(2, -0.6)];
  const section = buildCrossSection([buildLayerOf(mains, { zMode: 'relative' })]);

  expect(describeShallowestCrossing(section, formatter)).toBe(
    'Shallowest: line 2, 0.6 m (recorded)',
  );
});
