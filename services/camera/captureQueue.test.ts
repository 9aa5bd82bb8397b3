import { createCaptureQueue } from './captureQueue';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('delays a capture until the camera is ready', async () => {
  const queue = createCaptureQueue();
  const events: string[] = [];

  const capture = queue.runCapture(async () => events.push('capture'));
  await jest.advanceTimersByTimeAsync(1000);
  events.push('ready');
  queue.markReady();
  await capture;

  expect(events).toEqual(['ready', 'capture']);
});

it('rejects a capture when the camera never becomes ready', async () => {
  const capture = createCaptureQueue().runCapture(jest.fn());

  await Promise.all([
    expect(capture).rejects.toThrow('not ready'),
    jest.advanceTimersByTimeAsync(3000),
  ]);
});

it('starts no capture while another is running', async () => {
  const queue = createCaptureQueue();
  const secondCapture = jest.fn();
  queue.markReady();

  void queue.runCapture(() => new Promise(jest.fn()));
  void queue.runCapture(secondCapture);
  await jest.advanceTimersByTimeAsync(1000);

  expect(secondCapture).not.toHaveBeenCalled();
});
