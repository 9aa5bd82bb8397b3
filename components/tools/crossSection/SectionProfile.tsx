import { memo, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { METERS_PER_UNIT } from '@/contract/layers';
import type { LayerData } from '@/domain/layers/layerData';
import type { Crossing, CrossSection } from '@/domain/measurement/crossSection';
import { computeProfileLayout, PROFILE_HEIGHT_PX } from '@/domain/measurement/profileLayout';
import { isUncertaintyLow } from '@/domain/measurement/viewpoint';
import { BASE_UNIT_BY_SYSTEM } from '@/domain/units/lengthUnits';
import { useFormatter } from '@/hooks/useSettings';
import { formatShortDepth } from '@/lib/depth/formatDepth';
import {
  describeShallowestCrossing,
  formatPlacement,
  summarizeCrossSection,
} from '@/lib/measurement/describeCrossSection';

import { MissingLayersBanner } from '../../layers/MissingLayersBanner';
import { Caption } from '../../ui/Caption';
import { ProfileGrid } from './ProfileGrid';
import { ProfileMarkers } from './ProfileMarkers';

const MIN_WIDTH_PX = 280;

interface SectionProfileProps {
  section: CrossSection;
  layers: readonly LayerData[];
  /** The view that goes into the report as a picture, with its warnings. */
  pictureRef: RefObject<View | null>;
  /** Shown between the warnings and the profile. */
  children?: ReactNode;
}

export const SectionProfile = memo(function SectionProfile({
  section,
  layers,
  pictureRef,
  children,
}: SectionProfileProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [widthPx, setWidthPx] = useState(MIN_WIDTH_PX);

  function formatLabel({ depth }: Crossing): string {
    return depth.depthSource === 'assumed'
      ? t('scene.depth.source.assumed')
      : formatShortDepth(depth, formatter);
  }

  const accuracy = formatter.formatAccuracy(section.accuracyM);
  const unitLengthM = METERS_PER_UNIT[BASE_UNIT_BY_SYSTEM[formatter.units]];
  const layout = computeProfileLayout(section, widthPx, unitLengthM, formatLabel);

  return (
    <View
      ref={pictureRef}
      collapsable={false}
      onLayout={({ nativeEvent }) => setWidthPx(Math.max(MIN_WIDTH_PX, nativeEvent.layout.width))}
      className="gap-2 bg-surface"
    >
      <MissingLayersBanner layers={layers} layerNames={section.missingLayerNames} />
      {!isUncertaintyLow(section.line.accuracyM) && (
        <Banner message={t('tools.crossSection.lowAccuracy', { accuracy })} />
      )}
      {children}
      <View accessible role="img" aria-label={summarizeCrossSection(section, formatter)}>
        <Svg width={widthPx} height={PROFILE_HEIGHT_PX}>
          <ProfileGrid layout={layout} />
          <ProfileMarkers layout={layout} positionAccuracyM={section.line.accuracyM} />
        </Svg>
      </View>
      {layout.markers.some(({ label }) => label === null) && (
        <Text variant="captionBold">{describeShallowestCrossing(section, formatter)}</Text>
      )}
      <Caption>
        {t('tools.crossSection.caption', {
          placement: formatPlacement(section.line, formatter),
          accuracy,
          disclaimer: t('ar.disclaimer'),
        })}
      </Caption>
    </View>
  );
});
