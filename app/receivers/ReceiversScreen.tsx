import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionCard } from '@/components/receivers/ConnectionCard';
import { DatumOffsetSheet } from '@/components/receivers/DatumOffsetSheet';
import { DeviceLocationCard } from '@/components/receivers/DeviceLocationCard';
import { FixQualityGuide } from '@/components/receivers/FixQualityGuide';
import { PositionSourceSection } from '@/components/receivers/PositionSourceSection';
import { ReceiverFinder } from '@/components/receivers/ReceiverFinder';
import { ReceiverSetupCard } from '@/components/receivers/ReceiverSetupCard';
import { SavedReceiverCard } from '@/components/receivers/SavedReceiverCard';
import { SetupGuide } from '@/components/receivers/SetupGuide';
import { Columns } from '@/components/ui/Columns';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useIsTablet } from '@/hooks/useDevice';
import { usePositionValue } from '@/hooks/usePosition';
import { useReceiverConnection, useSavedReceivers } from '@/hooks/useReceivers';

export function ReceiversScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useReceiverConnection();
  const { receivers } = useSavedReceivers();
  const hasReceiverFix = usePositionValue(({ fix }) => fix?.source === 'receiver');
  const isTablet = useIsTablet();
  const [editedReceiverId, setEditedReceiverId] = useState<string | null>(null);

  const activeReceiver = receivers.find(({ id }) => id === connection?.receiver.id);
  const editedReceiver = receivers.find(({ id }) => id === editedReceiverId);
  const otherReceivers = receivers.filter((receiver) => receiver !== activeReceiver);
  const listedReceivers = connection ? [connection.receiver, ...otherReceivers] : otherReceivers;

  const setupSections = (
    <>
      <PositionSourceSection />
      {connection && <ConnectionCard connection={connection} savedReceiver={activeReceiver} />}
      {!hasReceiverFix && <DeviceLocationCard />}
      {activeReceiver && (
        <ReceiverSetupCard
          key={activeReceiver.id}
          receiver={activeReceiver}
          onEditDatumOffset={() => setEditedReceiverId(activeReceiver.id)}
        />
      )}
      {otherReceivers.length > 0 && (
        <Section title={t('positioning.receivers.saved')}>
          {otherReceivers.map((receiver) => (
            <SavedReceiverCard key={receiver.id} receiver={receiver} />
          ))}
        </Section>
      )}
      {isTablet && !activeReceiver && <SetupGuide />}
    </>
  );
  const finderSections = (
    <>
      <ReceiverFinder hiddenIds={listedReceivers.map(({ id }) => id)} />
      {isTablet && <FixQualityGuide />}
    </>
  );

  return (
    <>
      <Screen title={t('common.tabs.Receivers')}>
        <ScreenBody isWide>
          <Columns first={setupSections} second={finderSections} />
        </ScreenBody>
      </Screen>
      {editedReceiver && (
        <DatumOffsetSheet receiver={editedReceiver} onClose={() => setEditedReceiverId(null)} />
      )}
    </>
  );
}
