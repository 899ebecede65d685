/** A seeded pseudo-random source (Mulberry32). */
export class Random {
  private state: number;

  /** Each `stream` of one seed is an independent sequence. */
  constructor(seed: number, stream = 0) {
    this.state = Math.imul(seed + 1, 0x9e_37_79_b1) ^ Math.imul(stream + 1, 0x85_eb_ca_6b);
  }

  getUniform(min = 0, max = 1): number {
    this.state = (this.state + 0x6d_2b_79_f5) % 2 ** 32;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getUniform(min, max + 1));
  }

  getNormal(deviation: number): number {
    const magnitude = Math.sqrt(-2 * Math.log(1 - this.getUniform()));
    return deviation * magnitude * Math.cos(this.getAngle());
  }

  getAngle(): number {
    return this.getUniform(0, 2 * Math.PI);
  }

  getBoolean(probability = 0.5): boolean {
    return this.getUniform() < probability;
  }

  pickItem<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[this.getInteger(0, items.length - 1)] ?? items[0];
  }
}
