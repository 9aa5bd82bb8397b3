import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useBluetoothState, useReceiverConnection } from '@/hooks/useReceivers';
import type { ReceiverIdentity } from '@/stores/positioning/savedReceiverStore';

export function ConnectButton({ receiver }: { receiver: ReceiverIdentity }): ReactElement {
  const { t } = useTranslation();
  const { connectReceiver } = useReceiverConnection();
  const bluetoothState = useBluetoothState();
  return (
    <Button
      variant="secondary"
      isCompact
      isDisabled={bluetoothState !== 'on'}
      label={t('positioning.receivers.connect')}
      accessibilityLabel={t('positioning.receivers.connectLabel', { name: receiver.name })}
      onPress={() => connectReceiver(receiver)}
    />
  );
}
