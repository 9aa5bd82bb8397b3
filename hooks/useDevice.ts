import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { TABLET_MIN_WIDTH_PX } from '@/constants/theme';
import type { DeviceState } from '@/stores/deviceStore';

import { useAppScope } from './useAppScope';

export function useDevice(): DeviceState {
  return useStore(useAppScope().deviceStore);
}

/** Whether the user can see the calling screen. The camera, sensors and GL run only then. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useDevice().isForeground && isFocused;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH_PX;
}

/** In portrait a side panel would reach the middle of the view, which is what the user aims at. */
export function useHasSidePanels(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsTablet() && width > height;
}

export function useMissingFixCause(): 'waiting' | 'notAllowed' {
  return useDevice().permissions.location === 'granted' ? 'waiting' : 'notAllowed';
}
