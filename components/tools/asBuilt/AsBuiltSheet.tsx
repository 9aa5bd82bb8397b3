import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToReportButton } from '@/components/feature/AddToReportButton';
import { AssetHeading } from '@/components/feature/AssetHeading';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { checkAsBuilt } from '@/domain/measurement/asBuiltCheck';
import { createAssetRef } from '@/domain/measurement/assetRef';
import type { Viewpoint } from '@/domain/measurement/viewpoint';
import { averageFixes, REQUIRED_FIX_COUNT } from '@/domain/positioning/fixAveraging';
import { useAddToReport } from '@/hooks/useAddToReport';
import { useFixAveraging } from '@/hooks/useFixAveraging';
import { useObservation } from '@/hooks/useObservation';
import { useFormatter, useSettings } from '@/hooks/useSettings';

import { StatusCard } from '../StatusCard';
import { TOOL_ICONS } from '../toolIcons';
import { DatumFootnote, NoPositionCard, NudgeFootnote } from '../ToolNotices';
import type { AssetToolProps } from '../toolPanel';
import { createLeaderAnnotations, useAnnotations } from '../useAnnotations';
import { AsBuiltResult } from './AsBuiltResult';
import { AveragingProgress } from './AveragingProgress';

function AsBuiltInstructions({ viewpoint }: { viewpoint: Viewpoint }): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy, formatLength } = useFormatter();
  const { asBuiltToleranceM } = useSettings();
  const { accuracyM } = viewpoint;
  return (
    <>
      <StatusCard
        icon={TOOL_ICONS.asBuilt}
        title={t('tools.asBuilt.instructionTitle')}
        message={t('tools.asBuilt.instruction', { fixCount: REQUIRED_FIX_COUNT })}
      />
      {accuracyM > asBuiltToleranceM && (
        <Banner
          message={t('tools.asBuilt.lowAccuracy', {
            accuracy: formatAccuracy(accuracyM),
            tolerance: formatLength(asBuiltToleranceM, 2),
          })}
        />
      )}
      <DatumFootnote allowanceM={viewpoint.datumAllowanceM} />
    </>
  );
}

export function AsBuiltSheet({ asset, nudge, onAnnotate, onClose }: AssetToolProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { asBuiltToleranceM } = useSettings();
  const { addMeasurement } = useAddToReport();
  const { state, startAveraging, resetAveraging } = useFixAveraging();
  const observation = useObservation();
  const viewpoint = observation?.context.fix ? observation.viewpoint : null;
  const samples = state.status === 'idle' ? [] : state.series.samples;
  const average = samples.length > 0 ? averageFixes(samples) : null;
  const check = average && checkAsBuilt(asset, average, asBuiltToleranceM);
  useAnnotations(createLeaderAnnotations(average?.fix, check?.recordedPosition), onAnnotate);

  function addToReport(): void {
    if (state.status !== 'complete' || !average || !check) return;
    const { fix } = average;
    addMeasurement({
      type: 'asBuilt',
      asset: createAssetRef(asset, locale),
      ...check,
      measuredAt: state.completedAt,
      position: { lat: fix.lat, lon: fix.lon },
      fix,
      nudge,
      isNudgeApplied: false,
    });
  }

  const footerByStatus = {
    idle: (
      <Button
        label={t('tools.asBuilt.start')}
        onPress={startAveraging}
        isDisabled={!viewpoint}
        className="flex-1"
      />
    ),
    averaging: (
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={resetAveraging}
        className="flex-1"
      />
    ),
    complete: (
      <>
        <Button
          label={t('tools.asBuilt.repeat')}
          icon="refresh-outline"
          variant="secondary"
          onPress={startAveraging}
        />
        <AddToReportButton hasSibling onPress={addToReport} />
      </>
    ),
  };

  return (
    <Sheet
      title={<AssetHeading asset={asset} label={t('tools.names.asBuilt')} />}
      onClose={onClose}
      footer={footerByStatus[state.status]}
    >
      {state.status !== 'complete' && !viewpoint && <NoPositionCard />}
      {state.status === 'idle' && viewpoint && <AsBuiltInstructions viewpoint={viewpoint} />}
      {state.status === 'averaging' && (
        <AveragingProgress check={check} hasRestarted={state.series.hasRestarted} />
      )}
      {state.status === 'complete' && check && <AsBuiltResult check={check} />}
      <NudgeFootnote nudge={nudge} isApplied={false} />
    </Sheet>
  );
}
