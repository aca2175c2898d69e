import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** The same draws for the same seed. */
export function seeded(seed: number) {
  const generator = xoroshiro128plus(seed);
  const int = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  return {
    int,
    chance: (percent: number) => int(1, 100) <= percent,
    pick: <T>(values: readonly T[]) => values[int(0, values.length - 1)] as T,
  };
}
