import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Caption } from '@/components/ui/Caption';
import type { MapContent } from '@/hooks/useMapContent';
import { usePackageActions, type PackageEstimateResult } from '@/hooks/useOfflinePackages';
import { useFormatter } from '@/hooks/useSettings';
import { describeFailure } from '@/lib/offline/describePackage';

import { AreaSummary } from './AreaSummary';
import { ExcludeLayerButton } from './ExcludeLayerButton';

/** Leaves the shrunken area clear of the limit despite the basemap's rounding of its zoom. */
const SHRINK_TARGET_RATIO = 0.98;

interface AreaStatusProps {
  estimate: PackageEstimateResult;
  content: MapContent;
}

function selectHint({
  needsZoom,
  downloadedExtents,
}: MapContent): 'partialPreview' | 'existingHint' | 'hint' {
  if (needsZoom) return 'partialPreview';
  return downloadedExtents.length > 0 ? 'existingHint' : 'hint';
}

/** Why the framed area cannot be downloaded, or else what it holds. */
export function AreaStatus({ estimate, content }: AreaStatusProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { includeAllLayers } = usePackageActions();
  const { refusal } = estimate;

  if (refusal?.cause === 'areaTooLarge') {
    const zoomFactor = Math.sqrt(refusal.areaKm2 / (refusal.maxAreaKm2 * SHRINK_TARGET_RATIO));
    const action = {
      label: t('offline.area.shrink'),
      onPress: () => content.store.getState().applyZoom(zoomFactor),
    };
    return <Banner tone="danger" message={describeFailure(refusal, formatter)} action={action} />;
  }
  if (refusal) return <Banner tone="danger" message={describeFailure(refusal, formatter)} />;
  if (estimate.status === 'offline') {
    return <Banner icon="cloud-offline-outline" message={t('offline.needsConnection')} />;
  }
  if (estimate.status === 'error') {
    const cause = describeFailure({ ...estimate, cause: 'error' }, formatter);
    const action = { label: t('common.retry'), onPress: estimate.retryEstimate };
    return (
      <>
        <Banner
          tone="danger"
          message={t('offline.area.estimateFailed', { cause })}
          action={action}
        />
        <ExcludeLayerButton failure={estimate} onExcluded={estimate.retryEstimate} />
      </>
    );
  }
  if (estimate.status === 'ready' && estimate.excludedLayerNames.length > 0) {
    const layerNames = estimate.excludedLayerNames.join(', ');
    const action = {
      label: t('offline.area.include'),
      onPress() {
        includeAllLayers();
        estimate.retryEstimate();
      },
    };
    return (
      <>
        <Banner message={t('offline.card.unavailableLayers', { layerNames })} action={action} />
        <AreaSummary estimate={estimate} />
      </>
    );
  }
  if (estimate.status === 'ready' && estimate.featureCount === 0) {
    return <Banner message={t('offline.area.empty')} />;
  }
  return (
    <>
      <AreaSummary estimate={estimate} />
      <Caption className="text-center">{t(`offline.area.${selectHint(content)}`)}</Caption>
    </>
  );
}
