import {
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileService } from '@/services/files/fileService';

export interface FakeFiles extends FileService {
  /** What `getFreeBytes` reports. */
  freeBytes: number | null;
  /** While true, moving or writing a file fails as on a full disk. */
  setDiskFull(isFull: boolean): void;
}

/** Real files under `directoryPath`, which stands for the documents directory. */
export function createFakeFiles(directoryPath: string): FakeFiles {
  let isDiskFull = false;
  const resolvePath = (relativePath: string) => path.join(directoryPath, relativePath);

  function prepareDestination(relativePath: string): string {
    if (isDiskFull) throw new Error('ENOSPC: no space left on device');
    const destination = resolvePath(relativePath);
    mkdirSync(path.dirname(destination), { recursive: true });
    return destination;
  }

  const files: FakeFiles = {
    freeBytes: 8e9,
    setDiskFull: (isFull) => void (isDiskFull = isFull),
    getFreeBytes: async () => files.freeBytes,
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    async moveFile(sourceUri, relativePath) {
      const destination = prepareDestination(relativePath);
      renameSync(fileURLToPath(sourceUri), destination);
      return statSync(destination).size;
    },
    writeText: async (relativePath, text) => writeFileSync(prepareDestination(relativePath), text),
    deleteFile: async (relativePath) => rmSync(resolvePath(relativePath), { force: true }),
    deleteTemporaryFile: async (uri) => rmSync(fileURLToPath(uri), { force: true }),
    async listFileNames(relativePath) {
      if (!existsSync(resolvePath(relativePath))) return [];
      const entries = readdirSync(resolvePath(relativePath), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
    },
  };
  return files;
}
