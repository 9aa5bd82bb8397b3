import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanners } from '@/components/offline/OfflineBanners';
import { Banner } from '@/components/ui/Banner';
import { findNearestExtent, fitExtentInFrame } from '@/domain/viewport/framing';
import type { MapContent } from '@/hooks/useMapContent';

/** Says why the map may show less, or older data, than the portal has. */
export function MapBanners({
  webMapId,
  content,
}: {
  webMapId: string;
  content: MapContent;
}): ReactElement {
  const { t } = useTranslation();
  const { store, basemap, downloadedExtents } = content;

  function showNearestArea(): void {
    const { viewport, size, setViewport } = store.getState();
    setViewport(fitExtentInFrame(findNearestExtent(downloadedExtents, viewport.center), size));
  }

  return (
    <>
      {content.needsZoom && <Banner icon="search-outline" message={t('map2d.zoomInToSee')} />}
      {basemap.status === 'failed' && (
        <Banner
          tone="neutral"
          icon="map-outline"
          message={t('map2d.basemap.failed')}
          action={{ label: t('common.retry'), onPress: basemap.retryLoad }}
        />
      )}
      <OfflineBanners
        webMapId={webMapId}
        layers={content.layers}
        isOutsideDownloadedArea={content.isOutsideDownloadedArea}
        onShowNearestArea={showNearestArea}
      />
    </>
  );
}
