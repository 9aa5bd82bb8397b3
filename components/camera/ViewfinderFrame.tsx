import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SENSOR_ASPECT_RATIO } from '@/domain/positioning/fieldOfView';

interface ViewfinderFrameProps {
  isLandscape: boolean;
  children: ReactNode;
}

/** The largest box with the sensor's shape that fits, so that the photo keeps the whole frame. */
export function ViewfinderFrame({ isLandscape, children }: ViewfinderFrameProps): ReactElement {
  const [{ width, height }, setAvailableSize] = useState({ width: 0, height: 0 });
  const aspectRatio = isLandscape ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO;
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
    >
      <View
        className="overflow-hidden"
        style={{ aspectRatio, width: width > height * aspectRatio ? height * aspectRatio : '100%' }}
      >
        {children}
      </View>
    </View>
  );
}
