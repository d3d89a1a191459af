/** A repeatable pseudorandom sequence: a Weyl counter passed through the MurmurHash3 finalizer. */
export class SeededRandom {
  private counter: number;

  constructor(seed: number) {
    this.counter = seed;
  }

  drawUniform(min: number, max: number): number {
    this.counter = (this.counter + 0x9e3779b9) | 0;
    let hash = Math.imul(this.counter ^ (this.counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    const fraction = ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
    return min + fraction * (max - min);
  }

  drawLogUniform(min: number, max: number): number {
    return Math.exp(this.drawUniform(Math.log(min), Math.log(max)));
  }

  drawBoolean(probability: number): boolean {
    return this.drawUniform(0, 1) < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.drawUniform(0, items.length))];
    if (item === undefined) throw new Error("items is empty");
    return item;
  }
}
