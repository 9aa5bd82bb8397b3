import { listPaths } from '@/contract/geometry';
import type { Popup } from '@/contract/layers';
import { computeGeometryExtent } from '@/domain/geodesy/extents';

import { createItemId, type PortalLayer, type PortalMap } from '../content/portalMap';

export const ORGANIZATION_ID = '0123456789ABCDEF';
export const THUMBNAIL_PATH = 'thumbnail/thumbnail.png';

export interface ItemOwnership {
  owner: string;
  orgId: string;
  groupId: string;
}

/** Each test account belongs to one group of its own. */
export function getGroupId(username: string): string {
  return createItemId(`group:${username}`);
}

export function getOwnership({ sharedWith }: PortalMap): ItemOwnership {
  const groupId = getGroupId(sharedWith);
  return sharedWith === 'public'
    ? { owner: 'atlas_publisher', orgId: 'FEDCBA9876543210', groupId }
    : { owner: 'gis_office', orgId: ORGANIZATION_ID, groupId };
}

/** Writes the reply of `content/items/ID`, which is also an entry of a search result. */
export function formatItem(map: PortalMap): object {
  const coordinates = map.layers
    .flatMap(({ features }) => features)
    .flatMap(({ geometry }) => listPaths(geometry));
  const { xmin, ymin, xmax, ymax } = computeGeometryExtent({
    type: 'MultiLineString',
    coordinates,
  });
  const corners = [
    [xmin, ymin],
    [xmax, ymax],
  ];
  const { owner, orgId } = getOwnership(map);
  return {
    id: map.id,
    owner,
    orgId,
    title: map.title,
    type: 'Web Map',
    modified: map.modifiedAtMs,
    thumbnail: THUMBNAIL_PATH,
    extent: coordinates.length > 0 ? corners : [],
    access: map.sharedWith === 'public' ? 'public' : 'shared',
  };
}

function formatPopup({ titleTemplate, fields }: Popup): object {
  const fieldInfos = fields.map((field) => ({
    fieldName: field.name,
    label: field.label,
    visible: true,
    format: {
      places: field.decimalPlaces ?? undefined,
      digitSeparator: field.hasDigitSeparator,
      dateFormat: field.isTimeVisible ? 'dayShortMonthYearShortTime' : 'dayShortMonthYear',
    },
  }));
  return { title: titleTemplate ?? '', fieldInfos };
}

function formatElevationInfo({ zMode, depthOffsetM }: PortalLayer): object | undefined {
  if (depthOffsetM !== null) {
    return { mode: 'relativeToGround', offset: -depthOffsetM, unit: 'meters' };
  }
  if (zMode === null) return undefined;
  return { mode: zMode === 'relative' ? 'relativeToGround' : 'absoluteHeight' };
}

/** Writes the reply of `content/items/ID/data`. */
export function formatWebMap(map: PortalMap, serverUrl: string): object {
  const operationalLayers = map.layers.map((layer, layerIndex) => ({
    id: `layer-${layerIndex}`,
    title: layer.name,
    layerType: 'ArcGISFeatureLayer',
    url: `${serverUrl}/rest/services/${map.id}/FeatureServer/${layerIndex}`,
    visibility: layer.visible,
    opacity: layer.opacity,
    popupInfo: layer.popup ? formatPopup(layer.popup) : undefined,
    layerDefinition: {
      definitionExpression: layer.definitionExpression,
      elevationInfo: formatElevationInfo(layer),
    },
  }));
  return {
    version: '2.31',
    spatialReference: { wkid: 102100, latestWkid: 3857 },
    baseMap: { title: 'Light Gray Canvas', baseMapLayers: [] },
    operationalLayers,
  };
}
