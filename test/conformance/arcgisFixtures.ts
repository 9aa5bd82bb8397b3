import { readdirSync } from 'node:fs';

import { getFixturePath, readJsonFixture } from './fixturePaths';

export function listArcgisFixtures(directory: string, extension = '.json') {
  return readdirSync(getFixturePath('arcgis', directory))
    .filter((name) => name.endsWith(extension))
    .map((name) => ({ name, json: readJsonFixture('arcgis', directory, name) }));
}

/** Returns a function that adds to a named count. The counts are printed after the file's tests. */
export function createCountReporter(title: string) {
  const counts = new Map<string, number>();
  afterAll(() => {
    const lines = [...counts].map(([name, count]) => `  ${name}: ${count}\n`);
    process.stdout.write(`${title}\n${lines.join('')}`);
  });
  return (name: string, amount = 1) => void counts.set(name, (counts.get(name) ?? 0) + amount);
}
