import { readGeoJsonDirectory } from '@/dev/portal/readGeoJsonDirectory';
import type { FieldRole } from '@/domain/layerSettings/fieldNames';
import type { LayerSample } from '@/domain/layerSettings/fieldSamples';
import { isLikelyElevation, suggestFields } from '@/domain/layerSettings/suggestFields';
import { buildField, buildMapLayer } from '@/test/builders/layerBuilders';

import { listArcgisFixtures } from './arcgisFixtures';
import { getFixturePath } from './fixturePaths';

interface RawDefinition {
  fields?: { name: string; alias?: string }[] | null;
}

const pentictonSamples = readGeoJsonDirectory(
  getFixturePath('arcgis', 'networks', 'penticton'),
).map(({ name, fields, features }): LayerSample => ({
  layer: buildMapLayer({ name, fields }),
  features,
}));

const definitionSamples = listArcgisFixtures('layers').map(({ name, json }): LayerSample => {
  const definitions: RawDefinition[] = json.layers ?? [json];
  const fields = definitions
    .flatMap((definition) => definition.fields ?? [])
    .map((field) => buildField(field.name, { alias: field.alias ?? field.name }));
  return { layer: buildMapLayer({ name, fields }), features: [] };
});

function listSuggestions(samples: LayerSample[], role: FieldRole): string[] {
  return samples.flatMap((sample) =>
    suggestFields(sample, role, 'metric').map(
      ({ name, unit }) => `${sample.layer.name}: ${name} in ${unit}`,
    ),
  );
}

it('suggests no depth field for Penticton, which records only elevations', () => {
  expect(listSuggestions(pentictonSamples, 'depthField')).toEqual([]);
});

it('suggests the diameter in millimetres for each Penticton layer that records one', () => {
  expect(listSuggestions(pentictonSamples, 'diameterField')).toEqual([
    'Mains: diameter in mm',
    'Manholes: diameter in mm',
    'Sanitary mains: diameter in mm',
    'Sanitary manholes: diameter in mm',
  ]);
});

it("recognises Penticton's upelev as an elevation by its values alone", () => {
  const { features } = pentictonSamples.find(({ layer }) => layer.name === 'Mains')!;

  const renamedFeatures = features.map((feature) => ({
    ...feature,
    attributes: { depth: feature.attributes.upelev },
  }));

  expect(isLikelyElevation(renamedFeatures, buildField('depth'))).toBe(true);
});

it('suggests no depth field for the recorded layer definitions, which have none', () => {
  expect(listSuggestions(definitionSamples, 'depthField')).toEqual([]);
});

it('suggests the one diameter field of the recorded layer definitions', () => {
  expect(listSuggestions(definitionSamples, 'diameterField')).toEqual([
    expect.stringContaining('water-abandoned-points.json: diameter'),
  ]);
});
