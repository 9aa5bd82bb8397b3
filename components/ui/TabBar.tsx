import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';

import { BottomBar } from './BottomBar';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Tab {
  label: string;
  icon: IconName;
}

interface TabBarProps {
  tabs: Tab[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Four large labels do not fit across a phone, so those tabs form two rows. */
const LAYOUT_CLASSES = {
  oneRow: { tab: 'flex-1 items-center pb-1.5 pt-2', icon: 'h-8 w-16' },
  twoRows: { tab: 'min-h-12 w-1/2 flex-row items-center gap-1.5 pl-2', icon: 'h-10 w-10' },
};

export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const classes = LAYOUT_CLASSES[useHasLargeTextOnPhone() ? 'twoRows' : 'oneRow'];
  return (
    <BottomBar
      className="border-t border-secondary bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-2xl flex-row flex-wrap self-center">
        {tabs.map(({ label, icon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'primary-dark' : 'text-muted';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(index)}
              className={classes.tab}
            >
              <View
                className={`items-center justify-center rounded-card ${classes.icon} ${isSelected ? 'bg-primary-light' : 'bg-surface'}`}
              >
                <Icon name={icon} size={23} color={color} />
              </View>
              <Text variant="captionBold" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}
