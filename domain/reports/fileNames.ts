import { formatCompactTime, type ZonedTime } from './zonedTime';

const EXTENSIONS = { photo: 'jpg', drawing: 'jpg', report: 'geojson' };

/**
 * `photo-20270108-102233-1f0c9a2b.jpg`. The name holds no user text, so it is valid in every file
 * system and mail client, and the files of several reports can be saved to one directory.
 */
export function createFileName(
  type: keyof typeof EXTENSIONS,
  time: ZonedTime,
  uuid: string,
): string {
  return `${type}-${formatCompactTime(time)}-${uuid.slice(0, 8)}.${EXTENSIONS[type]}`;
}
