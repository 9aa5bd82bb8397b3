import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { isLayerComplete, type LayerData } from '@/domain/layers/layerData';

interface CompletenessBadgeProps {
  layers: LayerData[];
  /** Adds the word "layers", where there is room for it. */
  isNamed: boolean;
  onPress(): void;
}

/** "5 of 7": how many layers are fully drawn, so that a missing layer never looks like a clear street. */
export function CompletenessBadge({
  layers,
  isNamed,
  onPress,
}: CompletenessBadgeProps): ReactElement {
  const { t } = useTranslation();
  const counts = {
    completeCount: layers.filter(({ state }) => isLayerComplete(state)).length,
    layerCount: layers.length,
  };
  const isComplete = counts.layerCount > 0 && counts.completeCount === counts.layerCount;
  const isLoading = layers.some(({ state }) => state.status === 'loading');
  // A partial layer is drawn but not counted, so "0 of 9 layers" would contradict the picture.
  const hasPartialLayer = layers.some(({ state }) => state.status === 'partial');
  const namedKey = hasPartialLayer ? 'layers.completeCount' : 'layers.namedCount';
  const countText = t(isNamed ? namedKey : 'layers.count', counts);
  return (
    <Touchable
      aria-label={t('layers.countLabel', counts)}
      aria-busy={isLoading}
      onPress={() => onPress()}
      className="min-h-14 justify-center"
    >
      <Badge
        label={isLoading ? t('layers.status.loading') : countText}
        tone={isComplete ? 'positive' : 'warning'}
        icon="layers-outline"
      />
    </Touchable>
  );
}
