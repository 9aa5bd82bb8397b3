import { z } from 'zod';

import type { MapPage } from '@/contract/maps';

import { optionalText, parseReply } from '../replySchemas';
import type { Session } from '../session';
import { convertToWebMapRef, itemSchema, WEB_MAP_TYPE } from './items';
import { queryPortal } from './portalRequest';
import { fetchUser, type PortalUser } from './user';

const SEARCH_PAGE_SIZE = 100;
/** The portal's search does not page beyond this result. */
export const MAX_SEARCH_START = 10_000;

const searchReplySchema = z.object({
  nextStart: z.number().int(),
  results: z.array(z.looseObject({ type: optionalText })),
});

/** Inside quotes, only a quote or a backslash is syntax. The search index ignores both. */
function removePhraseSyntax(text: string): string {
  return text.replace(/["“”\\\s\p{Cc}]+/gu, ' ').trim();
}

/** Without the owner, organisation and group terms, a search covers every public map. */
function buildSearchQuery(user: PortalUser, searchText: string): string {
  const scopeTerms = [
    `owner:"${removePhraseSyntax(user.username)}"`,
    ...(user.orgId === undefined ? [] : [`orgid:${user.orgId}`]),
    ...user.groups.map((group) => `group:${group.id}`),
  ];
  const query = `type:"${WEB_MAP_TYPE}" -type:"Web Mapping Application" AND (${scopeTerms.join(' OR ')})`;
  const phrase = removePhraseSyntax(searchText);
  return phrase === '' ? query : `${query} AND "${phrase}"`;
}

/** `start` is the 1-based index of the first result. */
export async function searchWebMaps(
  session: Session,
  searchText: string,
  start: number,
): Promise<MapPage> {
  const json = await queryPortal(session, 'search', {
    q: buildSearchQuery(await fetchUser(session), searchText),
    start: String(start),
    num: String(SEARCH_PAGE_SIZE),
    sortField: 'modified',
    sortOrder: 'desc',
  });
  const { results, nextStart } = parseReply(searchReplySchema, json, 'search reply');
  return {
    // The portal matches `type` fuzzily.
    maps: results
      .filter((result) => result.type === WEB_MAP_TYPE)
      .map((result) => convertToWebMapRef(parseReply(itemSchema, result, 'search result'))),
    nextCursor: nextStart > start && nextStart <= MAX_SEARCH_START ? String(nextStart) : null,
  };
}
