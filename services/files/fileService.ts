/** Every `path` is relative to the documents directory, whose location changes on iOS updates. */
export interface FileService {
  getUri(path: string): string;
  /** Moves a temporary file to `path`, creating its directory, and returns its size in bytes. */
  moveFile(sourceUri: string, path: string): Promise<number>;
  /** Creates or replaces the file, and creates its directory. */
  writeText(path: string, text: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes a file that another service wrote to the cache. Succeeds when it does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Returns no names when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Returns null when the system does not report it. */
  getFreeBytes(): Promise<number | null>;
}
