import { readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURES_DIRECTORY = process.env.FIXTURES_DIRECTORY ?? '../shared/fixtures';

export function getFixturePath(...segments: string[]): string {
  return path.resolve(FIXTURES_DIRECTORY, ...segments);
}

export function readJsonFixture(...segments: string[]) {
  return JSON.parse(readFileSync(getFixturePath(...segments), 'utf8'));
}
