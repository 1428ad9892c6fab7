import Fraction from 'fraction.js';

/**
 * Each step keeps the first or the last 1/base of an interval. Base 3 leaves the middle-thirds set,
 * and base 2 leaves all of [0,1]. Reading one path in both bases is the Cantor function.
 */
export type Base = 2 | 3;

/** A path is a string of `0` for left and `1` for right. */
export type Address =
  /** After `path`, the steps of `period` repeat for ever. */
  | { kind: 'periodic'; path: string; period: string }
  /** The point lies in the open gap of the piece that `path` leads to. */
  | { kind: 'removed'; path: string }
  /** The point lies in the piece that `path` leads to, and no more is known. */
  | { kind: 'cut'; path: string };

export const MAX_STEPS = 10_000;

/**
 * The address of a rational in [0,1]; where both sides would do, it goes left. Each step cancels one
 * factor `base` of the denominator. Once none is left a step can be undone, so the first value to
 * come back is the one reached then.
 */
export function addressOf(x: Fraction, base: Base): Address {
  const b = BigInt(base);
  const rightStart = (b - 1n) * x.d;
  let lead = 0;
  for (let d = x.d; d % b === 0n; d /= b) lead++;

  let path = '';
  let p = x.n;
  let first = p;
  for (let step = 0; step < MAX_STEPS; step++) {
    if (step === lead) first = p;
    p *= b;
    if (p <= x.d) path += '0';
    else if (p < rightStart) return { kind: 'removed', path };
    else {
      path += '1';
      p -= rightStart;
    }
    if (step >= lead && p === first) {
      return { kind: 'periodic', path: path.slice(0, lead), period: path.slice(lead) };
    }
  }
  return { kind: 'cut', path };
}

/** The first `count` steps, or as many as there are. */
export function firstSteps(address: Address, count: number): string {
  const period = address.kind === 'periodic' ? address.period : '';
  return address.path.padEnd(count, period).slice(0, count);
}

/** What holds for every point between two others, since pieces and gaps are intervals. */
export function addressBetween(low: Address, high: Address): Address {
  if (low.kind === 'removed' && high.kind === 'removed' && low.path === high.path) return low;
  const [a, b] = [firstSteps(low, MAX_STEPS), firstSteps(high, MAX_STEPS)];
  let shared = 0;
  while (shared < a.length && a[shared] === b[shared]) shared++;
  return { kind: 'cut', path: a.slice(0, shared) };
}

/** A path leads to the piece [index, index + 1]/scale. */
export function pieceAt(path: string, base: Base): { index: bigint; scale: bigint } {
  const b = BigInt(base);
  let index = 0n;
  for (const step of path) index = step === '0' ? index * b : index * b + b - 1n;
  return { index, scale: b ** BigInt(path.length) };
}

/** The one point that `path`, followed by `period` for ever, closes in on: a geometric series. */
export function pointAt(path: string, period: string, base: Base): Fraction {
  const head = pieceAt(path, base);
  const loop = pieceAt(period, base);
  const cycle = loop.scale - 1n;
  return new Fraction(head.index * cycle + loop.index, head.scale * cycle);
}

/** The ends of the open middle third of the piece that `path` leads to. */
export function gapAt(path: string): [Fraction, Fraction] {
  return [pointAt(`${path}0`, '1', 3), pointAt(`${path}1`, '0', 3)];
}

/** A path as digits of its base: a step to the right is the highest digit. */
export function digitsOf(path: string, base: Base): string {
  return path.replace(/1/g, String(base - 1));
}
