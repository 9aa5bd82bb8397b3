import createLimiter from 'p-limit';

import type { GeometryType } from '@/contract/layers';
import { FALLBACK_SYMBOL, scaleAlpha, type MapSymbol, type Renderer } from '@/contract/renderer';

import { convertPicture, type Picture } from './convertPicture';
import { listSymbols, mapSymbols } from './rendererSymbols';
import { PATTERN_FILL_OPACITY } from './symbolProperties';

/** Receives a symbol's `url` unchanged, which may be relative to `LAYER_URL/images/`. */
export type ImageLoader = (url: string) => Promise<Buffer>;

export const MAX_PICTURE_COUNT = 256;
/** Covers all pictures of a renderer, so that a slow image host cannot make its layer fail. */
export const PICTURES_TIMEOUT_MS = 3000;
/** Each class carries its own copy of a picture, so many classes could inflate the reply. */
const MAX_EMBEDDED_BYTE_COUNT = 2_000_000;
const MAX_CONCURRENT_PICTURE_COUNT = 6;

async function loadPicture(uri: string, loadImage: ImageLoader): Promise<Picture> {
  const bytes = uri.startsWith('data:')
    ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
    : await loadImage(uri);
  return convertPicture(bytes);
}

/** The result omits each picture that failed, came too late or exceeds `MAX_PICTURE_COUNT`. */
async function loadPictures(uris: string[], loadImage: ImageLoader): Promise<Map<string, Picture>> {
  const pictures = new Map<string, Picture>();
  const limit = createLimiter(MAX_CONCURRENT_PICTURE_COUNT);
  const loads = uris
    .slice(0, MAX_PICTURE_COUNT)
    .map((uri) => limit(async () => pictures.set(uri, await loadPicture(uri, loadImage))));

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, PICTURES_TIMEOUT_MS);
  });
  await Promise.race([Promise.allSettled(loads), timeout]);
  clearTimeout(timer);
  limit.clearQueue();
  return pictures;
}

/**
 * Replaces the author's picture URIs with small embedded PNGs. Only points show a picture; lines
 * and polygons take its dominant colour. A symbol whose picture is unavailable becomes grey.
 */
export async function embedPictures(
  renderer: Renderer,
  geometryType: GeometryType | null,
  loadImage: ImageLoader,
): Promise<Renderer> {
  const uris = listSymbols(renderer).flatMap(({ imageUri }) => imageUri ?? []);
  if (uris.length === 0) return renderer;
  const pictures = await loadPictures([...new Set(uris)], loadImage);
  const byteCount = uris.reduce((sum, uri) => sum + (pictures.get(uri)?.imageUri.length ?? 0), 0);
  const isTooLarge = byteCount > MAX_EMBEDDED_BYTE_COUNT;

  function embedPicture(symbol: MapSymbol): MapSymbol {
    if (symbol.imageUri === null) return symbol;
    const picture = pictures.get(symbol.imageUri);
    const color = picture?.dominantColor ?? FALLBACK_SYMBOL.color;
    if (geometryType === 'polygon') {
      return { ...symbol, color: scaleAlpha(color, PATTERN_FILL_OPACITY), imageUri: null };
    }
    const imageUri =
      picture && geometryType !== 'polyline' && !isTooLarge ? picture.imageUri : null;
    return { ...symbol, color, imageUri };
  }

  const isSimplified =
    renderer.isSimplified || isTooLarge || uris.some((uri) => !pictures.has(uri));
  return { ...mapSymbols(renderer, embedPicture), isSimplified };
}
