import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  COLORS,
  SHADOWS,
  SIDE_PANEL_MARGIN_PX,
  SIDE_PANEL_WIDTH_PX,
  TABLET_MIN_WIDTH_PX,
} from '@/constants/theme';
import { useAppScope, useServices } from '@/hooks/useAppScope';
import { useHasSidePanels, useIsScreenVisible } from '@/hooks/useDevice';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useHasLargeText } from '@/hooks/useFontScale';

import { BottomBar } from './BottomBar';
import { SheetTitle, type SheetTitleProps } from './SheetTitle';
import { useBottomInsetPx } from './useBottomInsetPx';
import { useSheetDrag } from './useSheetDrag';

/** Keeps the AR status bar visible above the tallest sheet. */
const TOP_CLEARANCE_PX = 84;
/** On a taller screen, the extra height goes to the view. */
const MAX_PHONE_HEIGHT_PX = 960;

/** Lets a screen keep its own content clear of whichever sheet is open. */
export const SheetLayoutContext = createContext<ViewProps['onLayout']>(undefined);

interface SheetProps extends SheetTitleProps {
  children: ReactNode;
  /** A row of buttons that stays visible while the content scrolls. */
  footer?: ReactNode;
  /** The largest share of a phone's height that the sheet covers. */
  maxHeightRatio?: number;
  /** Dims and blocks the screen behind, for a form that needs no view of the map. */
  isModal?: boolean;
  /** `children` is a FlatList, which scrolls itself and is virtualised only outside a ScrollView. */
  hasList?: boolean;
}

/**
 * A bottom sheet, or a side panel on a tablet in landscape. It is open while mounted, as the last
 * child of a screen, and leaves the rest of that screen visible and usable.
 */
export function Sheet({
  title,
  onClose,
  children,
  headerAction,
  footer,
  maxHeightRatio = 0.62,
  isModal = false,
  hasList = false,
}: SheetProps): ReactElement {
  const { system } = useServices();
  const { setSidePanelOpen } = useAppScope().feedbackStore.getInitialState();
  const insets = useSafeAreaInsets();
  const bottomInsetPx = useBottomInsetPx();
  const { height } = useWindowDimensions();
  const isSidePanel = useHasSidePanels();
  // A large title would leave little room for the content, so it scrolls with it.
  const isTitleScrolling = useHasLargeText() && !hasList;
  const isVisible = useIsScreenVisible();
  const onLayout = useContext(SheetLayoutContext);
  const { dragGesture, dragStyle } = useSheetDrag(onClose);
  const { scrollViewProps, contentRef } = useFocusedInputScroll();

  // KeyboardAvoidingView misses a keyboard that is already open, which would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (isVisible) return system.interceptBackButton(onClose);
  }, [system, isVisible, onClose]);

  useEffect(() => {
    if (!isSidePanel || !isVisible) return;
    setSidePanelOpen(true);
    return () => setSidePanelOpen(false);
  }, [isSidePanel, isVisible, setSidePanelOpen]);

  const layoutStyle = isSidePanel
    ? [
        styles.sidePanel,
        {
          marginBottom: bottomInsetPx + SIDE_PANEL_MARGIN_PX,
          marginRight: insets.right + SIDE_PANEL_MARGIN_PX,
        },
      ]
    : [
        // AR slides its view up behind a sheet, which must therefore cover the whole bottom edge.
        isModal && styles.modalSheet,
        {
          maxHeight: Math.min(height, MAX_PHONE_HEIGHT_PX) * maxHeightRatio,
          paddingBottom: bottomInsetPx,
        },
      ];

  const titleRow = <SheetTitle title={title} headerAction={headerAction} onClose={onClose} />;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        isModal && styles.scrim,
        { paddingTop: insets.top + TOP_CLEARANCE_PX },
      ]}
    >
      <Animated.View
        onLayout={onLayout}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, layoutStyle, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View>
            <View className="mb-0.5 mt-2 h-[5px] w-11 self-center rounded-full bg-header" />
            {!isTitleScrolling && titleRow}
          </View>
        </GestureDetector>
        {hasList ? (
          children
        ) : (
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            style={styles.content}
          >
            <View ref={contentRef} collapsable={false}>
              {isTitleScrolling && titleRow}
              <View className="gap-3 px-[18px] pb-3 pt-1">{children}</View>
            </View>
          </ScrollView>
        )}
        {footer ? (
          <BottomBar className="flex-row gap-3 border-t border-secondary px-[18px] py-2.5">
            {footer}
          </BottomBar>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  scrim: { backgroundColor: COLORS.scrim, pointerEvents: 'auto' },
  sheet: {
    ...SHADOWS.floating,
    flexShrink: 1,
    backgroundColor: COLORS.surface,
    borderTopLeftRadius: 26,
    borderTopRightRadius: 26,
  },
  modalSheet: { alignSelf: 'center', width: '100%', maxWidth: TABLET_MIN_WIDTH_PX },
  sidePanel: {
    alignSelf: 'flex-end',
    width: SIDE_PANEL_WIDTH_PX,
    borderRadius: 26,
    paddingBottom: 6,
  },
  content: { flexGrow: 0 },
});
