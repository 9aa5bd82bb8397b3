import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from '@/components/ui/OptionChips';
import type { LengthUnit } from '@/contract/layers';

interface UnitControlProps {
  label: string;
  units: LengthUnit[];
  value: LengthUnit;
  onChange(unit: LengthUnit): void;
}

export function UnitControl({ units, ...props }: UnitControlProps): ReactElement {
  const { t } = useTranslation();
  const offeredUnits = units.includes(props.value) ? units : [...units, props.value];
  const options = offeredUnits.map((value) => ({
    value,
    label: t(`layerSettings.units.${value}`),
  }));
  return <OptionChips {...props} options={options} />;
}
