import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Returns an integer from 0 (inclusive) to `bound` (exclusive). */
  getInteger(bound: number): number;
  isHit(probability: number): boolean;
  /** Returns undefined for an empty list. */
  pickItem<T>(items: readonly T[]): T | undefined;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighboring seeds are alike.
  generator.jump();
  const getInteger = (bound: number) =>
    Math.floor(uniformFloat64(generator) * bound);
  return {
    getInteger,
    isHit: probability => uniformFloat64(generator) < probability,
    pickItem: items => items[getInteger(items.length)],
  };
}
