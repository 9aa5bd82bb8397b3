import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppScope } from '@/hooks/useAppScope';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useStore(useAppScope().feedbackStore, (state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, isDestructive, submitAnswer } = confirmation;
  const { cancelLabel = t('common.cancel') } = confirmation;
  return (
    <Dialog
      title={title}
      onDismiss={() => submitAnswer(false)}
      buttons={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => submitAnswer(false)} />
          )}
        </>
      }
    >
      <Text color="text-muted">{message}</Text>
    </Dialog>
  );
}
