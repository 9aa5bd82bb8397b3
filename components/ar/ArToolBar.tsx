import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArActionButton } from './ArActionButton';
import type { ArActionHandlers } from './arActions';

export function ArToolBar({ handlers }: { handlers: ArActionHandlers }): ReactElement {
  return (
    <View className="rounded-tile bg-overlay p-1">
      <ArActionButton action="tools" handlers={handlers} className="px-1" />
      <ArActionButton action="nearby" handlers={handlers} className="px-1" />
    </View>
  );
}
