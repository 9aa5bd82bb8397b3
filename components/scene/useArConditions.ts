import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { computeMapUncertaintyM } from '@/domain/measurement/viewpoint';
import { computeHeadingUncertaintyDeg } from '@/domain/positioning/uncertainty';
import { useAppScope } from '@/hooks/useAppScope';
import { useSettings } from '@/hooks/useSettings';
import type { MapScene, SceneConditions } from '@/scene/MapScene';

/**
 * Passes the live accuracy, the ground and the display switches to `scene`, without a render.
 * A nudge has no known accuracy, so it never narrows the band.
 */
export function useArConditions(scene: MapScene): void {
  const { poseStore } = useAppScope().positioning;
  const { isTraceVisible, isBandVisible } = useSettings();

  useEffect(() => {
    let appliedConditions: SceneConditions | null = null;

    function applyConditions(): void {
      const { fix, headingAccDeg, groundPoint } = poseStore.getState();
      const headingUncertaintyDeg = computeHeadingUncertaintyDeg(headingAccDeg);
      const conditions = {
        isTraceVisible,
        isBandVisible,
        // Only the demo draws without a fix, and its street is placed around the user.
        positionUncertaintyM: fix ? computeMapUncertaintyM(fix) : 0,
        headingUncertaintyRatio: Math.sin(headingUncertaintyDeg * RADIANS_PER_DEGREE),
        groundElevationM: groundPoint?.elevationM ?? null,
      };
      if (shallow(conditions, appliedConditions)) return;
      appliedConditions = conditions;
      scene.setConditions(conditions);
    }

    applyConditions();
    return poseStore.subscribe(applyConditions);
  }, [scene, poseStore, isTraceVisible, isBandVisible]);
}
