import { useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room under the field for its error or a row of suggestions. */
const FIELD_MARGIN_PX = 64;

interface FocusedInputScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that holds the scroll view's content. */
  contentRef: RefObject<View | null>;
}

/** Scrolls the focused field back into view when the keyboard opens or the content grows. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offsetPx: 0, heightPx: 0 });

  const revealFocusedInput = useCallback(() => {
    const content = contentRef.current;
    if (!content || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content,
      (_x, topPx, _width, heightPx) => {
        const viewport = viewportRef.current;
        const offsetPx = Math.min(topPx, topPx + heightPx + FIELD_MARGIN_PX - viewport.heightPx);
        if (offsetPx > viewport.offsetPx) scrollViewRef.current?.scrollTo({ y: offsetPx });
      },
    );
  }, []);

  // On iOS the scroll view shrinks before `Keyboard.isVisible()` becomes true.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onContentSizeChange: revealFocusedInput,
      onScroll({ nativeEvent }) {
        viewportRef.current.offsetPx = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewportRef.current.heightPx = nativeEvent.layout.height;
        revealFocusedInput();
      },
    },
  };
}
