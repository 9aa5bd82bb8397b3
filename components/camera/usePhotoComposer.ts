import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { PHOTO_JPEG_TARGET } from '@/domain/reports/reportLimits';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { useServices } from '@/hooks/useAppScope';
import type { PhotoStamp } from '@/lib/reports/photoStamp';
import type { AssetLabel } from '@/scene/labels/selectLabels';

interface PhotoContent {
  /** From the bottom up. Each image is cropped to the shape of `viewSize` about its centre. */
  imageUris: string[];
  labels: AssetLabel[];
  viewSize: ViewSize;
  stamp: PhotoStamp;
}

export interface PhotoComposition extends PhotoContent {
  viewRef: RefObject<View | null>;
  onImageLoad(uri: string): void;
  onImageError(error: Error): void;
}

interface PhotoComposer {
  /** The caller renders it with `PhotoCompositionView` for as long as it is set. */
  composition: PhotoComposition | null;
  /** Resolves to the URI of a temporary JPEG, or to null when the caller unmounts first. */
  composePhoto(content: PhotoContent): Promise<string | null>;
}

/** Camera previews and GL views capture as black, so a photo is composed from still images. */
export function usePhotoComposer(): PhotoComposer {
  const { photos } = useServices();
  const viewRef = useRef<View>(null);
  const unmountRef = useRef<Promise<void>>(null);
  const [composition, setComposition] = useState<PhotoComposition | null>(null);

  useEffect(() => {
    let reportUnmount: () => void;
    unmountRef.current = new Promise((resolve) => (reportUnmount = resolve));
    return () => reportUnmount();
  }, []);

  function loadImages(content: PhotoContent): Promise<void> {
    const pendingUris = new Set(content.imageUris);
    return new Promise((resolve, onImageError) => {
      function onImageLoad(uri: string): void {
        pendingUris.delete(uri);
        if (pendingUris.size === 0) resolve();
      }
      setComposition({ ...content, viewRef, onImageLoad, onImageError });
    });
  }

  async function composePhoto(content: PhotoContent): Promise<string | null> {
    try {
      await Promise.race([loadImages(content), unmountRef.current]);
      return viewRef.current ? await photos.captureJpeg(viewRef, PHOTO_JPEG_TARGET) : null;
    } finally {
      setComposition(null);
    }
  }

  return { composition, composePhoto };
}
