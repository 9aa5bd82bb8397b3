import { bboxClip } from '@turf/bbox-clip';
import simplify from 'simplify-js';

import {
  listPaths,
  listPolygons,
  type Extent,
  type Geometry,
  type Position,
} from '@/contract/geometry';
import type { MapSymbol } from '@/contract/renderer';
import { splitAtAntimeridian } from '@/domain/geodesy/extents';
import { getDisplayColor, getOutlineColor } from '@/domain/symbology/colors';

import type { LoadArea } from './loadArea';
import type { MapOverlay } from './mapOverlay';
import { computeMetersPerDegreeLon, METERS_PER_DEGREE, type Viewport } from './viewport';

const SIMPLIFICATION_TOLERANCE_PX = 0.5;
/** A closed triangle. */
const MIN_RING_VERTEX_COUNT = 4;
/** Keeps a cut hole inside its cut boundary, as Google's polygons require. */
const HOLE_CLEARANCE_DEG = 1e-6;

function simplifyPath(path: Position[], { center, metersPerPx }: Viewport): Position[] {
  const metersPerDegreeLon = computeMetersPerDegreeLon(center.lat);
  const points = path.map((position) => ({
    x: position[0] * metersPerDegreeLon,
    y: position[1] * METERS_PER_DEGREE,
  }));
  const keptPoints = new Set(simplify(points, SIMPLIFICATION_TOLERANCE_PX * metersPerPx));
  return path.filter((_, index) => keptPoints.has(points[index]));
}

/** A ring smaller than the tolerance stays whole: a native polygon needs at least a triangle. */
function simplifyRing(ring: Position[], viewport: Viewport): Position[] {
  const simplifiedRing = simplifyPath(ring, viewport);
  return simplifiedRing.length >= MIN_RING_VERTEX_COUNT ? simplifiedRing : ring;
}

function clipPaths(paths: Position[][], extent: Extent): Position[][] {
  const lines = { type: 'MultiLineString', coordinates: paths } as const;
  return splitAtAntimeridian(extent).flatMap(({ xmin, ymin, xmax, ymax }) =>
    listPaths(bboxClip(lines, [xmin, ymin, xmax, ymax]).geometry),
  );
}

function createLines(paths: Position[][], symbol: MapSymbol, area: LoadArea): MapOverlay[] {
  return clipPaths(paths, area.extent).map((path) => ({
    kind: 'line',
    symbol,
    path: simplifyPath(path, area.viewport),
  }));
}

function clipRings(rings: Position[][], extent: Extent, marginDeg: number): Position[][] {
  const { geometry } = bboxClip({ type: 'Polygon', coordinates: rings }, [
    extent.xmin - marginDeg,
    extent.ymin - marginDeg,
    extent.xmax + marginDeg,
    extent.ymax + marginDeg,
  ]);
  return listPaths(geometry);
}

/** Returns the parts of a polygon in `extent`: none, one, or one on each side of the antimeridian. */
function clipPolygon([boundary, ...holes]: Position[][], extent: Extent): Position[][][] {
  return splitAtAntimeridian(extent).flatMap((part) =>
    clipRings([boundary], part, HOLE_CLEARANCE_DEG).map((ring) => [
      ring,
      ...clipRings(holes, part, 0),
    ]),
  );
}

function createFills(polygons: Position[][][], symbol: MapSymbol, area: LoadArea): MapOverlay[] {
  if (symbol.color[3] === 0) return [];
  const clippedPolygons = polygons.flatMap((rings) => clipPolygon(rings, area.extent));
  return clippedPolygons.map((rings) => ({
    kind: 'fill',
    symbol,
    rings: rings.map((ring) => simplifyRing(ring, area.viewport)),
  }));
}

/** Outlines are separate lines, because a native polygon's stroke cannot be dashed. */
function createOutlines(rings: Position[][], symbol: MapSymbol, area: LoadArea): MapOverlay[] {
  const color = getOutlineColor(symbol);
  return color ? createLines(rings, { ...symbol, color, sizePx: symbol.outlineWidthPx }, area) : [];
}

/** Converts `geometry` to overlays, cut to `area` and simplified for its scale. */
export function createOverlays(
  geometry: Geometry,
  symbol: MapSymbol,
  area: LoadArea,
): MapOverlay[] {
  const paths = listPaths(geometry);
  switch (geometry.type) {
    case 'Point':
    case 'MultiPoint':
      return paths.map(([position]) => ({ kind: 'marker', symbol, position }));
    case 'LineString':
    case 'MultiLineString': {
      const hasColor = symbol.color[3] > 0;
      return createLines(
        paths,
        hasColor ? symbol : { ...symbol, color: getDisplayColor(symbol) },
        area,
      );
    }
    case 'Polygon':
    case 'MultiPolygon':
      return [
        ...createFills(listPolygons(geometry), symbol, area),
        ...createOutlines(paths, symbol, area),
      ];
  }
}
