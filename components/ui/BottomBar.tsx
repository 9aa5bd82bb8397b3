import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, type View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { useAppScope } from '@/hooks/useAppScope';

import { PassThroughView } from './PassThroughView';

/** Holds the controls at the bottom of a screen or a sheet, and keeps toasts above them. */
export function BottomBar(props: ViewProps): ReactElement {
  const { feedbackStore } = useAppScope();
  const toast = useStore(feedbackStore, (state) => state.toast);
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    if (!toast || !isFocused) return;
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      feedbackStore.getState().raiseToast(height - pageY),
    );
  }, [feedbackStore, toast, isFocused, height]);

  return <PassThroughView ref={viewRef} collapsable={false} {...props} />;
}
