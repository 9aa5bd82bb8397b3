import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE, SHADOWS } from '@/constants/theme';

import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { Text, type TextProps } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  /** `setting` matches the rows of a card, and `floating` the buttons over a map. */
  variant?: 'form' | 'setting' | 'floating';
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** For a long value without line breaks: the field grows instead of scrolling sideways. */
  isWrapped?: boolean;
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

function getHeightClass(isWrapped: boolean, isMultiline = false): string {
  // iOS draws multiline text from the top, so only the padding can centre its first line.
  if (isWrapped) return 'min-h-12 py-3';
  return isMultiline ? 'min-h-[88px] py-2.5' : 'min-h-12 py-[3px]';
}

function createWrappedProps({ onChangeText }: TextInputProps): TextInputProps {
  return {
    multiline: true,
    scrollEnabled: false,
    submitBehavior: 'blurAndSubmit',
    // `submitBehavior` intercepts only the Return key, not a pasted line break.
    onChangeText: (text) => onChangeText?.(text.replace(/[\r\n\u2028\u2029]+/g, ' ')),
  };
}

export function TextField({
  label,
  variant = 'form',
  isLabelHidden = false,
  isWrapped = false,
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
  const [isFocused, setIsFocused] = useState(false);
  const labelProps: TextProps =
    variant === 'setting' ? { variant: 'bodyBold' } : { variant: 'label', color: 'heading' };
  const isFloating = variant === 'floating';
  const shapeClass = isFloating ? 'min-h-14 justify-center rounded-tile' : 'rounded-control';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text {...labelProps}>{label}</Text>}
      <View
        className={`border bg-input ${shapeClass} ${getBorderClass(Boolean(error), isFocused)}`}
        style={isFloating ? SHADOWS.floating : undefined}
      >
        {header}
        <View className="flex-row items-center gap-2 pl-3">
          {icon && <Icon name={icon} size={20} color="heading" />}
          <TextInput
            aria-label={label}
            placeholderTextColor={COLORS['text-muted']}
            cursorColor={COLORS['primary-dark']}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            className={`min-w-0 flex-1 pr-3 font-body text-[18px] text-text ${getHeightClass(isWrapped, inputProps.multiline)}`}
            // The container's border shows the focus.
            style={{ outlineStyle: 'solid', outlineWidth: 0 }}
            {...inputProps}
            {...(isWrapped && createWrappedProps(inputProps))}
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
