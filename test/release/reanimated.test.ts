import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { reanimated } from '@/package.json';

it('turns off the Reanimated feature that loses settled values after a pause', () => {
  expect(reanimated.staticFeatureFlags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS).toBe(false);
});

it('builds Reanimated from source for iOS, because the precompiled binary ignores flags', () => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'],
    { cwd: path.join(__dirname, '../..'), encoding: 'utf8' },
  );

  expect(JSON.parse(output).configuration.buildFromSource).toContain('react-native-reanimated');
});
