import type Fraction from 'fraction.js';

import type { Real } from '@/lib/expr/real';
import type { Expr } from '@/lib/expr/tree';
import type { Quantity } from '@/lib/math/quantity';

/** A point of the x-axis. One outside ℚ + ℚπ may still have a name, such as sqrt(2). */
export interface Place extends Real {
  expr?: Expr;
}

/** What is proven of an expression on [a, b]. Lists of places run from left to right. */
export type Integrability =
  /** Bounded, and defined except at finitely many points, of which `holes` are proven undefined. */
  | { kind: 'integrable'; continuous: boolean; holes: Place[] }
  /** Unbounded near each of `poles`. `above` and `below` are false where nothing is proven. */
  | { kind: 'unbounded'; poles: Place[]; above: boolean; below: boolean }
  /** Undefined on all of (from, to). `narrowed` holds new text for each end that should move. */
  | { kind: 'undefined'; from: Place; to: Place; narrowed: { a?: string; b?: string } | null }
  | { kind: 'undecided'; near: number };

/** Neither part depends on a partition. */
export interface Integral {
  verdict: Integrability;
  /** null only in a partial result, while the verdict is known and the value is not yet. */
  lebesgue: Quantity | null;
}

/** On cell i, supLo[i] ≤ sup f ≤ supHi[i], and likewise the inf. Any entry may be infinite. */
export interface CellBounds {
  supLo: Float64Array;
  supHi: Float64Array;
  infLo: Float64Array;
  infHi: Float64Array;
}

export interface Cell {
  from: Place;
  to: Place;
  sup: Quantity;
  inf: Quantity;
  /** For Thomae's function, a fraction at which the sup is attained. */
  attainedAt?: Fraction;
}

export interface Sums {
  n: number;
  upper: Quantity;
  lower: Quantity;
  /** U − L. */
  gap: Quantity;
}

export interface DarbouxSums extends Sums {
  /** null if the function is undefined or undecided. Draw `supHi` and `infLo`. */
  cells: CellBounds | null;
  cell(i: number): Cell;
}

export interface SampledSums extends Sums {
  /** The largest and least sample of each cell; NaN if none has a value. */
  max: Float64Array;
  min: Float64Array;
  /** How many sample points are proven undefined. */
  undefinedCount: number;
}

export type VolumeMethod = 'disk' | 'shell';

export interface Volume {
  /** Of f itself, which may be unbounded although the volume is finite. */
  verdict: Integrability;
  /** null only in a partial result. */
  volume: Quantity | null;
}
