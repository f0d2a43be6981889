import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { getElement } from './arrays';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickBoolean(): boolean;
  pickElement<T>(values: readonly T[]): T;
  shuffleElements<T>(values: readonly T[]): T[];
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighbouring seeds are correlated; jump() decorrelates them.
  generator.jump();
  const pickInteger = (min: number, max: number): number => {
    if (min > max) throw new RangeError(`min ${min} is greater than max ${max}`);
    return uniformInt(generator, min, max);
  };
  return {
    pickInteger,
    pickBoolean: () => pickInteger(0, 1) === 1,
    pickElement: (values) => getElement(values, pickInteger(0, values.length - 1)),
    shuffleElements: (values) => {
      const remaining = [...values];
      return values.flatMap(() => remaining.splice(pickInteger(0, remaining.length - 1), 1));
    },
  };
}
