import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { Field, LengthUnit } from '@/contract/layers';
import type { FieldRole } from '@/domain/layerSettings/fieldNames';
import { listFieldSamples, type LayerSample } from '@/domain/layerSettings/fieldSamples';
import { isLikelyElevation } from '@/domain/layerSettings/suggestFields';

import { FieldSampleList } from './FieldSampleList';
import { UnitControl } from './UnitControl';

const FIELD_UNITS: LengthUnit[] = ['m', 'cm', 'mm', 'ft', 'in'];

interface FieldMappingCardProps {
  sample: LayerSample;
  fieldRole: FieldRole;
  field: Field;
  unit: LengthUnit;
  badge: BadgeProps;
  onChangeUnit(unit: LengthUnit): void;
  /** The card's buttons. */
  children: ReactNode;
}

export function FieldMappingCard({
  sample,
  fieldRole,
  field,
  unit,
  badge,
  onChangeUnit,
  children,
}: FieldMappingCardProps): ReactElement {
  const { t } = useTranslation();
  const fieldLabel = field.alias || field.name;
  return (
    <View className="gap-2.5 rounded-card bg-background p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" className="shrink">
          {fieldLabel}
        </Text>
        <Badge {...badge} />
      </View>
      {fieldRole === 'depthField' && isLikelyElevation(sample.features, field) && (
        <Banner message={t('layerSettings.field.elevationWarning')} />
      )}
      <UnitControl
        label={t('layerSettings.field.unit', { fieldLabel })}
        units={FIELD_UNITS}
        value={unit}
        onChange={onChangeUnit}
      />
      <FieldSampleList
        fieldRole={fieldRole}
        samples={listFieldSamples(sample, fieldRole, field, unit)}
      />
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
