import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  className?: string;
}

/** A labelled measurement. Tiles share the width of a `flex-row flex-wrap gap-2` parent. */
export function StatTile({ label, value, detail, className = '' }: StatTileProps): ReactElement {
  return (
    <View accessible className={`shrink grow rounded-control bg-background px-3 py-2 ${className}`}>
      <Text variant="caption" color="text-muted">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="text-muted">
          {detail}
        </Text>
      )}
    </View>
  );
}
