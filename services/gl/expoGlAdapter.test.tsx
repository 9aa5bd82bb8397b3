import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { useLayoutEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { BoxGeometry, Camera, Mesh, RawShaderMaterial, Vector2 } from 'three';

import { createFakeGlContext } from '@/test/fakes/fakeGlContext';

import { createExpoGl } from './expoGlAdapter';
import type { GlSurface } from './glService';

jest.mock('expo-gl', () => ({
  GLView: Object.assign(jest.fn(), { takeSnapshotAsync: jest.fn() }),
}));

const SNAPSHOT_URI = 'file:///cache/GLView/1.png';

function resizeView(width: number, height: number) {
  fireEvent(screen.getByTestId('gl-view'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function createContext(widthPx = 1170, heightPx = 2532) {
  const calls: string[] = [];
  const gl = Object.assign(createFakeGlContext(widthPx, heightPx).gl, {
    endFrameEXP: () => calls.push('endFrameEXP'),
    flushEXP: () => calls.push('flushEXP'),
    blitFramebuffer: () => calls.push('copyFrame'),
    copyTexSubImage2D: () => calls.push('convertAlpha'),
  });
  const { onLayout, onContextCreate } = screen.UNSAFE_getByType(GLView).props;
  act(() => {
    onLayout();
    onContextCreate(gl);
  });
  return { gl, calls };
}

function renderGlView() {
  const { View } = createExpoGl();
  const liveSurfaces: GlSurface[] = [];
  render(
    <View
      onSurfaceCreate={(surface) => {
        liveSurfaces.push(surface);
        return () => void liveSurfaces.splice(liveSurfaces.indexOf(surface), 1);
      }}
    />,
  );
  resizeView(390, 844);
  return { liveSurfaces, ...createContext() };
}

beforeEach(() => {
  jest.mocked(GLView).mockReset();
  AppState.currentState = 'active';
  const snapshot = { uri: '', localUri: SNAPSHOT_URI, width: 1170, height: 2532 };
  jest.mocked(GLView.takeSnapshotAsync).mockResolvedValue(snapshot);
});

afterEach(() => void jest.useRealTimers());

it('renders at the size of the drawing buffer and reports the size of the view', () => {
  const [surface] = renderGlView().liveSurfaces;

  expect(surface.renderer.getDrawingBufferSize(new Vector2()).toArray()).toEqual([1170, 2532]);
  expect(surface.viewSize).toEqual({ widthPx: 390, heightPx: 844 });
});

it('replaces the surface when the device rotates', () => {
  const { liveSurfaces } = renderGlView();

  resizeView(844, 390);
  createContext(2532, 1170);

  expect(liveSurfaces.map(({ viewSize }) => viewSize.widthPx)).toEqual([844]);
});

it('replaces the surface when the context is recreated', () => {
  const { liveSurfaces } = renderGlView();

  const { gl } = createContext();

  expect(liveSurfaces).toHaveLength(1);
  expect(liveSurfaces[0].renderer.getContext()).toBe(gl);
});

it('releases the surface on unmount', () => {
  const { liveSurfaces } = renderGlView();

  screen.unmount();

  expect(liveSurfaces).toEqual([]);
});

it('releases the surface before GLView destroys its context', () => {
  const liveSurfaceCounts: number[] = [];
  jest.mocked(GLView).mockImplementation(function UnmountingGlView() {
    useLayoutEffect(() => () => void liveSurfaceCounts.push(liveSurfaces.length), []);
  });
  const { liveSurfaces } = renderGlView();

  resizeView(844, 390);

  expect(liveSurfaceCounts).toEqual([0]);
});

it('throws instead of drawing nothing when the driver rejects a shader', () => {
  const { liveSurfaces, gl } = renderGlView();
  const mesh = new Mesh(new BoxGeometry(), new RawShaderMaterial());

  gl.getProgramParameter = () => false;

  expect(() => liveSurfaces[0].renderer.render(mesh, new Camera())).toThrow('failed to link');
});

it('stops the frames when a frame unsubscribes', () => {
  const [surface] = renderGlView().liveSurfaces;
  jest.useFakeTimers();
  let frameCount = 0;

  const stopFrames: () => void = surface.watchFrames(() => ++frameCount === 3 && stopFrames());
  jest.advanceTimersByTime(1000);

  expect(frameCount).toBe(3);
});

it.each(['inactive', 'background'] as const)('draws no frame while the app is %s', (state) => {
  const [surface] = renderGlView().liveSurfaces;
  jest.useFakeTimers();
  const onFrame = jest.fn();
  AppState.currentState = state;

  const stopFrames = surface.watchFrames(onFrame);
  jest.advanceTimersByTime(100);
  stopFrames();

  expect(onFrame).not.toHaveBeenCalled();
});

it('waits for the GL thread before it presents a frame, on Android only', () => {
  const { liveSurfaces, calls } = renderGlView();

  liveSurfaces[0].presentFrame();

  expect(calls).toEqual(
    Platform.select({ ios: ['endFrameEXP'], android: ['flushEXP', 'endFrameEXP'] }),
  );
});

it('saves a snapshot as a PNG from a framebuffer of its own', async () => {
  const { liveSurfaces, gl } = renderGlView();
  const framebuffer = { id: 7 };
  gl.createFramebuffer = () => framebuffer;

  expect(await liveSurfaces[0].takeSnapshot(jest.fn())).toBe(SNAPSHOT_URI);
  expect(GLView.takeSnapshotAsync).toHaveBeenLastCalledWith(gl, { format: 'png', framebuffer });
});

it('copies straight alpha on Android, and presents only a frame that is drawn again', async () => {
  const { liveSurfaces, calls } = renderGlView();

  await liveSurfaces[0].takeSnapshot(() => calls.push('draw'));

  expect(calls).toEqual(
    Platform.select({
      ios: ['draw', 'copyFrame', 'draw', 'endFrameEXP'],
      android: ['draw', 'convertAlpha', 'copyFrame', 'draw', 'endFrameEXP'],
    }),
  );
});
