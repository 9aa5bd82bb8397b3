import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppScope } from '@/hooks/useAppScope';

import { Button } from './Button';
import { Text } from './Text';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useStore(useAppScope().feedbackStore, (state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, isDestructive, submitAnswer } = confirmation;
  const { cancelLabel = t('common.cancel') } = confirmation;
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => submitAnswer(false)}
    >
      <View testID="dialog" className="flex-1 items-center justify-center bg-scrim px-6 py-14">
        <View className="max-h-full w-full max-w-sm gap-2.5 rounded-sheet bg-surface p-5">
          <ScrollView className="grow-0">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="text-muted" className="py-2">
              {message}
            </Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => submitAnswer(false)} />
          )}
        </View>
      </View>
    </Modal>
  );
}
