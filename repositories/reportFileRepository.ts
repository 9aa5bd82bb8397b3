import type { ReportFile } from '@/domain/reports/report';
import type { Database } from '@/lib/database/database';
import type { FileService } from '@/services/files/fileService';

/**
 * A file is written before the row that names it and deleted after that row. A kill at any point
 * can therefore leave an unreferenced file, but never a row without its file.
 */
export interface ReportFileRepository {
  getFileUri(name: string): string;
  getStorageBytes(): Promise<number>;
  importFile(temporaryUri: string, name: string): Promise<ReportFile>;
  writeText(name: string, text: string): Promise<void>;
  /**
   * Deletes those of `names`, by default the whole directory, that no row refers to. It never
   * rejects: a file that it cannot delete is found again at the next start.
   */
  deleteUnreferencedFiles(names?: string[]): Promise<void>;
}

export function createReportFileRepository(
  database: Database,
  files: FileService,
  accountDirectoryPath: string,
): ReportFileRepository {
  const directoryPath = `${accountDirectoryPath}/reports`;
  const getPath = (name: string): string => `${directoryPath}/${name}`;

  async function deleteUnreferencedFiles(names?: string[]): Promise<void> {
    const rows = await database.selectRows<{ name: string }>(
      `SELECT value AS name FROM json_each(?)
       WHERE NOT EXISTS (SELECT 1 FROM report_items WHERE file_name = value)
         AND NOT EXISTS (SELECT 1 FROM reports WHERE gis_file_name = value)`,
      [JSON.stringify(names ?? (await files.listFileNames(directoryPath)))],
    );
    await Promise.all(rows.map(({ name }) => files.deleteFile(getPath(name))));
  }

  return {
    getFileUri: (name) => files.getUri(getPath(name)),
    async getStorageBytes() {
      const [{ byteCount }] = await database.selectRows<{ byteCount: number }>(
        'SELECT total(byte_count) AS byteCount FROM report_items',
      );
      return byteCount;
    },
    async importFile(temporaryUri, name) {
      return { name, byteCount: await files.moveFile(temporaryUri, getPath(name)) };
    },
    writeText: (name, text) => files.writeText(getPath(name), text),
    async deleteUnreferencedFiles(names) {
      await Promise.allSettled([deleteUnreferencedFiles(names)]);
    },
  };
}
