import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SHADOWS } from '@/constants/theme';
import { useAppScope } from '@/hooks/useAppScope';

import { Icon } from './Icon';
import { PassThroughView } from './PassThroughView';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;
/** Places the toast below the header and the AR status bar, clear of sheets and the keyboard. */
const TOP_OFFSET_PX = 78;

const ICON_BY_TONE = {
  success: { name: 'checkmark-circle', color: 'overlay-positive' },
  warning: { name: 'warning', color: 'warning' },
  error: { name: 'alert-circle', color: 'overlay-negative' },
} as const;

export function ToastHost(): ReactElement | null {
  const { toast, dismissToast } = useStore(useAppScope().feedbackStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <PassThroughView
      className="absolute inset-x-3 items-center"
      style={{ top: insets.top + TOP_OFFSET_PX }}
    >
      <View className="w-full max-w-md flex-row rounded-card bg-text" style={SHADOWS.floating}>
        <Touchable
          role="alert"
          onPress={dismissToast}
          className="min-h-14 flex-1 flex-row items-center gap-2.5 px-3.5 py-2"
        >
          <Icon {...ICON_BY_TONE[tone]} />
          <Text color="on-overlay" className="flex-1">
            {message}
          </Text>
        </Touchable>
        {action && (
          <Touchable
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            className="justify-center px-4"
          >
            <Text variant="bodyBold" color="warning">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </PassThroughView>
  );
}
