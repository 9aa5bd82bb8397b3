import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCssColor } from '@/domain/symbology/colors';
import type { AssetLabel } from '@/scene/labels/selectLabels';

export function LabelCard({ label }: { label: AssetLabel }): ReactElement {
  const { title, depthText, color, box } = label;
  return (
    <View
      testID="asset-label"
      className="justify-center rounded-xl border-2 bg-overlay px-1"
      style={{ width: box.widthPx, height: box.heightPx, borderColor: formatCssColor(color) }}
    >
      <Text variant="captionBold" color="on-overlay" numberOfLines={1} className="text-center">
        {title}
      </Text>
      {depthText !== null && (
        <Text variant="caption" color="on-overlay" numberOfLines={1} className="text-center">
          {depthText}
        </Text>
      )}
    </View>
  );
}

/** The line to the anchor's dot. Its parent's origin is on the card's top edge, at the dot's x. */
export function LabelStem({ label }: { label: AssetLabel }): ReactElement | null {
  if (!label.hasStem) return null;
  const { isBelow, heightPx, liftPx } = label.box;
  const backgroundColor = formatCssColor(label.color);
  const lineTopPx = isBelow ? -liftPx : heightPx;
  const dotTopPx = isBelow ? -liftPx : heightPx + liftPx;
  return (
    <>
      <View
        className="absolute -left-px w-0.5"
        style={{ top: lineTopPx, height: liftPx, backgroundColor }}
      />
      <View
        className="absolute -left-[5px] -mt-[5px] h-2.5 w-2.5 rounded-full border-2 border-on-overlay"
        style={{ top: dotTopPx, backgroundColor }}
      />
    </>
  );
}
