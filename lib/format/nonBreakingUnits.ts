const NO_BREAK_SPACE = '\u00A0';
const NUMBER_AND_UNIT_PATTERN = /(\d) (mm|cm|m|km|in|ft|mi|kB|MB|GB|dBm|min|h)\b/g;

/**
 * Keeps each number in `text` on one line with its unit. It is for drawn text only: an email, a
 * file or an input with a no-break space no longer matches a search for the same words.
 */
export function joinNumbersToUnits(text: string): string {
  return text.replace(NUMBER_AND_UNIT_PATTERN, `$1${NO_BREAK_SPACE}$2`);
}
