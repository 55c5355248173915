/** A seeded Park–Miller generator, so that a seed always produces the same records. */
export function createRandom(seed: number) {
  const MODULUS = 2_147_483_647;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  /** Both bounds are inclusive. */
  function generateInteger(min: number, max: number): number {
    state = (state * 48_271) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[generateInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  const generateId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => generateInteger(0, 15).toString(16));

  return { generateInteger, pickItem, generateId };
}

export type Random = ReturnType<typeof createRandom>;
