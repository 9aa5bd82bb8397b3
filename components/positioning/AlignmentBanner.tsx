import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OFFSET_AGE_HOURS, MAX_OFFSET_DISTANCE_M } from '@/domain/positioning/alignmentOffset';
import { ZERO_NUDGE } from '@/domain/positioning/nudge';
import { useAlignment, useSaveNudge } from '@/hooks/useAlignment';
import { useFormatter } from '@/hooks/useSettings';
import { summarizeNudge } from '@/lib/positioning/describeOffsets';

interface AlignmentBannerProps {
  webMapId: string;
  /** Leaves out the buttons of a suspended offset. */
  isCompact: boolean;
}

/** Says that a saved offset is moving the overlay, or why it is not. */
export function AlignmentBanner({
  webMapId,
  isCompact,
}: AlignmentBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const alignment = useAlignment(webMapId);
  const saveNudge = useSaveNudge(webMapId);

  if (alignment.status === 'active') {
    const label = `${t('positioning.offset.active')} · ${summarizeNudge(alignment.nudge, formatter)}`;
    return <Badge tone="overlay" icon="move-outline" label={label} className="self-start" />;
  }
  if (alignment.status !== 'suspended') return null;

  const message = t(`positioning.offset.suspended.${alignment.reason}`, {
    distance: formatter.formatLength(MAX_OFFSET_DISTANCE_M, 0),
    hours: MAX_OFFSET_AGE_HOURS,
  });
  if (isCompact) {
    return <Badge tone="warning" icon="move-outline" label={message} className="self-start" />;
  }
  return (
    <View className="flex-row items-center rounded-control bg-warning pl-3">
      <LiveText variant="captionBold" color="on-warning" className="flex-1 py-1.5 pr-1">
        {message}
      </LiveText>
      <Touchable
        onPress={() => void saveNudge(alignment.offset.nudge)}
        className="min-h-14 min-w-14 items-end justify-center"
      >
        <Text variant="bodyBold" color="on-warning" className="underline">
          {t('positioning.offset.apply')}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        color="on-warning"
        label={t('positioning.offset.discard')}
        onPress={() => void saveNudge(ZERO_NUDGE)}
        className="min-h-14 min-w-14"
      />
    </View>
  );
}
