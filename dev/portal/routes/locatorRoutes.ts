import { Router, type Request } from 'express';
import { z } from 'zod';

import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { DISTRICT_CENTER, INTERSECTIONS } from '../content/district';
import { WGS84 } from '../formats/formatLayer';
import { createJsonHandler, parseParameters } from './arcgisProtocol';

export const LOCATOR_PATH = '/rest/services/Locator/GeocodeServer';

/** Nearest to the district's centre first. */
const PLACES = [
  { address: 'City Hall, Main Street', eastM: 30, northM: 100 },
  { address: 'Lakeshore pump station', eastM: -480, northM: -220 },
  { address: 'Public works yard, Quarry Street', eastM: 330, northM: 300 },
  ...INTERSECTIONS.map(({ streetName, avenueName, eastM, northM }) => ({
    address: `${streetName} & ${avenueName}`,
    eastM,
    northM,
  })),
].sort(
  (first, second) =>
    Math.hypot(first.eastM, first.northM) - Math.hypot(second.eastM, second.northM),
);

/** The locator's own name for its input is `SingleLine`, and ArcGIS ignores its letter case. */
const candidateSearchSchema = z.object({
  singleLine: z.string().optional(),
  SingleLine: z.string().default(''),
  outSR: z.literal('4326'),
  maxLocations: z.coerce.number().int().min(1).max(50).default(50),
});

function findAddressCandidates(request: Request): object {
  const { singleLine, SingleLine, maxLocations } = parseParameters(request, candidateSearchSchema);
  const words = (singleLine ?? SingleLine).toLowerCase().match(/[\p{L}\d]+/gu);
  const candidates = PLACES.filter(({ address }) =>
    words?.every((word) => address.toLowerCase().includes(word)),
  )
    .slice(0, maxLocations)
    .map(({ address, eastM, northM }) => {
      const { lat, lon } = translatePosition(DISTRICT_CENTER, eastM, northM);
      return { address, location: { x: lon, y: lat }, score: 100, attributes: {} };
    });
  return { spatialReference: WGS84, candidates };
}

function describeLocator(): object {
  return { singleLineAddressField: { name: 'SingleLine' }, spatialReference: WGS84 };
}

export function createLocatorRoutes(): Router {
  return Router()
    .all(LOCATOR_PATH, createJsonHandler(describeLocator))
    .all(`${LOCATOR_PATH}/findAddressCandidates`, createJsonHandler(findAddressCandidates));
}
