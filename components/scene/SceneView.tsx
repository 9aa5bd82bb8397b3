import { useEffect, useImperativeHandle, type ReactElement, type Ref } from 'react';

import type { LayerFeature } from '@/domain/layers/layerData';
import type { ScreenPoint, ViewSize } from '@/domain/viewport/screenGeometry';
import { useIsScreenVisible } from '@/hooks/useDevice';
import type { SceneCamera } from '@/scene/cameras/sceneCamera';
import type { SceneContent } from '@/scene/MapScene';

import { SceneSurface } from './SceneSurface';
import { useMapScene } from './useMapScene';

export interface SceneViewHandle {
  /** Returns every feature under a finger at `point`, the best match first. */
  pickFeatures(point: ScreenPoint): LayerFeature[];
}

interface SceneViewProps extends SceneContent {
  sceneStyle: 'plan' | 'belowGround';
  /** Without it, an asset whose z is an elevation is drawn at its assumed depth. */
  groundElevationM?: number | null;
  /** Runs before each frame, so a gesture can move the camera without a React render. */
  readCamera(viewSize: ViewSize): SceneCamera | null;
  ref?: Ref<SceneViewHandle>;
}

/** Fills its parent with the layers, on a transparent background, under the caller's camera. */
export function SceneView({
  sceneStyle,
  groundElevationM = null,
  readCamera,
  ref,
  ...content
}: SceneViewProps): ReactElement | null {
  const scene = useMapScene(sceneStyle, content);
  const isScreenVisible = useIsScreenVisible();
  useEffect(() => scene.setGroundElevation(groundElevationM), [scene, groundElevationM]);
  useImperativeHandle(ref, () => ({ pickFeatures: (point) => scene.pickFeatures(point) }), [scene]);

  if (!isScreenVisible) return null;
  return (
    <SceneSurface
      scene={scene}
      onFrame={(viewSize) => scene.setCamera(readCamera(viewSize), viewSize)}
    />
  );
}
