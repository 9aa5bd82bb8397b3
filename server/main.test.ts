import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { spawnServer, startServerProcess } from '@/test/server/serverProcess';
import { REST_PATH, startLayerHost } from '@/test/server/testBackend';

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
    const { childProcess, logLines, origin } = await startServerProcess(`${portal.origin}/portal`);
    const exited = once(childProcess, 'exit');
    portal.setReply(`${REST_PATH}/oauth2/revokeToken`, async () => {
      childProcess.kill('SIGTERM');
      await once(logLines, 'line');
      return { success: true };
    });

    const response = await fetch(`${origin}/auth/revoke`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken: 'refresh-1' }),
    });

    expect(response.status).toBe(204);
    expect(await exited).toEqual([0, null]);
  });
});
