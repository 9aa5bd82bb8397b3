import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { formatCssColor } from '@/domain/symbology/colors';
import type { LabelTracker } from '@/scene/labels/labelTracker';
import type { AssetLabel } from '@/scene/labels/selectLabels';

import { Text } from '../ui/Text';

interface AssetLabelViewProps {
  label: AssetLabel;
  tracker: LabelTracker;
}

function AssetLabelView({ label, tracker }: AssetLabelViewProps): ReactElement {
  const { box } = label;
  const color = formatCssColor(label.color);
  // One value, because each write is serialised and sent to the UI thread.
  const placement = useSharedValue({ leftPx: 0, topPx: 0, stemLeftPx: 0, opacity: 0 });

  useEffect(
    () =>
      tracker.watchMoves(() => {
        placement.set({
          leftPx: box.bounds.left,
          topPx: box.bounds.top,
          stemLeftPx: box.anchorPoint.xPx - box.bounds.left,
          opacity: box.isVisible ? 1 : 0,
        });
      }),
    [tracker, box, placement],
  );

  const boxStyle = useAnimatedStyle(() => ({
    opacity: placement.get().opacity,
    transform: [{ translateX: placement.get().leftPx }, { translateY: placement.get().topPx }],
  }));
  const stemStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: placement.get().stemLeftPx }],
  }));

  return (
    <Animated.View style={[styles.label, boxStyle]}>
      <View
        testID="asset-label"
        className="justify-center rounded-xl border-2 bg-overlay px-1"
        style={{ width: box.widthPx, height: box.heightPx, borderColor: color }}
      >
        <Text variant="captionBold" color="on-overlay" numberOfLines={1} className="text-center">
          {label.title}
        </Text>
        {label.depthText !== null && (
          <Text variant="caption" color="on-overlay" numberOfLines={1} className="text-center">
            {label.depthText}
          </Text>
        )}
      </View>
      {label.hasStem && (
        <Animated.View style={[styles.stem, stemStyle]}>
          <View className="w-0.5" style={{ height: box.liftPx, backgroundColor: color }} />
          <View
            className="-mt-[5px] h-2.5 w-2.5 rounded-full border-2 border-on-overlay"
            style={{ backgroundColor: color }}
          />
        </Animated.View>
      )}
    </Animated.View>
  );
}

/** Screen readers skip the labels, which move constantly: the Nearby list has the same facts. */
export function AssetLabels({ tracker }: { tracker: LabelTracker }): ReactElement {
  const labels = useStore(tracker.store, (state) => state.labels);
  return (
    <View aria-hidden className="absolute inset-0">
      {labels.map((label) => (
        <AssetLabelView key={label.key} label={label} tracker={tracker} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, top: 0 },
  stem: { width: 10, marginLeft: -5, alignItems: 'center' },
});
