import type { Vector3 } from 'three';

import { clamp } from '@/domain/math/numberRange';
import type { Rectangle, ScreenPoint } from '@/domain/viewport/screenGeometry';

import type { ViewCamera } from '../cameras/ViewCamera';

/** The width of the strip that controls cover along each edge of the view. */
export type ViewInsets = Rectangle;

/** The side of its stem on which a box lies. Outward is away from the middle of the view. */
export type LabelSide = 'outward' | 'left' | 'right';

/** Where a label is on the screen. It is overwritten in each frame. */
export interface LabelBox {
  widthPx: number;
  heightPx: number;
  /** From the anchor to the box. */
  liftPx: number;
  side: LabelSide;
  /** The box hangs under its anchor, towards its own tube. */
  isBelow: boolean;
  anchorPoint: ScreenPoint;
  bounds: Rectangle;
  isVisible: boolean;
}

/** The stem meets the box at least this far from its rounded corners. */
const CORNER_MARGIN_PX = 14;

export function createLabelBox(widthPx: number, heightPx: number, liftPx: number): LabelBox {
  const bounds = { left: 0, top: 0, right: 0, bottom: 0 };
  return {
    widthPx,
    heightPx,
    liftPx,
    side: 'outward',
    isBelow: false,
    anchorPoint: { xPx: 0, yPx: 0 },
    bounds,
    isVisible: false,
  };
}

export function isInsideInsets(
  { xPx, yPx }: ScreenPoint,
  { viewSizePx }: ViewCamera,
  insets: ViewInsets,
): boolean {
  const isInsideX = xPx >= insets.left && xPx <= viewSizePx.x - insets.right;
  return isInsideX && yPx >= insets.top && yPx <= viewSizePx.y - insets.bottom;
}

/** An outward box slides along its stem, away from the middle, where the pipes converge. */
function getLeftShiftRatio(side: LabelSide, xPx: number, viewWidthPx: number): number {
  if (side === 'outward') return clamp(1.5 - (2 * xPx) / viewWidthPx, 0, 1);
  return side === 'left' ? 1 : 0;
}

/** Moves `box` to `anchor` and returns whether it is clear of the insets. */
export function moveLabelBox(
  box: LabelBox,
  anchor: Vector3,
  camera: ViewCamera,
  insets: ViewInsets,
): boolean {
  const { anchorPoint, bounds, widthPx } = box;
  if (!camera.projectToScreen(anchor, anchorPoint)) return false;
  if (!isInsideInsets(anchorPoint, camera, insets)) return false;

  const { xPx, yPx } = anchorPoint;
  const viewWidthPx = camera.viewSizePx.x;
  const leftShiftRatio = getLeftShiftRatio(box.side, xPx, viewWidthPx);
  const preferredLeft = xPx - CORNER_MARGIN_PX - (widthPx - 2 * CORNER_MARGIN_PX) * leftShiftRatio;
  bounds.left = clamp(preferredLeft, insets.left, viewWidthPx - insets.right - widthPx);
  bounds.right = bounds.left + widthPx;
  bounds.top = box.isBelow ? yPx + box.liftPx : yPx - box.liftPx - box.heightPx;
  bounds.bottom = bounds.top + box.heightPx;
  const stemMarginPx = Math.min(xPx - bounds.left, bounds.right - xPx);
  return (
    bounds.top >= insets.top &&
    bounds.bottom <= camera.viewSizePx.y - insets.bottom &&
    bounds.left >= insets.left &&
    stemMarginPx > CORNER_MARGIN_PX / 2
  );
}

function getTopPx({ isBelow, anchorPoint, bounds }: LabelBox): number {
  return isBelow ? anchorPoint.yPx : bounds.top;
}

function getBottomPx({ isBelow, anchorPoint, bounds }: LabelBox): number {
  return isBelow ? bounds.bottom : anchorPoint.yPx;
}

/** A box's stem counts as part of it. */
export function areBoxesColliding(box: LabelBox, otherBox: LabelBox, gapPx: number): boolean {
  return (
    otherBox.isVisible &&
    box.bounds.left < otherBox.bounds.right + gapPx &&
    otherBox.bounds.left < box.bounds.right + gapPx &&
    getTopPx(box) < getBottomPx(otherBox) + gapPx &&
    getTopPx(otherBox) < getBottomPx(box) + gapPx
  );
}
