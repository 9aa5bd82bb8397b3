import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const PREVIEW_EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

/** Bundles the dev entry for the browser, unless `PREVIEW_URL` names a running `npm run dev`. */
export default function exportPreview(): void {
  if (process.env.PREVIEW_URL) return;
  // `expo export` accepts its project directory only last, and not after a boolean option.
  const options = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_EXPORT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options, 'dev'], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'pipe',
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
