import { buildGga } from '@/test/builders/nmeaBuilders';

import { createBleReceiverTransport } from './bleReceiverAdapter';

const mockManager = {
  startDeviceScan: jest.fn(),
  connectToDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
};

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(() => mockManager),
}));

const NORDIC_UART_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const BATTERY_UUID = '0000180f-0000-1000-8000-00805f9b34fb';
const VENDOR_UUID = '12345678-0000-4000-8000-000000000001';

function buildCharacteristic(uuid = 'characteristic') {
  const monitor = jest.fn().mockReturnValue({ remove: jest.fn() });
  const sendText = (text: string) =>
    monitor.mock.lastCall[0](null, { value: Buffer.from(text, 'latin1').toString('base64') });
  return { uuid, isNotifiable: true, monitor, sendText };
}

function startConnection(characteristicsByService: Record<string, object[]>) {
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    onDisconnected: jest.fn().mockReturnValue({ remove: jest.fn() }),
    services: async () =>
      Object.entries(characteristicsByService).map(([uuid, characteristics]) => ({
        uuid,
        characteristics: async () => characteristics,
      })),
  };
  const listener = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  mockManager.connectToDevice.mockResolvedValue(device);
  return { device, listener, close: createBleReceiverTransport().openConnection('id', listener) };
}

async function flushPromises(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockManager.startDeviceScan.mockResolvedValue(undefined);
  mockManager.cancelDeviceConnection.mockRejectedValue(new Error('Device is not connected'));
});

it('lists only named devices, and no invalid signal strength', () => {
  const onFound = jest.fn();
  createBleReceiverTransport().scanReceivers(onFound, jest.fn());
  const reportDevice = mockManager.startDeviceScan.mock.lastCall[2];

  reportDevice(null, { id: 'a', name: null, localName: null, rssi: -40 });
  reportDevice(null, { id: 'b', name: null, localName: 'Rover', rssi: 127 });

  expect(onFound.mock.calls).toEqual([[{ id: 'b', name: 'Rover', rssiDbm: null }]]);
});

it('decodes a notification to bytes, not to text', async () => {
  const serial = buildCharacteristic();
  const { listener } = startConnection({ [NORDIC_UART_UUID]: [serial] });
  await flushPromises();

  serial.sendText(buildGga());
  serial.sendText('\xb5\x62\xff');

  expect([...listener.onData.mock.lastCall[0]]).toEqual([0xb5, 0x62, 0xff]);
});

it('reads only the characteristic of an unknown service that sends NMEA', async () => {
  const [status, serial] = [buildCharacteristic(), buildCharacteristic()];
  const { listener } = startConnection({ [VENDOR_UUID]: [status, serial] });
  await flushPromises();

  status.sendText('battery 80%');
  serial.sendText(buildGga());
  status.sendText('battery 79%');

  expect(listener.onData.mock.calls.map(([bytes]) => Buffer.from(bytes).toString())).toEqual([
    buildGga(),
  ]);
});

it('does not switch on the flow control of a u-blox serial port', async () => {
  const credits = buildCharacteristic('2456e1b9-26e2-8f83-e744-f34f01e9d704');

  startConnection({ '2456e1b9-26e2-8f83-e744-f34f01e9d701': [buildCharacteristic(), credits] });
  await flushPromises();

  expect(credits.monitor).not.toHaveBeenCalled();
});

it('refuses a device that has only standard services', async () => {
  const { listener } = startConnection({ [BATTERY_UUID]: [buildCharacteristic()] });

  await flushPromises();

  expect(listener.onClose).toHaveBeenCalledWith('noSerialService');
});

it('reports an attempt that times out', async () => {
  mockManager.connectToDevice.mockRejectedValueOnce(new Error('Operation timed out'));
  const { listener } = startConnection({});

  await flushPromises();

  expect(listener.onClose).toHaveBeenCalledWith('unreachable');
});

it('reports a drop once, although the library reports it twice', async () => {
  const serial = buildCharacteristic();
  const { device, listener } = startConnection({ [NORDIC_UART_UUID]: [serial] });
  await flushPromises();

  serial.monitor.mock.lastCall[0](new Error('Device was disconnected'), null);
  device.onDisconnected.mock.lastCall[0]();

  expect(listener.onClose.mock.calls).toEqual([['unreachable']]);
});

it('does not open a connection that was cancelled while connecting', async () => {
  const { listener, close } = startConnection({ [NORDIC_UART_UUID]: [buildCharacteristic()] });

  close();
  await flushPromises();

  expect(listener.onOpen).not.toHaveBeenCalled();
});
