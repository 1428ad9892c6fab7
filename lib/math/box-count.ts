import { eachPiece, intPower, latticeSpan, type PieceVisitor, type Shape } from './fractals';

/** The half-open cells [i, i + 1)/across × [j, j + 1)/across that hold some of a figure. */
export interface Cover {
  across: number;
  count: number;
  /** Neighbours in a row, joined: j, the first i, and one past the last i, for each run. */
  runs: readonly number[];
}

/** The last k whose boxes, of side grid⁻ᵏ, are no smaller than a piece of the figure. */
export function finestK(shape: Shape, level: number, grid: number): number {
  let k = 0;
  while (2 * intPower(grid, k + 1) <= latticeSpan(shape, level)) k++;
  return k;
}

/** Exact for integers below 2⁵², because the square root is correctly rounded. */
const isqrt = (n: number): number => Math.floor(Math.sqrt(n));

/**
 * The cells of side grid⁻ᵏ that hold positive length of a stage (Sierpiński: positive area), found
 * in integers. Needs k ≤ `finestK`, so that a piece meets at most two rows.
 */
export function boxCover(shape: Shape, level: number, grid: number, k: number): Cover {
  const across = intPower(grid, k);
  const span = latticeSpan(shape, level);
  const rows: Uint8Array[] = [];

  // Scaled by `across`, a cell has side `span`. No height V√3 but 0 lies on a grid line.
  const rowOf = (v: number): number => Math.floor(isqrt(3 * v * v * across * across) / span);
  const mark = (j: number, left: number, right: number): void => {
    const row = (rows[j] ??= new Uint8Array(across + 1));
    for (let i = Math.floor(left / span); i * span < right; i++) row[i] = 1;
  };

  // A slanted segment is one lattice step wide, so it crosses no vertical line of a grid of thirds.
  const markSegment: PieceVisitor = (x0, v0, x1, v1) => {
    const left = Math.min(x0, x1) * across;
    const right = Math.max(x0, x1) * across;
    mark(rowOf(v0), left, right);
    mark(rowOf(v1), left, right);
  };

  // A triangle is widest at the bottom of each row, and each side moves in by 1/√3 of the rise.
  const markTriangle: PieceVisitor = (x0, v, x1) => {
    const bottom = rowOf(v);
    const top = rowOf(v + 1);
    mark(bottom, x0 * across, x1 * across);
    if (top === bottom) return;
    const inset = isqrt(Math.floor((top * top * span * span) / 3)) - v * across;
    mark(top, x0 * across + inset, x1 * across - inset);
  };

  eachPiece(shape, level, shape === 'sierpinski' ? markTriangle : markSegment);

  const runs: number[] = [];
  let count = 0;
  rows.forEach((row, j) => {
    for (let start = row.indexOf(1); start >= 0;) {
      const end = row.indexOf(0, start);
      runs.push(j, start, end);
      count += end - start;
      start = row.indexOf(1, end);
    }
  });
  return { across, count, runs };
}
