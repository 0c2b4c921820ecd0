import { createIntegerGenerator } from '../../dev/integer-generator.ts';

/** A pseudorandom generator whose sequence depends only on its seed. */
export class SeededRandom {
  #generateIntegerBelow;

  constructor(seed) {
    this.#generateIntegerBelow = createIntegerGenerator(String(seed));
  }

  /** Both bounds are inclusive. */
  generateInteger(min, max) {
    return min + this.#generateIntegerBelow(max - min + 1);
  }

  generateBoolean(truePercent = 50) {
    return this.generateInteger(1, 100) <= truePercent;
  }

  /** Returns a whole quantity, or one with 4 decimals. */
  generateQty(maxQty) {
    return this.generateBoolean() ? this.generateInteger(1, maxQty) : this.generateInteger(1, maxQty * 10_000) / 10_000;
  }

  pickItem(items) {
    return items[this.generateInteger(0, items.length - 1)];
  }

  /** Returns `count` different items in random order. */
  pickItems(items, count) {
    const remainingItems = [...items];
    return Array.from(
      { length: count },
      () => remainingItems.splice(this.generateInteger(0, remainingItems.length - 1), 1)[0],
    );
  }
}
