import { TABLET_MIN_WIDTH_PX } from '@/constants/theme';
import type { Feature } from '@/contract/features';
import type { Color } from '@/contract/renderer';
import type { LocalFrame } from '@/domain/geodesy/localFrame';
import type { GeometryPoint } from '@/domain/geometry/geometryPoints';
import { getGeometryType } from '@/domain/geometry/geometryType';
import type { LayerFeature } from '@/domain/layers/layerData';
import type { ViewSize } from '@/domain/viewport/screenGeometry';

import type { ViewCamera } from '../cameras/ViewCamera';
import { PIN_SIZE_RANGE_PX, PIN_STEM_LENGTH_PX } from '../shaders/markerShaders';
import { LABEL_RANGE_M, type LabelAnchor, type LabelCandidate } from './labelCandidates';
import {
  areBoxesColliding,
  createLabelBox,
  isInsideInsets,
  moveLabelBox,
  type LabelBox,
  type ViewInsets,
} from './labelLayout';
import type { LabelObstacles } from './labelObstacles';
import { listPlacementSearches, type PlacementSearch } from './placementSearches';
import { projectObstacles } from './screenObstacles';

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

interface LabelView {
  camera: ViewCamera;
  frame: LocalFrame;
  obstacles: LabelObstacles;
  /** Whether a label that lies across another kind's tube looks for a clear placement. */
  isTubeCheckDue: boolean;
}

/** That of the `caption` text variant. */
const LINE_HEIGHT_PX = 21;
const MAX_LABEL_COUNTS = { phone: 4, tablet: 5 };
/** The share of the view between the controls that labels may cover. The first is always allowed. */
const MAX_COVERED_RATIO = 0.25;
const ANCHOR_DOT_RADIUS_PX = 5;
const STEM_LENGTH_PX = 14;
const PIN_HEIGHT_PX = PIN_STEM_LENGTH_PX + (PIN_SIZE_RANGE_PX.min + PIN_SIZE_RANGE_PX.max) / 2;

/** A box gets its size before its text is rendered, from the mean widths of the body font. */
const CHARACTER_WIDTH_PX = 7;
const WIDE_CHARACTER_PATTERN = /[A-Zmw]/g;
const WIDE_CHARACTER_EXTRA_PX = 3;
const PADDING_PX = { horizontal: 18, vertical: 6 };
const TITLE_WIDTH_RANGE_PX = { min: 44, max: 150 };

const dotPoint = { xPx: 0, yPx: 0 };

function estimateTextWidthPx(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return text.length * CHARACTER_WIDTH_PX + wideCount * WIDE_CHARACTER_EXTRA_PX;
}

function computeFreeSize({ viewSizePx }: ViewCamera, insets: ViewInsets): ViewSize {
  return {
    widthPx: viewSizePx.x - insets.left - insets.right,
    heightPx: viewSizePx.y - insets.top - insets.bottom,
  };
}

function computeAreaPx2({ widthPx, heightPx }: ViewSize): number {
  return widthPx * heightPx;
}

function isPoint({ feature }: LabelCandidate): boolean {
  return getGeometryType(feature.geometry) === 'point';
}

function getLiftPx(candidate: LabelCandidate): number {
  return isPoint(candidate) ? PIN_HEIGHT_PX : STEM_LENGTH_PX;
}

function createLabel(
  candidate: LabelCandidate,
  anchor: LabelAnchor,
  hasDepth: boolean,
  { camera, frame }: LabelView,
  { fontScale, insets, formatDepthAt }: LabelOptions,
): AssetLabel {
  const { key, color, layer, feature } = candidate;
  const { x, y } = anchor.position;
  const { lat, lon } = frame.convertToGeodetic({ eastM: x, northM: y, upM: 0 });
  const depthText = hasDepth ? formatDepthAt(candidate, { lat, lon, z: anchor.z }) : null;
  const textWidthPx = Math.max(
    TITLE_WIDTH_RANGE_PX.min,
    Math.min(TITLE_WIDTH_RANGE_PX.max, estimateTextWidthPx(layer.name)),
    estimateTextWidthPx(depthText ?? ''),
  );
  const hasStem = !isPoint(candidate);
  const maxWidthPx = Math.floor(computeFreeSize(camera, insets).widthPx);
  const box = createLabelBox(
    Math.min(textWidthPx * fontScale + PADDING_PX.horizontal, maxWidthPx),
    (depthText === null ? 1 : 2) * LINE_HEIGHT_PX * fontScale + PADDING_PX.vertical,
    getLiftPx(candidate),
  );
  return { key, feature, title: layer.name, depthText, color, hasStem, anchor, box };
}

