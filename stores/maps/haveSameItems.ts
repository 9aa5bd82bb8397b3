/** Compares by identity. Unlike zustand's `shallow`, it does not copy the arrays into maps. */
export function haveSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
