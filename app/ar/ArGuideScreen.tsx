import type { ReactElement } from 'react';

import { ArGuide } from '@/components/arGuide/ArGuide';

import type { StackScreenProps } from '../navigation/routes';

export function ArGuideScreen({ navigation }: StackScreenProps<'ArGuide'>): ReactElement {
  return <ArGuide onBack={navigation.goBack} onFinish={navigation.goBack} />;
}
