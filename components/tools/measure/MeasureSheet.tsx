import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddToReportButton } from '@/components/feature/AddToReportButton';
import { MissingLayersBanner } from '@/components/layers/MissingLayersBanner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Crosshair, CROSSHAIR_SHEET_HEIGHT_RATIO } from '@/components/ui/Crosshair';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { StatRow } from '@/components/ui/StatTile';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { listMissingLayerNames } from '@/domain/layers/layerFilters';
import { measureGroundDistance } from '@/domain/measurement/groundDistance';
import { useAddToReport } from '@/hooks/useAddToReport';
import { useServices } from '@/hooks/useAppScope';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { useFormatter, useSettings } from '@/hooks/useSettings';

import { NudgeFootnote } from '../ToolNotices';
import type { ToolProps } from '../toolPanel';
import { useAnnotations } from '../useAnnotations';
import { AimStatus } from './AimStatus';
import { LengthTile } from './LengthTile';
import { useAim, type ValidAim } from './useAim';

export function MeasureSheet({ layers, nudge, onAnnotate, onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { cameraHeightM } = useSettings();
  const { formatLength } = useFormatter();
  const { addMeasurement } = useAddToReport();
  const [confirmedAims, setConfirmedAims] = useState<ValidAim[]>([]);
  const [isSnapEnabled, setIsSnapEnabled] = useState(true);
  const snapLayers = isSnapEnabled ? layers : [];
  const aim = useAim(snapLayers, nudge);

  const points = confirmedAims.map(({ point }) => point);
  const aimedPoints = aim.status === 'valid' ? [aim.point] : [];
  const nextSegment = [...points.slice(-1), ...aimedPoints];
  useAnnotations(
    [
      { style: 'solid', points },
      { style: 'dashed', points: nextSegment },
      {
        style: 'marker',
        points: [...points, ...aimedPoints.filter(({ type }) => type === 'snapped')],
      },
    ],
    onAnnotate,
  );

  function addPoint(): void {
    if (aim.status !== 'valid') return;
    system.playHaptic('impact');
    setConfirmedAims([...confirmedAims, aim]);
  }

  function addToReport(): void {
    const { context } = confirmedAims[confirmedAims.length - 1];
    addMeasurement({
      type: 'distance',
      cameraHeightM,
      ...measureGroundDistance(points),
      ...context,
    });
  }

  // With large text only the first row is in view.
  const isLengthFirst = useHasLargeTextOnPhone() && points.length > 1 && aim.status === 'valid';

  return (
    <>
      <Crosshair />
      <Sheet
        title={t('tools.names.distance')}
        onClose={onClose}
        maxHeightRatio={CROSSHAIR_SHEET_HEIGHT_RATIO}
        headerAction={
          <IconButton
            icon="arrow-undo-outline"
            label={t('tools.distance.undo')}
            isDisabled={points.length === 0}
            onPress={() => setConfirmedAims(confirmedAims.slice(0, -1))}
          />
        }
        footer={
          <>
            <AddToReportButton
              hasSibling
              variant="secondary"
              onPress={addToReport}
              isDisabled={points.length < 2}
            />
            <Button
              label={t('tools.distance.setPoint')}
              icon="pin-outline"
              isDisabled={aim.status !== 'valid'}
              onPress={addPoint}
              className="shrink grow"
            />
          </>
        }
      >
        <View className={`gap-2 ${isLengthFirst ? 'flex-col-reverse' : ''}`}>
          <AimStatus aim={aim} />
          {points.length === 0 ? (
            <Text>{t('tools.distance.firstPoint')}</Text>
          ) : (
            <StatRow>
              <LengthTile
                label={t('tools.distance.total', { count: points.length })}
                points={points}
              />
              <LengthTile label={t('tools.distance.toCrosshair')} points={nextSegment} />
            </StatRow>
          )}
        </View>
        <MissingLayersBanner layers={layers} layerNames={listMissingLayerNames(snapLayers)} />
        <SwitchRow
          label={t('tools.distance.snap')}
          isOn={isSnapEnabled}
          onChange={setIsSnapEnabled}
        />
        <Caption>
          {t('tools.distance.assumptions', { height: formatLength(cameraHeightM) })}
        </Caption>
        <NudgeFootnote nudge={nudge} isApplied />
      </Sheet>
    </>
  );
}
