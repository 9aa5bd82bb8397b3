import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { SIDE_PANEL_MARGIN_PX, SIDE_PANEL_WIDTH_PX } from '@/constants/theme';
import { useHasSidePanels } from '@/hooks/useDevice';

interface LabelInsets {
  labelInsets: { top: number; bottom: number; right: number };
  onTopLayout(event: LayoutChangeEvent): void;
  /** For the control bar, and for the sheet that replaces it. */
  onBottomLayout(event: LayoutChangeEvent): void;
}

/** Measures the edges of the AR view that controls cover, so that labels stay clear of them. */
export function useLabelInsets(isSheetOpen: boolean): LabelInsets {
  const hasSidePanel = useHasSidePanels() && isSheetOpen;
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const labelInsets = useMemo(
    () =>
      hasSidePanel
        ? { top, bottom: 0, right: SIDE_PANEL_WIDTH_PX + SIDE_PANEL_MARGIN_PX }
        : { top, bottom, right: 0 },
    [hasSidePanel, top, bottom],
  );
  return {
    labelInsets,
    onTopLayout: ({ nativeEvent }) => setTop(nativeEvent.layout.height),
    onBottomLayout: ({ nativeEvent }) => setBottom(nativeEvent.layout.height),
  };
}
