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
  isTubeCheckDue: boolean,
): PlacementSearch[] {
  const clearSearch: PlacementSearch = {
    anchors: anchors.filter(({ distanceM }) => distanceM <= NEAR_ANCHOR_DISTANCE_M),
    sides: ['outward', 'left', 'right'],
    isBelow: false,
    gapPx: PLACEMENT_GAP_PX,
    tubeGapPx: PLACEMENT_GAP_PX,
    hasDepth: true,
  };
  const touchingSearch = { ...clearSearch, tubeGapPx: -MAX_TUBE_OVERLAP_PX };
  const depthSearches = [
    clearSearch,
    { ...clearSearch, isBelow: true },
    touchingSearch,
    { ...touchingSearch, isBelow: true },
    {
      ...touchingSearch,
      anchors: anchors.filter(({ distanceM }) => distanceM > NEAR_ANCHOR_DISTANCE_M),
    },
  ];
  const nameOnlySearch: PlacementSearch = {
    ...clearSearch,
    anchors,
    sides: ['outward'],
    tubeGapPx: null,
    hasDepth: false,
  };
  if (!previousLabel) return [...depthSearches, nameOnlySearch];

  const previousSearch: PlacementSearch = {
    anchors: [previousLabel.anchor],
    sides: [previousLabel.box.side],
    isBelow: previousLabel.box.isBelow,
    gapPx: 0,
    tubeGapPx: null,
    hasDepth: previousLabel.depthText !== null,
  };
  if (!isTubeCheckDue) return [previousSearch, ...depthSearches, nameOnlySearch];
  return [
    { ...previousSearch, tubeGapPx: touchingSearch.tubeGapPx - PLACEMENT_GAP_PX, hasDepth: true },
    ...depthSearches,
    { ...previousSearch, hasDepth: false },
    nameOnlySearch,
  ];
}
