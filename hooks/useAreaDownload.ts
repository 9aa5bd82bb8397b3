import { useEffect, useState } from 'react';

import type { Extent } from '@/contract/geometry';
import type { PackageRefusal } from '@/domain/offline/packageLimits';
import { computeFrameSize } from '@/domain/viewport/framing';
import { computeVisibleExtent } from '@/domain/viewport/viewport';
import type { ViewportStore } from '@/stores/viewportStore';

import { useExclusiveMutation } from './useExclusiveMutation';
import {
  usePackageActions,
  usePackageEstimate,
  type PackageEstimateResult,
} from './useOfflinePackages';

/** Often enough for the area to look live, without a render on each frame of a drag. */
const THROTTLE_INTERVAL_MS = 150;

interface AreaDownload {
  estimate: PackageEstimateResult;
  isStarting: boolean;
  startDownload(): void;
}

function readFramedExtent(store: ViewportStore): Extent {
  const { viewport, size } = store.getState();
  return computeVisibleExtent(viewport, computeFrameSize(size));
}

function useFramedExtent(store: ViewportStore): Extent {
  const [extent, setExtent] = useState(() => readFramedExtent(store));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleUpdate(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        setExtent(readFramedExtent(store));
      }, THROTTLE_INTERVAL_MS);
    }
    scheduleUpdate();
    const unsubscribe = store.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
  return extent;
}

/** Estimates and downloads the framed area. `onResult` receives null once the download is queued. */
export function useAreaDownload(
  webMapId: string,
  store: ViewportStore,
  onResult: (refusal: PackageRefusal | null) => void,
): AreaDownload {
  const estimate = usePackageEstimate(webMapId, useFramedExtent(store));
  const { startDownload } = usePackageActions();
  const { run, isPending } = useExclusiveMutation(
    () => startDownload(webMapId, readFramedExtent(store)),
    onResult,
  );
  return { estimate, isStarting: isPending, startDownload: run };
}
