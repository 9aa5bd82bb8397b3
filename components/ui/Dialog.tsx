import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Scrolls with the title. */
  children: ReactNode;
  buttons: ReactNode;
  /** Called by Android's back button. */
  onDismiss(): void;
}

export function Dialog({ title, children, buttons, onDismiss }: DialogProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
      <View
        testID="dialog"
        className={`flex-1 items-center justify-center bg-scrim py-14 ${hasLargeText ? 'px-2.5' : 'px-6'}`}
      >
        <View
          className={`max-h-full w-full gap-2.5 rounded-sheet bg-surface p-5 ${hasLargeText ? 'max-w-xl' : 'max-w-sm'}`}
        >
          <ScrollView persistentScrollbar className="grow-0">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <View className="gap-2 py-2">{children}</View>
          </ScrollView>
          {buttons}
        </View>
      </View>
    </Modal>
  );
}
