import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';

import { TONE_BY_SEVERITY, type Notice } from './notice';

interface NoticeCountButtonProps {
  /** At least one notice, all of one severity. */
  notices: Notice[];
  onPress(): void;
}

const ICON_BY_SEVERITY = { warning: 'warning', status: 'information-circle-outline' } as const;

export function NoticeCountButton({ notices, onPress }: NoticeCountButtonProps): ReactElement {
  const { t } = useTranslation();
  const { severity } = notices[0];
  const { backgroundClass, color } = TONES[TONE_BY_SEVERITY[severity]];
  return (
    <Touchable
      aria-label={notices.map(({ message }) => message).join('. ')}
      accessibilityHint={t('notices.openHint')}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-1.5 self-start rounded-control px-3 ${backgroundClass}`}
    >
      <Icon name={ICON_BY_SEVERITY[severity]} size={26} color={color} />
      <Text variant="captionBold" color={color}>
        {notices.length}
      </Text>
    </Touchable>
  );
}
