import { z } from 'zod';

import { colorSchema, sizePxSchema } from './symbolProperties';

/** Markers nest symbols, and authoring tools use two or three levels. */
const MAX_NESTING_DEPTH = 6;

const effectsSchema = z.array(z.object({ dashTemplate: z.array(z.number()).nullish() })).catch([]);
const ringsSchema = z.array(z.array(z.array(z.number())));

const symbolLayerSchema = z.object({
  type: z.string(),
  enable: z.boolean().catch(true),
  /** Set on decoration, such as a glyph or a casing, that keeps its colour in every class. */
  colorLocked: z.boolean().catch(false),
  color: colorSchema,
  width: sizePxSchema.catch(0),
  size: sizePxSchema.catch(0),
  url: z.string().nullish(),
  effects: effectsSchema,
  symbol: z.unknown().optional(),
  lineSymbol: z.unknown().optional(),
  markerGraphics: z
    .array(
      z.object({
        symbol: z.unknown().optional(),
        geometry: z.object({ rings: ringsSchema }).catch({ rings: [] }),
      }),
    )
    .catch([]),
});
export type CimLayer = z.infer<typeof symbolLayerSchema>;

/** `layers` holds the enabled layers, topmost first, with the symbol's own effects applied. */
export const cimSymbolSchema = z
  .object({ type: z.string(), effects: effectsSchema, symbolLayers: z.array(symbolLayerSchema) })
  .transform(({ type, effects, symbolLayers }) => ({
    type,
    layers: symbolLayers
      .filter((layer) => layer.enable)
      .map((layer) => (layer.effects.length > 0 ? layer : { ...layer, effects })),
  }));

/** Lists `layers` and the layers of the symbols nested in them, topmost first. */
export function flattenLayers(layers: CimLayer[], depth = 0): CimLayer[] {
  if (depth === MAX_NESTING_DEPTH) return layers;
  return layers.flatMap((layer) => {
    const graphicSymbols = layer.markerGraphics.map(({ symbol }) => symbol);
    const nestedLayers = [layer.symbol, layer.lineSymbol, ...graphicSymbols]
      .filter(Boolean)
      .flatMap((symbol) => cimSymbolSchema.safeParse(symbol).data?.layers ?? [])
      .map((nested) => ({ ...nested, colorLocked: nested.colorLocked || layer.colorLocked }));
    return [layer, ...flattenLayers(nestedLayers, depth + 1)];
  });
}
