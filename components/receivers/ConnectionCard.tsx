import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import type { GnssDevice } from '@/domain/positioning/gnssDevice';
import { useIsScreenVisible } from '@/hooks/useDevice';
import {
  useBluetoothState,
  useForgetReceiver,
  useReceiverConnection,
  useReceiverStatus,
} from '@/hooks/useReceivers';
import { useFormatter } from '@/hooks/useSettings';
import { describeFixQuality } from '@/lib/positioning/describeFix';
import type { Connection } from '@/stores/positioning/connectionStore';

import { ReceiverReadings } from './ReceiverReadings';

const TONE_BY_STATUS = {
  connecting: 'neutral',
  connected: 'neutral',
  reconnecting: 'warning',
  noBluetooth: 'warning',
  silent: 'warning',
  noFix: 'warning',
} as const;

interface ConnectionCardProps {
  connection: Connection;
  /** Undefined until the receiver has been connected once. */
  savedReceiver: GnssDevice | undefined;
}

export function ConnectionCard({ connection, savedReceiver }: ConnectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { disconnectReceiver } = useReceiverConnection();
  const forgetReceiver = useForgetReceiver();
  const linkState =
    useBluetoothState() === 'on' ? connection : ({ status: 'noBluetooth' } as const);
  const state = useReceiverStatus(useIsScreenVisible()) ?? linkState;
  const { name } = connection.receiver;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="radio-outline" tone={state.status === 'fix' ? 'primary' : 'neutral'} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant="heading">{name}</Text>
            {savedReceiver && (
              <Caption>
                {t('positioning.receivers.antenna', {
                  height: formatLength(savedReceiver.antennaHeightM, 2),
                })}
              </Caption>
            )}
          </View>
          {state.status === 'fix' ? (
            <Badge
              label={describeFixQuality(state.fix.fixQuality)}
              tone={state.fix.fixQuality === 'rtkFixed' ? 'positive' : 'neutral'}
            />
          ) : (
            <Badge
              label={t(`positioning.receivers.states.${state.status}`)}
              tone={TONE_BY_STATUS[state.status]}
            />
          )}
        </View>
      </View>
      {(state.status === 'fix' || state.status === 'noFix') && (
        <ReceiverReadings readings={state} />
      )}
      {state.status !== 'fix' && (
        <LiveText variant="caption" color="text-muted">
          {t(`positioning.receivers.stateHints.${state.status}`)}
        </LiveText>
      )}
      <View className="flex-row flex-wrap gap-x-3">
        <Button
          variant="secondary"
          label={
            connection.status === 'connected'
              ? t('positioning.receivers.disconnect')
              : t('common.cancel')
          }
          onPress={disconnectReceiver}
          className="grow"
        />
        {savedReceiver && (
          <Button
            variant="dangerText"
            label={t('positioning.receivers.forget')}
            accessibilityLabel={t('positioning.receivers.forgetLabel', { name })}
            onPress={() => void forgetReceiver(savedReceiver)}
            className="grow"
          />
        )}
      </View>
    </Card>
  );
}
