import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenFooter } from '@/components/ui/Screen';
import { SIDE_PANEL_WIDTH_PX } from '@/constants/theme';
import { useHasSidePanels } from '@/hooks/useDevice';
import { useFontScale, useHasLargeTextOnPhone } from '@/hooks/useFontScale';

const STATUS_HEIGHT_PX = 116;
/** Three lines of text, where `AreaSummary` has no tiles. */
const BRIEF_STATUS_HEIGHT_PX = 74;

interface AreaPanelProps {
  status: ReactNode;
  button: ReactNode;
}

/** Under the map, or beside it. Its size ignores its text, because resizing the map changes the area. */
export function AreaPanel({ status, button }: AreaPanelProps): ReactElement {
  const baseHeightPx = useHasLargeTextOnPhone() ? BRIEF_STATUS_HEIGHT_PX : STATUS_HEIGHT_PX;
  const heightPx = baseHeightPx * useFontScale();

  if (useHasSidePanels()) {
    return (
      <View className="bg-surface" style={{ width: SIDE_PANEL_WIDTH_PX }}>
        <ScrollView>
          <View className="gap-3 p-4">{status}</View>
        </ScrollView>
        <ScreenFooter>
          <View className="flex-1">{button}</View>
        </ScreenFooter>
      </View>
    );
  }
  return (
    <ScreenFooter>
      <View className="flex-1 gap-2">
        <View style={{ height: heightPx }}>
          <ScrollView persistentScrollbar>
            <View className="justify-center gap-2" style={{ minHeight: heightPx }}>
              {status}
            </View>
          </ScrollView>
        </View>
        {button}
      </View>
    </ScreenFooter>
  );
}
