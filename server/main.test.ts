import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { REST_PATH, startLayerHost } from '@/test/server/testBackend';

/** The blank variables take precedence over a developer's `.env`. */
function spawnServer(environment: Record<string, string>) {
  const defaults = {
    PORT: '0',
    LOG_LEVEL: '',
    ARCGIS_CLIENT_ID: '',
    ARCGIS_ENTERPRISE_PORTALS: '',
  };
  return spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, ...defaults, ...environment },
    timeout: 60_000,
  });
}

describe('the server process', () => {
  it('exits with status 1 and names the variable when no portal is configured', async () => {
    const server = spawnServer({});

    const [errorOutput, [exitCode]] = await Promise.all([
      text(server.stderr),
      once(server, 'exit'),
    ]);

    expect(errorOutput).toContain('ARCGIS_CLIENT_ID');
    expect(exitCode).toBe(1);
  });

  it('finishes an open request before it exits on SIGTERM', async () => {
    const portal = await startLayerHost();
    const server = spawnServer({ ARCGIS_ENTERPRISE_PORTALS: `${portal.origin}/portal=client` });
    const exited = once(server, 'exit');
    const logLines = createInterface(server.stdout);
    const { address } = JSON.parse((await once(logLines, 'line'))[0]);
    portal.setReply(`${REST_PATH}/oauth2/revokeToken`, async () => {
      server.kill('SIGTERM');
      await once(logLines, 'line');
      return { success: true };
    });

    const response = await fetch(`http://127.0.0.1:${address.port}/auth/revoke`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken: 'refresh-1' }),
    });

    expect(response.status).toBe(204);
    expect(await exited).toEqual([0, null]);
  });
});
