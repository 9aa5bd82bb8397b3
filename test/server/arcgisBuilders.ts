import type { MockRequest } from './mockHost';

export const WEB_MAP_ID = '0123456789abcdef0123456789abcdef';

export function buildArcgisError(code: number, message = 'Error', properties = {}) {
  return { error: { code, message, details: [], ...properties } };
}

export function buildItem(overrides = {}) {
  return {
    id: WEB_MAP_ID,
    type: 'Web Map',
    title: 'Utilities',
    modified: 1_700_000_000_000,
    ...overrides,
  };
}

export function buildDrawingInfo(color: number[]) {
  return { renderer: { type: 'simple', symbol: { type: 'esriSLS', color, width: 1.5 } } };
}

export function buildLayerDefinition(overrides = {}) {
  return {
    name: 'Mains',
    type: 'Feature Layer',
    geometryType: 'esriGeometryPolyline',
    fields: [
      { name: 'OBJECTID', type: 'esriFieldTypeOID' },
      { name: 'material', alias: 'Material', type: 'esriFieldTypeString' },
    ],
    drawingInfo: buildDrawingInfo([0, 0, 255, 255]),
    maxRecordCount: 10,
    advancedQueryCapabilities: { supportsPagination: true },
    ...overrides,
  };
}

export function buildRow(objectId: number, overrides = {}) {
  const lat = 49 + objectId / 1e6;
  return {
    attributes: { OBJECTID: objectId, material: 'PVC' },
    geometry: {
      paths: [
        [
          [-119.5, lat],
          [-119.4, lat],
        ],
      ],
    },
    ...overrides,
  };
}

export type Row = ReturnType<typeof buildRow>;

/** Lists 1 to `count`. */
export function listIds(count: number): number[] {
  return Array.from({ length: count }, (_value, index) => index + 1);
}

export function buildRows(count: number): Row[] {
  return listIds(count).map((objectId) => buildRow(objectId));
}

export interface QueryBehavior {
  /** The real limit, which may be below the definition's `maxRecordCount`. */
  pageLimit?: number;
  ignoresOffset?: boolean;
  omitsLimitFlag?: boolean;
  /** Applied after paging, as ArcGIS applies the exact spatial test, so pages can be short. */
  matchesFilter?: (objectId: number) => boolean;
}

/** Answers `/query` over `rows`, in their own order. */
export function createQueryHandler(rows: Row[], behavior: QueryBehavior = {}) {
  const { pageLimit = 10, ignoresOffset, omitsLimitFlag, matchesFilter = () => true } = behavior;
  const getId = (row: Row) => row.attributes.OBJECTID;

  return ({ parameters }: Pick<MockRequest, 'parameters'>) => {
    if (parameters.returnCountOnly) return { count: rows.length };
    if (parameters.returnIdsOnly) return { objectIds: rows.map(getId).filter(matchesFilter) };

    const objectIds = parameters.objectIds?.split(',').map(Number);
    const selectedRows = rows.filter((row) => objectIds?.includes(getId(row)) ?? true);
    const start = ignoresOffset ? 0 : Number(parameters.resultOffset ?? 0);
    const end = start + Math.min(pageLimit, Number(parameters.resultRecordCount ?? Infinity));
    return {
      spatialReference: { wkid: 4326 },
      features: selectedRows.slice(start, end).filter((row) => matchesFilter(getId(row))),
      ...(end < selectedRows.length && !omitsLimitFlag && { exceededTransferLimit: true }),
    };
  };
}
