import type { ReactElement, ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { PassThroughView } from '@/components/ui/PassThroughView';
import { useIsScreenVisible } from '@/hooks/useDevice';

import { BasemapView } from './BasemapView';
import { FallbackMap } from './FallbackMap';
import type { PaneProps } from './paneProps';
import { ScaleBar } from './ScaleBar';

interface PlanPaneProps extends PaneProps {
  /** The height of whatever covers the pane's bottom edge. */
  bottomInsetPx: number;
  controls: ReactNode;
  /** Drawn over the map and under its controls. */
  children?: ReactNode;
}

/** The north-up map with its scale bar and controls: on the basemap when there is one, else on grey. */
export function PlanPane({
  bottomInsetPx,
  controls,
  children,
  ...pane
}: PlanPaneProps): ReactElement {
  const { store, basemap } = pane.content;
  const isVisible = useIsScreenVisible();
  const hasBasemap = basemap.status === 'available';

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can be laid out with no size.
    if (layout.height > 0) {
      store.getState().setSize({ widthPx: layout.width, heightPx: layout.height });
    }
  }

  return (
    <View className="flex-1 overflow-hidden bg-basemap" onLayout={updateSize}>
      {!hasBasemap && <FallbackMap {...pane} />}
      {hasBasemap && isVisible && (
        <BasemapView {...pane} basemap={basemap} isPitched={false} logoInsetPx={bottomInsetPx} />
      )}
      {children}
      <PassThroughView
        className="absolute inset-x-3 flex-row items-end justify-between pb-3"
        style={{ bottom: bottomInsetPx }}
      >
        {/* Google's logo must stay visible under the scale bar. */}
        <PassThroughView className={hasBasemap ? 'mb-6' : ''}>
          <ScaleBar store={store} />
        </PassThroughView>
        {controls}
      </PassThroughView>
    </View>
  );
}