/** Labels the first candidates that have room, one of each kind. */
export function selectLabels(
  candidates: LabelCandidate[],
  previousLabels: AssetLabel[],
  view: LabelView,
  options: LabelOptions,
): AssetLabel[] {
  const { camera } = view;
  const labels: AssetLabel[] = [];
  const labeledKinds = new Set<string>();
  const maxCount =
    MAX_LABEL_COUNTS[camera.viewSizePx.x >= TABLET_MIN_WIDTH_PX ? 'tablet' : 'phone'];
  const obstacles = projectObstacles(view.obstacles, camera);
  let remainingAreaPx2 =
    MAX_COVERED_RATIO * computeAreaPx2(computeFreeSize(camera, options.insets));

  function isAnchorInView({ position, distanceM }: LabelAnchor): boolean {
    return (
      distanceM <= LABEL_RANGE_M &&
      camera.projectToScreen(position, dotPoint) &&
      isInsideInsets(dotPoint, camera, options.insets)
    );
  }

  function tryAddLabel(candidate: LabelCandidate, search: PlacementSearch): boolean {
    const { anchors, sides, gapPx, tubeGapPx, hasDepth, isBelow } = search;
    const hasDot = !isPoint(candidate);
    if (isBelow && !hasDot) return false;
    const dotGapPx = ANCHOR_DOT_RADIUS_PX + gapPx;

    /** Moves `box` to `anchor`, on the first side where it fits, and returns whether there is one. */
    function tryMoveBox(box: LabelBox, anchor: LabelAnchor): boolean {
      box.isBelow = isBelow;
      return sides.some((side) => {
        box.side = side;
        return (
          moveLabelBox(box, anchor.position, camera, options.insets) &&
          !labels.some((label) => areBoxesColliding(box, label.box, gapPx)) &&
          obstacles.isBoxClear(box.bounds, candidate, gapPx) &&
          (tubeGapPx === null || obstacles.isBoxClearOfTubes(box.bounds, candidate, tubeGapPx))
        );
      });
    }

    // The last size stands in for the next, so text is formatted only where it is likely to fit.
    let probeBox = createLabelBox(TITLE_WIDTH_RANGE_PX.min, LINE_HEIGHT_PX, getLiftPx(candidate));
    for (const anchor of anchors) {
      if (!tryMoveBox(probeBox, anchor)) continue;
      if (hasDot && !obstacles.isDotClear(probeBox.anchorPoint, candidate, dotGapPx)) continue;
      const label = createLabel(candidate, anchor, hasDepth, view, options);
      if (labels.length > 0 && computeAreaPx2(label.box) > remainingAreaPx2) return false;
      probeBox = label.box;
      if (!tryMoveBox(label.box, anchor)) continue;
      label.box.isVisible = true;
      labels.push(label);
      labeledKinds.add(candidate.kind);
      remainingAreaPx2 -= computeAreaPx2(label.box);
      return true;
    }
    return false;
  }

  for (const candidate of candidates) {
    if (labels.length === maxCount) break;
    if (labeledKinds.has(candidate.kind)) continue;
    const anchors = candidate.anchors.filter(isAnchorInView);
    if (anchors.length === 0) continue;
    const previousLabel = previousLabels.find(({ feature }) => feature === candidate.feature);
    for (const search of listPlacementSearches(anchors, previousLabel, view.isTubeCheckDue)) {
      if (tryAddLabel(candidate, search)) break;
    }
  }
  return labels;
}
