import { LABEL_RANGE_M, type LabelAnchor } from './labelCandidates';
import type { LabelBox, LabelSide } from './labelLayout';

/** The placements to try for one label, the best first, and what they must keep clear of. */
export interface PlacementSearch {
  anchors: LabelAnchor[];
  sides: LabelSide[];
  isBelow: boolean;
  gapPx: number;
  /** From the box to other tubes. A negative gap allows an overlap, and null any. */
  tubeGapPx: number | null;
  hasDepth: boolean;
}

interface PreviousLabel {
  anchor: LabelAnchor;
  box: LabelBox;
  depthText: string | null;
}

/** A label needs this much room to appear, so a small movement does not hide it again. */
const PLACEMENT_GAP_PX = 6;
/** A tube that passes behind a corner or an edge by this much is not read as the label's own. */
const MAX_TUBE_OVERLAP_PX = 10;
/** A further anchor is tried last: its box lies over tubes too distant to be known as obstacles. */
const NEAR_ANCHOR_DISTANCE_M = LABEL_RANGE_M / 2;

/**
 * A depth in a box that lies across another kind's tube is read as that tube's, so such a placement
 * is the last resort and shows only the name. A label keeps its previous placement while it can.
 */
export function listPlacementSearches(
  anchors: LabelAnchor[],
  previousLabel: PreviousLabel | undefined,
  canLeaveTubes: boolean,
): PlacementSearch[] {
  const clear: PlacementSearch = {
    anchors: anchors.filter(({ distanceM }) => distanceM <= NEAR_ANCHOR_DISTANCE_M),
    sides: ['outward', 'left', 'right'],
    isBelow: false,
    gapPx: PLACEMENT_GAP_PX,
    tubeGapPx: PLACEMENT_GAP_PX,
    hasDepth: true,
  };
  const touching = { ...clear, tubeGapPx: -MAX_TUBE_OVERLAP_PX };
  const withDepth = [
    clear,
    { ...clear, isBelow: true },
    touching,
    { ...touching, isBelow: true },
    { ...touching, anchors: anchors.filter(({ distanceM }) => distanceM > NEAR_ANCHOR_DISTANCE_M) },
  ];
  const nameOnly: PlacementSearch = {
    ...clear,
    anchors,
    sides: ['outward'],
    tubeGapPx: null,
    hasDepth: false,
  };
  if (!previousLabel) return [...withDepth, nameOnly];

  const previous: PlacementSearch = {
    anchors: [previousLabel.anchor],
    sides: [previousLabel.box.side],
    isBelow: previousLabel.box.isBelow,
    gapPx: 0,
    tubeGapPx: null,
    hasDepth: previousLabel.depthText !== null,
  };
  if (!canLeaveTubes) return [previous, ...withDepth, nameOnly];
  return [
    { ...previous, tubeGapPx: touching.tubeGapPx - PLACEMENT_GAP_PX, hasDepth: true },
    ...withDepth,
    { ...previous, hasDepth: false },
    nameOnly,
  ];
}
