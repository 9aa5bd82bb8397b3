import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useFontScale';

import { TONE_BY_SEVERITY, type Notice } from './notice';

interface NoticeSummaryProps {
  /** At least one notice, all of one severity. */
  notices: Notice[];
  /** The number of further notices of that severity. */
  hiddenSameSeverityCount: number;
  /** The number of statuses that are folded behind a warning. */
  hiddenStatusCount?: number;
  onPress(): void;
}

/** One button that lists the messages of `notices`, without their own buttons and details. */
export function NoticeSummary({
  notices,
  hiddenSameSeverityCount,
  hiddenStatusCount = 0,
  onPress,
}: NoticeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { severity } = notices[0];
  const { backgroundClass, color } = TONES[TONE_BY_SEVERITY[severity]];
  const MessageText = severity === 'warning' ? LiveText : Text;
  const sentences = notices.map(({ message }) => message);
  const foldedCount = hiddenSameSeverityCount + hiddenStatusCount;
  if (foldedCount > 0) sentences.push(t('notices.hiddenCountLabel', { count: foldedCount }));
  return (
    <Touchable
      aria-label={sentences.join('. ')}
      accessibilityHint={t('notices.openHint')}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-1 rounded-control py-1.5 pl-3 pr-2 ${backgroundClass}`}
    >
      <View className="flex-1 gap-1">
        {notices.map(({ icon, message }) => (
          <View key={message} className="flex-row items-center gap-2">
            {!hasLargeText && <Icon name={icon} size={18} color={color} />}
            <MessageText variant="captionBold" color={color} className="flex-1">
              {message}
            </MessageText>
          </View>
        ))}
      </View>
      <View className="items-center">
        {hiddenSameSeverityCount > 0 && (
          <Text variant="captionBold" color={color}>
            {t('notices.hiddenCount', { count: hiddenSameSeverityCount })}
          </Text>
        )}
        {hiddenStatusCount > 0 ? (
          <View className="flex-row items-center gap-0.5">
            <Icon name="information-circle-outline" size={22} color={color} />
            <Text variant="captionBold" color={color}>
              {hiddenStatusCount}
            </Text>
          </View>
        ) : (
          <Icon name="chevron-forward" size={18} color={color} />
        )}
      </View>
    </Touchable>
  );
}
