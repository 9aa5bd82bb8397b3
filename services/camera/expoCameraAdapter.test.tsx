import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Dimensions } from 'react-native';

import { createExpoCamera } from './expoCameraAdapter';

const mockDeletedUris = [];

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeletedUris.push(uri) })),
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: 'file:///upright.jpg', width: 3024, height: 4032 });
  const context = {
    rotate: () => context,
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

function renderPreview(layout = { width: 390, height: 840 }, screenSize = layout) {
  jest.spyOn(Dimensions, 'get').mockReturnValue(screenSize);
  const { Preview } = createExpoCamera({ watchMotion: () => jest.fn() });
  const ref = createRef();
  render(<Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  fireEvent(screen.getByTestId('camera-preview'), 'layout', { nativeEvent: { layout } });
  return ref;
}

function takePhotoWithExif(exif) {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///raw.jpg', width: 4032, height: 3024, exif });
  const ref = renderPreview();
  screen.UNSAFE_getByType(CameraView).props.onCameraReady();
  return ref.current.takePhoto();
}

it.each([
  [
    { width: 390, height: 840 },
    { width: 630, height: 840 },
  ],
  [
    { width: 1200, height: 800 },
    { width: 1200, height: 900 },
  ],
  [
    { width: 600, height: 700 },
    { width: 600, height: 800 },
  ],
])('covers a view of %j with a 4:3 frame of %j', (layout, expectedSize) => {
  renderPreview(layout);

  expect(screen.UNSAFE_getByType(CameraView).props.style).toEqual(expectedSize);
});

it('keeps the landscape frame of a tablet in a portrait split-screen view', () => {
  renderPreview({ width: 590, height: 800 }, { width: 1200, height: 800 });

  expect(screen.UNSAFE_getByType(CameraView).props.style).toEqual({ width: 800, height: 600 });
});

it.each([
  [{ FocalLenIn35mmFilm: 24 }, 24],
  [{ FocalLengthIn35mmFilm: 27 }, 27],
  [{ FocalLengthIn35mmFilm: 0 }, null],
  [undefined, null],
])('reads the focal length of EXIF %j as %p', async (exif, expected) => {
  expect((await takePhotoWithExif(exif)).focalLength35Mm).toBe(expected);
});

it('reports the size of the upright still, not of the sensor frame', async () => {
  expect(await takePhotoWithExif({ Orientation: 6 })).toMatchObject({
    widthPx: 3024,
    heightPx: 4032,
  });
});

it('deletes the unrotated file', async () => {
  await takePhotoWithExif({});

  expect(mockDeletedUris).toContain('file:///raw.jpg');
});
