import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE, type ColorToken } from '@/constants/theme';
import { joinNumbersToUnits } from '@/lib/format/nonBreakingUnits';

const VARIANT_CLASSES = {
  title: 'font-display text-[20px] leading-[28px]',
  label: 'font-display text-[15px] leading-[20px]',
  heading: 'font-body-bold text-[20px] leading-[25px]',
  body: 'font-body text-[18px] leading-[24px]',
  bodyBold: 'font-body-bold text-[18px] leading-[24px]',
  caption: 'font-body text-[16px] leading-[21px]',
  captionBold: 'font-body-bold text-[15px] leading-[20px]',
  mono: 'font-mono text-[14px] leading-[21px]',
  monoBold: 'font-mono-bold text-[15px] leading-[22px]',
  figure: 'font-mono-bold text-[20px] leading-[28px]',
  largeFigure: 'font-mono-bold text-[32px] leading-[42px]',
};

/** A fixed line height does not shrink with the font, so iOS can reduce the text to 4 pt in vain. */
const AUTO_FIT_STYLE = { lineHeight: undefined, includeFontPadding: false };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  children,
  ...props
}: TextProps): ReactElement {
  // On a phone, NativeWind resolves every class again and renders twice for each new `style`.
  // In a browser it appends the classes to an array, so a memoized one would keep outdated classes.
  const mergedStyle = useMemo(
    () =>
      StyleSheet.flatten([
        { color: COLORS[color] },
        props.adjustsFontSizeToFit && AUTO_FIT_STYLE,
        style,
      ]),
    [color, props.adjustsFontSizeToFit, style],
  );
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={mergedStyle}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    >
      {typeof children === 'string' ? joinNumbersToUnits(children) : children}
    </NativeText>
  );
}
