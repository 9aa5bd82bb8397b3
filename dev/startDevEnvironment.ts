import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { startLocalBackend } from './startLocalBackend';

const PREVIEW_PORT = 8081;
const BACKEND_PORT = 8082;
const PORTAL_PORT = 8083;

async function startDevEnvironment(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const { backendUrl, portalUrl, portal, close } = await startLocalBackend({
    backendPort: BACKEND_PORT,
    portalPort: PORTAL_PORT,
    host: process.env.DEV_HOST || undefined,
    corsOrigins: [previewUrl, `http://127.0.0.1:${PREVIEW_PORT}`],
    dataDirectory: process.env.DEV_DATA_DIRECTORY || undefined,
  });
  console.log(`
  App preview   ${previewUrl}
  Backend       ${backendUrl}
  Fake portal   ${portalUrl} (its login page lists the test accounts)
`);

  const expoArguments = ['start', 'dev', '--port', String(PREVIEW_PORT)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      // The preview needs neither an Expo account nor Expo's servers.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_PREVIEW_START: JSON.stringify({ backendUrl, ...portal.startPosition }),
    },
  });
  process.on('SIGTERM', () => expo.kill());
  [process.exitCode] = await once(expo, 'exit');
  await close();
}

startDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
