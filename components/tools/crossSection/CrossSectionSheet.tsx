import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { AddToReportButton } from '@/components/feature/AddToReportButton';
import { MissingLayersBanner } from '@/components/layers/MissingLayersBanner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetHeightRatio } from '@/components/ui/useSheetHeightRatio';
import { METERS_PER_UNIT } from '@/contract/layers';
import { filterLayersByType, listMissingLayerNames } from '@/domain/layers/layerFilters';
import { computeCrossSection } from '@/domain/measurement/crossSection';
import {
  createSectionLine,
  getSectionEnds,
  MAX_LINE_DISTANCE_M,
} from '@/domain/measurement/sectionLine';
import { useAddToReport } from '@/hooks/useAddToReport';
import { useObservation, type Observation } from '@/hooks/useObservation';
import { useFormatter } from '@/hooks/useSettings';

import { DatumFootnote, NoPositionCard, NothingFoundCard, NudgeFootnote } from '../ToolNotices';
import type { ToolProps } from '../toolPanel';
import { useAnnotations } from '../useAnnotations';
import { CrossingList } from './CrossingList';
import { SectionProfile } from './SectionProfile';

const WIDTHS_M = {
  metric: [5, 10, 20, 50],
  imperial: [15, 30, 60, 150].map((feet) => feet * METERS_PER_UNIT.ft),
};
const DEFAULT_WIDTH_INDEX = 1;

function NoLineNotice({ layers }: Pick<ToolProps, 'layers'>): ReactElement {
  const { t } = useTranslation();
  const distance = useFormatter().formatLength(MAX_LINE_DISTANCE_M, 0);
  return (
    <>
      <MissingLayersBanner
        layers={layers}
        layerNames={listMissingLayerNames(filterLayersByType(layers, ['polyline']))}
      />
      <NothingFoundCard
        layers={layers}
        title={t('tools.crossSection.noLineTitle')}
        message={t('tools.crossSection.noLineMessage', { distance })}
      />
    </>
  );
}

export function CrossSectionSheet({
  layers,
  nudge,
  isViewNudged,
  onAnnotate,
  onClose,
}: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { locale, units, formatLength } = useFormatter();
  const { addMeasurement } = useAddToReport();
  const heightRatio = useSheetHeightRatio();
  const pictureRef = useRef<View>(null);
  const [widthIndex, setWidthIndex] = useState(DEFAULT_WIDTH_INDEX);
  const [heldObservation, setHeldObservation] = useState<Observation | null>(null);
  const liveObservation = useObservation(nudge, isViewNudged);
  const observation = heldObservation ?? liveObservation;
  const widthM = WIDTHS_M[units][widthIndex];

  const section = useMemo(() => {
    if (!observation) return null;
    const line = createSectionLine(layers, observation.viewpoint, widthM);
    return line && computeCrossSection(layers, line, observation.groundPoint, locale);
  }, [layers, observation, widthM, locale]);
  useAnnotations(
    section ? [{ style: 'dashed', points: getSectionEnds(section.line) }] : [],
    onAnnotate,
  );

  function addToReport(): void {
    if (!observation || !section) return;
    // The picture is captured asynchronously and must show the section that is recorded.
    setHeldObservation(observation);
    addMeasurement({ type: 'crossSection', ...section, ...observation.context }, pictureRef);
  }

  return (
    <Sheet
      title={t('tools.names.crossSection')}
      onClose={onClose}
      maxHeightRatio={heightRatio}
      headerAction={
        <Chip
          icon="swap-horizontal-outline"
          label={formatLength(widthM, 0)}
          accessibilityLabel={t('tools.crossSection.width', { width: formatLength(widthM, 0) })}
          onPress={() => setWidthIndex((widthIndex + 1) % WIDTHS_M[units].length)}
        />
      }
      footer={
        <>
          <Button
            label={t(heldObservation ? 'tools.crossSection.resume' : 'tools.crossSection.hold')}
            icon={heldObservation ? 'play-outline' : 'pause-outline'}
            variant="secondary"
            isDisabled={!observation}
            onPress={() => setHeldObservation(heldObservation ? null : liveObservation)}
            className="min-w-28"
          />
          <AddToReportButton hasSibling onPress={addToReport} isDisabled={!section} />
        </>
      }
    >
      {!observation && <NoPositionCard />}
      {observation && !section && <NoLineNotice layers={layers} />}
      {section && (
        <>
          <SectionProfile section={section} layers={layers} pictureRef={pictureRef}>
            {section.crossings.length === 0 && (
              <NothingFoundCard
                layers={layers}
                title={t('tools.crossSection.emptyTitle')}
                message={t('tools.crossSection.emptyMessage')}
              />
            )}
          </SectionProfile>
          <CrossingList section={section} />
        </>
      )}
      <DatumFootnote allowanceM={observation?.viewpoint.datumAllowanceM ?? 0} />
      <NudgeFootnote nudge={nudge} isApplied={isViewNudged} />
    </Sheet>
  );
}
