import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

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
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap content-stretch rounded-control bg-secondary ${className}`}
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
            className={`min-h-12 p-[3px] ${hasLargeText ? 'grow' : 'flex-1'}`}
          >
            <View className={`grow justify-center rounded-[11px] px-1 ${backgroundClass}`}>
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
