import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Extent } from '@/contract/geometry';
import { doExtentsIntersect } from '@/domain/geodesy/extents';
import { findEnclosingExtent } from '@/domain/viewport/downloadBounds';
import { computeViewedSize } from '@/domain/viewport/loadArea';
import { computeVisibleExtent } from '@/domain/viewport/viewport';
import type { ViewportStore } from '@/stores/viewportStore';

interface DownloadInView {
  /** The downloaded area that contains the whole view. */
  enclosingExtent: Extent | undefined;
  /** The view shows part of a downloaded area, and ground beyond it. */
  isEdgeInView: boolean;
}

/** Renders the caller only when the view crosses the edge of a downloaded area. */
export function useDownloadInView(
  store: ViewportStore,
  downloadedExtents: Extent[],
  hasPerspective: boolean,
): DownloadInView {
  return useStore(
    store,
    useShallow(({ viewport, size }) => {
      const view = computeVisibleExtent(viewport, computeViewedSize(size, hasPerspective));
      const enclosingExtent = findEnclosingExtent(downloadedExtents, view);
      const hasOverlap = downloadedExtents.some((extent) => doExtentsIntersect(extent, view));
      return { enclosingExtent, isEdgeInView: hasOverlap && !enclosingExtent };
    }),
  );
}
