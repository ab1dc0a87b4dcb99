const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park-Miller generator, so that the demo school is the same on every run. */
export function createRandom(seed) {
  let state = seed;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawChance: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
