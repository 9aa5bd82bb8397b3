import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control bg-secondary ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const { backgroundClass, color } = TONES[isSelected ? 'primary' : 'neutral'];
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 p-[3px]"
          >
            <View className={`grow justify-center rounded-[11px] ${backgroundClass}`}>
              <Text
                variant={isSelected ? 'bodyBold' : 'body'}
                color={color}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
