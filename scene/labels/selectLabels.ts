import { TABLET_MIN_WIDTH_PX } from '@/constants/theme';
import type { Feature } from '@/contract/features';
import type { Color } from '@/contract/renderer';
import type { LocalFrame } from '@/domain/geodesy/localFrame';
import type { GeometryPoint } from '@/domain/geometry/geometryPoints';
import { getGeometryType } from '@/domain/geometry/geometryType';
import type { LayerFeature } from '@/domain/layers/layerData';
import { areColorsEqual } from '@/domain/symbology/colors';

import type { ViewCamera } from '../cameras/ViewCamera';
import { PIN_SIZE_RANGE_PX, PIN_STEM_LENGTH_PX } from '../shaders/markerShaders';
import { LABEL_RANGE_M, type LabelAnchor, type LabelCandidate } from './labelCandidates';
import {
  areBoxesColliding,
  createLabelBox,
  moveLabelBox,
  type LabelBox,
  type ViewInsets,
} from './labelLayout';

export interface AssetLabel {
  key: string;
  feature: Feature;
  title: string;
  depthText: string | null;
  color: Color;
  /** A point's label stands on its pin instead. */
  hasStem: boolean;
  anchor: LabelAnchor;
  box: LabelBox;
}

export interface LabelOptions {
  insets: ViewInsets;
  fontScale: number;
  /** Returns null for a feature that has no depth. */
  formatDepthAt(asset: LayerFeature, point: GeometryPoint): string | null;
}

export const LABEL_LINE_HEIGHT_PX = 18;
const MAX_LABEL_COUNTS = { phone: 3, tablet: 5 };
const STEM_LENGTH_PX = 14;
const PIN_HEIGHT_PX = PIN_STEM_LENGTH_PX + (PIN_SIZE_RANGE_PX.min + PIN_SIZE_RANGE_PX.max) / 2;
/** A label needs this much room to appear, so a small movement does not hide it again. */
const PLACEMENT_GAP_PX = 6;

/** A box gets its size before its text is rendered, from the mean widths of the body font. */
const CHARACTER_WIDTH_PX = 7;
const WIDE_CHARACTER_PATTERN = /[A-Zmw]/g;
const WIDE_CHARACTER_EXTRA_PX = 3;
const PADDING_PX = { horizontal: 18, vertical: 10 };
const TITLE_WIDTH_RANGE_PX = { min: 44, max: 150 };

function estimateTextWidthPx(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return text.length * CHARACTER_WIDTH_PX + wideCount * WIDE_CHARACTER_EXTRA_PX;
}

function createLabel(
  candidate: LabelCandidate,
  anchor: LabelAnchor,
  frame: LocalFrame,
  { fontScale, formatDepthAt }: LabelOptions,
): AssetLabel {
  const { key, color, layer, feature } = candidate;
  const { x, y } = anchor.position;
  const { lat, lon } = frame.convertToGeodetic({ eastM: x, northM: y, upM: 0 });
  const depthText = formatDepthAt(candidate, { lat, lon, z: anchor.z });
  const textWidthPx = Math.max(
    TITLE_WIDTH_RANGE_PX.min,
    Math.min(TITLE_WIDTH_RANGE_PX.max, estimateTextWidthPx(layer.name)),
    estimateTextWidthPx(depthText ?? ''),
  );
  const hasStem = getGeometryType(feature.geometry) !== 'point';
  const box = createLabelBox(
    textWidthPx * fontScale + PADDING_PX.horizontal,
    (depthText === null ? 1 : 2) * LABEL_LINE_HEIGHT_PX * fontScale + PADDING_PX.vertical,
    hasStem ? STEM_LENGTH_PX : PIN_HEIGHT_PX,
  );
  return { key, feature, title: layer.name, depthText, color, hasStem, anchor, box };
}

/** Labels the nearest candidates that have room, one of each kind. A label keeps its anchor if it can. */
export function selectLabels(
  candidates: LabelCandidate[],
  previousLabels: AssetLabel[],
  view: { camera: ViewCamera; frame: LocalFrame },
  options: LabelOptions,
): AssetLabel[] {
  const labels: AssetLabel[] = [];
  const isTablet = view.camera.viewSizePx.x >= TABLET_MIN_WIDTH_PX;

  /** Moves `box` to `anchor` and returns whether it fits there. */
  function tryMoveBox(box: LabelBox, anchor: LabelAnchor, gapPx: number): boolean {
    return (
      anchor.distanceM <= LABEL_RANGE_M &&
      moveLabelBox(box, anchor.position, view.camera, options.insets) &&
      !labels.some((label) => areBoxesColliding(box, label.box, gapPx))
    );
  }

  function tryAddLabel(candidate: LabelCandidate, anchors: LabelAnchor[], gapPx: number): boolean {
    // The last size stands in for the next, so text is formatted only where it is likely to fit.
    let probeBox = createLabelBox(TITLE_WIDTH_RANGE_PX.min, LABEL_LINE_HEIGHT_PX, STEM_LENGTH_PX);
    for (const anchor of anchors) {
      if (!tryMoveBox(probeBox, anchor, gapPx)) continue;
      const label = createLabel(candidate, anchor, view.frame, options);
      probeBox = label.box;
      if (!tryMoveBox(label.box, anchor, gapPx)) continue;
      label.box.isVisible = true;
      labels.push(label);
      return true;
    }
    return false;
  }

  for (const candidate of candidates) {
    if (labels.length === MAX_LABEL_COUNTS[isTablet ? 'tablet' : 'phone']) break;
    const isKindLabeled = labels.some(
      ({ title, color }) =>
        title === candidate.layer.name && areColorsEqual(color, candidate.color),
    );
    if (isKindLabeled) continue;
    const previousLabel = previousLabels.find(({ feature }) => feature === candidate.feature);
    if (previousLabel && tryAddLabel(candidate, [previousLabel.anchor], 0)) continue;
    tryAddLabel(candidate, candidate.anchors, PLACEMENT_GAP_PX);
  }
  return labels;
}
