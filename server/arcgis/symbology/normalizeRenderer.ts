import { z } from 'zod';

import type { Field, GeometryType } from '@/contract/layers';
import { FALLBACK_SYMBOL, scaleAlpha, type Renderer } from '@/contract/renderer';

import { cimRendererSchema } from './cimRendererSchema';
import { esriRendererSchema, type EsriRenderer } from './esriRendererSchema';
import { embedPictures, type ImageLoader } from './embedPictures';
import { createFallbackRenderer } from './fallbackRenderer';
import { normalizeClassBreaks, normalizeUniqueValues, type ClassReader } from './normalizeClasses';
import { normalizeSymbol } from './normalizeSymbol';
import { normalizeVisualVariables } from './normalizeVisualVariables';
import { listSymbols, mapSymbols } from './rendererSymbols';

export interface RendererSource {
  drawingInfo: unknown;
  geometryType: GeometryType | null;
  fields: Field[];
  loadImage: ImageLoader;
}

const drawingInfoSchema = z.object({
  renderer: esriRendererSchema.or(cimRendererSchema),
  /** A percentage; 0 is opaque. */
  transparency: z.number().min(0).max(100).catch(0),
});

function convertRenderer(
  renderer: EsriRenderer,
  { geometryType, fields }: RendererSource,
  layerOpacity: number,
): Renderer | null {
  const readClass: ClassReader = ({ symbol, label }) => ({
    symbol: normalizeSymbol(symbol, geometryType) ?? FALLBACK_SYMBOL,
    label: String(label ?? ''),
  });
  const variables = normalizeVisualVariables(renderer.visualVariables ?? [], fields, layerOpacity);
  if (renderer.type === 'simple') return { type: 'simple', ...variables, ...readClass(renderer) };

  const classification =
    renderer.type === 'uniqueValue'
      ? normalizeUniqueValues(renderer, fields, readClass)
      : normalizeClassBreaks(renderer, fields, readClass);
  const defaultClass = renderer.defaultSymbol
    ? readClass({ symbol: renderer.defaultSymbol, label: renderer.defaultLabel })
    : null;
  return classification && { ...classification, ...variables, defaultClass };
}

function applyOpacity(renderer: Renderer, opacity: number): Renderer {
  return mapSymbols(renderer, (symbol) => ({
    ...symbol,
    color: scaleAlpha(symbol.color, opacity),
    outlineColor: symbol.outlineColor && scaleAlpha(symbol.outlineColor, opacity),
  }));
}

/**
 * Converts a layer's untrusted `drawingInfo` to the contract's renderer. It never rejects: any part
 * that cannot be reproduced becomes grey and sets `isSimplified`.
 */
export async function normalizeRenderer(source: RendererSource): Promise<Renderer> {
  const { data: drawingInfo } = drawingInfoSchema.safeParse(source.drawingInfo);
  if (!drawingInfo) return createFallbackRenderer();
  const layerOpacity = 1 - drawingInfo.transparency / 100;
  const renderer = convertRenderer(drawingInfo.renderer, source, layerOpacity);
  if (!renderer) return createFallbackRenderer();

  renderer.isSimplified ||= listSymbols(renderer).includes(FALLBACK_SYMBOL);
  const rendererWithPictures = await embedPictures(renderer, source.geometryType, source.loadImage);
  return applyOpacity(rendererWithPictures, layerOpacity);
}
