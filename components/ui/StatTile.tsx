import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  /** Null is shown as a dash. */
  value: string | null;
  detail?: string;
  className?: string;
}

/** A labelled measurement. */
export function StatTile({ label, value, detail, className = '' }: StatTileProps): ReactElement {
  return (
    <View accessible className={`shrink grow rounded-control bg-background px-3 py-2 ${className}`}>
      <Caption>{label}</Caption>
      <Text variant="figure">{value ?? '–'}</Text>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </View>
  );
}

/** Its tiles share the width, and wrap when they do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
