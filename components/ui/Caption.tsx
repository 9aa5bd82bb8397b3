import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

/** Secondary text: a subtitle, a hint or a footnote. */
export function Caption(props: Omit<TextProps, 'variant' | 'color'>): ReactElement {
  return <Text variant="caption" color="text-muted" {...props} />;
}
