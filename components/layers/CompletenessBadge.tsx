import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { isLayerComplete, type LayerData } from '@/domain/layers/layerData';

interface CompletenessBadgeProps {
  layers: LayerData[];
  onPress(): void;
}

/** "5 of 7": how many layers are fully drawn, so that a missing layer never looks like a clear street. */
export function CompletenessBadge({ layers, onPress }: CompletenessBadgeProps): ReactElement {
  const { t } = useTranslation();
  const counts = {
    completeCount: layers.filter(({ state }) => isLayerComplete(state)).length,
    layerCount: layers.length,
  };
  const isComplete = counts.layerCount > 0 && counts.completeCount === counts.layerCount;
  return (
    <Touchable
      aria-label={t('layers.countLabel', counts)}
      aria-busy={layers.some(({ state }) => state.status === 'loading')}
      onPress={() => onPress()}
      className="min-h-14 justify-center"
    >
      <Badge
        label={t('layers.count', counts)}
        tone={isComplete ? 'positive' : 'warning'}
        icon={isComplete ? 'layers-outline' : 'warning-outline'}
      />
    </Touchable>
  );
}
