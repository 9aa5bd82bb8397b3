import { useEffect, useMemo } from 'react';

import { MapScene, type SceneContent } from '@/scene/MapScene';
import type { SceneStyleName } from '@/scene/sceneStyles';

export function useMapScene(
  styleName: SceneStyleName,
  { layers, selection, annotations }: SceneContent,
): MapScene {
  const scene = useMemo(() => new MapScene(styleName), [styleName]);
  useEffect(() => {
    scene.setContent({ layers, selection, annotations });
  }, [scene, layers, selection, annotations]);
  return scene;
}
