import type { ReactElement } from 'react';

import { OfflineBanners } from '@/components/offline/OfflineBanners';
import { AlignmentBanner } from '@/components/positioning/AlignmentBanner';
import { CalibrationPrompt } from '@/components/positioning/CalibrationPrompt';
import { DemoBadge } from '@/components/ui/DemoBadge';
import { PassThroughView } from '@/components/ui/PassThroughView';
import type { LayerDataResult } from '@/hooks/useLayerData';

import { Disclaimer } from './Disclaimer';
import { PositionBanner } from './PositionBanner';

interface ArNoticesProps {
  webMapId: string;
  layerData: LayerDataResult;
  /** A sheet leaves little of the overlay visible, so only the safety warnings stay. */
  isSheetOpen: boolean;
}

export function ArNotices({ webMapId, layerData, isSheetOpen }: ArNoticesProps): ReactElement {
  const { layers, isOutsideDownloadedArea } = layerData;
  return (
    <PassThroughView className="max-w-lg flex-1 gap-1.5">
      <DemoBadge className="self-start" />
      {isSheetOpen && <Disclaimer className="self-start" />}
      <PositionBanner />
      <OfflineBanners
        webMapId={webMapId}
        layers={layers}
        isOutsideDownloadedArea={isOutsideDownloadedArea}
      />
      <AlignmentBanner webMapId={webMapId} isCompact={isSheetOpen} />
      {!isSheetOpen && <CalibrationPrompt />}
    </PassThroughView>
  );
}
