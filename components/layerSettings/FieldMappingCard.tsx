import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import type { Field, LengthUnit } from '@/contract/layers';
import type { LengthFieldMapping } from '@/domain/layers/mapLayer';
import type { FieldRole } from '@/domain/layerSettings/fieldNames';
import { listFieldSamples, type LayerSample } from '@/domain/layerSettings/fieldSamples';
import { hasNegativeValues } from '@/domain/layerSettings/suggestFields';

import { FieldSampleList } from './FieldSampleList';
import { UnitControl } from './UnitControl';

const FIELD_UNITS: LengthUnit[] = ['m', 'cm', 'mm', 'ft', 'in'];

interface FieldMappingCardProps {
  sample: LayerSample;
  fieldRole: FieldRole;
  field: Field;
  mapping: LengthFieldMapping;
  badge: BadgeProps;
  /** The field is chosen for depths, but seems to hold elevations. */
  isElevation: boolean;
  onChange(mapping: LengthFieldMapping): void;
  /** The card's buttons. */
  children: ReactNode;
}

export function FieldMappingCard({
  sample,
  fieldRole,
  field,
  mapping,
  badge,
  isElevation,
  onChange,
  children,
}: FieldMappingCardProps): ReactElement {
  const { t } = useTranslation();
  const fieldLabel = field.alias || field.name;
  const { isNegated = false } = mapping;
  const canNegate =
    fieldRole === 'depthField' && (isNegated || hasNegativeValues(sample.features, field));
  return (
    <View className="gap-2.5 rounded-card bg-background p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" className="shrink">
          {fieldLabel}
        </Text>
        <Badge {...badge} />
      </View>
      {isElevation && <Banner message={t('layerSettings.field.elevationWarning')} />}
      <UnitControl
        label={t('layerSettings.field.unit', { fieldLabel })}
        units={FIELD_UNITS}
        value={mapping.unit}
        onChange={(unit) => onChange({ ...mapping, unit })}
      />
      {canNegate && (
        <SwitchRow
          label={t('layerSettings.field.negated')}
          isOn={isNegated}
          onChange={(isOn) => onChange({ ...mapping, isNegated: isOn })}
        />
      )}
      <FieldSampleList
        fieldRole={fieldRole}
        samples={listFieldSamples(sample, fieldRole, field, mapping)}
      />
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
