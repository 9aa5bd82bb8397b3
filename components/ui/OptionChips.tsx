import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';
import { Chip } from './Chip';

interface OptionChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** Explains the selected option. */
  hint?: string;
  onChange(value: Value): void;
  className?: string;
}

/** A choice among words, which wraps with large text where a segmented control would split them. */
export function OptionChips<Value>({
  label,
  options,
  value,
  hint,
  onChange,
  className = '-mt-1',
}: OptionChipsProps<Value>): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  );
}
