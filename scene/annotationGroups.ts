import { Uniform, type IUniform } from 'three';

import type { Feature } from '@/contract/features';
import { createSimpleRenderer, FALLBACK_SYMBOL, type MapSymbol } from '@/contract/renderer';
import type { LocalFrame } from '@/domain/geodesy/localFrame';

import type { SceneAnnotation } from './annotations';
import type { BuildSettings } from './buffers/buildSettings';
import { UNLIMITED_RANGE_M } from './cameras/sceneCamera';
import { LayerGroup } from './LayerGroup';
import type { SceneStyle } from './sceneStyles';

export interface AnnotationGroups {
  groups: LayerGroup[];
  setAnnotations(annotations: readonly SceneAnnotation[], frame: LocalFrame): void;
}

const ANNOTATION_SYMBOLS: [SceneAnnotation['style'], Partial<MapSymbol>][] = [
  ['solid', { sizePx: 3 }],
  ['dashed', { sizePx: 3, dashStyle: 'dash' }],
  ['marker', { sizePx: 12 }],
];

function createSettings(overrides: Partial<MapSymbol>, style: SceneStyle): BuildSettings {
  const { r, g, b } = style.foregroundColor;
  const symbol: MapSymbol = {
    ...FALLBACK_SYMBOL,
    color: [r * 255, g * 255, b * 255, 255],
    outlineColor: null,
    ...overrides,
  };
  return {
    name: '',
    renderer: createSimpleRenderer(symbol),
    fields: [],
    subtypes: [],
    subtypeField: null,
    zMode: null,
    zUnit: 'm',
    depthField: null,
    diameterField: null,
    depthReference: null,
  };
}

/** Merges the annotations of one style into one feature. */
function createFeature(
  annotations: readonly SceneAnnotation[],
  annotationStyle: SceneAnnotation['style'],
): Feature {
  const paths = annotations
    .filter(({ style }) => style === annotationStyle)
    .map(({ points }) => points.map(({ lat, lon }) => [lon, lat]));
  const geometry: Feature['geometry'] =
    annotationStyle === 'marker'
      ? { type: 'MultiPoint', coordinates: paths.flat() }
      : { type: 'MultiLineString', coordinates: paths };
  return { objectId: 0, geometry, attributes: {} };
}

/** Annotations are drawn above every layer, with a permanent halo in the opposite colour. */
export function createAnnotationGroups(
  style: SceneStyle,
  sceneUniforms: Record<string, IUniform>,
): AnnotationGroups {
  const uniforms = {
    ...sceneUniforms,
    haloColor: new Uniform(style.backgroundColor),
    rangeM: new Uniform(UNLIMITED_RANGE_M),
  };
  const entries = ANNOTATION_SYMBOLS.map(([annotationStyle, symbol]) => {
    const group = new LayerGroup(style.annotationPasses, uniforms);
    group.renderOrder = Number.MAX_SAFE_INTEGER;
    group.uniforms.selectedFeatureIndex.value = 0;
    return { annotationStyle, group, settings: createSettings(symbol, style) };
  });

  let built: { annotations: readonly SceneAnnotation[]; frame: LocalFrame } | null = null;

  return {
    groups: entries.map(({ group }) => group),
    setAnnotations(annotations, frame) {
      if (built?.annotations === annotations && built.frame === frame) return;
      built = { annotations, frame };
      for (const { annotationStyle, group, settings } of entries) {
        group.setFeatures([createFeature(annotations, annotationStyle)], settings, frame);
      }
    },
  };
}
