import { constant } from '@/lib/expr/constant';
import { refine } from '@/lib/expr/refine';
import { ofRatio, type Ball } from '@/lib/math/ball';
import { memoise } from '@/lib/math/memoise';
import { fromDouble, numerator } from '@/lib/math/rational';
import { phasesOfBall, phasesOfRational } from '@/lib/math/weierstrass/phases';
import { derivativeAt, quotientsAt, valueAt, witnessAt } from '@/lib/math/weierstrass/probe';

/** Term n magnifies an error in x by bⁿ, so bounds in doubles serve only where nothing finer is proven. */
const ballOf = memoise(4, (text: string): Ball => {
  const { expr, bounds } = constant(text);
  const [lo, hi] = [bounds.lo, bounds.hi]
    .map(fromDouble)
    .map((end) => ofRatio(numerator(end), end.d).centre);
  const coarse = { centre: (lo + hi) >> 1n, radius: (hi - lo) >> 1n };
  const fine = refine(expr);
  return fine && fine.radius < coarse.radius ? fine : coarse;
});

const MOST_ROWS = 12;

/** Everything read at a typed point. Its sines are kept, so a step of a or N only adds them up again. */
export const readingsAt = memoise(4, (text: string, b: number) => {
  const { rational } = constant(text);
  const x = rational
    ? phasesOfRational({ p: numerator(rational), q: rational.d }, b)
    : phasesOfBall(ballOf(text), b);
  return {
    value: valueAt(x),
    derivative: derivativeAt(x),
    quotients: memoise(MOST_ROWS, (k: number) => quotientsAt(x, k)),
    witness: memoise(MOST_ROWS, (m: number) => witnessAt(x, m)),
  };
});
