import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailedLayerNotices } from '@/components/layers/useFailedLayerNotices';
import { createWarning } from '@/components/notices/notice';
import { NoticeStack } from '@/components/notices/NoticeStack';
import { useOfflineNotices } from '@/components/offline/useOfflineNotices';
import { findNearestExtent, fitViewInExtent } from '@/domain/viewport/framing';
import type { MapContent } from '@/hooks/useMapContent';

interface MapNoticesProps {
  webMapId: string;
  content: MapContent;
  isViewSmall: boolean;
}

/** Says why the map may show less, or older data, than the portal has. */
export function MapNotices({ webMapId, content, isViewSmall }: MapNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { store, basemap, downloadedExtents } = content;

  function showNearestArea(): void {
    const { viewport, size, setViewport } = store.getState();
    setViewport(fitViewInExtent(findNearestExtent(downloadedExtents, viewport.center), size));
  }

  const offlineNotices = useOfflineNotices({
    webMapId,
    layers: content.layers,
    isOutsideDownloadedArea: content.isOutsideDownloadedArea,
    onShowNearestArea: showNearestArea,
  });
  const notices = useFailedLayerNotices(content);
  if (content.needsZoom) notices.push(createWarning(t('map2d.zoomInToSee'), 'search-outline'));
  if (content.isPartlyCovered) {
    const message = t(
      `offline.banner.${content.isDownloadEdgeInView ? 'pastEdge' : 'partlyCovered'}`,
    );
    notices.push(createWarning(message, 'cloud-offline-outline'));
  }
  notices.push(...offlineNotices);
  if (basemap.status === 'failed') {
    notices.push({
      severity: 'status',
      icon: 'map-outline',
      message: t('map2d.basemap.failed'),
      action: { label: t('common.retry'), onPress: basemap.retryLoad },
    });
  }
  return <NoticeStack notices={notices} isViewSmall={isViewSmall} />;
}
