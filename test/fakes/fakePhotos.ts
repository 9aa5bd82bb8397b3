import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { useEffect, useEffectEvent } from 'react';

import type { ImageLayerProps, PhotoService } from '@/services/photos/photoService';

export interface FakePhotos extends PhotoService {
  /** The size of each captured file. */
  byteCount: number;
  /** Every image that was stacked for a capture, in order. */
  loadedUris: string[];
  /** When set, an image layer reports it instead of loading. */
  loadError: Error | null;
  /** Needs no view, so tests without React can call it. */
  captureJpeg(): Promise<string>;
}

/** Captures are real files in `directoryPath`, which stands for the cache. They hold no image. */
export function createFakePhotos(directoryPath: string): FakePhotos {
  function FakeImageLayer({ uri, onLoad, onError }: ImageLayerProps): null {
    const reportLoad = useEffectEvent(() =>
      photos.loadError ? onError(photos.loadError) : onLoad(),
    );
    useEffect(() => {
      photos.loadedUris.push(uri);
      reportLoad();
    }, [uri]);
    return null;
  }

  const photos: FakePhotos = {
    byteCount: 50_000,
    loadedUris: [],
    loadError: null,
    ImageLayer: FakeImageLayer,
    async captureJpeg() {
      const filePath = path.join(directoryPath, `${randomUUID()}.jpg`);
      writeFileSync(filePath, Buffer.alloc(photos.byteCount));
      return pathToFileURL(filePath).href;
    },
  };
  return photos;
}
