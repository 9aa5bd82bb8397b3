import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WebMapScreen } from '@/components/map2d/WebMapScreen';
import { AreaPicker } from '@/components/offline/AreaPicker';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';

import type { StackScreenProps } from '../navigation/routes';

export function DownloadAreaScreen({
  navigation,
  route,
}: StackScreenProps<'DownloadArea'>): ReactElement {
  const { t } = useTranslation();
  const { webMapId, extent } = route.params;
  const hasLargeText = useHasLargeTextOnPhone();
  return (
    <WebMapScreen
      webMapId={webMapId}
      title={t(hasLargeText ? 'offline.area.briefTitle' : 'offline.area.title')}
      onBack={navigation.goBack}
      renderMap={(map) => (
        <AreaPicker
          map={map}
          requestedExtent={extent}
          onStarted={() => navigation.popTo('MapDetail', { webMapId, title: map.title })}
        />
      )}
    />
  );
}
