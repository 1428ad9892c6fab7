import { known, ONE, within } from '@/lib/expr/arithmetic';
import { taylor } from '@/lib/expr/enclose';
import { DEFINED, NOWHERE, SMOOTH } from '@/lib/expr/operation';
import { programOf, type Step } from '@/lib/expr/program';
import type { Real } from '@/lib/expr/real';
import { type Expr, operatorOf } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';

import * as F from './form';
import { type Form, Obstacle, single, type Zone } from './form';
import { abs, divide, exp, floor, ln, power, varyingPower, wave } from './functions';
import { powerOfT } from './scale';
import type { Valuation } from './valuation';

export type Direction = -1 | 1;

type Applied = Extract<Step, { kind: 'apply' }>;

/** The value of a form that is one exact constant. */
function constantOf(form: Form): Real | null {
  const { growing, steady, fading } = F.partsOf(form);
  return growing.length + fading.length === 0 && steady.exact ? steady : null;
}

function byRule(step: Applied, right: Step, u: Form, v: Form, zone: Zone): Form {
  const op = operatorOf(step.expr);
  switch (op) {
    case 'add':
      return F.add(u, v, zone);
    case 'sub':
      return step.u === step.v ? [] : F.add(u, F.negate(v), zone);
    case 'neg':
      return F.negate(u);
    case 'mul':
      return step.u === step.v ? F.square(u, zone) : F.multiply(u, v, zone);
    case 'div':
      return divide(u, v, zone);
    case 'sin':
    case 'cos':
      return wave(op, u, zone);
    case 'tan':
      return divide(wave('sin', u, zone), wave('cos', u, zone), zone);
    case 'exp':
      return exp(u, zone);
    case 'ln':
      return ln(u, zone);
    case 'abs':
      return abs(u, zone);
    case 'floor':
      return floor(u, zone);
    case 'sqrt':
      return power(step.operation, u, known(0.5), zone);
    case 'pow': {
      const q = right.kind === 'constant' ? F.partsOf(v).steady : constantOf(v);
      if (q) return power(step.operation, u, q, zone);
      return varyingPower(u, v, operatorOf(right.expr) === 'floor', zone);
    }
    case null:
      throw Obstacle.UNKNOWN;
  }
}

/** Where no rule applies, plain interval arithmetic on the arguments' ranges may still do. */
function byRange({ operation }: Applied, u: Form, v: Form, zone: Zone): Form {
  const ranges = [F.rangeOf(u, zone.t), F.rangeOf(v, zone.t)] as const;
  const regularity = operation.regularity?.(...ranges) ?? SMOOTH;
  if (regularity < DEFINED) throw regularity === NOWHERE ? Obstacle.UNDEFINED : Obstacle.UNKNOWN;
  return single(within(operation.interval(...ranges)));
}

/** Taylor's form of a smooth part whose value at the point is known better than its terms show. */
function anchored(
  part: Expr,
  value: Real,
  at: Real,
  direction: Direction,
  zone: Zone,
): Form | null {
  const around = taylor(part, I.add(at.bounds, I.scale(zone.t, direction)), zone.terms - 1);
  const centre = around && taylor(part, at.bounds, zone.terms - 1);
  if (!centre) return null;
  return centre.flatMap((derivative, k) => {
    const c = I.scale(k === zone.terms - 1 ? around[k] : derivative, direction ** k);
    return single(k === 0 ? value : within(c), powerOfT(known(k)));
  });
}

/** The form of f on one side of a point; 'undefined' if it is so throughout, null if unknown. */
export function expand(
  f: Expr,
  { at, values, anchors }: Valuation,
  direction: Direction,
  zone: Zone,
): Form | 'undefined' | null {
  const steps = programOf(f);
  const forms: Form[] = [];

  const formOf = (step: Step, i: number): Form => {
    if (step.kind === 'x') {
      return [...single(at), ...single(known(direction), powerOfT(ONE))];
    }
    const value = values[i];
    if (step.kind === 'constant') {
      if (value.kind === 'value') return single(value);
      throw value.kind === 'undefined' ? Obstacle.UNDEFINED : Obstacle.UNKNOWN;
    }
    if (anchors.has(i) && value.kind === 'value') {
      const form = anchored(step.expr, value, at, direction, zone);
      if (form) return form;
    }
    try {
      return byRule(step, steps[step.v], forms[step.u], forms[step.v], zone);
    } catch (obstacle) {
      if (obstacle !== Obstacle.UNKNOWN) throw obstacle;
      return byRange(step, forms[step.u], forms[step.v], zone);
    }
  };

  try {
    steps.forEach((step, i) => forms.push(formOf(step, i)));
    return forms[forms.length - 1];
  } catch (obstacle) {
    if (!(obstacle instanceof Obstacle)) throw obstacle;
    return obstacle === Obstacle.UNDEFINED ? 'undefined' : null;
  }
}
