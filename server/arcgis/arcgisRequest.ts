import { HttpError } from '../httpError';
import { MAX_IMAGE_REPLY_BYTES, MAX_JSON_REPLY_BYTES } from '../limits';
import type { UpstreamClient, UpstreamRequest } from '../upstream/upstreamClient';
import { assertSuccessfulReply } from './arcgisError';

export type ArcgisRequest = Omit<UpstreamRequest, 'maxReplyBytes'>;

export interface JsonDocument {
  /** Null for an empty body, which is how a portal answers for an item without data. */
  json: unknown;
  byteCount: number;
}

export interface ImageFile {
  contentType: string;
  body: Buffer;
}

/** Returns undefined when `body` is not JSON. */
function parseJsonBody(body: Buffer): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(body.toString().trim() || 'null');
  } catch {
    return undefined;
  }
}

export async function requestJson(
  upstream: UpstreamClient,
  arcgisRequest: ArcgisRequest,
): Promise<JsonDocument> {
  const request = {
    ...arcgisRequest,
    parameters: { ...arcgisRequest.parameters, f: 'json' },
    maxReplyBytes: MAX_JSON_REPLY_BYTES,
  };
  const reply = await upstream.sendRequest(request);
  const json = parseJsonBody(reply.body);
  assertSuccessfulReply(request, reply, json);
  if (json === undefined) {
    throw new HttpError(
      'upstreamFailed',
      `${new URL(request.url).host} answered with invalid JSON`,
    );
  }
  return { json, byteCount: reply.body.length };
}

export async function requestImage(
  upstream: UpstreamClient,
  arcgisRequest: ArcgisRequest,
): Promise<ImageFile> {
  const request = { ...arcgisRequest, maxReplyBytes: MAX_IMAGE_REPLY_BYTES };
  const reply = await upstream.sendRequest(request);
  assertSuccessfulReply(request, reply, parseJsonBody(reply.body));
  return { contentType: reply.contentType, body: reply.body };
}
