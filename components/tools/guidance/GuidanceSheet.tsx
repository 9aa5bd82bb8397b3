import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddToReportButton } from '@/components/feature/AddToReportButton';
import { AssetHeading } from '@/components/feature/AssetHeading';
import { Caption } from '@/components/ui/Caption';
import { LiveText } from '@/components/ui/LiveText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getTurnDirection } from '@/domain/geodesy/directions';
import { createAssetRef } from '@/domain/measurement/assetRef';
import {
  computeGuidance,
  computeSearchRadiusM,
  type Guidance,
} from '@/domain/measurement/guidance';
import { useAddToReport } from '@/hooks/useAddToReport';
import { useArrivalHaptic } from '@/hooks/useArrivalHaptic';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useObservation } from '@/hooks/useObservation';
import { useFormatter } from '@/hooks/useSettings';
import { formatDirection } from '@/lib/measurement/formatMeasurement';

import { DatumFootnote, NoPositionCard, NudgeFootnote } from '../ToolNotices';
import type { AssetToolProps } from '../toolPanel';
import { createLeaderAnnotations, useAnnotations } from '../useAnnotations';
import { GuidanceDial } from './GuidanceDial';

function GuidanceReadout({ guidance }: { guidance: Guidance }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatAccuracy } = useFormatter();
  const hasLargeText = useHasLargeText();
  const { target, turnDeg, accuracyM, hasArrived } = guidance;
  const accuracy = formatAccuracy(accuracyM);
  const instruction =
    turnDeg === null
      ? t('tools.guidance.head', { direction: formatDirection(target.bearingDeg) })
      : t(`tools.guidance.turn.${getTurnDirection(turnDeg)}`);

  return (
    <View className={`items-center gap-4 ${hasLargeText ? 'flex-col-reverse' : 'flex-row'}`}>
      <GuidanceDial guidance={guidance} />
      <View accessible className={hasLargeText ? 'self-stretch' : 'flex-1'}>
        <Text variant="largeFigure">
          {target.isInside ? t('feature.inside') : formatDistance(target.distanceM, accuracyM)}
        </Text>
        <LiveText variant="heading" color={hasArrived ? 'primary-dark' : 'text'}>
          {hasArrived ? t('tools.guidance.arrived') : instruction}
        </LiveText>
        <Caption>
          {hasArrived
            ? t('tools.guidance.arrivedDetail', {
                radius: formatAccuracy(computeSearchRadiusM(guidance)),
              })
            : t('tools.guidance.detail', {
                bearingDeg: Math.round(target.bearingDeg) % 360,
                accuracy,
              })}
        </Caption>
      </View>
    </View>
  );
}

export function GuidanceSheet({
  asset,
  nudge,
  isViewNudged,
  onAnnotate,
  onClose,
}: AssetToolProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { addMeasurement } = useAddToReport();
  const observation = useObservation(nudge, isViewNudged);
  const guidance = useMemo(
    () => observation && computeGuidance(asset, observation.viewpoint),
    [asset, observation],
  );
  useArrivalHaptic(guidance);
  useAnnotations(
    createLeaderAnnotations(observation?.viewpoint.position, guidance?.target),
    onAnnotate,
  );

  function addToReport(): void {
    if (!observation || !guidance) return;
    addMeasurement({
      type: 'guidance',
      asset: createAssetRef(asset, locale),
      ...guidance,
      ...observation.context,
    });
  }

  return (
    <Sheet
      title={<AssetHeading asset={asset} label={t('tools.names.guidance')} />}
      onClose={onClose}
      footer={<AddToReportButton onPress={addToReport} isDisabled={!guidance} />}
    >
      {guidance ? <GuidanceReadout guidance={guidance} /> : <NoPositionCard />}
      <DatumFootnote allowanceM={observation?.viewpoint.datumAllowanceM ?? 0} />
      <NudgeFootnote nudge={nudge} isApplied={isViewNudged} />
    </Sheet>
  );
}
