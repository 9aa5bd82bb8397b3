import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

interface SkeletonCardsProps {
  cardCount: number;
  /** The size of the block that stands for the card's picture or icon. */
  leadingClass?: string;
  /** Lays the cards side by side, each with that block above its text. */
  isGridRow?: boolean;
}

/** Placeholders in the shape of a list of cards. */
export function SkeletonCards({
  cardCount,
  leadingClass = 'h-[52px] w-[52px]',
  isGridRow = false,
}: SkeletonCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={isGridRow ? 'flex-row gap-3' : 'gap-3'}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className={isGridRow ? 'flex-1 gap-3' : 'flex-row items-center gap-3'}>
          <View className={`rounded-control bg-background ${leadingClass}`} />
          <View className="grow gap-2.5">
            <View className="h-4 w-3/4 rounded-full bg-secondary" />
            <View className="h-3 w-1/2 rounded-full bg-background" />
          </View>
        </Card>
      ))}
    </View>
  );
}
