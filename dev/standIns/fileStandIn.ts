import type { FileService } from '@/services/files/fileService';

import type { SimulatorStore } from '../simulator/simulatorStore';

export interface StoredFile {
  name: string;
  uri: string;
  byteCount: number;
}

export interface FileStandIn extends FileService {
  findFile(uri: string): StoredFile;
}

/** Keeps files in the browser's Cache Storage, so that they survive a reload as the database does. */
export function createFileStandIn(simulator: SimulatorStore): FileStandIn {
  const filesByPath = new Map<string, StoredFile>();

  function registerFile(path: string, blob: Blob): void {
    const name = path.slice(path.lastIndexOf('/') + 1);
    filesByPath.set(path, { name, uri: URL.createObjectURL(blob), byteCount: blob.size });
  }

  async function loadCache(): Promise<Cache> {
    const cache = await caches.open('documents');
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (response) registerFile(new URL(request.url).pathname.slice(1), await response.blob());
    }
    return cache;
  }

  const loadedCache = loadCache();

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (blob.size > simulator.getState().freeBytes) throw new Error('No space left on device');
    await (await loadedCache).put(`/${path}`, new Response(blob));
    registerFile(path, blob);
  }

  return {
    getUri: (path) => filesByPath.get(path)?.uri ?? `/${path}`,
    findFile(uri) {
      const file = [...filesByPath.values()].find((candidate) => candidate.uri === uri);
      if (!file) throw new Error(`No file has the URI ${uri}`);
      return file;
    },
    async moveFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await writeBlob(path, blob);
      return blob.size;
    },
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async deleteFile(path) {
      await (await loadedCache).delete(`/${path}`);
      filesByPath.delete(path);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    async listFileNames(directoryPath) {
      await loadedCache;
      return [...filesByPath]
        .filter(([path, { name }]) => path === `${directoryPath}/${name}`)
        .map(([, { name }]) => name);
    },
    getFreeBytes: async () => simulator.getState().freeBytes,
  };
}
