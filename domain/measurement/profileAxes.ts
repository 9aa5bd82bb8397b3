import type { Rectangle } from '@/domain/viewport/screenGeometry';

import type { CrossSection } from './crossSection';

const MIN_DEPTH_RANGE_M = 3;
const DEPTH_PADDING_M = 0.4;
const TICK_MULTIPLIERS = [1, 2, 5];
const OFFSET_TICK_GAP_PX = 52;
const DEPTH_TICK_GAP_PX = 22;

export interface Axis {
  pxPerMeter: number;
  /** Round values in the user's unit, converted to metres. */
  ticksM: number[];
  convertToPx(valueM: number): number;
}

function listTicksM(minM: number, maxM: number, minStepM: number, unitLengthM: number): number[] {
  const minStep = Math.max(1, minStepM / unitLengthM);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = TICK_MULTIPLIERS.find((value) => value * magnitude >= minStep) ?? 10;
  const stepM = multiplier * magnitude * unitLengthM;
  const firstIndex = Math.ceil(minM / stepM);
  const tickCount = Math.floor(maxM / stepM) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepM);
}

function createAxis(
  [minM, maxM]: [number, number],
  [startPx, endPx]: [number, number],
  minTickGapPx: number,
  unitLengthM: number,
): Axis {
  const pxPerMeter = (endPx - startPx) / (maxM - minM);
  return {
    pxPerMeter,
    ticksM: listTicksM(minM, maxM, minTickGapPx / pxPerMeter, unitLengthM),
    convertToPx: (valueM) => startPx + (valueM - minM) * pxPerMeter,
  };
}

/** The depth axis grows to hold every crossing, overhead lines included. */
export function createProfileAxes(
  { line, crossings }: CrossSection,
  plot: Rectangle,
  unitLengthM: number,
): { offsetAxis: Axis; depthAxis: Axis } {
  const edgeDepthsM = crossings.flatMap(({ depth: { centerDepthM, diameterM } }) => {
    const radiusM = (diameterM ?? 0) / 2;
    return [centerDepthM - radiusM, centerDepthM + radiusM];
  });
  const highestM = Math.min(0, ...edgeDepthsM);
  const minDepthM = highestM < 0 ? highestM - DEPTH_PADDING_M : 0;
  const maxDepthM = Math.max(MIN_DEPTH_RANGE_M, ...edgeDepthsM) + DEPTH_PADDING_M;
  const halfWidthM = line.widthM / 2;
  return {
    offsetAxis: createAxis(
      [-halfWidthM, halfWidthM],
      [plot.left, plot.right],
      OFFSET_TICK_GAP_PX,
      unitLengthM,
    ),
    depthAxis: createAxis(
      [minDepthM, maxDepthM],
      [plot.top, plot.bottom],
      DEPTH_TICK_GAP_PX,
      unitLengthM,
    ),
  };
}
