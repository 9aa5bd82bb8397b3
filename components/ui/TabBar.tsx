import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit } from './FontScaleLimit';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabBarProps {
  tabs: { label: string; icon: IconName }[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-secondary bg-surface" style={{ paddingBottom: insets.bottom }}>
      <FontScaleLimit>
        <View role="tablist" className="w-full max-w-2xl flex-row self-center">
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
                className="flex-1 items-center pb-1.5 pt-2"
              >
                <View
                  className={`h-8 w-16 items-center justify-center rounded-card ${isSelected ? 'bg-primary-light' : 'bg-surface'}`}
                >
                  <Icon name={icon} size={23} color={color} />
                </View>
                <Text variant="captionBold" color={color} numberOfLines={1} adjustsFontSizeToFit>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </FontScaleLimit>
    </View>
  );
}
