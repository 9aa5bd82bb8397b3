import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
// The package root also bundles loaders, bitmap fonts and a global `document` polyfill.
import Renderer from 'expo-three/build/Renderer';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import type { WebGLRenderer } from 'three';

import type { Unsubscribe } from '../subscription';
import { convertToStraightAlpha, copyFrame } from './frameCopy';
import type { GlService, GlViewProps } from './glService';

type SnapshotFunction = (
  gl: ExpoWebGLRenderingContext,
  drawFrame: () => void,
  renderer: WebGLRenderer,
) => Promise<string>;

interface FixedSizeSurfaceProps extends GlViewProps {
  widthPx: number;
  heightPx: number;
  takeSnapshot: SnapshotFunction;
}

/** expo-gl reads the pixels later, when presenting another frame may have discarded this one. */
async function takeNativeSnapshot(
  gl: ExpoWebGLRenderingContext,
  drawFrame: () => void,
  renderer: WebGLRenderer,
): Promise<string> {
  drawFrame();
  // Android passes the pixels to `Bitmap.createBitmap`, which multiplies them by alpha again.
  if (Platform.OS === 'android') convertToStraightAlpha(renderer);
  const { framebuffer, release } = copyFrame(gl);
  try {
    // Ending a frame sends the queued commands, and the screen needs the premultiplied colours.
    drawFrame();
    gl.endFrameEXP();
    return (await GLView.takeSnapshotAsync(gl, { format: 'png', framebuffer })).localUri;
  } finally {
    release();
  }
}

/**
 * expo-gl queues frames without a limit, so on a slow GPU the overlay would fall ever further
 * behind the camera. iOS cannot wait for the queue, which stops while the app is inactive.
 */
function presentFrame(gl: ExpoWebGLRenderingContext): void {
  if (Platform.OS === 'android') gl.flushEXP();
  gl.endFrameEXP();
}

/** By default three only logs this, and the shader's assets would be missing without a warning. */
function throwShaderError(gl: WebGLRenderingContext, program: WebGLProgram): never {
  throw new Error(`A shader program failed to link: ${gl.getProgramInfoLog(program)}`);
}

function watchFrames(onFrame: () => void): Unsubscribe {
  let requestId = requestAnimationFrame(function runFrame() {
    requestId = requestAnimationFrame(runFrame);
    // iOS would queue these frames, and then run all of them, even in the background.
    if (AppState.currentState !== 'inactive' && AppState.currentState !== 'background') onFrame();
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

  // A passive effect would stop the frames too late: GLView destroys its context as it unmounts.
  useLayoutEffect(() => {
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
      presentFrame: () => presentFrame(gl),
      takeSnapshot: (drawFrame) => takeSnapshot(gl, drawFrame, renderer),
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
        // iOS destroys the context for good when view flattening gives the GL view a new parent.
        collapsable={false}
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
