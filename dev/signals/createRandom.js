/** Returns a seeded generator of uniform numbers in [0, 1) (Park-Miller). */
export function createRandom(seed = 1) {
  let state = (seed * 48_271 + 12_345) % 2_147_483_647;
  return function getRandom() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
