import { taylor } from '@/lib/expr/enclose';
import { expression } from '@/lib/expr/parse';
import { programOf } from '@/lib/expr/program';
import { quotient, type Series } from '@/lib/expr/series';
import { binary, type Expr, unary } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

/** amplitude·cos(phase + quarters·π/2), or the amplitude alone if there is no phase. */
interface Factors {
  amplitude: Expr;
  phase: Expr | null;
  quarters: number;
}

export interface Wave extends Factors {
  /** The same function as one expression. */
  whole: Expr;
}

const MAX_WAVES = 8;
const ROUNDS_OF_PARTS = 5;
const ONE = expression('1');
const HALF = expression('1/2');

const still = (amplitude: Expr): Factors => ({ amplitude, phase: null, quarters: 0 });
const negated = (u: Factors): Factors => ({ ...u, amplitude: unary('neg', u.amplitude) });

function isSameTree(u: Expr, v: Expr): boolean {
  const steps = programOf(binary('sub', u, v));
  const last = steps[steps.length - 1];
  return last.kind === 'apply' && last.u === last.v;
}

/** 2 cos A cos B = cos(A + B) + cos(A − B). */
function product(u: Factors, v: Factors): Factors[] {
  const both = binary('mul', u.amplitude, v.amplitude);
  if (!u.phase || !v.phase) return [{ ...(u.phase ? u : v), amplitude: both }];
  const amplitude = binary('mul', HALF, both);
  const sum = {
    amplitude,
    phase: binary('add', u.phase, v.phase),
    quarters: u.quarters + v.quarters,
  };
  const quarters = u.quarters - v.quarters;
  if (!isSameTree(u.phase, v.phase)) {
    return [sum, { amplitude, phase: binary('sub', u.phase, v.phase), quarters }];
  }
  if (quarters & 1) return [sum];
  return [sum, quarters & 2 ? negated(still(amplitude)) : still(amplitude)];
}

function expanded(f: Expr): Factors[] {
  if (f.kind === 'unary') {
    if (f.op === 'neg') return split(f.arg).map(negated);
    const isWave = (f.op === 'sin' || f.op === 'cos') && programOf(f).length > 1;
    return isWave ? [{ amplitude: ONE, phase: f.arg, quarters: f.op === 'sin' ? 3 : 0 }] : [];
  }
  if (f.kind !== 'binary') return [];
  const left = split(f.left);
  const times = (right: Factors[]): Factors[] =>
    left.flatMap((u) => right.flatMap((v) => product(u, v)));
  switch (f.op) {
    case 'add':
      return [...left, ...split(f.right)];
    case 'sub':
      return [...left, ...split(f.right).map(negated)];
    case 'mul':
      return times(split(f.right));
    case 'div':
      return left.map((u) => ({ ...u, amplitude: binary('div', u.amplitude, f.right) }));
    case 'pow':
      return f.right.kind === 'number' && f.right.value.equals(2) ? times(left) : [];
  }
}

function split(f: Expr): Factors[] {
  const terms = expanded(f);
  return terms.length <= MAX_WAVES && terms.some(({ phase }) => phase) ? terms : [still(f)];
}

/** Terms whose sum is f wherever f is defined. */
export function wavesOf(f: Expr): Wave[] {
  return split(f).map((term) => {
    const { amplitude, phase, quarters } = term;
    if (!phase) return { ...term, whole: amplitude };
    const unsigned = binary('mul', amplitude, unary(quarters & 1 ? 'sin' : 'cos', phase));
    return { ...term, whole: (quarters + 1) & 2 ? unary('neg', unsigned) : unsigned };
  });
}

function shiftedCosine(phase: Interval, quarters: number): Interval {
  const unsigned = quarters & 1 ? I.sin(phase) : I.cos(phase);
  return (quarters + 1) & 2 ? I.neg(unsigned) : unsigned;
}

const derivative = (u: Series): Series => u.slice(1).map((c, k) => I.scale(c, k + 1));

/** The phase, and the series of each Bₖ = Aₖ/phase′, where A₀ is the amplitude and Aₖ₊₁ = Bₖ′. */
function ladder(
  amplitude: Expr,
  phase: Expr,
  at: Interval,
): { angle: Interval; rungs: Series[] } | null {
  const angle = taylor(phase, at, ROUNDS_OF_PARTS + 1);
  let height = taylor(amplitude, at, ROUNDS_OF_PARTS);
  if (!angle || !height || I.contains(angle[1], 0)) return null;
  const speed = derivative(angle);
  const rungs: Series[] = [];
  while (height.length > 1) {
    rungs.push(quotient(height, speed, I.div(height[0], speed[0])));
    height = derivative(rungs[rungs.length - 1]);
  }
  return { angle: angle[0], rungs };
}

/**
 * The integral of a wave whose phase θ never stands still, at a cost that does not depend on how
 * often it turns. By parts, ∫A cos θ = [B sin θ] + ∫B′ cos(θ + π/2) for B = A/θ′, and so on.
 */
export function waveIntegral(wave: Wave, from: Interval, to: Interval): Interval | null {
  const { amplitude, phase, quarters } = wave;
  const throughout = phase && ladder(amplitude, phase, I.hull(from, to));
  if (!throughout) return null;
  const [start, end] = [ladder(amplitude, phase, from), ladder(amplitude, phase, to)];
  if (!start || !end) return null;

  const swing = I.mul(I.UNIT_BALL, I.sub(to, from));
  let integral = I.ENTIRE;
  let boundary = I.ZERO;
  throughout.rungs.forEach((rung, k) => {
    const [first, last] = [start, end].map(({ angle, rungs }) =>
      I.mul(rungs[k][0], shiftedCosine(angle, quarters + k - 1)),
    );
    boundary = I.add(boundary, I.sub(last, first));
    integral = I.intersect(integral, I.add(boundary, I.mul(rung[1], swing)));
  });
  return integral;
}
