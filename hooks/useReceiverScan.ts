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
  discoveredReceiver: DiscoveredReceiver,
): DiscoveredReceiver[] {
  const listedReceiver = receivers.find(({ id }) => id === discoveredReceiver.id);
  if (!listedReceiver) return [...receivers, discoveredReceiver];
  const rssiChangeDb = Math.abs((discoveredReceiver.rssiDbm ?? 0) - (listedReceiver.rssiDbm ?? 0));
  if (rssiChangeDb < MIN_RSSI_CHANGE_DB) return receivers;
  return receivers.map((receiver) => (receiver === listedReceiver ? discoveredReceiver : receiver));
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
      (discoveredReceiver) => setReceivers((current) => mergeReceiver(current, discoveredReceiver)),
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
