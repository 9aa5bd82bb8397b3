import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Place } from '@/contract/places';
import { convertToScreenPoint } from '@/domain/viewport/viewport';
import type { ViewportStore } from '@/stores/viewportStore';

import { PLACE_ICON_SIZE_PX, PlaceIcon } from './mapIcons';

/** The chosen search result on `FallbackMap`. */
export function PlacePin({ place, store }: { place: Place; store: ViewportStore }): ReactElement {
  const { viewport, size } = useStore(store);
  const { xPx, yPx } = convertToScreenPoint(viewport, size, place);
  const transform = [
    { translateX: xPx - PLACE_ICON_SIZE_PX / 2 },
    { translateY: yPx - PLACE_ICON_SIZE_PX / 2 },
  ];
  return (
    <View className="pointer-events-none absolute left-0 top-0" style={{ transform }}>
      <PlaceIcon />
    </View>
  );
}
