import { Color, LinearSRGBColorSpace } from 'three';

import { COLORS, type ColorToken } from '@/constants/theme';

import { UNLIMITED_RANGE_M } from './cameras/sceneCamera';
import type { PassName } from './drawPasses';

export interface SceneStyle {
  /** In drawing order. */
  layerPasses: PassName[];
  annotationPasses: PassName[];
  /** A flat scene stacks whole layers in the map's order, points last, and ignores depth. */
  isFlat: boolean;
  hasGrid: boolean;
  /** Traces and bands end at this distance from the camera's anchor, and assets start to dim. */
  detailRangeM: number;
  maxFillAlpha: number;
  /** The colour of the selection's halo, annotations and the grid. */
  foregroundColor: Color;
  backgroundColor: Color;
}

/** The shaders work on sRGB values, so three must not convert them. */
function readThemeColor(token: ColorToken): Color {
  return new Color().setStyle(COLORS[token], LinearSRGBColorSpace);
}

const PERSPECTIVE_PASSES: PassName[] = [
  'fill',
  'tube',
  'translucentTube',
  'shaft',
  'dropLine',
  'boundary',
  'trace',
  'rim',
  'pin',
];

const AR_STYLE: SceneStyle = {
  layerPasses: ['band', ...PERSPECTIVE_PASSES],
  annotationPasses: ['groundLine', 'flatMarker'],
  isFlat: false,
  hasGrid: false,
  detailRangeM: 30,
  maxFillAlpha: 0.24,
  foregroundColor: readThemeColor('on-overlay'),
  backgroundColor: readThemeColor('viewfinder'),
};

export const SCENE_STYLES = {
  ar: AR_STYLE,
  belowGround: { ...AR_STYLE, layerPasses: PERSPECTIVE_PASSES, hasGrid: true, detailRangeM: 150 },
  plan: {
    layerPasses: ['fill', 'planBoundary', 'planLine', 'flatMarker'],
    annotationPasses: ['planLine', 'flatMarker'],
    isFlat: true,
    hasGrid: false,
    detailRangeM: UNLIMITED_RANGE_M,
    maxFillAlpha: 1,
    foregroundColor: readThemeColor('text'),
    backgroundColor: readThemeColor('on-overlay'),
  },
} satisfies Record<string, SceneStyle>;

export type SceneStyleName = keyof typeof SCENE_STYLES;
