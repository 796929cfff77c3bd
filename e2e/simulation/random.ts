import { createHash } from "node:crypto";

export type Random = {
  /** Both limits are included. */
  getInteger(min: number, max: number): number;
  isBelow(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
};

export function createRandom(seed: number): Random {
  let drawCount = 0;
  const getFraction = (): number =>
    createHash("sha256").update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    isBelow: (probability) => getFraction() < probability,
    pick: (items) => items[getInteger(0, items.length - 1)],
  };
}
