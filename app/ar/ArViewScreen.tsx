import type { ReactElement } from 'react';

import { ArPrerequisites } from '@/components/ar/ArPrerequisites';
import { ArWorkspace } from '@/components/ar/ArWorkspace';

import type { StackScreenProps } from '../navigation/routes';

export function ArViewScreen({ navigation, route }: StackScreenProps<'ArView'>): ReactElement {
  const { webMapId } = route.params;
  return (
    <ArPrerequisites webMapId={webMapId} onBack={navigation.goBack}>
      <ArWorkspace
        webMapId={webMapId}
        onBack={navigation.goBack}
        onOpenCamera={() => navigation.navigate('Camera', { webMapId })}
        onOpen2d={() => navigation.replace('Map2d', { webMapId })}
      />
    </ArPrerequisites>
  );
}
