import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const MAX_LIFETIME_MS = 120_000;
/** A blank variable takes precedence over a developer's `.env`. */
const DEFAULT_ENVIRONMENT = {
  PORT: '0',
  LOG_LEVEL: '',
  RATE_LIMIT_PER_MINUTE: '',
  ARCGIS_CLIENT_ID: '',
  ARCGIS_ENTERPRISE_PORTALS: '',
};

/** Runs the entry point of `npm run server`. */
export function spawnServer(environment: Record<string, string>) {
  return spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment },
    timeout: MAX_LIFETIME_MS,
  });
}

export async function startServerProcess(portalUrl: string) {
  const childProcess = spawnServer({ ARCGIS_ENTERPRISE_PORTALS: `${portalUrl}=client-1` });
  childProcess.stderr.pipe(process.stderr);
  const logLines = createInterface(childProcess.stdout);
  const [firstLine] = await once(logLines, 'line');
  return {
    childProcess,
    logLines,
    origin: `http://127.0.0.1:${JSON.parse(firstLine).address.port}`,
  };
}
