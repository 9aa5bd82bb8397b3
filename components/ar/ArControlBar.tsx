import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

import { ArActionButton } from './ArActionButton';
import { AR_ACTIONS, type ArAction, type ArActionHandlers } from './arActions';

const BAR_ACTIONS = { left: ['refresh', 'layers'], right: ['nudge', 'map2d'] } as const;
const MENU_BAR_ACTIONS = { left: ['layers'], right: ['menu'] } as const;

interface ArControlBarProps {
  handlers: ArActionHandlers;
  isRefreshing: boolean;
  /** Leaves most actions to the menu, because their labels do not fit. */
  hasMenu: boolean;
}

export function ArControlBar({ handlers, isRefreshing, hasMenu }: ArControlBarProps): ReactElement {
  const { t } = useTranslation();
  const { left, right } = hasMenu ? MENU_BAR_ACTIONS : BAR_ACTIONS;

  function renderButtons(actions: readonly ArAction[]): ReactElement {
    return (
      <View className="flex-1 flex-row">
        {actions.map((action) => (
          <ArActionButton
            key={action}
            action={action}
            handlers={handlers}
            isBusy={isRefreshing && (action === 'refresh' || action === 'menu')}
            className="grow"
          />
        ))}
      </View>
    );
  }

  return (
    <View
      className={`w-full max-w-lg flex-row items-center rounded-sheet bg-overlay px-1 ${hasMenu ? '' : 'py-2.5'}`}
    >
      {renderButtons(left)}
      <Touchable
        aria-label={t(AR_ACTIONS.camera.labelKey)}
        onPress={() => handlers.camera()}
        className="mx-1 h-16 w-16 items-center justify-center rounded-full bg-background"
      >
        <Icon name={AR_ACTIONS.camera.icon} size={32} color="primary-dark" />
      </Touchable>
      {renderButtons(right)}
    </View>
  );
}
