import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from '@/components/ui/OptionChips';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { LengthUnit } from '@/contract/layers';
import type { LayerOverrides } from '@/domain/layers/mapLayer';
import { listZSamples, type LayerSample } from '@/domain/layerSettings/fieldSamples';
import { useFormatter } from '@/hooks/useSettings';

import { SHOWN_SAMPLE_COUNT } from './FieldSampleList';
import { UnitControl } from './UnitControl';

const Z_MODES = [null, 'relative', 'elevation'] as const;
const Z_UNITS: LengthUnit[] = ['m', 'ft', 'usFt'];

interface ZValuesSectionProps {
  sample: LayerSample;
  onChange(changes: LayerOverrides): void;
}

export function ZValuesSection({
  sample: { layer, features },
  onChange,
}: ZValuesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const zTexts = listZSamples(features)
    .slice(0, SHOWN_SAMPLE_COUNT)
    .map((z) => formatNumber(z, 2));
  return (
    <Section title={t('layerSettings.z.title')}>
      {zTexts.length > 0 && (
        <Text>{t('layerSettings.z.samples', { values: zTexts.join(' · ') })}</Text>
      )}
      <OptionChips
        label={t('layerSettings.z.title')}
        options={Z_MODES.map((value) => ({
          value,
          label: t(`layerSettings.z.${value ?? 'automatic'}`),
        }))}
        value={layer.zMode}
        onChange={(zMode) => onChange({ zMode })}
        hint={t(`layerSettings.z.hint.${layer.zMode ?? 'automatic'}`)}
      />
      <Text>{t('layerSettings.z.unit')}</Text>
      <UnitControl
        label={t('layerSettings.z.unit')}
        units={Z_UNITS}
        value={layer.zUnit}
        onChange={(zUnit) => onChange({ zUnit })}
      />
    </Section>
  );
}
