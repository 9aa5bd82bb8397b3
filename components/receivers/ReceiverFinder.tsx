import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionPrompt } from '@/components/permissions/PermissionPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useDevice, useIsScreenVisible } from '@/hooks/useDevice';
import { useBluetoothState } from '@/hooks/useReceivers';

import { NearbySection } from './NearbySection';

/** The receivers in range, or the reason why they cannot be searched for. */
export function ReceiverFinder({ hiddenIds }: { hiddenIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const bluetoothState = useBluetoothState();
  const isVisible = useIsScreenVisible();

  if (permissions.bluetooth !== 'granted' || bluetoothState === 'unauthorized') {
    return <PermissionPrompt name="bluetooth" />;
  }
  if (bluetoothState === 'off' || bluetoothState === 'unsupported') {
    return (
      <EmptyState
        icon="bluetooth-outline"
        title={t(`positioning.receivers.bluetooth.${bluetoothState}.title`)}
        message={t(`positioning.receivers.bluetooth.${bluetoothState}.message`)}
      />
    );
  }
  return bluetoothState === 'on' && isVisible ? (
    <NearbySection hiddenIds={hiddenIds} />
  ) : (
    <SkeletonCards cardCount={2} />
  );
}
