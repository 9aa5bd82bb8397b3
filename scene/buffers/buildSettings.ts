import type { MapLayer } from '@/domain/layers/mapLayer';

const BUILD_SETTING_NAMES = [
  'name',
  'renderer',
  'fields',
  'subtypes',
  'subtypeField',
  'zMode',
  'zUnit',
  'depthField',
  'diameterField',
  'depthReference',
] as const satisfies (keyof MapLayer)[];

/** The layer properties that are written into buffers. Opacity and depth offset are uniforms. */
export type BuildSettings = Pick<MapLayer, (typeof BUILD_SETTING_NAMES)[number]>;

export function areBuildSettingsEqual(first: BuildSettings, second: BuildSettings): boolean {
  return BUILD_SETTING_NAMES.every((name) => first[name] === second[name]);
}
