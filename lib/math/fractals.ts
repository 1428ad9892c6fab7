export const SHAPES = ['cantor', 'koch', 'sierpinski'] as const;

export type Shape = (typeof SHAPES)[number];

export const ROOT_3 = Math.sqrt(3);

/**
 * Each figure stands on (0,0)–(1,0) and is `copies` of itself at scale 1/`base`. A piece is drawn
 * with `edges` segments, and every stage stays within `height` of the base.
 */
export const FRACTALS = {
  cantor: { copies: 2, base: 3, edges: 1, height: 0 },
  koch: { copies: 4, base: 3, edges: 1, height: ROOT_3 / 6 },
  sierpinski: { copies: 3, base: 2, edges: 3, height: ROOT_3 / 2 },
} as const;

/** At this level every vertex is (X, V√3)/span with integers X and V, and a piece has length 2. */
export function latticeSpan(shape: Shape, level: number): number {
  return 2 * intPower(FRACTALS[shape].base, level);
}

/** By multiplication, since the language does not promise that `**` is exact. */
export function intPower(base: number, exponent: number): number {
  let power = 1;
  for (let i = 0; i < exponent; i++) power *= base;
  return power;
}

/** A piece in lattice coordinates: a segment, or the base of an upright triangle. */
export type PieceVisitor<T = void> = (x0: number, v0: number, x1: number, v1: number) => T;

/** Visits the pieces of one stage in order, leaving out all that grows from an unwanted piece. */
export function eachPiece(
  shape: Shape,
  level: number,
  visit: PieceVisitor,
  wanted: PieceVisitor<boolean> = () => true,
): void {
  const { base } = FRACTALS[shape];
  const split = (x0: number, v0: number, x1: number, v1: number, left: number): void => {
    if (left === 0) return visit(x0, v0, x1, v1);
    if (!wanted(x0, v0, x1, v1)) return;
    const dx = (x1 - x0) / base;
    const dv = (v1 - v0) / base;
    // (dx, dv√3) turned through 60°.
    const tx = (dx - 3 * dv) / 2;
    const tv = (dx + dv) / 2;
    split(x0, v0, x0 + dx, v0 + dv, left - 1);
    if (shape === 'koch') {
      split(x0 + dx, v0 + dv, x0 + dx + tx, v0 + dv + tv, left - 1);
      split(x0 + dx + tx, v0 + dv + tv, x1 - dx, v1 - dv, left - 1);
    } else if (shape === 'sierpinski') {
      split(x0 + tx, v0 + tv, x0 + dx + tx, v0 + tv, left - 1);
    }
    split(x1 - dx, v1 - dv, x1, v1, left - 1);
  };
  split(0, 0, latticeSpan(shape, level), 0, level);
}
