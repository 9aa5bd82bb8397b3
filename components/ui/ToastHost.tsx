import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SHADOWS } from '@/constants/theme';
import { useAppScope } from '@/hooks/useAppScope';

import { Icon } from './Icon';
import { PassThroughView } from './PassThroughView';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;
const MARGIN_PX = 10;

const ICON_BY_TONE = {
  success: { name: 'checkmark-circle', color: 'overlay-positive' },
  warning: { name: 'warning', color: 'warning' },
  error: { name: 'alert-circle', color: 'overlay-negative' },
} as const;

/** Shows the toast at the bottom, where it covers no warning, above any `BottomBar` or keyboard. */
export function ToastHost(): ReactElement | null {
  const { toast, toastClearancePx, isSidePanelOpen, dismissToast } = useStore(
    useAppScope().feedbackStore,
  );
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const keyboard = Keyboard.isVisible() ? Keyboard.metrics() : undefined;
  const systemInsetPx = insets.bottom + (keyboard?.height ?? 0);
  return (
    <PassThroughView
      className={`absolute inset-x-3 ${isSidePanelOpen ? 'items-start' : 'items-center'}`}
      style={{ bottom: Math.max(toastClearancePx, systemInsetPx) + MARGIN_PX }}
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
