import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LayerList } from '@/components/layers/LayerList';
import { LayerSettingsSheet } from '@/components/layerSettings/LayerSettingsSheet';
import { MapThumbnail } from '@/components/maps/MapThumbnail';
import { OpenMapButtons } from '@/components/maps/OpenMapButtons';
import { WebMapUnavailable } from '@/components/maps/WebMapUnavailable';
import { OfflineSection } from '@/components/offline/OfflineSection';
import { Card } from '@/components/ui/Card';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useIsTablet } from '@/hooks/useDevice';
import { useWebMap } from '@/hooks/useWebMap';

import type { StackScreenProps } from '../navigation/routes';

export function MapDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MapDetail'>): ReactElement {
  const { webMapId, title } = route.params;
  const webMap = useWebMap(webMapId);
  const isTablet = useIsTablet();
  const [editedLayerId, setEditedLayerId] = useState<string | null>(null);

  if (webMap.status !== 'ready') {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <ScreenBody>
          {webMap.status === 'loading' ? (
            <SkeletonCards cardCount={5} />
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
      <OpenMapButtons
        onOpenAr={() => navigation.navigate('ArView', { webMapId })}
        onOpen2d={() => navigation.navigate('Map2d', { webMapId })}
      />
      <OfflineSection
        webMapId={webMapId}
        onDownload={() => navigation.navigate('DownloadArea', { webMapId })}
        onShowArea={(extent) => navigation.navigate('Map2d', { webMapId, extent })}
      />
    </>
  );
  const layerList = (
    <LayerList layers={layers} onOpenSettings={setEditedLayerId} onRetry={webMap.refresh} />
  );

  return (
    <>
      <Screen title={webMap.map.title} onBack={navigation.goBack}>
        {isTablet ? (
          <View className="flex-1 flex-row">
            <View className="flex-1">
              <ScreenBody>{actions}</ScreenBody>
            </View>
            <View className="flex-1">
              <ScreenBody>{layerList}</ScreenBody>
            </View>
          </View>
        ) : (
          <ScreenBody>
            {actions}
            {layerList}
          </ScreenBody>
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
