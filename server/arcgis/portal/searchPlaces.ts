import { z } from 'zod';

import type { Position } from '@/contract/geometry';
import type { Place } from '@/contract/places';

import { hasErrorCode, HttpError } from '../../httpError';
import { rejectAfterTimeout } from '../../rejectAfterTimeout';
import { selectProjection, spatialReferenceSchema } from '../features/spatialReference';
import { ignoreInvalid, keepValidEntries, optionalBoolean, parseReply } from '../replySchemas';
import { loadServiceDocument, normalizeServiceUrl, queryService } from '../serviceRequest';
import type { Session } from '../session';
import { loadPortalDocument } from './portalRequest';

const MAX_LOCATOR_COUNT = 4;
const MAX_PLACES_PER_LOCATOR = 6;
const DEFAULT_INPUT_NAME = 'singleLine';

const portalSchema = z.object({
  helperServices: ignoreInvalid(
    z.object({
      geocode: keepValidEntries(z.object({ url: z.string(), placefinding: optionalBoolean })),
    }),
  ),
});
const locatorSchema = z.object({ singleLineAddressField: z.object({ name: z.string() }) });
const candidateSchema = z.object({
  address: z.string(),
  location: z.object({ x: z.number(), y: z.number() }),
});
const candidateListSchema = z.object({
  spatialReference: spatialReferenceSchema.nullish(),
  candidates: z.array(ignoreInvalid(candidateSchema)),
});

/** A custom locator names its own input, such as `Single Line Input`. */
async function loadInputName(session: Session, locatorUrl: string): Promise<string> {
  const json = await loadServiceDocument(session, locatorUrl).catch((error: unknown) => {
    if (hasErrorCode(error, 'notFound', 'upstreamFailed')) return null;
    throw error;
  });
  const name = locatorSchema.safeParse(json).data?.singleLineAddressField.name;
  return name && name.toLowerCase() !== DEFAULT_INPUT_NAME.toLowerCase()
    ? name
    : DEFAULT_INPUT_NAME;
}

async function queryLocator(
  session: Session,
  url: string,
  searchText: string,
  near?: Position,
): Promise<Place[]> {
  const locatorUrl = normalizeServiceUrl(url);
  const inputName = await loadInputName(session, locatorUrl);
  const json = await queryService(session, `${locatorUrl}/findAddressCandidates`, {
    [inputName]: searchText,
    outSR: '4326',
    maxLocations: String(MAX_PLACES_PER_LOCATOR),
    ...(near && { location: near.join(',') }),
  });
  const { candidates, spatialReference } = parseReply(candidateListSchema, json, 'locator reply');
  const projectToWgs84 = selectProjection(spatialReference);
  return candidates
    .filter((candidate) => candidate !== undefined)
    .slice(0, MAX_PLACES_PER_LOCATOR)
    .map(({ address, location }) => {
      const [lon, lat] = projectToWgs84(location.x, location.y);
      return { name: address, lat, lon };
    });
}

/** Searches the portal's locators, and lists their results in the organisation's order. */
export async function searchPlaces(
  session: Session,
  searchText: string,
  near?: Position,
): Promise<Place[]> {
  const portal = parseReply(
    portalSchema,
    await loadPortalDocument(session, 'portals/self'),
    'portal',
  );
  const locators = (portal.helperServices?.geocode ?? [])
    .filter((locator) => locator.placefinding !== false)
    .slice(0, MAX_LOCATOR_COUNT);
  if (locators.length === 0) throw new HttpError('notFound', 'The portal has no locator');

  const results = await Promise.allSettled(
    locators.map(({ url }) =>
      rejectAfterTimeout(
        queryLocator(session, url, searchText, near),
        session.config.layerTimeoutMs,
      ),
    ),
  );
  const places = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  const failures = results.filter((result) => result.status === 'rejected');
  if (places.length === 0 && failures.length > 0) throw failures[0].reason;
  failures.forEach((failure) => session.logFailure(failure.reason));
  return [...new Map(places.map((place) => [JSON.stringify(place), place])).values()];
}
