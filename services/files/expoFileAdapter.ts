import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from './fileService';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** `delete` throws for a missing file on both platforms. */
function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function createExpoFiles(): FileService {
  return {
    getUri: (path) => getDocumentFile(path).uri,
    async moveFile(sourceUri, path) {
      const destination = prepareDestination(path);
      await new File(sourceUri).move(destination);
      return destination.size;
    },
    writeText: async (path, text) => prepareDestination(path).write(text),
    deleteFile: async (path) => deleteIfPresent(getDocumentFile(path)),
    deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
    async listFileNames(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(({ name }) => name);
    },
    // The declared type is `number`, but iOS returns nil when the volume cannot be queried.
    getFreeBytes: async () => Paths.availableDiskSpace ?? null,
  };
}
