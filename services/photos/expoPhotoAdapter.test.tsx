import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { createExpoPhotos } from './expoPhotoAdapter';

const mockManipulate = jest.fn();
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const IOS_CAPTURE_PATH = '/private/var/tmp/ReactNative/capture.jpg';

/** The encoder writes 1000 bytes at quality 1, and proportionally fewer below it. */
function arrangeCapture({ width = 1536, height = 2049, capture = IOS_CAPTURE_PATH } = {}) {
  async function saveAsync({ compress }: { compress: number }) {
    const file = new File(Paths.cache, `quality-${compress}.jpg`);
    file.write(new Uint8Array(compress * 1000));
    return { uri: file.uri };
  }
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(captureRef).mockResolvedValue(capture);
  mockManipulate.mockReturnValue(context);
  return context;
}

function captureJpeg(maxByteCount = 1000) {
  return createExpoPhotos().captureJpeg({ current: null }, { longSidePx: 2048, maxByteCount });
}

afterEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
});

it.each([
  [{ width: 1536, height: 2049 }, { height: 2048 }],
  [{ width: 2049, height: 1536 }, { width: 2048 }],
])('resizes %j by its long side', async (size, expectedResize) => {
  const context = arrangeCapture(size);

  await captureJpeg();

  expect(context.resize).toHaveBeenCalledWith(expectedResize);
});

it('keeps only the file of the highest quality that fits the budget', async () => {
  arrangeCapture();

  await captureJpeg(600);

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['quality-0.5.jpg']);
});

it('returns the lowest quality when none fits', async () => {
  arrangeCapture();

  expect(await captureJpeg(1)).toMatch(/quality-0\.1\.jpg$/);
});

it.each([
  [IOS_CAPTURE_PATH, `file://${IOS_CAPTURE_PATH}`],
  ['file:///data/cache/capture.jpg', 'file:///data/cache/capture.jpg'],
])('reads the capture %s as a file URI', async (capture, expectedUri) => {
  arrangeCapture({ capture });

  await captureJpeg();

  expect(mockManipulate).toHaveBeenCalledWith(expectedUri);
});

it('releases the capture when decoding fails', async () => {
  arrangeCapture().renderAsync.mockRejectedValue(new Error('Out of memory'));

  await expect(captureJpeg()).rejects.toThrow('Out of memory');

  expect(releaseCapture).toHaveBeenCalledWith(IOS_CAPTURE_PATH);
});

it('shows an image layer without the fade that Android would capture', () => {
  const { ImageLayer } = createExpoPhotos();

  render(<ImageLayer uri="file:///cache/still.jpg" onLoad={jest.fn()} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('fadeDuration', 0);
});
