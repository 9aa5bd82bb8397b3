import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OverlayButton } from '@/components/ui/OverlayButton';

interface ArToolBarProps {
  onOpenTools(): void;
  onOpenNearby(): void;
}

export function ArToolBar({ onOpenTools, onOpenNearby }: ArToolBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="rounded-tile bg-overlay p-1">
      <OverlayButton icon="construct-outline" label={t('tools.title')} onPress={onOpenTools} />
      <OverlayButton icon="list-outline" label={t('tools.names.nearby')} onPress={onOpenNearby} />
    </View>
  );
}
