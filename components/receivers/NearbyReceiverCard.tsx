import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { DiscoveredReceiver } from '@/services/receiver/receiverTransport';

import { ConnectButton } from './ConnectButton';

/** One bar each, weakest first. */
const SIGNAL_LEVELS = [
  { name: 'weak', minRssiDbm: -Infinity, heightClass: 'h-2' },
  { name: 'fair', minRssiDbm: -85, heightClass: 'h-3' },
  { name: 'good', minRssiDbm: -75, heightClass: 'h-4' },
  { name: 'strong', minRssiDbm: -65, heightClass: 'h-5' },
] as const;

function SignalBars({ barCount }: { barCount: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {SIGNAL_LEVELS.map(({ name, heightClass }, index) => (
        <View
          key={name}
          className={`w-[5px] rounded-sm ${heightClass} ${index < barCount ? 'bg-primary' : 'bg-secondary'}`}
        />
      ))}
    </View>
  );
}

export function NearbyReceiverCard({ receiver }: { receiver: DiscoveredReceiver }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { name, rssiDbm } = receiver;
  const barCount = SIGNAL_LEVELS.filter(
    ({ minRssiDbm }) => rssiDbm !== null && rssiDbm >= minRssiDbm,
  ).length;
  const subtitle =
    rssiDbm === null
      ? t('positioning.receivers.unknownSignal')
      : t('positioning.receivers.signal', {
          strength: t(`positioning.receivers.strength.${SIGNAL_LEVELS[barCount - 1].name}`),
          rssi: formatNumber(rssiDbm),
        });
  return (
    <Card className="flex-row items-center gap-3">
      <SignalBars barCount={barCount} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="bodyBold">{name}</Text>
          <Caption>{subtitle}</Caption>
        </View>
        <ConnectButton receiver={receiver} />
      </View>
    </Card>
  );
}
