import convertColor from 'color-convert';
import { z } from 'zod';

import type { Color, MapSymbol } from '@/contract/renderer';

const PIXELS_PER_POINT = 4 / 3;
const MAX_SIZE_PX = 256;

export const TRANSPARENT: Color = [0, 0, 0, 0];

/** Hatch, marker and picture fills are drawn as a plain fill that covers about as much. */
export const PATTERN_FILL_OPACITY = 0.35;

export const EMPTY_SYMBOL: MapSymbol = {
  color: TRANSPARENT,
  sizePx: 0,
  outlineColor: null,
  outlineWidthPx: 0,
  dashStyle: 'solid',
  shape: 'circle',
  imageUri: null,
};

function clamp(value: number, maxValue: number): number {
  return Math.min(Math.max(value, 0), maxValue);
}

function createColor(channels: number[]): Color {
  const [red, green, blue, alpha = 255] = channels.map((value) => Math.round(clamp(value, 255)));
  return [red, green, blue, alpha];
}

/** Parses a size in points into pixels. */
export const sizePxSchema = z
  .number()
  .transform((sizePt) => clamp(sizePt * PIXELS_PER_POINT, MAX_SIZE_PX));

const cimColorSchema = z.object({
  type: z.enum([
    'CIMRGBColor',
    'CIMHSVColor',
    'CIMHSLColor',
    'CIMCMYKColor',
    'CIMLABColor',
    'CIMGrayColor',
  ]),
  /** The components of the colour model, followed by alpha from 0 to 100. */
  values: z.array(z.number().min(-360).max(360)).min(2),
});

function convertToRgb({ type, values }: z.infer<typeof cimColorSchema>): number[] {
  const [first, second, third = 0, fourth = 0] = values;
  switch (type) {
    case 'CIMRGBColor':
      return [first, second, third];
    case 'CIMHSVColor':
      return convertColor.hsv.rgb([Math.abs(first), second, third]);
    case 'CIMHSLColor':
      return convertColor.hsl.rgb([Math.abs(first), second, third]);
    case 'CIMCMYKColor':
      return convertColor.cmyk.rgb([first, second, third, fourth]);
    case 'CIMLABColor':
      return convertColor.lab.rgb([first, second, third]);
    case 'CIMGrayColor':
      return [first, first, first];
  }
}

/** Parses the web form of a colour or the ArcGIS Pro form. An absent colour is transparent. */
export const colorSchema = z
  .union([
    z.array(z.number()).min(3).max(4),
    cimColorSchema.transform((color) => {
      const alphaPercent = color.values[color.values.length - 1];
      return [...convertToRgb(color), (alphaPercent * 255) / 100];
    }),
  ])
  .nullish()
  .transform((channels) => createColor(channels ?? TRANSPARENT));
