import Fraction from 'fraction.js';

import { constant, type Constant } from '@/lib/expr/constant';
import { refine } from '@/lib/expr/refine';
import {
  addressBetween,
  addressOf,
  firstSteps,
  gapAt,
  pieceAt,
  pointAt,
  type Address,
  type Base,
} from '@/lib/math/address';
import { BALL_UNIT } from '@/lib/math/ball';
import { bounds, exact, type Quantity } from '@/lib/math/quantity';
import { fromDouble, ratioToDouble, toDouble } from '@/lib/math/rational';
import { down, up } from '@/lib/math/rounding';

/** A point of [0,1], as well as it is known. */
export interface Place {
  quantity: Quantity;
  /** Its value, if that is known exactly. */
  fraction: Fraction | null;
  /** Where to draw it. */
  at: number;
}

/** What is proved about a point, with the facts that explain it. */
export type Standing =
  /** 0 or 1. */
  | { kind: 'outer-end' }
  /** An end of a gap. The other end, `twin`, has the same image. */
  | { kind: 'gap-end'; level: number; side: 'left' | 'right'; twin: Fraction | null }
  /** A member whose path never stops turning. */
  | { kind: 'turning'; period: number }
  /** A member because it was built from a path, whose period is long or unknown. */
  | { kind: 'built'; steps: number; rational: boolean }
  | { kind: 'removed'; level: number; gap: [Fraction, Fraction] | null }
  | { kind: 'undecided'; steps: number; rational: boolean };

export interface Probe {
  address: Address;
  standing: Standing;
  point: Place;
  /** The Cantor function at the point. */
  image: Place;
}

/** Beyond this many steps a fraction is unreadable and slow to reduce, so bounds take its place. */
const EXACT_STEPS = 100;
/** The smallest double is 2⁻¹⁰⁷⁴, so further steps would not tighten the bounds. */
const USEFUL_STEPS = 1100;

const exactPlace = (fraction: Fraction): Place => ({
  quantity: exact(fraction),
  fraction,
  at: toDouble(fraction),
});

function placeWithin(lower: number, upper: number): Place {
  return {
    quantity: bounds(Math.max(0, lower), Math.min(1, upper)),
    fraction: null,
    at: (lower + upper) / 2,
  };
}

const typedPlace = ({ rational, bounds: { lo, hi } }: Constant): Place =>
  rational ? exactPlace(rational) : placeWithin(lo, hi);

/** Where an address leads. In base 2 a gap has closed up to the middle of its piece. */
function placeAt(address: Address, base: Base): Place {
  if (address.kind === 'removed') {
    return placeAt({ kind: 'periodic', path: `${address.path}1`, period: '0' }, base);
  }
  if (address.kind === 'periodic' && address.path.length + address.period.length <= EXACT_STEPS) {
    return exactPlace(pointAt(address.path, address.period, base));
  }
  const { index, scale } = pieceAt(firstSteps(address, USEFUL_STEPS), base);
  return placeWithin(down(ratioToDouble(index, scale)), up(ratioToDouble(index + 1n, scale)));
}

/** Fractions on either side of a value, agreeing to hundreds of digits where it can be refined. */
function enclosure({ expr, bounds: { lo, hi } }: Constant): Fraction[] {
  const ball = refine(expr);
  if (!ball) return [lo, hi].map(fromDouble);
  return [-ball.radius, ball.radius].map((error) => new Fraction(ball.centre + error, BALL_UNIT));
}

/** Needs a value that is known to lie in [0,1]; its enclosure may reach outside. */
function typedAddress(value: Constant, base: Base): Address {
  if (value.rational) return addressOf(value.rational, base);
  const [low, high] = enclosure(value).map((x) =>
    addressOf(x.lt(0) ? new Fraction(0) : x.gt(1) ? new Fraction(1) : x, base),
  );
  return addressBetween(low, high);
}

function standingOf(address: Address, ifCut: 'built' | 'undecided', typed: Constant): Standing {
  const { path } = address;
  const short = path.length < EXACT_STEPS;
  if (address.kind === 'cut')
    return { kind: ifCut, steps: path.length, rational: !!typed.rational };
  if (address.kind === 'removed') {
    return { kind: 'removed', level: path.length + 1, gap: short ? gapAt(path) : null };
  }
  if (address.period.length > 1) return { kind: 'turning', period: address.period.length };
  if (path === '') return { kind: 'outer-end' };
  const left = address.period === '1';
  const twin = short ? gapAt(path.slice(0, -1))[left ? 1 : 0] : null;
  return { kind: 'gap-end', level: path.length, side: left ? 'left' : 'right', twin };
}

/** Follows a typed point of [0,1] down the construction. */
export function probeAt(text: string): Probe {
  const x = constant(text);
  const address = typedAddress(x, 3);
  return {
    address,
    standing: standingOf(address, 'undecided', x),
    point: typedPlace(x),
    image: placeAt(address, 2),
  };
}

/** The least point of the Cantor set whose image is a typed point of [0,1]. */
export function probeOnto(text: string): Probe {
  const y = constant(text);
  const address = typedAddress(y, 2);
  return {
    address,
    standing: standingOf(address, 'built', y),
    point: placeAt(address, 3),
    image: typedPlace(y),
  };
}
