import type { ReactElement } from 'react';

import type { Notice } from '@/components/notices/notice';
import { NoticeStack } from '@/components/notices/NoticeStack';
import { usePositionSummary } from '@/components/positioning/usePositionSummary';
import { DemoBadge } from '@/components/ui/DemoBadge';
import { PassThroughView } from '@/components/ui/PassThroughView';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import type { LayerDataResult } from '@/hooks/useLayerData';

import { Disclaimer } from './Disclaimer';
import { useOverlayNotices } from './useOverlayNotices';

/** Holds what the status bar leaves out with large text. */
function useSourceNotices(): Notice[] {
  const { sourceText, headingText } = usePositionSummary();
  if (!useHasLargeTextOnPhone()) return [];
  const message = headingText ? `${sourceText} · ${headingText}` : sourceText;
  return [{ severity: 'status', icon: 'locate-outline', message }];
}

interface ArNoticesProps {
  webMapId: string;
  layerData: LayerDataResult;
  /** A sheet covers the disclaimer's usual position, and much of the overlay. */
  isSheetOpen: boolean;
}

export function ArNotices({ webMapId, layerData, isSheetOpen }: ArNoticesProps): ReactElement {
  const notices = [...useOverlayNotices(webMapId, layerData), ...useSourceNotices()];
  const noticeStack = <NoticeStack notices={notices} isViewSmall={isSheetOpen} />;

  if (useHasLargeTextOnPhone() && isSheetOpen) {
    return (
      <PassThroughView className="flex-1 flex-row items-start justify-between gap-1.5">
        <Disclaimer isBrief className="shrink" />
        <PassThroughView className="items-end gap-1.5">
          <DemoBadge />
          <PassThroughView>{noticeStack}</PassThroughView>
        </PassThroughView>
      </PassThroughView>
    );
  }
  return (
    <PassThroughView className="max-w-lg flex-1 gap-1.5">
      <DemoBadge className="self-start" />
      {isSheetOpen && <Disclaimer className="self-start" />}
      {noticeStack}
    </PassThroughView>
  );
}
