import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface PropertyRowProps {
  label: string;
  /** Null is shown as a dash. */
  value: string | null;
  isMeasurement?: boolean;
}

/** A label and its value. A value that does not fit beside the label wraps below it. */
export function PropertyRow({ label, value, isMeasurement }: PropertyRowProps): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4 border-t border-secondary py-2"
    >
      <Text color="text-muted" className="max-w-full">
        {label}
      </Text>
      <Text variant={isMeasurement ? 'monoBold' : 'bodyBold'} className="max-w-full">
        {value ?? '–'}
      </Text>
    </View>
  );
}
