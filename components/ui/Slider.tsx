import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { clamp, type NumberRange } from '@/domain/math/numberRange';

const THUMB_SIZE_PX = 28;
/** A drag must be this far sideways before it takes the touch from a scrolling parent. */
const DRAG_THRESHOLD_PX = 6;

interface SliderProps {
  /** The accessible name. */
  label: string;
  /** An integer: the native accessibility value holds no fraction. */
  value: number;
  valueText: string;
  range: NumberRange;
  step: number;
  onChange(value: number): void;
}

export function Slider({
  label,
  value,
  valueText,
  range,
  step,
  onChange,
}: SliderProps): ReactElement {
  const [widthPx, setWidthPx] = useState(0);
  const span = range.max - range.min;
  const percent = ((value - range.min) / span) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: 60 }),
  }));

  function selectValue(rawValue: number): void {
    const nextValue = clamp(Math.round(rawValue / step) * step, range.min, range.max);
    if (nextValue !== value) onChange(nextValue);
  }

  function selectPosition({ x }: { x: number }): void {
    selectValue(range.min + ((x - THUMB_SIZE_PX / 2) / (widthPx - THUMB_SIZE_PX)) * span);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD_PX).onStart(selectPosition),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
        onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
        className="h-12 grow justify-center px-3.5"
      >
        <View className="h-1.5 rounded-full bg-secondary">
          <Animated.View style={fillStyle}>
            <View className="h-1.5 rounded-full bg-primary" />
            <View className="absolute -right-3.5 -top-[11px] h-7 w-7 rounded-full border-[3px] border-primary bg-on-primary" />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
