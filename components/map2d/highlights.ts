import type { Extent, Geometry } from '@/contract/geometry';
import { FALLBACK_SYMBOL, type MapSymbol } from '@/contract/renderer';
import type { LayerFeature } from '@/domain/layers/layerData';
import { createOverlays } from '@/domain/viewport/createOverlays';
import type { LoadArea } from '@/domain/viewport/loadArea';
import type { MapOverlay } from '@/domain/viewport/mapOverlay';
import type { SceneAnnotation } from '@/scene/annotations';

/** Translucent, so that the selected feature's own colour shows through. */
const SELECTION_SYMBOL: MapSymbol = {
  ...FALLBACK_SYMBOL,
  color: [0, 213, 255, 100],
  sizePx: 16,
  outlineColor: [0, 213, 255, 255],
  outlineWidthPx: 4,
};

export const ANNOTATION_SYMBOL: MapSymbol = {
  ...FALLBACK_SYMBOL,
  color: [47, 47, 47, 255],
  sizePx: 3,
  outlineColor: [255, 255, 255, 255],
  outlineWidthPx: 4,
};

export function createExtentOutline({ xmin, ymin, xmax, ymax }: Extent): SceneAnnotation {
  const corners = [
    { lat: ymin, lon: xmin },
    { lat: ymin, lon: xmax },
    { lat: ymax, lon: xmax },
    { lat: ymax, lon: xmin },
  ];
  return { style: 'dashed', points: [...corners, corners[0]] };
}

function convertAnnotation({ points, style }: SceneAnnotation, area: LoadArea): MapOverlay[] {
  if (points.length === 0) return [];
  const coordinates = points.map(({ lat, lon }) => [lon, lat]);
  const geometry: Geometry = {
    type: style === 'marker' ? 'MultiPoint' : 'LineString',
    coordinates,
  };
  const dashStyle = style === 'dashed' ? 'dash' : 'solid';
  return createOverlays(geometry, { ...ANNOTATION_SYMBOL, dashStyle }, area);
}

/** Returns the basemap overlays for what the scene draws by itself in the GL panes. */
export function createHighlights(
  selection: LayerFeature | null,
  annotations: SceneAnnotation[],
  area: LoadArea,
): MapOverlay[] {
  return [
    ...(selection ? createOverlays(selection.feature.geometry, SELECTION_SYMBOL, area) : []),
    ...annotations.flatMap((annotation) => convertAnnotation(annotation, area)),
  ];
}
