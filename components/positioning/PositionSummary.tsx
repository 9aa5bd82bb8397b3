import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';

import { usePositionSummary } from './usePositionSummary';

const DOT_CLASS_BY_LEVEL = {
  accurate: 'bg-overlay-positive',
  approximate: 'bg-warning',
  unknown: 'bg-overlay-negative',
};

/**
 * The source, fix quality and accuracies, in white for a dark background. With large text, a phone
 * has room for only the horizontal accuracy.
 */
export function PositionSummary(): ReactElement {
  const { level, sourceText, accuracyText, headingText } = usePositionSummary();
  const isBrief = useHasLargeTextOnPhone();
  return (
    <View accessible className="flex-row items-center gap-2 py-1">
      <View className={`h-2.5 w-2.5 rounded-full ${DOT_CLASS_BY_LEVEL[level]}`} />
      <View className="shrink">
        {!isBrief && (
          <Text variant="bodyBold" color="on-overlay">
            {sourceText}
          </Text>
        )}
        <Text variant={isBrief ? 'captionBold' : 'caption'} color="on-overlay">
          {isBrief || !headingText ? accuracyText : `${accuracyText} · ${headingText}`}
        </Text>
      </View>
    </View>
  );
}
