import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WebMapUnavailable } from '@/components/maps/WebMapUnavailable';
import { ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Spinner } from '@/components/ui/Spinner';
import type { WebMapRef } from '@/contract/maps';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { useWebMap } from '@/hooks/useWebMap';

interface WebMapScreenProps {
  webMapId: string;
  /** Defaults to the map's title, unless large text would make it cover the map. */
  title?: string;
  onBack(): void;
  renderMap(map: WebMapRef): ReactElement;
}

/**
 * A screen that is filled by a map, with the states before that map's definition is known. Unlike
 * `Screen`, it does not shrink for the keyboard, which would change the area in view.
 */
export function WebMapScreen({
  webMapId,
  title,
  onBack,
  renderMap,
}: WebMapScreenProps): ReactElement {
  const { t } = useTranslation();
  const webMap = useWebMap(webMapId);
  const hasLargeText = useHasLargeTextOnPhone();
  const mapTitle = webMap.status === 'ready' && !hasLargeText ? webMap.map.title : t('map2d.title');
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={title ?? mapTitle} onBack={onBack} />
      {webMap.status === 'ready' && renderMap(webMap.map)}
      {webMap.status === 'loading' && (
        <View className="flex-1 justify-center bg-basemap">
          <Spinner />
        </View>
      )}
      {(webMap.status === 'error' || webMap.status === 'unavailableOffline') && (
        <ScreenBody>
          <WebMapUnavailable webMap={webMap} />
        </ScreenBody>
      )}
    </View>
  );
}
