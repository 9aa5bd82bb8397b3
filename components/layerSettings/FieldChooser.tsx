import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { Field } from '@/contract/layers';
import {
  groupByValue,
  listLengthFields,
  type LayerSample,
} from '@/domain/layerSettings/fieldSamples';

import { SHOWN_SAMPLE_COUNT } from './FieldSampleList';

const MAX_SAMPLE_LENGTH = 30;

interface FieldChooserProps {
  sample: LayerSample;
  onSelect(field: Field): void;
  onCancel(): void;
}

export function FieldChooser({ sample, onSelect, onCancel }: FieldChooserProps): ReactElement {
  const { t } = useTranslation();

  function formatSampleValues(field: Field): string {
    const texts = [...groupByValue(sample.features, field).keys()].slice(0, SHOWN_SAMPLE_COUNT);
    if (texts.length === 0) return t('layerSettings.field.noValues');
    return texts.map((text) => text.slice(0, MAX_SAMPLE_LENGTH)).join(' · ');
  }

  return (
    <View>
      <Button label={t('common.cancel')} variant="secondary" isCompact onPress={onCancel} />
      {listLengthFields(sample.layer).map((field) => (
        <ListRow
          key={field.name}
          title={field.alias || field.name}
          subtitle={formatSampleValues(field)}
          onPress={() => onSelect(field)}
          className="border-b border-secondary py-2"
        />
      ))}
    </View>
  );
}
