import type { LayerData } from '@/domain/layers/layerData';
import {
  buildLineGeometry,
  buildMainGeometry,
  buildPointGeometry,
} from '@/test/builders/geometryBuilders';
import { buildLayerData, buildMapLayer } from '@/test/builders/layerBuilders';
import {
  buildCrossSection,
  buildLayerOf,
  buildViewpoint,
} from '@/test/builders/measurementBuilders';

import { computeSpacing, type CrossSection } from './crossSection';
import { createSectionLine } from './sectionLine';

function buildSizedMain(eastM: number, diameterMm: number): LayerData {
  return buildLayerOf(
    [buildMainGeometry(eastM)],
    { diameterField: { name: 'SIZE', unit: 'mm' } },
    { SIZE: diameterMm },
  );
}

function listOffsetsM({ crossings }: CrossSection): number[] {
  return crossings.map(({ offsetM }) => Math.round(offsetM * 100) / 100 + 0);
}

describe('crossings', () => {
  const mains = [buildLayerOf([buildMainGeometry(2), buildMainGeometry(-1), buildMainGeometry(6)])];

  it('lists the lines within the width from left to right', () => {
    expect(listOffsetsM(buildCrossSection(mains))).toEqual([-1, 2]);
  });

  it('mirrors the offsets when the user turns round', () => {
    expect(listOffsetsM(buildCrossSection(mains, { headingDeg: 180 }))).toEqual([-2, 1]);
  });

  it('keeps the offsets under a compass error of 15 degrees', () => {
    expect(listOffsetsM(buildCrossSection(mains, { headingDeg: 345 }))).toEqual([-1, 2]);
  });

  it('takes the depth where the line crosses', () => {
    const layer = buildLayerOf([buildLineGeometry([1, 0, -1], [1, 14, -2])], { zMode: 'relative' });

    expect(buildCrossSection([layer]).crossings[0].depth.depthM).toBeCloseTo(1.5);
  });

  it('lists a line twice when it crosses twice', () => {
    const loop = buildLineGeometry([-1, 0], [-1, 20], [3, 20], [3, 0]);

    expect(listOffsetsM(buildCrossSection([buildLayerOf([loop])]))).toEqual([-1, 3]);
  });

  it('lists a line once when a repeated vertex lies on the section', () => {
    const main = buildLineGeometry([1, 0], [1, 7], [1, 7], [1, 20]);

    expect(listOffsetsM(buildCrossSection([buildLayerOf([main])]))).toEqual([1]);
  });

  it('names a lateral and a valve that lie beside the section', () => {
    const laterals = buildLayerOf([buildLineGeometry([-20, 7.5], [20, 7.5])], { name: 'Laterals' });
    const valves = buildLayerOf([buildPointGeometry(2, 6.5), buildPointGeometry(2, 9)], {
      name: 'Valves',
      geometryType: 'point',
    });

    const { adjacentAssets } = buildCrossSection([laterals, valves]);

    expect(adjacentAssets.map(({ layerName }) => layerName)).toEqual(['Laterals', 'Valves']);
  });

  it.each<LayerData['state']>([
    { status: 'loading', fetchedAt: null },
    { status: 'failed', fetchedAt: null },
    { status: 'partial', fetchedAt: null, cause: 'tooManyFeatures' },
    { status: 'hidden' },
    { status: 'noAccess' },
    { status: 'notDownloaded' },
  ])('names a layer whose status is $status as missing', (state) => {
    const gas = buildLayerData({ layer: buildMapLayer({ name: 'Gas' }), features: [], state });

    expect(buildCrossSection([...mains, gas]).missingLayerNames).toEqual(['Gas']);
  });
});

describe('without a heading', () => {
  it('is centred on the nearest line and square to it', () => {
    const layers = [buildLayerOf([buildMainGeometry(30), buildMainGeometry(32)])];

    expect(listOffsetsM(buildCrossSection(layers, { headingDeg: null }))).toEqual([0, 2]);
  });

  it('includes a nearest line that ends at the section', () => {
    const layers = [buildLayerOf([buildLineGeometry([3, 4], [9, 40])])];

    expect(listOffsetsM(buildCrossSection(layers, { headingDeg: null }))).toEqual([0]);
  });

  it('has no section when the nearest line is over 100 m away', () => {
    const layers = [buildLayerOf([buildMainGeometry(101)])];

    expect(createSectionLine(layers, buildViewpoint({ headingDeg: null }), 10)).toBeNull();
  });
});

describe('computeSpacing', () => {
  function computeFirstSpacing(layers: LayerData[], headingDeg = 0) {
    const [left, right] = buildCrossSection(layers, { headingDeg }).crossings;
    return computeSpacing(left, right);
  }

  it('gives the clearance between the walls when both diameters are known', () => {
    const spacing = computeFirstSpacing([buildSizedMain(-1, 200), buildSizedMain(1, 600)]);

    expect(spacing).toMatchObject({ type: 'clearance', distanceM: expect.closeTo(1.6) });
  });

  it('gives the distance between centres when a diameter is missing', () => {
    const spacing = computeFirstSpacing([buildSizedMain(-1, 200), buildSizedMain(1, 0)]);

    expect(spacing).toMatchObject({ type: 'centers', distanceM: expect.closeTo(2) });
  });

  it('does not overstate the clearance in an oblique section', () => {
    const spacing = computeFirstSpacing([buildSizedMain(4, 200), buildSizedMain(6, 600)], 45);

    expect(spacing.distanceM).toBeCloseTo(1.6);
  });

  it('gives no clearance for pipes that overlap in plan', () => {
    expect(computeFirstSpacing([buildSizedMain(0, 600), buildSizedMain(0.2, 600)]).distanceM).toBe(
      0,
    );
  });
});
