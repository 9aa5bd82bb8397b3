import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SceneView } from '@/components/scene/SceneView';
import { convertToScreenPoint } from '@/domain/viewport/viewport';
import { createPlanCamera } from '@/scene/cameras/planCamera';

import { LocationDot } from './LocationDot';
import type { PaneProps } from './paneProps';
import { PlacePin } from './PlacePin';
import { usePickAtPosition } from './usePickAtPosition';
import { usePlanGesture } from './usePlanGesture';

/** The layers on grey, drawn by the AR scene from above. It needs no network. */
export function FallbackMap(pane: PaneProps): ReactElement {
  const { t } = useTranslation();
  const { store, layers } = pane.content;
  const gesture = usePlanGesture(store, usePickAtPosition(pane));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('map2d.planLabel')}
        collapsable={false}
        className="absolute inset-0 bg-basemap"
      >
        <SceneView
          sceneStyle="plan"
          layers={layers}
          selection={pane.selection}
          annotations={pane.annotations}
          readCamera={() => createPlanCamera(store.getState().viewport)}
        />
        {pane.place && <PlacePin place={pane.place} store={store} />}
        <LocationDot
          isNorthUp
          cameraStores={[store]}
          projectLocation={(location) => {
            const { viewport, size } = store.getState();
            const radiusPx = location.accuracyM / viewport.metersPerPx;
            return { ...convertToScreenPoint(viewport, size, location), radiusPx };
          }}
        />
      </View>
    </GestureDetector>
  );
}
