import { useTranslation } from 'react-i18next';

import type { ArViewportHandle } from '@/components/scene/ArViewport';
import type { PhotoMetadata, PhotoOverlay } from '@/domain/reports/report';
import { MIN_FREE_BYTES_FOR_PHOTO } from '@/domain/reports/reportLimits';
import { createZonedTime } from '@/domain/reports/zonedTime';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useShowAddResult } from '@/hooks/useAddToReport';
import { useAppScope } from '@/hooks/useAppScope';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatter } from '@/hooks/useSettings';
import { createPhotoStamp } from '@/lib/reports/photoStamp';

import { usePhotoComposer, type PhotoComposition } from './usePhotoComposer';

interface PhotoRequest {
  source: ArViewportHandle;
  overlay: PhotoOverlay | null;
}

interface PhotoCapture {
  takePhoto(request: PhotoRequest): void;
  isCapturing: boolean;
  composition: PhotoComposition | null;
}

function isLandscape({ widthPx, heightPx }: ViewSize): boolean {
  return widthPx > heightPx;
}

/** Takes, stamps and stores a photo in the draft `reportId`, or else in the open draft. */
export function usePhotoCapture(reportId: string | undefined, onSaved: () => void): PhotoCapture {
  const { t } = useTranslation();
  const { services, positioning } = useAppScope();
  const { clock, files, system } = services;
  const { account, reports } = useAccountScope();
  const formatter = useFormatter();
  const { showToast } = useFeedback();
  const showAddResult = useShowAddResult(reportId === undefined);
  const { composition, composePhoto } = usePhotoComposer();

  async function createJpeg(
    source: ArViewportHandle,
    metadata: PhotoMetadata,
  ): Promise<string | null> {
    const withOverlay = metadata.overlay !== null;
    const { photo, overlayUri, labels, viewSize } = await source.captureFrame({ withOverlay });
    const imageUris = overlayUri ? [photo.uri, overlayUri] : [photo.uri];
    try {
      // Cropping a still of the other shape, as in split screen, would magnify it under the overlay.
      if (withOverlay && isLandscape(photo) !== isLandscape(viewSize)) {
        showToast({ message: t('reports.camera.overlayMismatch'), tone: 'error' });
        return null;
      }
      const stamp = createPhotoStamp(metadata, account.isDemo, formatter);
      return await composePhoto({ imageUris, labels, viewSize, stamp });
    } finally {
      await Promise.allSettled(imageUris.map((uri) => files.deleteTemporaryFile(uri)));
    }
  }

  async function savePhoto({ source, overlay }: PhotoRequest): Promise<boolean> {
    // Android's image encoder does not report a full disk and leaves a truncated file instead.
    if (((await files.getFreeBytes()) ?? Infinity) < MIN_FREE_BYTES_FOR_PHOTO) {
      showToast({ message: t('reports.camera.lowStorage'), tone: 'error' });
      return false;
    }
    system.playHaptic('impact');
    const { fix, headingDeg } = positioning.poseStore.getState();
    const metadata = { takenAt: createZonedTime(clock.getTimeMs()), fix, headingDeg, overlay };
    const jpegUri = await createJpeg(source, metadata);
    if (jpegUri === null) return false;
    const result = await reports.addPhoto(jpegUri, metadata, reportId);
    showAddResult(result);
    return result.status === 'added';
  }

  const { run, isPending } = useExclusiveMutation(savePhoto, (isSaved) => {
    if (isSaved) onSaved();
  });
  return { takePhoto: run, isCapturing: isPending, composition };
}
