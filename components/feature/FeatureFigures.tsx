import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { StatRow, StatTile } from '@/components/ui/StatTile';
import { describeDepth } from '@/domain/depth/describeDepth';
import { getFirstVertex } from '@/domain/geometry/geometryPoints';
import { findNearestPoint } from '@/domain/geometry/nearestPoint';
import type { LayerFeature } from '@/domain/layers/layerData';
import { useMissingFixCause } from '@/hooks/useDevice';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useObservation } from '@/hooks/useObservation';
import { useFormatter } from '@/hooks/useSettings';
import { formatDepthTitle, formatDepthValue } from '@/lib/depth/formatDepth';
import { describeProximity } from '@/lib/measurement/describeProximity';

/** The live distance, and the depth at the point of the asset that is nearest to the user. */
export function FeatureFigures({ layer, feature }: LayerFeature): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const tileClass = useHasLargeText() ? 'w-full' : 'basis-36';
  const missingFixCause = useMissingFixCause();
  const observation = useObservation();
  const nearestPoint = useMemo(
    () => observation && findNearestPoint(feature.geometry, observation.viewpoint.position),
    [feature, observation],
  );

  const proximity =
    observation && nearestPoint
      ? describeProximity(nearestPoint, layer, observation.viewpoint.accuracyM, formatter)
      : { value: null, detail: t(`positioning.summary.${missingFixCause}`) };
  const depthPoint = nearestPoint ?? getFirstVertex(feature.geometry);
  const depth = describeDepth(layer, feature, depthPoint, observation?.groundPoint ?? null);
  const variesAlongLine = layer.geometryType === 'polyline' && depthPoint.z !== null;
  const locationKey = nearestPoint ? 'nearest' : 'start';
  const location = variesAlongLine ? t(`feature.depthLocation.${locationKey}`) : undefined;
  const mayBeToInvert = layer.geometryType === 'polyline' && depth.depthSource !== 'assumed';
  const reference = depth.depthReference
    ? t(`scene.depth.reference.${depth.depthReference}`)
    : mayBeToInvert && t('feature.unknownDepthReference');

  return (
    <StatRow>
      <StatTile label={t('feature.distance')} {...proximity} className={tileClass} />
      {layer.geometryType !== 'polygon' && (
        <StatTile
          label={formatDepthTitle(depth)}
          value={formatDepthValue({ ...depth, depthReference: null }, formatter)}
          detail={[location, reference].filter(Boolean).join('\n') || undefined}
          className={tileClass}
        />
      )}
      {depth.elevationM !== null && (
        <StatTile
          label={t('feature.elevation')}
          value={formatter.formatLength(depth.elevationM, 2)}
          detail={location}
          className={tileClass}
        />
      )}
      {depth.diameterM !== null && (
        <StatTile
          label={t('feature.diameter')}
          value={formatter.formatDiameter(depth.diameterM)}
          className={tileClass}
        />
      )}
      {observation && proximity.detail !== undefined && (
        <Caption className="-mt-1 w-full">{t('feature.accuracyNote')}</Caption>
      )}
    </StatRow>
  );
}
