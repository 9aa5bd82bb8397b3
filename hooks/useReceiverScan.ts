import { useEffect, useState } from 'react';

import type { DiscoveredReceiver } from '@/services/receiver/receiverTransport';

import { useServices } from './useAppScope';

type ScanStatus = 'scanning' | 'finished' | 'failed';

interface ReceiverScan {
  status: ScanStatus;
  /** In the order of discovery, so that no row moves under the user's finger. */
  receivers: DiscoveredReceiver[];
  restartScan(): void;
}

const SCAN_DURATION_MS = 8000;
/** The signal strength varies by a few decibels between advertisements, ten times a second. */
const MIN_RSSI_CHANGE_DB = 6;

function mergeReceiver(
  receivers: DiscoveredReceiver[],
  found: DiscoveredReceiver,
): DiscoveredReceiver[] {
  const listed = receivers.find(({ id }) => id === found.id);
  if (!listed) return [...receivers, found];
  if (Math.abs((found.rssiDbm ?? 0) - (listed.rssiDbm ?? 0)) < MIN_RSSI_CHANGE_DB) return receivers;
  return receivers.map((receiver) => (receiver === listed ? found : receiver));
}

/** Scans for a few seconds from when the caller mounts. Bluetooth must be permitted and on. */
export function useReceiverScan(): ReceiverScan {
  const { receiverTransport } = useServices();
  const [status, setStatus] = useState<ScanStatus>('scanning');
  const [receivers, setReceivers] = useState<DiscoveredReceiver[]>([]);

  useEffect(() => {
    if (status !== 'scanning') return;
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    const stopScan = receiverTransport.scanReceivers(
      (found) => setReceivers((listed) => mergeReceiver(listed, found)),
      () => setStatus('failed'),
    );
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [receiverTransport, status]);

  function restartScan(): void {
    setReceivers([]);
    setStatus('scanning');
  }

  return { status, receivers, restartScan };
}
