import type { Task } from '../../lib/task';

/**
 * Factors a positive definite matrix A into LLᵀ, in place and a row at a time,
 * and returns a solver of Ax = b. It reads only the lower triangle.
 */
export function* cholesky(
  rows: Float64Array[],
): Task<(b: Float64Array) => Float64Array> {
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at]!;
    substituteForward(rows, row, at);
    row[at] = Math.sqrt(row[at]! - dot(row, row, at));
    yield;
  }
  return b => {
    const x = b.slice();
    substituteForward(rows, x, x.length);
    substituteBack(rows, x);
    return x;
  };
}

function substituteForward(rows: Float64Array[], x: Float64Array, end: number) {
  for (let at = 0; at < end; at++) {
    x[at] = (x[at]! - dot(rows[at]!, x, at)) / rows[at]![at]!;
  }
}

function substituteBack(rows: Float64Array[], x: Float64Array) {
  for (let at = x.length - 1; at >= 0; at--) {
    const row = rows[at]!;
    const solved = (x[at]! /= row[at]!);
    for (let before = 0; before < at; before++) {
      x[before]! -= solved * row[before]!;
    }
  }
}

function dot(a: Float64Array, b: Float64Array, end: number) {
  let sum = 0;
  for (let at = 0; at < end; at++) {
    sum += a[at]! * b[at]!;
  }
  return sum;
}
