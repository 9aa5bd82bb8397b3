import UPNG from '@pdf-lib/upng';
import { toByteArray } from 'base64-js';

/** The contract limits pictures to 64 px. The margin keeps mipmaps from mixing neighbours. */
export const ATLAS_CELL_SIZE_PX = 80;
const MAX_PICTURE_SIZE_PX = 64;
/** OpenGL ES 3 guarantees textures of 2048 px. */
const MAX_PICTURE_COUNT = Math.floor(2048 / ATLAS_CELL_SIZE_PX) ** 2;
const CHANNEL_COUNT = 4;

interface Picture {
  widthPx: number;
  heightPx: number;
  pixels: Uint8Array;
}

export interface AtlasEntry {
  index: number;
  /** The picture's longer side. */
  sizePx: number;
}

/** A square grid of cells, each with one centred picture, in premultiplied RGBA. */
export interface PictureAtlas {
  pixels: Uint8Array<ArrayBuffer>;
  sizePx: number;
}

export interface AtlasBuilder {
  /** Returns null when the picture is unusable, in which case the marker's shape is drawn. */
  addPicture(imageUri: string): AtlasEntry | null;
  buildAtlas(): PictureAtlas | null;
}

function decodePicture(imageUri: string): Picture | null {
  try {
    const bytes = new Uint8Array(toByteArray(imageUri.slice(imageUri.indexOf(',') + 1)));
    const image = UPNG.decode(bytes.buffer);
    const hasValidSize = Math.max(image.width, image.height) <= MAX_PICTURE_SIZE_PX;
    if (!hasValidSize) return null;
    const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]);
    return { widthPx: image.width, heightPx: image.height, pixels };
  } catch {
    return null;
  }
}

function copyPicture(picture: Picture, index: number, atlas: PictureAtlas): void {
  const { widthPx, heightPx, pixels } = picture;
  const columnCount = atlas.sizePx / ATLAS_CELL_SIZE_PX;
  const left = Math.floor(((index % columnCount) + 0.5) * ATLAS_CELL_SIZE_PX - widthPx / 2);
  const top = Math.floor(
    (Math.floor(index / columnCount) + 0.5) * ATLAS_CELL_SIZE_PX - heightPx / 2,
  );
  for (let row = 0; row < heightPx; row++) {
    for (let column = 0; column < widthPx; column++) {
      const source = (row * widthPx + column) * CHANNEL_COUNT;
      const target = ((top + row) * atlas.sizePx + left + column) * CHANNEL_COUNT;
      const alpha = pixels[source + 3];
      for (let channel = 0; channel < 3; channel++) {
        atlas.pixels[target + channel] = (pixels[source + channel] * alpha) / 255;
      }
      atlas.pixels[target + 3] = alpha;
    }
  }
}

export function createAtlasBuilder(): AtlasBuilder {
  const pictures: Picture[] = [];
  const entriesByUri = new Map<string, AtlasEntry | null>();

  function createEntry(imageUri: string): AtlasEntry | null {
    const picture = pictures.length < MAX_PICTURE_COUNT ? decodePicture(imageUri) : null;
    if (!picture) return null;
    pictures.push(picture);
    return { index: pictures.length - 1, sizePx: Math.max(picture.widthPx, picture.heightPx) };
  }

  return {
    addPicture(imageUri) {
      if (!entriesByUri.has(imageUri)) entriesByUri.set(imageUri, createEntry(imageUri));
      return entriesByUri.get(imageUri) ?? null;
    },
    buildAtlas() {
      if (pictures.length === 0) return null;
      const sizePx = Math.ceil(Math.sqrt(pictures.length)) * ATLAS_CELL_SIZE_PX;
      const atlas = { sizePx, pixels: new Uint8Array(sizePx * sizePx * CHANNEL_COUNT) };
      pictures.forEach((picture, index) => copyPicture(picture, index, atlas));
      return atlas;
    },
  };
}
