import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

import { SceneView, type SceneViewHandle } from '@/components/scene/SceneView';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { useGroundElevationM } from '@/hooks/useGroundElevation';
import { createOrbitCamera, dragOrbit, INITIAL_ORBIT } from '@/scene/cameras/orbitCamera';
import { projectGroundPosition } from '@/scene/cameras/projectGroundPosition';
import type { SceneCamera } from '@/scene/cameras/sceneCamera';

import { createMapGesture } from './createMapGesture';
import { LocationDot } from './LocationDot';
import { CompassButton, Sky } from './orbitIndicators';
import type { PaneProps } from './paneProps';

/** The assets at their depths, seen from a camera that a drag turns about the map's centre. */
export function BelowGroundView({
  content,
  selection,
  annotations,
  onPick,
  hasCompass,
}: PaneProps & { hasCompass: boolean }): ReactElement {
  const { t } = useTranslation();
  const { store, layers } = content;
  const groundElevationM = useGroundElevationM(content.loadArea.viewport.center);
  const [orbitStore] = useState(() => createStore(() => INITIAL_ORBIT));
  const [scene, setScene] = useState<SceneViewHandle | null>(null);

  function readCamera(size: ViewSize): SceneCamera {
    return createOrbitCamera(store.getState().viewport, orbitStore.getState(), size);
  }

  const gesture = createMapGesture({
    onDrag: (deltaXPx, deltaYPx) =>
      orbitStore.setState((orbit) => dragOrbit(orbit, deltaXPx, deltaYPx)),
    onPinch: (factor) => store.getState().applyZoom(factor),
    onTap: (point) => scene && onPick?.(scene.pickFeatures(point)),
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('map2d.belowGroundLabel')}
          collapsable={false}
          className="absolute inset-0 bg-ground"
        >
          <Sky orbitStore={orbitStore} />
          <SceneView
            ref={setScene}
            sceneStyle="belowGround"
            groundElevationM={groundElevationM}
            layers={layers}
            selection={selection}
            annotations={annotations}
            readCamera={readCamera}
          />
          <LocationDot
            isNorthUp={false}
            cameraStores={[store, orbitStore]}
            projectLocation={(location) => {
              // Both halves of the split have the same size.
              const { size } = store.getState();
              const point = projectGroundPosition(readCamera(size), size, location);
              return point && { ...point, radiusPx: 0 };
            }}
          />
        </View>
      </GestureDetector>
      {hasCompass && <CompassButton orbitStore={orbitStore} />}
    </>
  );
}
