import type { Geometry, Position } from '@/contract/geometry';

import { parseReply } from '../replySchemas';
import { closeRing, groupRings } from './rings';
import { selectProjection, spatialReferenceSchema, type Projection } from './spatialReference';

const MIN_RING_VERTEX_COUNT = 4;

/** How to read the vertices of a feature set. A geometry may override each part but `keepsZ`. */
export interface VertexFormat {
  projectToWgs84: Projection;
  hasZ: boolean;
  hasM: boolean;
  keepsZ: boolean;
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

function convertVertex(vertex: unknown, format: VertexFormat): Position | null {
  if (!Array.isArray(vertex) || !isFiniteNumber(vertex[0]) || !isFiniteNumber(vertex[1]))
    return null;
  const position = format.projectToWgs84(vertex[0], vertex[1]);
  const isThirdOrdinateM = format.hasM && !format.hasZ;
  if (format.keepsZ && !isThirdOrdinateM && isFiniteNumber(vertex[2])) position.push(vertex[2]);
  return position;
}

/** One invalid vertex invalidates the list: joining its neighbours would draw a false route. */
function convertVertices(vertices: unknown, format: VertexFormat): Position[] | null {
  if (!Array.isArray(vertices)) return null;
  const positions = vertices.map((vertex) => convertVertex(vertex, format));
  return positions.every((position) => position !== null) ? positions : null;
}

/** Returns no part if any is invalid, so that the feature is counted as omitted. */
function convertParts(parts: unknown[], format: VertexFormat): Position[][] {
  const convertedParts = parts.map((part) => convertVertices(part, format));
  return convertedParts.every((part) => part !== null)
    ? convertedParts.filter((part) => part.length > 1)
    : [];
}

function convertPolyline(paths: unknown[], format: VertexFormat): Geometry | null {
  const lines = convertParts(paths, format);
  if (lines.length === 0) return null;
  return lines.length === 1
    ? { type: 'LineString', coordinates: lines[0] }
    : { type: 'MultiLineString', coordinates: lines };
}

function convertPolygon(rings: unknown[], format: VertexFormat): Geometry | null {
  const closedRings = convertParts(rings, format).map(closeRing);
  const polygons = groupRings(closedRings.filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT));
  if (polygons.length === 0) return null;
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}

function applyGeometryFormat(
  { spatialReference, hasZ, hasM }: Record<string, unknown>,
  setFormat: VertexFormat,
): VertexFormat {
  const format = { ...setFormat };
  if (spatialReference) {
    format.projectToWgs84 = selectProjection(
      parseReply(spatialReferenceSchema, spatialReference, 'spatialReference'),
    );
  }
  if (typeof hasZ === 'boolean') format.hasZ = hasZ;
  if (typeof hasM === 'boolean') format.hasM = hasM;
  return format;
}

/** Converts ArcGIS geometry to WGS84 GeoJSON. Returns null when it is empty, invalid or curved. */
export function convertGeometry(json: unknown, setFormat: VertexFormat): Geometry | null {
  if (!isObject(json)) return null;
  const format = applyGeometryFormat(json, setFormat);
  if (Array.isArray(json.paths)) return convertPolyline(json.paths, format);
  if (Array.isArray(json.rings)) return convertPolygon(json.rings, format);
  if (Array.isArray(json.points)) {
    const coordinates = convertVertices(json.points, format);
    return coordinates?.length ? { type: 'MultiPoint', coordinates } : null;
  }
  const coordinates = convertVertex([json.x, json.y, json.z], { ...format, hasZ: true });
  return coordinates && { type: 'Point', coordinates };
}
