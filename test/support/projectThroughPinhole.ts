import type { ScreenPoint } from '@/domain/viewport/screenGeometry';

import { VIEW_SIZE } from './sceneFixture';

export interface PinholeView {
  widthPx: number;
  heightPx: number;
  headingDeg: number;
  pitchDeg: number;
}

/** A 26 mm pinhole camera 1.5 m above the origin. It shares no code with the app. */
export function projectThroughPinhole(
  [eastM, northM, upM]: [number, number, number],
  view: Partial<PinholeView> = {},
): ScreenPoint {
  const { widthPx, heightPx, headingDeg = 0, pitchDeg = -20 } = { ...VIEW_SIZE, ...view };
  const headingRad = (headingDeg * Math.PI) / 180;
  const pitchRad = (pitchDeg * Math.PI) / 180;
  const focalLengthPx = (Math.max(widthPx, heightPx) * 26) / 34.62;
  const rightM = eastM * Math.cos(headingRad) - northM * Math.sin(headingRad);
  const aheadM = eastM * Math.sin(headingRad) + northM * Math.cos(headingRad);
  const depthM = aheadM * Math.cos(pitchRad) + (upM - 1.5) * Math.sin(pitchRad);
  const aboveAxisM = (upM - 1.5) * Math.cos(pitchRad) - aheadM * Math.sin(pitchRad);
  return {
    xPx: widthPx / 2 + (focalLengthPx * rightM) / depthM,
    yPx: heightPx / 2 - (focalLengthPx * aboveAxisM) / depthM,
  };
}
