import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createWarning, type Notice } from '@/components/notices/notice';
import { NoticeStack } from '@/components/notices/NoticeStack';
import { Banner } from '@/components/ui/Banner';
import { MAX_ITEM_COUNTS } from '@/domain/reports/reportLimits';
import { useDevice } from '@/hooks/useDevice';
import { useHasLargeText } from '@/hooks/useFontScale';
import { usePermissionAction } from '@/hooks/usePermissionAction';
import { usePositionValue } from '@/hooks/usePosition';
import { summarizeMissingLayers } from '@/lib/layers/describeMissingLayers';
import { describeItemLimit } from '@/lib/reports/describeReport';

function usePhotoLimitNotices(photoCount: number): Notice[] {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const action = usePermissionAction('location');
  const hasFix = usePositionValue(({ fix }) => fix !== null);

  if (photoCount >= MAX_ITEM_COUNTS.photo) return [createWarning(describeItemLimit('photo'))];
  if (hasFix) return [];
  if (permissions.location === 'granted') {
    return [createWarning(t('reports.camera.noPosition'), 'locate-outline')];
  }
  return [{ ...createWarning(t('reports.camera.noLocationAccess'), 'locate-outline'), action }];
}

interface CameraNoticesProps {
  isCapturing: boolean;
  photoCount: number;
  missingLayerNames: string[];
  overlayNotices: Notice[];
}

/** Shows the progress of a capture, or else what limits the next photo. */
export function CameraNotices({
  isCapturing,
  photoCount,
  missingLayerNames,
  overlayNotices,
}: CameraNoticesProps): ReactElement {
  const { t } = useTranslation();
  const photoNotices = usePhotoLimitNotices(photoCount);
  // A small view with large text shows only a count, and the camera has no layer badge beside it.
  const hasLargeText = useHasLargeText();
  if (isCapturing) {
    return <Banner tone="overlay" icon="camera-outline" message={t('reports.camera.holdStill')} />;
  }

  const layerNotices =
    missingLayerNames.length > 0 ? [createWarning(summarizeMissingLayers(missingLayerNames))] : [];
  return (
    <NoticeStack
      notices={[...photoNotices, ...layerNotices, ...overlayNotices]}
      isViewSmall={!hasLargeText}
    />
  );
}
