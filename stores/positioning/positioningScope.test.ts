import { computeOffset } from '@/domain/geodesy/groundOffsets';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildLatLon } from '@/test/builders/positioningBuilders';
import { FAKE_RECEIVER } from '@/test/fakes/fakeReceiver';
import { connectFakeReceiver, startPositioning } from '@/test/support/startPositioning';

async function startTrackingUser() {
  const context = await startPositioning();
  const stopTracking = context.startTracking();
  return { ...context, stopTracking };
}

describe('tracking', () => {
  it('stops the sensors when its only caller stops', async () => {
    const { stopTracking, location, motion } = await startTrackingUser();

    stopTracking();
    await jest.advanceTimersByTimeAsync(0);

    expect(location.getSubscriberCount() + motion.getSubscriberCount()).toBe(0);
  });

  it('continues while another caller needs it', async () => {
    const { startTracking, stopTracking, motion } = await startTrackingUser();
    startTracking();

    stopTracking();
    await jest.advanceTimersByTimeAsync(0);

    expect(motion.getSubscriberCount()).toBe(1);
  });

  it('does not use the location without its permission', async () => {
    const { app, permissions, location, startTracking } = await startPositioning();
    permissions.statuses.location = 'denied';
    await app.deviceStore.getState().requestPermission('location');

    startTracking();

    expect(location.getSubscriberCount()).toBe(0);
  });

  it('notifies at most four times a second with a 10 Hz receiver', async () => {
    const { app, poseStore } = await startTrackingUser();
    await connectFakeReceiver(app);
    const listener = jest.fn();
    poseStore.subscribe(listener);

    await jest.advanceTimersByTimeAsync(5000);

    expect(listener).toHaveBeenCalledTimes(20);
  });

  it('keeps no fix through the background, where the monotonic clock can stand still', async () => {
    const { app, system, location, receiverTransport, readPose } = await startTrackingUser();
    await connectFakeReceiver(app);

    system.setForeground(false);
    location.watchPosition = () => jest.fn();
    receiverTransport.setSilent(true);
    system.setForeground(true);

    expect(readPose().hasPosition).toBe(false);
  });
});

describe('source', () => {
  it('is the receiver when it has a fix', async () => {
    const { app, poseStore } = await startTrackingUser();

    await connectFakeReceiver(app);

    expect(poseStore.getState().fix).toMatchObject({ source: 'receiver', fixQuality: 'rtkFixed' });
  });

  it('is the device when the user chose it', async () => {
    const { app, poseStore } = await startTrackingUser();
    await app.settingsStore.getState().updateSettings({ preferredPositionSource: 'device' });

    await connectFakeReceiver(app);

    expect(poseStore.getState().fix?.source).toBe('device');
  });

  it('is the device once the receiver has been silent for 2 s', async () => {
    const { app, receiverTransport, location, readPose } = await startTrackingUser();
    location.setPosition(buildLatLon(4));
    await connectFakeReceiver(app);

    receiverTransport.setSilent(true);
    await jest.advanceTimersByTimeAsync(2000);

    expect(computeOffset(TEST_ORIGIN, readPose()).eastM).toBeCloseTo(4, 3);
  });

  it('stays the receiver when the wall clock jumps', async () => {
    const { app, clock, poseStore } = await startTrackingUser();
    await connectFakeReceiver(app);
    const sources = new Set();
    poseStore.subscribe(({ fix }) => sources.add(fix?.source));

    clock.shiftWallClock(3_600_000);
    await jest.advanceTimersByTimeAsync(1000);

    expect([...sources]).toEqual(['receiver']);
  });

  it('is the fallback position, which is not a fix, when there is no other', async () => {
    const { location, addFallbackPosition, poseStore } = await startTrackingUser();
    addFallbackPosition({ lat: 10, lon: 20 });

    location.setPosition(null);

    expect(poseStore.getState()).toMatchObject({ fix: null, position: { lat: 10, lon: 20 } });
  });
});

describe('datum offset', () => {
  async function startWithDatumOffset() {
    const context = await startTrackingUser();
    await connectFakeReceiver(context.app);
    const datumOffset = { eastM: -1.35, northM: 0.51, upM: -0.86 };
    await context.savedReceiverStore.getState().updateReceiver(FAKE_RECEIVER.id, { datumOffset });
    return context;
  }

  it('moves the pose in the next frame', async () => {
    const { readPose } = await startWithDatumOffset();

    expect(computeOffset(TEST_ORIGIN, readPose())).toMatchObject({
      eastM: expect.closeTo(-1.35, 3),
      northM: expect.closeTo(0.51, 3),
    });
  });

  it('moves the ground', async () => {
    const { poseStore } = await startWithDatumOffset();

    await jest.advanceTimersByTimeAsync(250);

    expect(poseStore.getState().groundPoint?.elevationM).toBeCloseTo(346 - 2 - 0.86, 3);
  });
});

describe('compass', () => {
  it('gives the heading from true north', async () => {
    const { motion, poseStore } = await startTrackingUser();

    motion.setAttitude({ headingDeg: 123 });
    await jest.advanceTimersByTimeAsync(250);

    expect(poseStore.getState().fix?.headingDeg).toBe(123);
  });

  it.each([
    [35, 1000, false],
    [35, 3250, true],
    [null, 3250, true],
    [10, 3250, false],
  ])(
    'with an accuracy of %s° for %d ms needs calibration: %s',
    async (accuracyDeg, durationMs, expected) => {
      const { location, poseStore } = await startTrackingUser();

      location.setHeadingAccuracy(accuracyDeg);
      await jest.advanceTimersByTimeAsync(durationMs);

      expect(poseStore.getState().needsCalibration).toBe(expected);
    },
  );
});

describe('focal length', () => {
  it.each([
    [24, 24],
    [null, null],
    [5, null],
  ])('of %s mm in the EXIF data is stored as %s', async (focalLength35Mm, expected) => {
    const { app, camera, measureFocalLength } = await startPositioning();

    await measureFocalLength({
      takePhoto: async () => ({ ...camera.stillPhoto, focalLength35Mm }),
    });

    expect(app.settingsStore.getState().settings.focalLength35Mm).toBe(expected);
  });

  it('is not tried again after a camera failure', async () => {
    const { measureFocalLength } = await startPositioning();
    const takePhoto = jest.fn().mockRejectedValue(new Error('Camera is not ready'));

    await measureFocalLength({ takePhoto });
    await measureFocalLength({ takePhoto });

    expect(takePhoto).toHaveBeenCalledTimes(1);
  });
});
