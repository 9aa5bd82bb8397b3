import { computeOffset, translatePosition } from '@/domain/geodesy/groundOffsets';
import { computeMean, computeStandardDeviation } from '@/domain/math/statistics';

import type { GroundPoint, PositionFix } from './positionFix';

export const REQUIRED_FIX_COUNT = 10;

export interface FixSample {
  fix: PositionFix;
  groundPoint: GroundPoint | null;
}

export interface FixSeries {
  samples: FixSample[];
  /** True after a change of source or fix quality discarded earlier samples. */
  hasRestarted: boolean;
}

export const EMPTY_FIX_SERIES: FixSeries = { samples: [], hasRestarted: false };

export interface AveragedFix extends FixSample {
  fixCount: number;
  /** Root mean square distance of the fixes from their mean. */
  spreadM: number;
}

export function isSeriesComplete({ samples }: FixSeries): boolean {
  return samples.length >= REQUIRED_FIX_COUNT;
}

function haveSameSolution(left: PositionFix, right: PositionFix): boolean {
  return (
    left.source === right.source &&
    left.fixQuality === right.fixQuality &&
    left.datumOffset?.eastM === right.datumOffset?.eastM &&
    left.datumOffset?.northM === right.datumOffset?.northM
  );
}

/** Fixes of one epoch share their `time` and count once. A complete series no longer changes. */
export function addFixSample(series: FixSeries, sample: FixSample): FixSeries {
  if (isSeriesComplete(series)) return series;
  if (series.samples.some(({ fix }) => !haveSameSolution(fix, sample.fix))) {
    return { samples: [sample], hasRestarted: true };
  }
  const earlierSamples = series.samples.filter(({ fix }) => fix.time !== sample.fix.time);
  return { ...series, samples: [...earlierSamples, sample] };
}

function averageElevations(samples: FixSample[]): Omit<GroundPoint, 'lat' | 'lon'> | null {
  const groundPoints = samples.flatMap(({ groundPoint }) => groundPoint ?? []);
  if (groundPoints.length < samples.length) return null;
  const elevationsM = groundPoints.map(({ elevationM }) => elevationM);
  const accuraciesM = groundPoints.map(({ vAccM }) => vAccM);
  return {
    elevationM: computeMean(elevationsM),
    vAccM: Math.max(computeStandardDeviation(elevationsM), ...accuraciesM),
  };
}

/**
 * Returns the mean of at least one sample. GNSS errors persist for minutes, so the accuracy of the
 * mean is the worst one reported, or the spread when that is larger.
 */
export function averageFixes(samples: FixSample[]): AveragedFix {
  const fixes = samples.map(({ fix }) => fix);
  const lastFix = fixes[fixes.length - 1];
  const offsets = fixes.map((fix) => computeOffset(lastFix, fix));
  const eastsM = offsets.map(({ eastM }) => eastM);
  const northsM = offsets.map(({ northM }) => northM);
  const position = translatePosition(lastFix, computeMean(eastsM), computeMean(northsM));
  const spreadM = Math.hypot(computeStandardDeviation(eastsM), computeStandardDeviation(northsM));
  const elevation = averageElevations(samples);
  return {
    fix: {
      ...lastFix,
      ...position,
      hAccM: Math.max(spreadM, ...fixes.map(({ hAccM }) => hAccM)),
      isAccuracyEstimated: fixes.some(({ isAccuracyEstimated }) => isAccuracyEstimated),
    },
    groundPoint: elevation && { ...position, ...elevation },
    fixCount: fixes.length,
    spreadM,
  };
}
