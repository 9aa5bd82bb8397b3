import type { GeometryType } from '@/contract/layers';
import type { Color, MapSymbol, Renderer, SymbolClass, VisualVariable } from '@/contract/renderer';

const POINTS_PER_PIXEL = 3 / 4;

function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function formatLine(color: Color, widthPx: number, dashStyle: MapSymbol['dashStyle']): object {
  const style = `esriSLS${capitalize(dashStyle)}`;
  return { type: 'esriSLS', style, color, width: widthPx * POINTS_PER_PIXEL };
}

function formatSymbol(symbol: MapSymbol, geometryType: GeometryType): object {
  const { color, sizePx, outlineColor, outlineWidthPx, dashStyle, shape, imageUri } = symbol;
  if (geometryType === 'polyline') return formatLine(color, sizePx, dashStyle);

  const outline = outlineColor && formatLine(outlineColor, outlineWidthPx, dashStyle);
  if (geometryType === 'polygon') return { type: 'esriSFS', style: 'esriSFSSolid', color, outline };

  const size = sizePx * POINTS_PER_PIXEL;
  if (!imageUri) {
    return { type: 'esriSMS', style: `esriSMS${capitalize(shape)}`, color, size, outline };
  }
  const imageData = imageUri.split(',')[1];
  return { type: 'esriPMS', contentType: 'image/png', imageData, width: size, height: size };
}

function formatVisualVariable(variable: VisualVariable): object {
  if (variable.type === 'color') return { ...variable, type: 'colorInfo' };
  if (variable.type === 'size') {
    const stops = variable.stops.map(({ value, sizePx }) => ({
      value,
      size: sizePx * POINTS_PER_PIXEL,
    }));
    return { ...variable, type: 'sizeInfo', stops };
  }
  const stops = variable.stops.map(({ value, opacity }) => ({
    value,
    transparency: 100 * (1 - opacity),
  }));
  return { ...variable, type: 'transparencyInfo', stops };
}

/** Writes a renderer as ArcGIS JSON. A simplified one becomes a type that the app cannot draw. */
export function formatRenderer(renderer: Renderer, geometryType: GeometryType): object {
  function formatClass({ symbol, label }: SymbolClass): object {
    return { symbol: formatSymbol(symbol, geometryType), label };
  }

  if (renderer.isSimplified) return { type: 'dotDensity' };
  const visualVariables = renderer.visualVariables.map(formatVisualVariable);
  if (renderer.type === 'simple') {
    return { type: 'simple', ...formatClass(renderer), visualVariables };
  }

  const { type, defaultClass } = renderer;
  const defaultSymbol = defaultClass && formatSymbol(defaultClass.symbol, geometryType);
  const properties = { type, visualVariables, defaultSymbol, defaultLabel: defaultClass?.label };
  if (renderer.type === 'uniqueValue') {
    const [field1, field2, field3] = renderer.fields;
    const uniqueValueInfos = renderer.classes.flatMap((valueClass) =>
      valueClass.values.map((fieldValues) => ({
        value: fieldValues.map((value) => value ?? '<Null>').join(','),
        ...formatClass(valueClass),
      })),
    );
    return { ...properties, field1, field2, field3, fieldDelimiter: ',', uniqueValueInfos };
  }

  const { field, normalization, classes } = renderer;
  return {
    ...properties,
    field,
    normalizationType: normalization && `esriNormalizeBy${capitalize(normalization.type)}`,
    normalizationField: normalization?.type === 'field' ? normalization.field : null,
    normalizationTotal: normalization?.type === 'percentOfTotal' ? normalization.total : null,
    classBreakInfos: classes.map((rangeClass) => ({
      classMinValue: rangeClass.minValue,
      classMaxValue: rangeClass.maxValue,
      ...formatClass(rangeClass),
    })),
  };
}
