import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Caption } from './Caption';
import { useMaxFontScale } from './FontScaleLimit';
import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shown inside the border, above the text. */
  header?: ReactNode;
  trailing?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary-dark' : 'border-border';
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  header,
  trailing,
  hint,
  error,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text variant="label" color="heading">
          {label}
        </Text>
      )}
      <View
        className={`rounded-control border bg-input ${getBorderClass(Boolean(error), isFocused)}`}
      >
        {header}
        <View className="flex-row items-center gap-2 pl-3">
          {icon && <Icon name={icon} size={20} color="heading" />}
          <TextInput
            aria-label={label}
            placeholderTextColor={COLORS['text-muted']}
            cursorColor={COLORS['primary-dark']}
            maxFontSizeMultiplier={maxFontScale}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            className={`min-w-0 flex-1 py-2.5 pr-3 font-body text-[18px] text-text ${inputProps.multiline ? 'min-h-[88px]' : 'min-h-12'}`}
            // The container's border shows the focus.
            style={{ outlineStyle: 'solid', outlineWidth: 0 }}
            {...inputProps}
          />
          {trailing}
        </View>
      </View>
      {error ? (
        <LiveText variant="caption" color="danger-dark">
          {error}
        </LiveText>
      ) : null}
      {!error && hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  );
}
