import { readdirSync, readFileSync } from 'node:fs';

import type { Attributes } from '@/contract/features';
import VALVE_PICTURES from '@/domain/demo/valvePictures.json';
import { normalizeRenderer } from '@/server/arcgis/symbology/normalizeRenderer';

import { getFixturePath } from './fixturePaths';

export type RawJson = ReturnType<typeof JSON.parse>;

export interface RendererFixture {
  fileName: string;
  /** The position among the file's renderers. */
  index: number;
  renderer: RawJson;
  transparency: number;
}

/** Stands for every picture that a fixture gives only as a URL, which tests must not request. */
export const LINKED_PICTURE = Buffer.from(VALVE_PICTURES.water.split(',')[1], 'base64');

function readFixtures(directory: string, fileName: string): RendererFixture[] {
  const fixtures: RendererFixture[] = [];
  const text = new TextDecoder().decode(
    readFileSync(getFixturePath('arcgis', directory, fileName)),
  );
  JSON.parse(text, (_key, value) => {
    if (value?.renderer) {
      const transparency = value.transparency ?? 0;
      fixtures.push({ fileName, index: fixtures.length, renderer: value.renderer, transparency });
    }
    return value;
  });
  return fixtures;
}

export const RENDERER_FIXTURES = ['layers', 'web-maps'].flatMap((directory) =>
  readdirSync(getFixturePath('arcgis', directory)).flatMap((fileName) =>
    readFixtures(directory, fileName),
  ),
);

export function normalizeFixture({ renderer, transparency }: RendererFixture) {
  return normalizeRenderer({
    drawingInfo: { renderer, transparency },
    geometryType: null,
    fields: [],
    loadImage: async () => LINKED_PICTURE,
  });
}

/** Lists each class of a web renderer with the attributes of a feature that belongs to it. */
export function listClassSamples(renderer: RawJson): { attributes: Attributes; symbol: RawJson }[] {
  if (renderer.type === 'simple') return [{ attributes: {}, symbol: renderer.symbol }];
  if (renderer.type === 'classBreaks') {
    return renderer.classBreakInfos.map(({ classMaxValue, symbol }: RawJson) => ({
      attributes: { [renderer.normalizationField]: 1, [renderer.field]: classMaxValue },
      symbol,
    }));
  }
  const fields = [renderer.field1, renderer.field2, renderer.field3].filter(Boolean);
  return renderer.uniqueValueInfos.map(({ value, symbol }: RawJson) => {
    const values = fields.length > 1 ? value.split(renderer.fieldDelimiter) : [value];
    const entries = fields.map((field, index) => [
      field,
      values[index] === '<Null>' ? null : values[index],
    ]);
    return { attributes: Object.fromEntries(entries), symbol };
  });
}
