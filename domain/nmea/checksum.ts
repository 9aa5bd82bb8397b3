/** Returns the XOR of the characters of `body`, the text between `$` and `*`. */
export function computeChecksum(body: string): number {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) checksum ^= body.charCodeAt(index);
  return checksum;
}
