import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { AR_ACTIONS, type ArAction, type ArActionHandlers } from './arActions';

interface ArActionButtonProps {
  action: ArAction;
  handlers: ArActionHandlers;
  isBusy?: boolean;
  className?: string;
}

/** A control over the camera: an icon above its label, large enough for a gloved finger. */
export function ArActionButton({
  action,
  handlers,
  isBusy = false,
  className = '',
}: ArActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { icon, labelKey } = AR_ACTIONS[action];
  return (
    <Touchable
      aria-label={t(labelKey)}
      aria-busy={isBusy}
      onPress={() => handlers[action]()}
      className={`min-h-14 min-w-14 items-center justify-center gap-0.5 py-1.5 ${className}`}
    >
      <View className="h-7 justify-center">
        {isBusy ? (
          <Spinner color="on-overlay" />
        ) : (
          <Icon name={icon} size={26} color="on-overlay" />
        )}
      </View>
      <Text variant="captionBold" color="on-overlay">
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}
