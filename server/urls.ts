/** Returns null unless `text` is an http or https URL without a user name or password. */
export function parseHttpUrl(text: string, baseUrl?: string): URL | null {
  try {
    const url = new URL(text, baseUrl);
    const isHttp = url.protocol === 'http:' || url.protocol === 'https:';
    return isHttp && url.username === '' && url.password === '' ? url : null;
  } catch {
    return null;
  }
}

export function removeTrailingSlashes(path: string): string {
  // The lookbehind keeps the match linear on a long run of slashes.
  return path.replace(/(?<!\/)\/+$/, '');
}

/** Whether `path` is `parentPath` or below it. ArcGIS paths are case-insensitive. */
export function isWithinPath(path: string, parentPath: string): boolean {
  return `${path}/`.toLowerCase().startsWith(`${removeTrailingSlashes(parentPath)}/`.toLowerCase());
}
