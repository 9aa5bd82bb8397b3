import { toByteArray } from 'base64-js';
import type { Characteristic, Device, Subscription } from 'react-native-ble-plx';

import { createSentenceFramer } from '@/domain/nmea/sentenceFramer';

import type { Unsubscribe } from '../subscription';
import { getBleManager } from './bleManagerAdapter';
import type { CloseReason, ConnectionListener } from './receiverTransport';

/** Android's default MTU of 23 bytes cannot carry 10 Hz output. iOS negotiates by itself. */
const CONNECTION_OPTIONS = { requestMTU: 247, timeout: 10_000 };

const SERIAL_SERVICE_UUIDS = [
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e', // Nordic UART
  '0000ffe0-0000-1000-8000-00805f9b34fb', // HM-10
  '49535343-fe7d-4ae5-8fa9-9fafd205e455', // Microchip
  '2456e1b9-26e2-8f83-e744-f34f01e9d701', // u-blox SPS
];
/** Subscribing to it switches flow control on, and the receiver then waits for credits. */
const SPS_CREDITS_UUID = '2456e1b9-26e2-8f83-e744-f34f01e9d704';
/** Battery level and the other services that the Bluetooth SIG defines carry no NMEA. */
const STANDARD_SERVICE_UUID = /^000018..-0000-1000-8000-00805f9b34fb$/;

/** Returns the notifying characteristics of a known serial service, or else of any vendor service. */
async function listCandidates(device: Device): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = (await device.services()).filter(
    ({ uuid }) => !STANDARD_SERVICE_UUID.test(uuid),
  );
  const serialServices = services.filter(({ uuid }) => SERIAL_SERVICE_UUIDS.includes(uuid));
  const searchedServices = serialServices.length > 0 ? serialServices : services;
  const characteristics = await Promise.all(
    searchedServices.map((service) => service.characteristics()),
  );
  return characteristics
    .flat()
    .filter(({ uuid }) => uuid !== SPS_CREDITS_UUID)
    .filter(({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable);
}

/** Passes on the output of the first candidate that yields a valid sentence. */
function monitorCandidates(
  candidates: Characteristic[],
  onData: (bytes: Uint8Array) => void,
  onFailure: () => void,
): Subscription[] {
  let selectedCandidate: Characteristic | undefined;
  let failureCount = 0;
  return candidates.map((candidate) => {
    const framer = createSentenceFramer();
    return candidate.monitor((error, notification) => {
      if (error) failureCount++;
      if (error && (candidate === selectedCandidate || failureCount === candidates.length))
        onFailure();
      if (!notification?.value) return;
      const bytes = toByteArray(notification.value);
      if (!selectedCandidate && framer.extractSentences(bytes).length > 0)
        selectedCandidate = candidate;
      if (candidate === selectedCandidate) onData(bytes);
    });
  });
}

export function openBleConnection(receiverId: string, listener: ConnectionListener): Unsubscribe {
  const manager = getBleManager();
  let subscriptions: Subscription[] = [];
  let isClosed = false;

  function closeConnection(): void {
    isClosed = true;
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // It rejects when the device is already disconnected, which is the intended result.
    void Promise.allSettled([manager.cancelDeviceConnection(receiverId)]);
  }

  function failConnection(reason: CloseReason): void {
    if (isClosed) return;
    closeConnection();
    listener.onClose(reason);
  }

  async function startConnection(): Promise<void> {
    const device = await manager.connectToDevice(receiverId, CONNECTION_OPTIONS);
    const candidates = await listCandidates(device);
    // On Android, a cancellation that overtakes the native connect call has no effect.
    if (isClosed) return closeConnection();
    if (candidates.length === 0) return failConnection('noSerialService');
    subscriptions = [
      device.onDisconnected(() => failConnection('unreachable')),
      ...monitorCandidates(
        candidates,
        (bytes) => !isClosed && listener.onData(bytes),
        () => failConnection('unreachable'),
      ),
    ];
    listener.onOpen();
  }

  startConnection().catch(() => failConnection('unreachable'));
  return closeConnection;
}
