import type { Request } from 'express';
import { z } from 'zod';

import type { PortalMap } from '../content/portalMap';
import { formatItem, getOwnership } from '../formats/formatWebMap';
import { ArcgisError, parseParameters } from './arcgisProtocol';

const TERM_PATTERN = /(?:(-?\w+):)?(?:"((?:[^"\\]|\\.)*)"|([^\s()":]+))/g;
const SCOPE_FIELDS = ['owner', 'orgid', 'group'];

const searchSchema = z.object({
  q: z.string().min(1),
  start: z.coerce.number().int().min(1).default(1),
  num: z.coerce.number().int().min(1).max(100).default(10),
  sortField: z.literal('modified').optional(),
  sortOrder: z.enum(['asc', 'desc']).default('asc'),
});

interface SearchTerm {
  field: string;
  value: string;
}

function parseTerms(query: string): SearchTerm[] {
  return [...query.matchAll(TERM_PATTERN)]
    .filter(([term]) => term !== 'AND' && term !== 'OR')
    .map(([, field = 'title', quotedValue, bareValue]) => ({
      field,
      value: quotedValue?.replace(/\\(.)/g, '$1') ?? bareValue.replace(/\*$/, ''),
    }));
}

function matchesTerm(map: PortalMap, { field, value }: SearchTerm): boolean {
  switch (field) {
    case 'title':
      return map.title.toLowerCase().includes(value.toLowerCase());
    case 'type':
      return value === 'Web Map';
    case '-type':
      return value !== 'Web Map';
    case 'owner':
      return value === getOwnership(map).owner;
    case 'orgid':
      return value === getOwnership(map).orgId;
    case 'group':
      return value === getOwnership(map).groupId;
    default:
      throw new ArcgisError(400, `Unsupported search field: ${field}`);
  }
}

/** Answers `search`. Owner, organisation and group terms are alternatives; all others must hold. */
export function searchItems(request: Request, readableMaps: PortalMap[]): object {
  const { q: query, start, num, sortOrder } = parseParameters(request, searchSchema);
  const terms = parseTerms(query);
  const scopeTerms = terms.filter(({ field }) => SCOPE_FIELDS.includes(field));
  const requiredTerms = terms.filter((term) => !scopeTerms.includes(term));
  const sortSign = sortOrder === 'asc' ? 1 : -1;
  const matches = readableMaps
    .filter((map) => requiredTerms.every((term) => matchesTerm(map, term)))
    .filter((map) => scopeTerms.length === 0 || scopeTerms.some((term) => matchesTerm(map, term)))
    .sort((first, second) => sortSign * (first.modifiedAtMs - second.modifiedAtMs));
  return {
    query,
    total: matches.length,
    start,
    num,
    nextStart: start + num <= matches.length ? start + num : -1,
    results: matches.slice(start - 1, start - 1 + num).map(formatItem),
  };
}
