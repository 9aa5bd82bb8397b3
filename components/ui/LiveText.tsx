import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

/** Text that follows the position or the keyboard is spoken only once it has stopped changing. */
const ANNOUNCEMENT_DELAY_MS = 600;

/**
 * Text that a screen reader speaks when it appears or changes on the focused screen. `aria-live`
 * cannot do that: iOS ignores it, and so does Android on text and on flattened views.
 */
export function LiveText(props: TextProps & { children: string }): ReactElement {
  const navigation = useContext(NavigationContext);
  const message = props.children;

  useEffect(() => {
    const timer = setTimeout(() => {
      if (navigation?.isFocused() ?? true) AccessibilityInfo.announceForAccessibility(message);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, message]);

  return <Text {...props} />;
}
