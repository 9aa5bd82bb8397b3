import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LayerList } from '@/components/layers/LayerList';
import { LayerSettingsSheet } from '@/components/layerSettings/LayerSettingsSheet';
import { MapDetailSkeleton } from '@/components/maps/MapDetailSkeleton';
import { MapThumbnail } from '@/components/maps/MapThumbnail';
import { OpenMapButtons } from '@/components/maps/OpenMapButtons';
import { WebMapUnavailable } from '@/components/maps/WebMapUnavailable';
import { OfflineSection } from '@/components/offline/OfflineSection';
import { Card } from '@/components/ui/Card';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsTablet } from '@/hooks/useDevice';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { useWebMap } from '@/hooks/useWebMap';

import type { StackScreenProps } from '../navigation/routes';

/** A phone's header truncates a longer title, so the body repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 32;

export function MapDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MapDetail'>): ReactElement {
  const { t } = useTranslation();
  const { webMapId } = route.params;
  const webMap = useWebMap(webMapId);
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeTextOnPhone();
  const [editedLayerId, setEditedLayerId] = useState<string | null>(null);
  const title = webMap.status === 'ready' ? webMap.map.title : route.params.title;
  const headerTitle = hasLargeText ? t('maps.detailTitle') : title;
  const isTitleInBody = hasLargeText || (!isTablet && title.length > MAX_HEADER_TITLE_LENGTH);

  if (webMap.status !== 'ready') {
    return (
      <Screen title={headerTitle} onBack={navigation.goBack}>
        <ScreenBody isWide>
          {webMap.status === 'loading' ? (
            <MapDetailSkeleton />
          ) : (
            <WebMapUnavailable webMap={webMap} />
          )}
        </ScreenBody>
      </Screen>
    );
  }

  const { layers } = webMap.map;
  const editedLayer = layers.find(({ id }) => id === editedLayerId);
  const actions = (
    <>
      {isTablet && (
        <Card>
          <MapThumbnail map={webMap.map} className="h-72" />
        </Card>
      )}
      {isTitleInBody && <Text variant="heading">{title}</Text>}
      <OpenMapButtons
        hasLayers={layers.length > 0}
        onOpenAr={() => navigation.navigate('ArView', { webMapId })}
        onOpen2d={() => navigation.navigate('Map2d', { webMapId })}
      />
      <OfflineSection
        webMapId={webMapId}
        hasLayers={layers.length > 0}

        onDownload={() => navigation.navigate('DownloadArea', { webMapId })}
        onShowArea={(extent) => navigation.navigate('Map2d', { webMapId, extent })}
      />
    </>
  );
  const layerList = (
    <LayerList
      header={isTablet ? null : actions}
      layers={layers}
      onOpenSettings={setEditedLayerId}
      onRetry={webMap.refresh}
    />
  );

  return (
    <>
      <Screen title={headerTitle} onBack={navigation.goBack}>
        {isTablet ? (
          <View className="flex-1 flex-row">
            <View className="flex-1">
              <ScreenBody>{actions}</ScreenBody>
            </View>
            <View className="flex-1">{layerList}</View>
          </View>
        ) : (
          layerList
        )}
      </Screen>
      {editedLayer && (
        <LayerSettingsSheet
          key={editedLayer.id}
          layer={editedLayer}
          onClose={() => setEditedLayerId(null)}
        />
      )}
    </>
  );
}
