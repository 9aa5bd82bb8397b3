import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL_PX = 20;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_PX : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-12 justify-center"
    >
      <View className={`w-[52px] rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-border'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-on-primary" />
        </Animated.View>
      </View>
    </Touchable>
  );
}

export function SwitchRow({ hint, ...props }: SwitchProps & { hint?: string }): ReactElement {
  return <ListRow title={props.label} subtitle={hint} trailing={<Switch {...props} />} />;
}
