import { FAKE_BEACON, FAKE_RECEIVER } from '@/test/fakes/fakeReceiver';
import { openTestAppScope } from '@/test/support/createTestDevice';
import {
  connectFakeReceiver,
  getToastMessage,
  startPositioning,
} from '@/test/support/startPositioning';
import type { TestDevice } from '@/test/support/startTestDevice';

async function startConnected() {
  const context = await startPositioning();
  await connectFakeReceiver(context.app);
  return context;
}

async function readConnectionAfterRestart(device: TestDevice) {
  const { positioning } = await openTestAppScope(device);
  await jest.advanceTimersByTimeAsync(100);
  return positioning.connectionStore.getState().connection;
}

describe('connection', () => {
  it('does not use Bluetooth when no receiver is saved', async () => {
    const { bluetoothStore } = await startPositioning();

    await jest.advanceTimersByTimeAsync(1000);

    expect(bluetoothStore.getState().bluetoothState).toBe('unknown');
  });

  it('stays open after tracking stops', async () => {
    const { startTracking, receiverTransport } = await startConnected();
    const stopTracking = startTracking();

    stopTracking();
    await jest.advanceTimersByTimeAsync(5000);

    expect(receiverTransport.getConnectionCount()).toBe(1);
  });

  it('opens by itself at start', async () => {
    const { device } = await startConnected();

    expect(await readConnectionAfterRestart(device)).toMatchObject({ status: 'connected' });
  });

  it('does not open at start after Disconnect', async () => {
    const { device, connectionStore } = await startConnected();

    connectionStore.getState().disconnectReceiver();
    await jest.advanceTimersByTimeAsync(0);

    expect(await readConnectionAfterRestart(device)).toBeNull();
  });

  it('is retried after 0.5, 1, 2, 4 and 8 s, then every 15 s', async () => {
    const { receiverTransport } = await startConnected();
    const initialCount = receiverTransport.getAttemptCount();

    receiverTransport.setPowered(false);
    await jest.advanceTimersByTimeAsync(50_000);

    expect(receiverTransport.getAttemptCount() - initialCount).toBe(7);
  });

  it('opens again after a drop', async () => {
    const { receiverTransport } = await startConnected();
    receiverTransport.setPowered(false);
    await jest.advanceTimersByTimeAsync(60_000);

    receiverTransport.setPowered(true);
    await jest.advanceTimersByTimeAsync(15_100);

    expect(receiverTransport.getConnectionCount()).toBe(1);
  });

  it('opens again without backoff on return from the background', async () => {
    const { receiverTransport, system } = await startConnected();
    system.setForeground(false);
    receiverTransport.setPowered(false);
    await jest.advanceTimersByTimeAsync(50_000);
    receiverTransport.setPowered(true);

    system.setForeground(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(receiverTransport.getConnectionCount()).toBe(1);
  });

  it('opens again when Bluetooth is switched back on', async () => {
    const { receiverTransport } = await startConnected();
    receiverTransport.setBluetoothState('off');
    await jest.advanceTimersByTimeAsync(50_000);

    receiverTransport.setBluetoothState('on');
    await jest.advanceTimersByTimeAsync(100);

    expect(receiverTransport.getConnectionCount()).toBe(1);
  });

  it('returns to the preferred receiver when another device is not one', async () => {
    const { connectionStore } = await startConnected();

    connectionStore.getState().connectReceiver(FAKE_BEACON);
    await jest.advanceTimersByTimeAsync(100);

    expect(connectionStore.getState().connection).toMatchObject({
      receiver: { id: FAKE_RECEIVER.id },
      status: 'connected',
    });
  });

  it('keeps the antenna height through a reconnection', async () => {
    const { app, savedReceiverStore } = await startConnected();
    await savedReceiverStore.getState().updateReceiver(FAKE_RECEIVER.id, { antennaHeightM: 1.8 });

    await connectFakeReceiver(app);

    expect(savedReceiverStore.getState().receivers).toMatchObject([{ antennaHeightM: 1.8 }]);
  });

  it('delivers positions when the disk is too full to save the receiver', async () => {
    const { app, database, poseStore } = await startPositioning();
    database.setDiskFull(true);

    await connectFakeReceiver(app);

    expect(poseStore.getState().fix?.source).toBe('receiver');
  });
});

describe('toast', () => {
  it('announces a silent receiver within 3 s', async () => {
    const { app, receiverTransport } = await startConnected();

    receiverTransport.setSilent(true);
    await jest.advanceTimersByTimeAsync(2600);

    expect(getToastMessage(app)).toBe('Receiver lost – switched to device location');
  });

  it.each([
    ['rtkFloat', 'RTK fixed lost – the receiver is now on RTK float'],
    ['none', 'Receiver has no fix – switched to device location'],
  ] as const)('announces a change from RTK fixed to %s', async (fixQuality, message) => {
    const { app, receiverTransport } = await startConnected();

    receiverTransport.setEpoch({ fixQuality });
    await jest.advanceTimersByTimeAsync(750);

    expect(getToastMessage(app)).toBe(message);
  });

  it('announces a receiver that was lost in the background', async () => {
    const { app, receiverTransport, system } = await startConnected();
    system.setForeground(false);
    receiverTransport.setPowered(false);
    await jest.advanceTimersByTimeAsync(10_000);
    app.feedbackStore.getState().dismissToast();

    system.setForeground(true);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getToastMessage(app)).toBe('Receiver lost – switched to device location');
  });

  it('does not appear when the receiver survives the background', async () => {
    const { app, system } = await startConnected();
    system.setForeground(false);
    await jest.advanceTimersByTimeAsync(10_000);

    system.setForeground(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getToastMessage(app)).toBeUndefined();
  });

  it('does not appear after Disconnect', async () => {
    const { app, connectionStore } = await startConnected();

    connectionStore.getState().disconnectReceiver();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getToastMessage(app)).toBeUndefined();
  });
});
