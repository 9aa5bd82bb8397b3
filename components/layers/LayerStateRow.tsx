import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Chip } from '@/components/ui/Chip';
import type { LayerState } from '@/domain/layers/layerData';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useSettings';
import { describeStateCause } from '@/lib/layers/describeLayer';

import { LayerStatusBadge } from './LayerStatusBadge';

interface LayerStateRowProps {
  layerName: string;
  state: LayerState;
  onRetry(): void;
}

/** A layer's state, the age of its data and, where it can help, Retry. */
export function LayerStateRow({ layerName, state, onRetry }: LayerStateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const fetchedAt = 'fetchedAt' in state ? state.fetchedAt : null;
  const cause = describeStateCause(state);
  const details = [cause, fetchedAt && t('layers.age', { age: formatAge(fetchedAt, nowMs) })];

  return (
    <View className="mt-1 flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <LayerStatusBadge status={state.status} />
        <Caption className="max-w-full">{details.filter(Boolean).join(' ')}</Caption>
      </View>
      {(state.status === 'failed' || cause !== null) && (
        <Chip
          label={t('common.retry')}
          accessibilityLabel={t('layers.retry', { name: layerName })}
          icon="refresh-outline"
          onPress={onRetry}
        />
      )}
    </View>
  );
}
