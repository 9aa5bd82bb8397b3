import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
// The package root also bundles loaders, bitmap fonts and a global `document` polyfill.
import Renderer from 'expo-three/build/Renderer';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unsubscribe } from '../subscription';
import type { GlService, GlViewProps } from './glService';

type SnapshotFunction = (gl: ExpoWebGLRenderingContext, drawFrame: () => void) => Promise<string>;

interface FixedSizeSurfaceProps extends GlViewProps {
  widthPx: number;
  heightPx: number;
  takeSnapshot: SnapshotFunction;
}

async function takeNativeSnapshot(
  gl: ExpoWebGLRenderingContext,
  drawFrame: () => void,
): Promise<string> {
  // iOS reads the presented buffer. Android reads the back buffer, which a swap leaves undefined.
  drawFrame();
  gl.endFrameEXP();
  drawFrame();
  gl.flushEXP();
  const { localUri } = await GLView.takeSnapshotAsync(gl, { format: 'png' });
  return localUri;
}

/** By default three only logs this, and the shader's assets would be missing without a warning. */
function throwShaderError(gl: WebGLRenderingContext, program: WebGLProgram): never {
  throw new Error(`A shader program failed to link: ${gl.getProgramInfoLog(program)}`);
}

function watchFrames(onFrame: () => void): Unsubscribe {
  let requestId = requestAnimationFrame(function runFrame() {
    requestId = requestAnimationFrame(runFrame);
    onFrame();
  });
  return () => cancelAnimationFrame(requestId);
}

function FixedSizeSurface({
  widthPx,
  heightPx,
  takeSnapshot,
  onSurfaceCreate,
}: FixedSizeSurfaceProps): ReactElement {
  // A restored context can be the same object, so the wrapper gives each one its own identity.
  const [context, setContext] = useState<{ gl: ExpoWebGLRenderingContext } | null>(null);
  // The first layout reallocates the drawing buffer, which would erase an earlier frame.
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (!context || !hasLayout) return undefined;
    const { gl } = context;
    const renderer = new Renderer({
      gl,
      width: gl.drawingBufferWidth,
      height: gl.drawingBufferHeight,
    });
    renderer.debug.onShaderError = throwShaderError;
    const releaseSurface = onSurfaceCreate({
      renderer,
      viewSize: { widthPx, heightPx },
      watchFrames,
      presentFrame: () => gl.endFrameEXP(),
      takeSnapshot: (drawFrame) => takeSnapshot(gl, drawFrame),
    });
    return () => {
      releaseSurface();
      renderer.dispose();
    };
  }, [context, hasLayout, widthPx, heightPx, takeSnapshot, onSurfaceCreate]);

  return (
    <GLView
      style={StyleSheet.absoluteFill}
      onLayout={() => setHasLayout(true)}
      onContextCreate={(gl) => setContext({ gl })}
    />
  );
}

export function createExpoGl(takeSnapshot: SnapshotFunction = takeNativeSnapshot): GlService {
  function ExpoGlView({ onSurfaceCreate }: GlViewProps): ReactElement {
    const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
    return (
      <View
        testID="gl-view"
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        {width > 0 && height > 0 && (
          // expo-gl reports the drawing buffer's size once, so each size needs its own context.
          <FixedSizeSurface
            key={`${width}x${height}`}
            widthPx={width}
            heightPx={height}
            takeSnapshot={takeSnapshot}
            onSurfaceCreate={onSurfaceCreate}
          />
        )}
      </View>
    );
  }

  return { View: ExpoGlView };
}
