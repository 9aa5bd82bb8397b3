import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METERS_PER_UNIT } from '@/contract/layers';
import type { NumberRange } from '@/domain/math/numberRange';
import type { UnitSystem } from '@/domain/settings/settings';
import { BASE_UNIT_BY_SYSTEM } from '@/domain/units/lengthUnits';
import { parseLength } from '@/domain/units/parseLength';
import { useFormatter } from '@/hooks/useSettings';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface LengthFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'variant'> {
  valueM: number;
  rangeM: NumberRange;
  onChange(valueM: number): void;
}

interface Edit {
  text: string;
  units: UnitSystem;
  /** The value before this edit began. */
  initialM: number;
  isErrorVisible: boolean;
}

/**
 * A length typed in the user's units. Valid text applies as it is typed, because the iOS decimal
 * keypad has no return key. Invalid text restores the value from before the edit and says why.
 */
export function LengthField({
  valueM,
  rangeM,
  onChange,
  ...props
}: LengthFieldProps): ReactElement {
  const { t } = useTranslation();
  const { units, formatLength, formatNumber } = useFormatter();
  const [latestEdit, setEdit] = useState<Edit | null>(null);
  // Text typed in metres must not be read as feet after the units change.
  const edit = latestEdit?.units === units ? latestEdit : null;
  const unit = BASE_UNIT_BY_SYSTEM[units];
  const status = edit ? parseLength(edit.text, unit, rangeM).status : 'valid';

  function changeText(text: string): void {
    const initialM = edit?.initialM ?? valueM;
    const parsed = parseLength(text, unit, rangeM);
    const isIncomplete = /^[\s.,+-]*$/.test(text);
    setEdit({ text, units, initialM, isErrorVisible: !isIncomplete });
    onChange(parsed.status === 'valid' ? parsed.lengthM : initialM);
  }

  function finishEdit(): void {
    setEdit(edit && status !== 'valid' ? { ...edit, isErrorVisible: true } : null);
  }

  const error =
    edit?.isErrorVisible && status !== 'valid'
      ? t(`common.lengthField.${status}`, {
          min: formatLength(rangeM.min, 2),
          max: formatLength(rangeM.max, 2),
          current: formatLength(edit.initialM, 2),
        })
      : null;

  return (
    <TextField
      {...props}
      value={edit?.text ?? formatNumber(valueM / METERS_PER_UNIT[unit], 2)}
      onChangeText={changeText}
      onBlur={finishEdit}
      error={error}
      selectTextOnFocus
      // iOS adds a Done button above a keypad that has no key to close it.
      enterKeyHint="done"
      autoCorrect={false}
      // The decimal keypad has no minus sign.
      keyboardType={rangeM.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
      trailing={
        <Text variant="monoBold" color="text-muted" className="pr-3">
          {unit}
        </Text>
      }
    />
  );
}
