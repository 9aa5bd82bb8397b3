import { createSeededRandom } from '@/dev/seededRandom';

export interface RandomSource {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  selectItem<Item>(items: readonly Item[]): Item;
}

export function createRandomSource(seed: number): RandomSource {
  const drawFraction = createSeededRandom(seed);
  const drawInteger = (min: number, max: number) =>
    min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    selectItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
