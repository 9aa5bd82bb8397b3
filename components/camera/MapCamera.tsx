import type { ReactElement } from 'react';

import { useOverlayNotices } from '@/components/ar/useOverlayNotices';
import { listMissingLayerNames } from '@/domain/layers/layerFilters';
import { useActiveNudge } from '@/hooks/useAlignment';
import { useNearbyLayerData } from '@/hooks/useLayerData';
import { usePositionValue } from '@/hooks/usePosition';

import { ReportCamera, type ReportCameraProps } from './ReportCamera';

/** The camera with the overlay of a web map, which the user can switch off. */
export function MapCamera({
  webMapId,
  ...cameraProps
}: { webMapId: string } & ReportCameraProps): ReactElement {
  const layerData = useNearbyLayerData(webMapId);
  const { layers } = layerData;
  const notices = useOverlayNotices(webMapId, layerData);
  const nudge = useActiveNudge(webMapId);
  const hasPose = usePositionValue(
    ({ position, headingDeg }) => position !== null && headingDeg !== null,
  );
  const missingLayerNames = listMissingLayerNames(layers);
  // An overlay that can draw nothing would pass for a clear street.
  const canDraw = hasPose && layers.length > 0;
  const map = { webMapId, layers, overlay: { nudge, missingLayerNames } };
  return <ReportCamera {...cameraProps} map={canDraw ? map : undefined} overlayNotices={notices} />;
}
