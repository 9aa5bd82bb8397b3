import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { BoxGeometry, Camera, Mesh, RawShaderMaterial, Vector2 } from 'three';

import { createFakeGlContext } from '@/test/fakes/fakeGlContext';

import { createExpoGl } from './expoGlAdapter';
import type { GlSurface } from './glService';

jest.mock('expo-gl', () => ({
  GLView: Object.assign(() => null, { takeSnapshotAsync: jest.fn() }),
}));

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

it('fills the presented buffer and the back buffer before it takes a PNG snapshot', async () => {
  const { liveSurfaces, gl, calls } = renderGlView();
  const snapshot = { uri: '', localUri: 'file:///cache/GLView/1.png', width: 1170, height: 2532 };
  jest.mocked(GLView.takeSnapshotAsync).mockResolvedValue(snapshot);

  const uri = await liveSurfaces[0].takeSnapshot(() => calls.push('draw'));

  expect(calls).toEqual(['draw', 'endFrameEXP', 'draw', 'flushEXP']);
  expect(GLView.takeSnapshotAsync).toHaveBeenCalledWith(gl, { format: 'png' });
  expect(uri).toBe(snapshot.localUri);
});
