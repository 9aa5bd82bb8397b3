import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { Text } from '@/components/ui/Text';
import { useReceiverScan } from '@/hooks/useReceiverScan';

import { NearbyReceiverCard } from './NearbyReceiverCard';

/** Scans while it is mounted. `hiddenIds` are the receivers that the screen lists elsewhere. */
export function NearbySection({ hiddenIds }: { hiddenIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { status, receivers, restartScan } = useReceiverScan();
  const listedReceivers = receivers.filter(({ id }) => !hiddenIds.includes(id));
  const emptyResult = hiddenIds.length > 0 ? 'nothingElse' : 'nothing';
  const result = status === 'failed' ? 'failed' : emptyResult;

  return (
    <Section
      title={t('positioning.receivers.nearby')}
      detail={status === 'scanning' ? t('positioning.receivers.scanning') : undefined}
    >
      {listedReceivers.map((receiver) => (
        <NearbyReceiverCard key={receiver.id} receiver={receiver} />
      ))}
      {listedReceivers.length === 0 &&
        (status === 'scanning' ? (
          <SkeletonCards cardCount={2} leadingClass="h-12 w-7" />
        ) : (
          <Card>
            <ListRow
              leading={
                <IconTile icon="search-outline" tone={status === 'failed' ? 'danger' : 'neutral'} />
              }
              title={t(`positioning.receivers.scanResults.${result}.title`)}
              subtitle={t(`positioning.receivers.scanResults.${result}.message`)}
            />
          </Card>
        ))}
      {status !== 'scanning' && (
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t('positioning.receivers.scanAgain')}
          onPress={restartScan}
        />
      )}
      <View className="pt-1">
        <Text variant="bodyBold">{t('positioning.receivers.unlistedTitle')}</Text>
        <Caption>{t('positioning.receivers.unlistedMessage')}</Caption>
      </View>
    </Section>
  );
}
