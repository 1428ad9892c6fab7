import { ZERO } from '@/lib/expr/arithmetic';
import { substitute } from '@/lib/expr/substitute';
import { binary, type Expr, unary } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import { enclosed, infinite, none } from '@/lib/math/quantity';
import { mapTask, type Task } from '@/lib/math/task';

import type { Findings } from './findings';
import { type Integrand, integrandOf } from './integrand';
import { comparePlaces, mirrored } from './places';
import { quadrature } from './quadrature';
import type { Volume, VolumeMethod } from './results';

const X: Expr = { kind: 'variable', name: 'x' };

const moment = (height: Expr): Expr => unary('abs', binary('mul', X, height));

/** The volume is π·Σ weight·∫integrand, and no integrand is ever negative. */
type Terms = { weight: number; integrand: Integrand }[];

/**
 * Where both sides of the axis sweep the radius r, the shell's height is the spread of 0, f(r) and
 * f(−r), which is half the sum of the three distances between them.
 */
function shells({ f, a, b }: Integrand): Terms | null {
  const oneSided = moment(f);
  const [start, end] = [comparePlaces(a, ZERO), comparePlaces(b, ZERO)];
  if (start === null || end === null) return null;
  if (start >= 0 || end <= 0) return [{ weight: 2, integrand: integrandOf(oneSided, a, b) }];

  const excess = comparePlaces(b, mirrored(a));
  if (excess === null) return null;
  const [left, right] = excess > 0 ? [a, mirrored(a)] : [mirrored(b), b];
  const reflected = substitute(f, 'x', unary('neg', X));
  const between = moment(binary('sub', f, reflected));
  const terms = [
    { weight: 1, integrand: integrandOf(oneSided, left, right) },
    { weight: 1, integrand: integrandOf(between, ZERO, right) },
  ];
  if (excess === 0) return terms;
  const outer = excess > 0 ? integrandOf(oneSided, right, b) : integrandOf(oneSided, a, left);
  return [{ weight: 2, integrand: outer }, ...terms];
}

function disks({ f, a, b }: Integrand): Terms {
  return [{ weight: 1, integrand: integrandOf(binary('mul', f, f), a, b) }];
}

/**
 * The true volume swept by the region between the graph and the x-axis: about the x-axis for disks,
 * and about the y-axis for shells.
 */
export function* volumeOf(integrand: Integrand, method: VolumeMethod): Task<Volume> {
  const { verdict, defined } = yield* integrand.findings();
  if (verdict.kind === 'undefined') return { verdict, volume: none('undefined') };
  const terms = method === 'disk' ? disks(integrand) : shells(integrand);
  if (!defined || !terms) return { verdict, volume: none('undecided') };
  yield { verdict, volume: null };

  const findings: Findings[] = [];
  for (const term of terms) findings.push(yield* term.integrand.findings());
  const finite = findings.map(({ positive }) => positive.integrable);
  if (finite.includes(false)) return { verdict, volume: infinite(1) };
  if (finite.includes(null)) return { verdict, volume: none('undecided') };

  let sum = I.ZERO;
  let result: Volume = { verdict, volume: null };
  for (const [i, term] of terms.entries()) {
    const before = sum;
    result = yield* mapTask(quadrature(term.integrand, findings[i].sites, before.lo), (area) => {
      sum = I.add(before, I.scale({ lo: Math.max(area.lo, 0), hi: area.hi }, term.weight));
      return { verdict, volume: i === terms.length - 1 ? enclosed(I.mul(I.PI, sum)) : null };
    });
  }
  return result;
}
