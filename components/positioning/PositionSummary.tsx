import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/ui/Text';
import { isAccuracyLow } from '@/domain/positioning/uncertainty';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import {
  describeFixAccuracy,
  describeFixSource,
  describeHeadingAccuracy,
} from '@/lib/positioning/describeFix';

/** The source, fix quality and accuracies, in white for a dark background. */
export function PositionSummary(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dotClass, title, detail } = usePositionValue(
    useShallow(({ fix, position, headingAccDeg }) =>
      fix
        ? {
            dotClass: isAccuracyLow(fix.hAccM) ? 'bg-warning' : 'bg-overlay-positive',
            title: describeFixSource(fix),
            detail: `${describeFixAccuracy(fix, formatter)} · ${describeHeadingAccuracy(headingAccDeg)}`,
          }
        : {
            dotClass: position ? 'bg-warning' : 'bg-overlay-negative',
            title: t(position ? 'positioning.summary.demo' : 'positioning.summary.waiting'),
            detail: t('positioning.quality.none'),
          },
    ),
  );

  return (
    <View accessible className="flex-row items-center gap-2 py-1">
      <View className={`h-2.5 w-2.5 rounded-full ${dotClass}`} />
      <View className="shrink">
        <Text variant="bodyBold" color="on-overlay">
          {title}
        </Text>
        <Text variant="caption" color="on-overlay">
          {detail}
        </Text>
      </View>
    </View>
  );
}
