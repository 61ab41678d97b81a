/**
 * A matrix in compressed sparse rows, with a row for each item. Rows can be
 * added on top of a `base`, which is shared and not copied.
 */
export class SparseMatrix {
  private readonly firstRow: number;
  private readonly starts: Int32Array;
  private features: Uint16Array | Uint32Array = new Uint16Array(0);
  private values = new Float32Array(0);
  private rows = 0;
  private size = 0;
  private isWide = false;

  constructor(
    rows: number,
    private readonly base?: SparseMatrix,
  ) {
    this.firstRow = base ? base.firstRow + base.rows : 0;
    this.starts = new Int32Array(rows + 1);
  }

  /** Sets a cell of the row being built. */
  put(feature: number, value: number) {
    if (this.size === this.features.length) {
      this.moveTo(new Uint32Array(2 * this.size + this.starts.length));
    }
    this.isWide ||= feature > 0xffff;
    this.features[this.size] = feature;
    this.values[this.size++] = value;
  }

  endRow() {
    this.starts[++this.rows] = this.size;
    if (this.rows + 1 === this.starts.length) {
      this.moveTo(new (this.isWide ? Uint32Array : Uint16Array)(this.size));
    }
  }

  /** row · weights */
  dot(item: number, weights: Float64Array): number {
    const row = item - this.firstRow;
    if (row < 0) {
      return this.base!.dot(item, weights);
    }
    const { starts, features, values } = this;
    let sum = 0;
    for (let at = starts[row]!, end = starts[row + 1]!; at < end; at++) {
      sum += values[at]! * weights[features[at]!]!;
    }
    return sum;
  }

  /** sums += times · row */
  addTo(sums: Float64Array, item: number, times: number): void {
    const row = item - this.firstRow;
    if (row < 0) {
      return this.base!.addTo(sums, item, times);
    }
    const { starts, features, values } = this;
    for (let at = starts[row]!, end = starts[row + 1]!; at < end; at++) {
      sums[features[at]!]! += times * values[at]!;
    }
  }

  /** row · row */
  squaredNorm(item: number): number {
    const row = item - this.firstRow;
    if (row < 0) {
      return this.base!.squaredNorm(item);
    }
    const { starts, values } = this;
    let sum = 0;
    for (let at = starts[row]!, end = starts[row + 1]!; at < end; at++) {
      sum += values[at]! * values[at]!;
    }
    return sum;
  }

  cells(item: number): Record<'features' | 'values', ArrayLike<number>> {
    const row = item - this.firstRow;
    const { starts, features, values } = this;
    return row < 0
      ? this.base!.cells(item)
      : {
          features: features.subarray(starts[row], starts[row + 1]),
          values: values.subarray(starts[row], starts[row + 1]),
        };
  }

  private moveTo(features: Uint16Array | Uint32Array) {
    const values = new Float32Array(features.length);
    features.set(this.features.subarray(0, this.size));
    values.set(this.values.subarray(0, this.size));
    this.features = features;
    this.values = values;
  }
}
