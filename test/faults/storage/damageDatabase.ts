import { readFileSync, statSync, writeFileSync } from 'node:fs';

const PAGE_SIZE_BYTES = 4096;

export function countPages(filePath: string): number {
  return statSync(filePath).size / PAGE_SIZE_BYTES;
}

/** Page 0 holds the header and the schema. */
export function overwritePage(filePath: string, pageIndex: number): void {
  const offset = pageIndex * PAGE_SIZE_BYTES;
  writeFileSync(filePath, readFileSync(filePath).fill('x', offset, offset + PAGE_SIZE_BYTES));
}

export function overwriteMiddlePage(filePath: string): void {
  overwritePage(filePath, Math.floor(countPages(filePath) / 2));
}
