import { useFailedLayerNotices } from '@/components/layers/useFailedLayerNotices';
import type { Notice } from '@/components/notices/notice';
import { useOfflineNotices } from '@/components/offline/useOfflineNotices';
import { useAlignmentNotices } from '@/components/positioning/useAlignmentNotices';
import { useCalibrationNotices } from '@/components/positioning/useCalibrationNotices';
import type { LayerDataResult } from '@/hooks/useLayerData';

import { usePositionNotices } from './usePositionNotices';

/** What a user must know wherever the overlay is drawn, the most important first. */
export function useOverlayNotices(webMapId: string, layerData: LayerDataResult): Notice[] {
  return [
    ...usePositionNotices(),
    ...useFailedLayerNotices(layerData),
    ...useOfflineNotices({ webMapId, ...layerData }),
    ...useAlignmentNotices(webMapId),
    ...useCalibrationNotices(),
  ];
}
