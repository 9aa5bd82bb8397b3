import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LibraryMap } from '@/domain/offline/libraryMap';
import { useIsDemo } from '@/hooks/useAccountScope';
import { useIsTablet } from '@/hooks/useDevice';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useSettings';

import { MapThumbnail } from './MapThumbnail';

export function MapCard({ map, onPress }: { map: LibraryMap; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isDemo = useIsDemo();
  const hasLargeText = useHasLargeText();
  const isStacked = useIsTablet() || hasLargeText;
  return (
    <Card onPress={onPress} className="grow gap-3">
      {isStacked && <MapThumbnail map={map} className={hasLargeText ? 'h-28' : 'h-44'} />}
      <View className="flex-row items-center gap-3">
        {!isStacked && <MapThumbnail map={map} className="h-[88px] w-[88px]" />}
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={hasLargeText ? undefined : 3}>
            {map.title}
          </Text>
          <Caption>
            {isDemo
              ? t('maps.demoSubtitle')
              : t('maps.modified', { date: formatDate(map.modified) })}
          </Caption>
          <OfflineBadge map={map} />
        </View>
        <View className="-mx-1.5">
          <Icon name="chevron-forward" size={20} color="heading" />
        </View>
      </View>
    </Card>
  );
}
