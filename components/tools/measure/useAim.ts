import type { LayerData } from '@/domain/layers/layerData';
import {
  createProjectedPoint,
  MAX_CROSSHAIR_RANGE_M,
  snapToAsset,
  type MeasuredPoint,
} from '@/domain/measurement/groundDistance';
import type { MeasurementContext } from '@/domain/measurement/measurementRecord';
import { computeNudgedCameraHeightM } from '@/domain/positioning/applyNudge';
import type { Nudge } from '@/domain/positioning/nudge';
import { useCrosshairSample } from '@/hooks/useCrosshairSample';
import { useObservation } from '@/hooks/useObservation';
import { useFormatter, useSettings } from '@/hooks/useSettings';

export interface ValidAim {
  status: 'valid';
  point: MeasuredPoint;
  rangeM: number;
  context: MeasurementContext;
}

export type Aim = ValidAim | { status: 'noPosition' | 'aboveHorizon' | 'tooFar' };

/** Returns the point that "Set point" would add, snapped to the assets of `snapLayers`. */
export function useAim(snapLayers: readonly LayerData[], nudge: Nudge): Aim {
  const { locale } = useFormatter();
  const { cameraHeightM } = useSettings();
  const observation = useObservation(nudge, true);
  const sample = useCrosshairSample(nudge);

  if (!observation) return { status: 'noPosition' };
  if (!sample) return { status: 'aboveHorizon' };
  const { target, origin } = sample;
  if (target.distanceM > MAX_CROSSHAIR_RANGE_M) return { status: 'tooFar' };

  const viewpoint = { ...observation.viewpoint, position: origin };
  const point =
    snapToAsset(snapLayers, target, locale) ??
    createProjectedPoint(target, viewpoint, computeNudgedCameraHeightM(cameraHeightM, nudge));
  return { status: 'valid', point, rangeM: target.distanceM, context: observation.context };
}
