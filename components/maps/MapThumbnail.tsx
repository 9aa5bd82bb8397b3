import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { WebMapRef } from '@/contract/maps';
import { useIsDemo } from '@/hooks/useAccountScope';
import { useMapThumbnail } from '@/hooks/useMapThumbnail';

import { DemoThumbnail } from './DemoThumbnail';

interface MapThumbnailProps {
  map: WebMapRef;
  /** Sets the size. */
  className: string;
}

export function MapThumbnail({ map, className }: MapThumbnailProps): ReactElement {
  const uri = useMapThumbnail(map);
  const isDemo = useIsDemo();
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-control bg-background ${className}`}
    >
      {isDemo ? <DemoThumbnail /> : <Icon name="map-outline" size={36} color="border" />}
      {uri !== null && (
        <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
