import { z } from 'zod';

import type { WebMapRef } from '@/contract/maps';

import { HttpError } from '../../httpError';
import { requestImage, type ImageFile } from '../arcgisRequest';
import { ignoreInvalid, optionalText, parseReply, timestampSchema } from '../replySchemas';
import type { Session } from '../session';
import { loadPortalDocument } from './portalRequest';

export const WEB_MAP_TYPE = 'Web Map';
/** SVG is left out because it can carry script. */
const THUMBNAIL_CONTENT_TYPE = /^image\/(png|jpe?g|gif|webp|bmp)\b/i;

/** An item id becomes a segment of a portal URL, so it must not contain a separator or a dot. */
export const itemIdSchema = z.string().regex(/^[\w-]{1,64}$/, 'expected a portal item id');

const cornerSchema = z.tuple([z.number(), z.number()]);

export const itemSchema = z.object({
  id: itemIdSchema,
  type: z.string(),
  title: optionalText,
  thumbnail: optionalText,
  url: optionalText,
  modified: timestampSchema,
  extent: ignoreInvalid(
    z
      .tuple([cornerSchema, cornerSchema])
      .transform(([[xmin, ymin], [xmax, ymax]]) => ({ xmin, ymin, xmax, ymax })),
  ),
});
export type PortalItem = z.infer<typeof itemSchema>;

export async function loadItem(session: Session, itemId: string): Promise<PortalItem> {
  const json = await loadPortalDocument(session, `content/items/${itemId}`);
  return parseReply(itemSchema, json, 'item');
}

export function loadItemData(session: Session, itemId: string): Promise<unknown> {
  return loadPortalDocument(session, `content/items/${itemId}/data`);
}

export async function loadWebMapItem(session: Session, webMapId: string): Promise<PortalItem> {
  const item = await loadItem(session, webMapId);
  if (item.type !== WEB_MAP_TYPE)
    throw new HttpError('notFound', `Item ${webMapId} is not a web map`);
  return item;
}

export function convertToWebMapRef(item: PortalItem): WebMapRef {
  return {
    id: item.id,
    title: item.title ?? item.id,
    thumbnailUrl: item.thumbnail === undefined ? null : `/maps/${item.id}/thumbnail`,
    modified: item.modified,
    extent: item.extent ?? null,
  };
}

export async function fetchThumbnail(session: Session, webMapId: string): Promise<ImageFile> {
  const segments = (await loadWebMapItem(session, webMapId)).thumbnail?.split('/');
  // The item's owner chooses this path, and the request carries the viewer's token.
  if (segments === undefined || segments.includes('..')) {
    throw new HttpError('notFound', `Web map ${webMapId} has no thumbnail`);
  }
  const path = segments.map(encodeURIComponent).join('/');
  const image = await requestImage(session.upstream, {
    url: `${session.portal.restUrl}/content/items/${webMapId}/info/${path}`,
    token: session.token,
    signal: session.signal,
  });
  if (!THUMBNAIL_CONTENT_TYPE.test(image.contentType)) {
    throw new HttpError(
      'upstreamFailed',
      `The thumbnail of web map ${webMapId} is not a raster image`,
    );
  }
  return image;
}
