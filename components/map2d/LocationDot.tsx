import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';
import type { UserLocation } from '@/domain/viewport/mapOverlay';
import { convertToPanePoint, type PanePoint } from '@/domain/viewport/viewport';
import { useUserLocation } from '@/hooks/useUserLocation';
import type { ViewportState, ViewportStore } from '@/stores/viewportStore';

import { UserIcon } from './mapIcons';

/** Larger than any screen, and small enough for a native view. */
const MAX_RADIUS_PX = 1500;

function computeCircle(
  { viewport, size }: ViewportState,
  location: UserLocation,
): PanePoint & { radiusPx: number } {
  const radiusPx = Math.min(MAX_RADIUS_PX, location.accuracyM / viewport.metersPerPx);
  return { ...convertToPanePoint(viewport, size, location), radiusPx };
}

function AccuracyCircle({
  store,
  location,
}: {
  store: ViewportStore;
  location: UserLocation;
}): ReactElement {
  const circle = useSharedValue(computeCircle(store.getState(), location));
  useEffect(() => {
    const updateCircle = (): void => circle.set(computeCircle(store.getState(), location));
    updateCircle();
    return store.subscribe(updateCircle);
  }, [store, location, circle]);

  const circleStyle = useAnimatedStyle(() => {
    const { xPx, yPx, radiusPx } = circle.get();
    return {
      width: 2 * radiusPx,
      height: 2 * radiusPx,
      transform: [{ translateX: xPx - radiusPx }, { translateY: yPx - radiusPx }],
    };
  });

  return (
    <Animated.View style={[styles.circle, circleStyle]}>
      <View style={{ transform: [{ rotate: `${location.headingDeg ?? 0}deg` }] }}>
        <UserIcon hasHeading={location.headingDeg !== null} />
      </View>
    </Animated.View>
  );
}

/** The user on `FallbackMap`. It moves with the map without a React render. */
export function LocationDot({ store }: { store: ViewportStore }): ReactElement | null {
  const location = useUserLocation();
  return location && <AccuracyCircle store={store} location={location} />;
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAX_RADIUS_PX,
    backgroundColor: COLORS['location-accuracy'],
    pointerEvents: 'none',
  },
});
