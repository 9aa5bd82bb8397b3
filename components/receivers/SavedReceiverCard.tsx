import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { GnssDevice } from '@/domain/positioning/gnssDevice';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useForgetReceiver } from '@/hooks/useReceivers';
import { useFormatter } from '@/hooks/useSettings';

import { ConnectButton } from './ConnectButton';

export function SavedReceiverCard({ receiver }: { receiver: GnssDevice }): ReactElement {
  const { t } = useTranslation();
  const age = useFormatter().formatAge(receiver.lastConnected, useCurrentTimeMs());
  const forgetReceiver = useForgetReceiver();
  return (
    <Card className="gap-3">
      <ListRow
        leading={<IconTile icon="radio-outline" tone="neutral" />}
        title={receiver.name}
        subtitle={t('positioning.receivers.lastConnected', { age })}
      />
      <View className="flex-row flex-wrap gap-x-3">
        <View className="grow">
          <ConnectButton receiver={receiver} />
        </View>
        <Button
          variant="dangerText"
          isCompact
          label={t('positioning.receivers.forget')}
          accessibilityLabel={t('positioning.receivers.forgetLabel', { name: receiver.name })}
          onPress={() => void forgetReceiver(receiver)}
          className="grow"
        />
      </View>
    </Card>
  );
}
