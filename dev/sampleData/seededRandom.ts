/** Returns a generator of integers from 0 to `limit` - 1 that repeats for the same `seed`. */
export function createRandomInteger(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}
