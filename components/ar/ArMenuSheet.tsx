import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { AR_ACTIONS, type ArAction, type ArActionHandlers } from './arActions';

const MENU_ACTIONS: ArAction[] = ['nudge', 'tools', 'nearby', 'refresh', 'map2d'];

interface ArMenuSheetProps {
  handlers: ArActionHandlers;
  onClose(): void;
}

/** The actions that do not fit over the camera with large text. */
export function ArMenuSheet({ handlers, onClose }: ArMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('ar.menu')} onClose={onClose} maxHeightRatio={0.72}>
      <View>
        {MENU_ACTIONS.map((action) => (
          <ListRow
            key={action}
            title={t(AR_ACTIONS[action].labelKey)}
            leading={<Icon name={AR_ACTIONS[action].icon} size={32} color="heading" />}
            onPress={() => {
              onClose();
              handlers[action]();
            }}
            className="border-t border-secondary py-1.5"
          />
        ))}
      </View>
    </Sheet>
  );
}
