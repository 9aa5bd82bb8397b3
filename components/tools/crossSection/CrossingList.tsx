import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { ListRow } from '@/components/ui/ListRow';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { Text } from '@/components/ui/Text';
import type { Color } from '@/contract/renderer';
import type { CrossSection } from '@/domain/measurement/crossSection';
import { formatCssColor } from '@/domain/symbology/colors';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useSettings';
import type { LabeledValue } from '@/lib/format/labeledValue';
import {
  createAdjacentAssetsRow,
  createSpacingRow,
  formatCrossing,
} from '@/lib/measurement/describeCrossSection';
import { formatAsset } from '@/lib/measurement/formatMeasurement';

/** The list is rendered again with every position update. */
const MAX_LISTED_COUNT = 40;
const NUMBER_SIZE_PX = 32;

function CrossingNumber({ number, color }: { number: number; color: Color }): ReactElement {
  const sizePx = NUMBER_SIZE_PX * useFontScale();
  return (
    <View
      className="items-center justify-center rounded-full border-[3px]"
      style={{ minWidth: sizePx, minHeight: sizePx, borderColor: formatCssColor(color) }}
    >
      <Text variant="monoBold">{number}</Text>
    </View>
  );
}

function SpacingRow({ label, value }: LabeledValue): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-control bg-background px-3 py-1"
    >
      <Caption>{label}</Caption>
      <Text variant="monoBold">{value}</Text>
    </View>
  );
}

/** The crossings from left to right, numbered as in the profile, with the gaps between them. */
export const CrossingList = memo(function CrossingList({
  section,
}: {
  section: CrossSection;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { crossings, adjacentAssets, accuracyM } = section;
  const unlistedCount = crossings.length - MAX_LISTED_COUNT;
  return (
    <View>
      {crossings.slice(0, MAX_LISTED_COUNT).map((crossing, index) => (
        <Fragment key={index}>
          {index > 0 && <SpacingRow {...createSpacingRow(crossings, index, formatter)} />}
          <ListRow
            title={formatAsset(crossing.asset)}
            subtitle={formatCrossing(crossing, accuracyM, formatter)}
            leading={<CrossingNumber number={index + 1} color={crossing.color} />}
            className="py-2"
          />
        </Fragment>
      ))}
      {unlistedCount > 0 && (
        <Caption>{t('tools.crossSection.moreCrossings', { count: unlistedCount })}</Caption>
      )}
      {adjacentAssets.length > 0 && (
        <PropertyRow {...createAdjacentAssetsRow(adjacentAssets, formatter)} />
      )}
      {crossings.some(({ depth }) => depth.diameterM === null) && (
        <Caption>{t('tools.crossSection.unknownDiameter')}</Caption>
      )}
    </View>
  );
});
