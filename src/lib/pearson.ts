/**
 * Pearson's correlation of two equally long lists of stars:
 *
 *   (nΣxy − ΣxΣy) ÷ √((nΣx² − (Σx)²)(nΣy² − (Σy)²))
 *
 * Half stars add up exactly, so it is NaN just when either list never varies.
 */
export function pearson(xs: ArrayLike<number>, ys: ArrayLike<number>): number {
  const n = xs.length;
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (let at = 0; at < n; at++) {
    const x = xs[at]!;
    const y = ys[at]!;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const spread = Math.sqrt((n * sumXX - sumX ** 2) * (n * sumYY - sumY ** 2));
  return (n * sumXY - sumX * sumY) / spread;
}
