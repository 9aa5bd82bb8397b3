import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { COLORS } from '@/constants/theme';
import { computeFrameSize } from '@/domain/viewport/framing';
import type { ViewportStore } from '@/stores/viewportStore';

interface SelectionFrameProps {
  store: ViewportStore;
  isRefused: boolean;
}

/** Dims the map outside the area that would be downloaded. */
export function SelectionFrame({ store, isRefused }: SelectionFrameProps): ReactElement {
  const pane = useStore(store, (state) => state.size);
  const frame = computeFrameSize(pane);
  const leftPx = (pane.widthPx - frame.widthPx) / 2;
  const topPx = (pane.heightPx - frame.heightPx) / 2;
  const panePath = `M0 0H${pane.widthPx}V${pane.heightPx}H0Z`;
  const framePath = `M${leftPx} ${topPx}h${frame.widthPx}v${frame.heightPx}H${leftPx}Z`;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={pane.widthPx} height={pane.heightPx} fill="none" strokeLinejoin="round">
        <Path d={panePath + framePath} fill={COLORS.scrim} fillOpacity={0.7} fillRule="evenodd" />
        <Path d={framePath} stroke={COLORS.surface} strokeWidth={7} />
        <Path
          d={framePath}
          stroke={COLORS[isRefused ? 'danger' : 'primary-dark']}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
