import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LibraryMap } from '@/domain/offline/libraryMap';
import { useMapThumbnail } from '@/hooks/useMapThumbnail';
import { useIsDemo } from '@/hooks/useSession';
import { useFormatter } from '@/hooks/useSettings';

import { DemoThumbnail } from './DemoThumbnail';

export function MapCard({ map, onPress }: { map: LibraryMap; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const thumbnailUri = useMapThumbnail(map);
  const isDemo = useIsDemo();
  return (
    <Card onPress={onPress} className="grow flex-row items-center gap-3">
      <View className="h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-control bg-background">
        {isDemo ? <DemoThumbnail /> : <Icon name="map-outline" size={36} color="border" />}
        {thumbnailUri !== null && (
          <Image
            source={{ uri: thumbnailUri }}
            accessibilityLabel=""
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={3}>
          {map.title}
        </Text>
        <Text variant="caption" color="text-muted">
          {isDemo ? t('maps.demoSubtitle') : t('maps.modified', { date: formatDate(map.modified) })}
        </Text>
        <OfflineBadge map={map} />
      </View>
      <Icon name="chevron-forward" size={20} color="heading" />
    </Card>
  );
}
