import express, { type Response } from 'express';

import { startHttpServer } from '@/dev/startHttpServer';

export interface MockRequest {
  method: string;
  path: string;
  parameters: Record<string, string>;
  token: string | undefined;
}

/** Returns the JSON reply, or undefined after answering through `response` or to never answer. */
export type MockHandler = (request: MockRequest, response: Response) => unknown;

/** A loopback server that records each connection and request, and answers from its routes. */
export async function startMockHost() {
  const requests: MockRequest[] = [];
  const repliesByPath = new Map<string, MockHandler | object>();
  let connectionCount = 0;

  const app = express().use(express.urlencoded(), async (request, response) => {
    const parameters = { ...request.query, ...request.body };
    const token = request.get('X-Esri-Authorization')?.replace('Bearer ', '') ?? parameters.token;
    const mockRequest = { method: request.method, path: request.path, parameters, token };
    requests.push(mockRequest);
    const reply = repliesByPath.get(request.path) ?? { error: { code: 404, message: 'Not found' } };
    const json = typeof reply === 'function' ? await reply(mockRequest, response) : reply;
    if (json !== undefined && !response.headersSent) response.json(json);
  });
  const { server, ...host } = await startHttpServer(app);
  server.on('connection', () => connectionCount++);

  return {
    ...host,
    requests,
    getConnectionCount: () => connectionCount,
    listRequests: (path: string) => requests.filter((request) => request.path === path),
    setReply: (path: string, reply: MockHandler | object) => void repliesByPath.set(path, reply),
  };
}

export type MockHost = Awaited<ReturnType<typeof startMockHost>>;
