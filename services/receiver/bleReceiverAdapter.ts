import { ScanMode } from 'react-native-ble-plx';

import type { Unsubscribe } from '../subscription';
import { openBleConnection } from './bleConnectionAdapter';
import { getBleManager, watchBluetoothState } from './bleManagerAdapter';
import type { DiscoveredReceiver, ReceiverTransport } from './receiverTransport';

function scanReceivers(
  onFound: (receiver: DiscoveredReceiver) => void,
  onError: () => void,
): Unsubscribe {
  const manager = getBleManager();
  // Many receivers do not advertise their serial service, so the scan has no filter.
  manager
    .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) onError();
      const name = device?.localName || device?.name;
      // Core Bluetooth reports 127 when it has no signal strength.
      if (device && name)
        onFound({
          id: device.id,
          name,
          rssiDbm: device.rssi && device.rssi < 0 ? device.rssi : null,
        });
    })
    .catch(onError);
  return () => void Promise.allSettled([manager.stopDeviceScan()]);
}

export function createBleReceiverTransport(): ReceiverTransport {
  return { watchBluetoothState, scanReceivers, openConnection: openBleConnection };
}
