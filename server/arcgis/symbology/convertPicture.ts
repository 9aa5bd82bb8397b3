import { decode as decodeBmp } from 'bmp-ts';
import sharp, { type Sharp } from 'sharp';

import type { Color } from '@/contract/renderer';

import { TRANSPARENT } from './symbolProperties';

export interface Picture {
  imageUri: string;
  dominantColor: Color;
}

const MAX_INPUT_BYTE_COUNT = 2_000_000;
const MAX_INPUT_MEGAPIXELS = 4;
const MAX_OUTPUT_SIZE_PX = 64;
const CHANNEL_COUNT = 4;

/** Only these decoders see untrusted bytes, although sharp has more. */
const SIGNATURES = { png: '\x89PNG', jpeg: '\xff\xd8\xff', gif: 'GIF8', bmp: 'BM' };

/** The weight of a grey pixel. A saturated one adds up to 255, so it outweighs a white plate. */
const BASE_PIXEL_WEIGHT = 16;

/** sharp has no BMP decoder. bmp-ts sets alpha to 0 for the bit depths that have none. */
function openBitmap(bytes: Buffer): Sharp {
  const options = { toRGBA: true, maxResolutionInMP: MAX_INPUT_MEGAPIXELS };
  const { data: pixels, width, height, bitPP: bitDepth } = decodeBmp(bytes, options);
  if (bitDepth < 32) {
    for (let offset = 3; offset < pixels.length; offset += CHANNEL_COUNT) pixels[offset] = 255;
  }
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

function openImage(bytes: Buffer): Sharp {
  if (bytes.length > MAX_INPUT_BYTE_COUNT) {
    throw new RangeError(`Picture has ${bytes.length} bytes; the limit is ${MAX_INPUT_BYTE_COUNT}`);
  }
  const header = bytes.toString('latin1', 0, 4);
  if (!Object.values(SIGNATURES).some((signature) => header.startsWith(signature))) {
    throw new TypeError('Picture is not a PNG, JPEG, GIF or BMP file');
  }
  return header.startsWith(SIGNATURES.bmp)
    ? openBitmap(bytes)
    : sharp(bytes, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6, failOn: 'error' });
}

/** Returns the mean colour of the heaviest bin of a histogram with eight levels per channel. */
function findDominantColor(pixels: Buffer): Color {
  const bins = new Map<number, { red: number; green: number; blue: number; weight: number }>();
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const [red, green, blue] = [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
    const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
    const weight = pixels[offset + 3] * (BASE_PIXEL_WEIGHT + chroma);
    const binIndex = (red >> 5) * 64 + (green >> 5) * 8 + (blue >> 5);
    const bin = bins.get(binIndex) ?? { red: 0, green: 0, blue: 0, weight: 0 };
    bin.red += red * weight;
    bin.green += green * weight;
    bin.blue += blue * weight;
    bin.weight += weight;
    bins.set(binIndex, bin);
  }
  const [heaviestBin] = [...bins.values()].sort((first, second) => second.weight - first.weight);
  const { red, green, blue, weight } = heaviestBin;
  if (weight === 0) return TRANSPARENT;
  return [Math.round(red / weight), Math.round(green / weight), Math.round(blue / weight), 255];
}

/** Converts a PNG, JPEG, GIF or BMP file to the contract's picture format, or rejects. */
export async function convertPicture(bytes: Buffer): Promise<Picture> {
  const { data: pixels, info } = await openImage(bytes)
    .resize(MAX_OUTPUT_SIZE_PX, MAX_OUTPUT_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: CHANNEL_COUNT } as const;
  const png = await sharp(pixels, { raw }).png({ compressionLevel: 9 }).toBuffer();
  return {
    imageUri: `data:image/png;base64,${png.toString('base64')}`,
    dominantColor: findDominantColor(pixels),
  };
}
