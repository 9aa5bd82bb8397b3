import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LabelCard, LabelStem } from '@/components/scene/LabelParts';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import type { AssetLabel } from '@/scene/labels/selectLabels';

interface PhotoLabelsProps {
  labels: AssetLabel[];
  /** The viewfinder, in which the labels were positioned. */
  viewSize: ViewSize;
  photoWidthPx: number;
}

/** The viewfinder's labels, scaled with the overlay. */
export function PhotoLabels({ labels, viewSize, photoWidthPx }: PhotoLabelsProps): ReactElement {
  const { widthPx, heightPx } = viewSize;
  const transform = [{ scale: photoWidthPx / widthPx }];
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View testID="photo-labels" style={{ width: widthPx, height: heightPx, transform }}>
        {labels.map((label) => {
          const { bounds, anchorPoint } = label.box;
          return (
            <View
              key={label.key}
              className="absolute"
              style={{ left: bounds.left, top: bounds.top }}
            >
              <LabelCard label={label} />
              <View className="absolute top-0" style={{ left: anchorPoint.xPx - bounds.left }}>
                <LabelStem label={label} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}
