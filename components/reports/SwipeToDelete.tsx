import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';

interface SwipeToDeleteProps {
  children: ReactNode;
  /** Called after a swipe to the left, while the card slides back. */
  onDelete(): void;
  /** True from the start of a drag until the card is back in place. */
  onSwipingChange(isSwiping: boolean): void;
}

function DeletePanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="ml-2 min-w-24 items-center justify-center rounded-card bg-danger px-2"
    >
      <Icon name="trash-outline" color="on-primary" />
      <Text variant="captionBold" color="on-primary">
        {t('common.delete')}
      </Text>
    </View>
  );
}

/** It draws the card's shadow, which the swipeable container would clip. */
export function SwipeToDelete({
  children,
  onDelete,
  onSwipingChange,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <View className="grow rounded-card" style={SHADOWS.card}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={{ flexGrow: 1 }}
        childrenContainerStyle={{ flexGrow: 1 }}
        renderRightActions={() => <DeletePanel />}
        onSwipeableOpenStartDrag={() => onSwipingChange(true)}
        onSwipeableClose={() => onSwipingChange(false)}
        onSwipeableWillOpen={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
      >
        {children}
      </Swipeable>
    </View>
  );
}
