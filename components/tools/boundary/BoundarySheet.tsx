import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToReportButton } from '@/components/feature/AddToReportButton';
import { AssetHeading } from '@/components/feature/AssetHeading';
import { MissingLayersBanner } from '@/components/layers/MissingLayersBanner';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { StatRow, StatTile } from '@/components/ui/StatTile';
import type { LayerFeature } from '@/domain/layers/layerData';
import { filterLayersByType, listMissingLayerNames } from '@/domain/layers/layerFilters';
import { createAssetRef } from '@/domain/measurement/assetRef';
import {
  checkBoundary,
  findContainingArea,
  type BoundaryCheck,
} from '@/domain/measurement/boundaryCheck';
import { useAddToReport } from '@/hooks/useAddToReport';
import { useObservation } from '@/hooks/useObservation';
import { useFormatter } from '@/hooks/useSettings';
import { formatDirection } from '@/lib/measurement/formatMeasurement';

import { StatusCard, type StatusAppearance } from '../StatusCard';
import { DatumFootnote, NoPositionCard, NudgeFootnote } from '../ToolNotices';
import type { AssetToolProps } from '../toolPanel';
import { createLeaderAnnotations, useAnnotations } from '../useAnnotations';

/** Either side can be the wrong one, so neither takes the colours of a failure. */
const VERDICT_APPEARANCES: Record<BoundaryCheck['verdict'], StatusAppearance> = {
  inside: { icon: 'enter-outline', tone: 'primary' },
  outside: { icon: 'exit-outline', tone: 'neutral' },
  inconclusive: { icon: 'help-circle-outline', tone: 'warning' },
};

interface BoundarySheetProps extends AssetToolProps {
  onSelect(area: LayerFeature): void;
}

interface BoundaryResultProps {
  check: BoundaryCheck;
  recordAccuracyM: number;
}

function BoundaryResult({ check, recordAccuracyM }: BoundaryResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatAccuracy } = useFormatter();
  const { verdict, edge, accuracyM, datumAllowanceM } = check;
  return (
    <>
      <StatusCard
        {...VERDICT_APPEARANCES[verdict]}
        title={t(`tools.boundary.verdict.${verdict}`)}
        message={t(`tools.boundary.verdictDetail.${verdict}`)}
      />
      <StatRow>
        <StatTile
          label={t('tools.boundary.edge')}
          value={formatDistance(edge.distanceM, accuracyM)}
          detail={verdict === 'inconclusive' ? undefined : formatDirection(edge.bearingDeg)}
        />
        <StatTile
          label={t('tools.boundary.positionAccuracy')}
          value={formatAccuracy(accuracyM)}
          detail={t('tools.boundary.recordAccuracy', { accuracy: formatAccuracy(recordAccuracyM) })}
        />
      </StatRow>
      <DatumFootnote allowanceM={datumAllowanceM} />
    </>
  );
}

export function BoundarySheet({
  asset,
  layers,
  nudge,
  onSelect,
  onAnnotate,
  onClose,
}: BoundarySheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { addMeasurement } = useAddToReport();
  const observation = useObservation(nudge);
  const viewpoint = observation?.viewpoint;
  const check = useMemo(
    () => viewpoint && checkBoundary(asset.feature.geometry, viewpoint),
    [asset, viewpoint],
  );
  const otherArea =
    viewpoint && !check?.edge.isInside
      ? findContainingArea(layers, asset.layer.id, viewpoint.position)
      : null;
  useAnnotations(createLeaderAnnotations(viewpoint?.position, check?.edge), onAnnotate);

  function addToReport(): void {
    if (!observation || !check) return;
    addMeasurement({
      type: 'boundary',
      asset: createAssetRef(asset, locale),
      ...check,
      ...observation.context,
    });
  }

  return (
    <Sheet
      title={<AssetHeading asset={asset} label={t('tools.names.boundary')} />}
      onClose={onClose}
      footer={<AddToReportButton onPress={addToReport} isDisabled={!check} />}
    >
      {otherArea && (
        <Banner
          message={t('tools.boundary.otherArea', {
            title: createAssetRef(otherArea, locale).title,
          })}
          action={{ label: t('tools.boundary.checkOtherArea'), onPress: () => onSelect(otherArea) }}
        />
      )}
      {check ? (
        <BoundaryResult check={check} recordAccuracyM={asset.layer.recordAccuracyM} />
      ) : (
        <NoPositionCard />
      )}
      <MissingLayersBanner
        layers={layers}
        layerNames={listMissingLayerNames(filterLayersByType(layers, ['polygon']))}
      />
      <NudgeFootnote nudge={nudge} isApplied={false} />
    </Sheet>
  );
}
