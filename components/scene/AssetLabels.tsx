import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { LabelTracker } from '@/scene/labels/labelTracker';
import type { AssetLabel } from '@/scene/labels/selectLabels';

import { LabelCard, LabelStem } from './LabelParts';

interface AssetLabelViewProps {
  label: AssetLabel;
  tracker: LabelTracker;
}

function AssetLabelView({ label, tracker }: AssetLabelViewProps): ReactElement {
  const { box } = label;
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
    <Animated.View style={[styles.origin, boxStyle]}>
      <LabelCard label={label} />
      <Animated.View style={[styles.origin, stemStyle]}>
        <LabelStem label={label} />
      </Animated.View>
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
  origin: { position: 'absolute', left: 0, top: 0 },
});
