import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

import { BottomBar } from './BottomBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInsetPx } from './useBottomInsetPx';

/** The header above `children`, which shrink when the keyboard opens. */
export function Screen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...headerProps} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenContentProps {
  children: ReactNode;
  /** Uses a tablet's whole width, for content in columns. */
  isWide?: boolean;
}

function getWidthClass(isWide: boolean): string {
  return isWide ? 'max-w-7xl' : 'max-w-2xl';
}

/** The scrolling content of a screen, centred on a tablet. */
export function ScreenBody({ children, isWide = false }: ScreenContentProps): ReactElement {
  const paddingBottom = useBottomInsetPx();
  const { scrollViewProps, contentRef } = useFocusedInputScroll();
  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className={`w-full grow gap-4 self-center p-4 ${getWidthClass(isWide)}`}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** A bar below the body that keeps the main action within reach of the thumb. */
export function ScreenFooter({ children, isWide = false }: ScreenContentProps): ReactElement {
  const paddingBottom = useBottomInsetPx();
  return (
    <BottomBar className="border-t border-secondary bg-surface" style={{ paddingBottom }}>
      <View
        className={`w-full flex-row items-center gap-3 self-center px-4 py-3 ${getWidthClass(isWide)}`}
      >
        {children}
      </View>
    </BottomBar>
  );
}
