import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';

import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { useServices } from '@/hooks/useAppScope';
import type { MapScene } from '@/scene/MapScene';
import type { GlSurface } from '@/services/gl/glService';

export interface SceneSurfaceHandle {
  /** Throws while there is no GL surface, as does `takeSnapshot`. */
  getViewSize(): ViewSize;
  takeSnapshot(): Promise<string>;
}

interface SceneSurfaceProps {
  scene: MapScene;
  /** Moves the scene's camera. It runs before each frame, outside React. */
  onFrame(viewSize: ViewSize): void;
  ref?: Ref<SceneSurfaceHandle>;
}

/** Fills its parent with `scene`, and draws a frame only when the image would change. */
export function SceneSurface({ scene, onFrame, ref }: SceneSurfaceProps): ReactElement {
  const { gl } = useServices();
  const surfaceRef = useRef<GlSurface | null>(null);
  const onFrameRef = useRef(onFrame);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    onFrameRef.current = onFrame;
  }, [onFrame]);

  const startDrawing = useCallback(
    (surface: GlSurface) => {
      surfaceRef.current = surface;
      const stopFrames = surface.watchFrames(() => {
        try {
          onFrameRef.current(surface.viewSize);
          if (!scene.needsDraw) return;
          scene.draw(surface.renderer);
          surface.presentFrame();
        } catch (error) {
          stopFrames();
          setFailure({ error });
        }
      });
      return () => {
        stopFrames();
        scene.releaseGlResources();
        surfaceRef.current = null;
      };
    },
    [scene],
  );

  useImperativeHandle(ref, () => {
    function getSurface(): GlSurface {
      if (!surfaceRef.current) throw new Error('The GL surface does not exist yet');
      return surfaceRef.current;
    }
    return {
      getViewSize: () => getSurface().viewSize,
      takeSnapshot() {
        const surface = getSurface();
        onFrameRef.current(surface.viewSize);
        return surface.takeSnapshot(() => scene.draw(surface.renderer));
      },
    };
  }, [scene]);

  // A frozen overlay would look like a live one, so a failed frame goes to the error boundary.
  if (failure) throw failure.error;
  return <gl.View onSurfaceCreate={startDrawing} />;
}
