import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import type { FieldTools } from '@/components/tools/useFieldTools';
import { frameGuidance } from '@/domain/viewport/guidanceFraming';
import type { ViewportStore } from '@/stores/viewportStore';

/** Both layouts must be relative to the top of the north-up pane. */
interface GuidanceFraming {
  /** For the lowest control under the search field. */
  onTopLayout(event: LayoutChangeEvent): void;
  onSheetLayout(event: LayoutChangeEvent): void;
}

/** Keeps the user and the target of Guide me above its sheet, until the user moves the map. */
export function useGuidanceFraming(store: ViewportStore, tools: FieldTools): GuidanceFraming {
  const size = useStore(store, (state) => state.size);
  const [topPx, setTopPx] = useState(0);
  const [sheetTopPx, setSheetTopPx] = useState<number | null>(null);
  const isGuiding = tools.panel.type === 'guidance';
  const leader = tools.annotations.find(({ style }) => style === 'dashed');

  useEffect(() => {
    if (isGuiding) store.setState({ mode: 'guiding' });
  }, [store, isGuiding]);

  useEffect(() => {
    const { mode, viewport } = store.getState();
    if (!isGuiding || mode !== 'guiding' || !leader || sheetTopPx === null) return;
    const [user, target] = leader.points;
    const bottom = Math.min(sheetTopPx, size.heightPx);
    const bounds = { left: 0, top: topPx, right: size.widthPx, bottom };
    store.setState({ viewport: frameGuidance(viewport, user, target, { size, bounds }) });
  }, [store, isGuiding, leader, size, topPx, sheetTopPx]);

  return {
    onTopLayout: ({ nativeEvent: { layout } }) => setTopPx(layout.y + layout.height),
    onSheetLayout: ({ nativeEvent: { layout } }) => setSheetTopPx(isGuiding ? layout.y : null),
  };
}
