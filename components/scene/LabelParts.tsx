import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { AssetLabel } from '@/scene/labels/selectLabels';
import { formatCssColor } from '@/domain/symbology/colors';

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

/** The line down to the anchor's dot, centred on the left edge of its parent. */
export function LabelStem({ label }: { label: AssetLabel }): ReactElement | null {
  if (!label.hasStem) return null;
  const backgroundColor = formatCssColor(label.color);
  return (
    <View className="-ml-[5px] w-2.5 items-center">
      <View className="w-0.5" style={{ height: label.box.liftPx, backgroundColor }} />
      <View
        className="-mt-[5px] h-2.5 w-2.5 rounded-full border-2 border-on-overlay"
        style={{ backgroundColor }}
      />
    </View>
  );
}
