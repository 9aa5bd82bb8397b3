import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerSwatch } from '@/components/symbology/LayerSwatch';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getFeatureTitle } from '@/domain/attributes/describeFeature';
import { getFeatureKey, type LayerData } from '@/domain/layers/layerData';
import type { NearestFeature } from '@/domain/layers/nearestFeatures';
import { findAlignmentTargets } from '@/domain/positioning/alignmentTargets';
import { useCoarsePosition, usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import { formatDirection } from '@/lib/measurement/formatMeasurement';

/** The rows must not change order under the user's finger with every fix. */
const REORDER_DISTANCE_M = 2;

interface AlignTargetSheetProps {
  layers: LayerData[];
  onSelect(target: NearestFeature): void;
  onClose(): void;
}

export function AlignTargetSheet({
  layers,
  onSelect,
  onClose,
}: AlignTargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatLength } = useFormatter();
  const position = useCoarsePosition(REORDER_DISTANCE_M);
  const hAccM = usePositionValue(({ fix }) => Math.ceil(fix?.hAccM ?? 0));
  const { nearest, distant } = useMemo(
    () => (position ? findAlignmentTargets(layers, position, hAccM) : { nearest: [], distant: [] }),
    [layers, position, hAccM],
  );

  function renderTarget(target: NearestFeature): ReactElement {
    const { layer, feature, nearestPoint } = target;
    return (
      <ListRow
        key={getFeatureKey(target)}
        leading={<LayerSwatch layer={layer} />}
        title={getFeatureTitle(layer, feature, locale)}
        subtitle={t('positioning.align.targetDetail', {
          layer: layer.name,
          distance: formatLength(nearestPoint.distanceM, 0),
          direction: formatDirection(nearestPoint.bearingDeg),
        })}
        onPress={() => onSelect(target)}
        className="py-1.5"
      />
    );
  }

  return (
    <Sheet title={t('positioning.nudge.align')} onClose={onClose}>
      {nearest.length === 0 ? (
        <Banner
          icon="locate-outline"
          message={t(position ? 'positioning.align.noTargets' : 'positioning.align.refusal.noPose')}
        />
      ) : (
        <>
          <Text color="text-muted">{t('positioning.align.choose')}</Text>
          <Section title={t('positioning.align.nearest')}>{nearest.map(renderTarget)}</Section>
        </>
      )}
      {distant.length > 0 && (
        <Section title={t('positioning.align.distant')}>{distant.map(renderTarget)}</Section>
      )}
    </Sheet>
  );
}
