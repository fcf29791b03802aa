import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Shuffle = <Value>(values: readonly Value[]) => Value[];

export function seededShuffle(seed: number): Shuffle {
  const generator = mersenne(seed | 0);
  return (values) => {
    const rest = [...values];
    return values.flatMap(() => rest.splice(uniformInt(generator, 0, rest.length - 1), 1));
  };
}
