import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FieldRole } from '@/domain/layerSettings/fieldNames';
import type { FieldSample } from '@/domain/layerSettings/fieldSamples';
import { useFormatter } from '@/hooks/useSettings';

export const SHOWN_SAMPLE_COUNT = 3;

interface FieldSampleListProps {
  fieldRole: FieldRole;
  samples: FieldSample[];
}

/** Recorded values beside the lengths that they give, so that a wrong unit is evident. */
export function FieldSampleList({ fieldRole, samples }: FieldSampleListProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatDiameter } = useFormatter();

  function formatSample({ lengthM }: FieldSample): string {
    if (lengthM === null) return t('layerSettings.field.unreadable');
    return fieldRole === 'depthField' ? formatLength(lengthM, 2) : formatDiameter(lengthM);
  }

  if (samples.length === 0) return <Banner message={t('layerSettings.field.noSamples')} />;
  return (
    <View className="gap-1">
      <Caption>{t('layerSettings.field.samples')}</Caption>
      {samples.slice(0, SHOWN_SAMPLE_COUNT).map((sample) => (
        <View key={sample.text} accessible className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="mono" numberOfLines={1} className="max-w-full grow">
            {sample.text}
          </Text>
          <Icon name="arrow-forward" size={16} color="text-muted" />
          <Text variant="monoBold" className="min-w-[44%] max-w-full text-right">
            {formatSample(sample)}
          </Text>
        </View>
      ))}
      {samples.every(({ lengthM }) => lengthM === null) && (
        <Banner message={t('layerSettings.field.nothingReadable')} />
      )}
    </View>
  );
}
