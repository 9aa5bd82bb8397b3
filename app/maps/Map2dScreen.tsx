import type { ReactElement } from 'react';

import { MapWorkspace } from '@/components/map2d/MapWorkspace';
import { WebMapScreen } from '@/components/map2d/WebMapScreen';

import type { StackScreenProps } from '../navigation/routes';

export function Map2dScreen({ navigation, route }: StackScreenProps<'Map2d'>): ReactElement {
  const { webMapId, extent: requestedExtent } = route.params;
  return (
    <WebMapScreen
      webMapId={webMapId}
      onBack={navigation.goBack}
      renderMap={(map) => (
        <MapWorkspace
          map={map}
          requestedExtent={requestedExtent}
          onOpenAr={() => navigation.replace('ArView', { webMapId })}
          onDownload={(extent) => navigation.navigate('DownloadArea', { webMapId, extent })}
        />
      )}
    />
  );
}
