import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@/contract/errors';
import { startHttpServer } from '@/dev/startHttpServer';

/** An `ErrorCode` answers as the backend does for that error. */
export type Fault = 'disconnect' | 'truncate' | 'captivePortal' | ErrorCode;

/** Returns null to forward the request. A pending promise holds the request until it resolves. */
export type FaultSelector = (url: string) => Fault | null | Promise<Fault | null>;

export interface FaultProxy {
  url: string;
  backendUrl: string;
  /** The path and query of every request that the app sent. */
  requestUrls: string[];
  setFaultSelector(selectFault: FaultSelector | null): void;
  close(): Promise<void>;
}

async function forwardRequest(
  backendUrl: string,
  request: http.IncomingMessage,
  response: http.ServerResponse,
  isTruncated: boolean,
): Promise<void> {
  const headers = { ...request.headers, 'accept-encoding': 'identity', connection: 'close' };
  const upstreamRequest = http.request(backendUrl + request.url, {
    method: request.method,
    headers,
  });
  const [reply] = await once(request.pipe(upstreamRequest), 'response');
  const body = await buffer(reply);
  const { 'content-length': _length, ...replyHeaders } = reply.headers;
  response.writeHead(reply.statusCode, replyHeaders);
  response.end(isTruncated ? body.subarray(0, body.length / 2) : body);
}

/** Starts the network between the app and the backend, on which a test can inject faults. */
export async function startFaultProxy(backendUrl: string): Promise<FaultProxy> {
  const requestUrls: string[] = [];
  let selectFault: FaultSelector | null = null;

  async function handleRequest(request: http.IncomingMessage, response: http.ServerResponse) {
    const { url = '' } = request;
    requestUrls.push(url);
    const fault = await selectFault?.(url);
    if (!fault || fault === 'truncate') {
      await forwardRequest(backendUrl, request, response, fault === 'truncate');
    } else if (fault === 'disconnect') {
      response.destroy();
    } else if (fault === 'captivePortal') {
      response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Log in to Wi-Fi</h1>');
    } else {
      response.writeHead(HTTP_STATUS_BY_ERROR_CODE[fault], { 'content-type': 'application/json' });
      response.end(JSON.stringify({ error: { code: fault, message: 'Injected fault' } }));
    }
  }

  const { origin, close } = await startHttpServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });

  return {
    url: origin,
    backendUrl,
    requestUrls,
    setFaultSelector: (selector) => void (selectFault = selector),
    close,
  };
}
