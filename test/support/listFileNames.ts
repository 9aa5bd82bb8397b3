import { readdirSync } from 'node:fs';

/** Returns the sorted names of the real files in `directoryPath` and in its subdirectories. */
export function listFileNames(directoryPath: string): string[] {
  const entries = readdirSync(directoryPath, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}
