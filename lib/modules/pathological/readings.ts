import { constant } from '@/lib/expr/constant';
import { refine } from '@/lib/expr/refine';
import { BALL_BITS, BALL_UNIT } from '@/lib/math/ball';
import { width } from '@/lib/math/interval';
import { memoise } from '@/lib/math/memoise';
import { bitLength, fromDouble, numerator } from '@/lib/math/rational';
import {
  derivativeAt,
  quotientsAt,
  valueAt,
  witnessAt,
  type Point,
} from '@/lib/math/weierstrass/probe';

/** Term n magnifies an error in x by bⁿ, so a double would leave the later terms unknown. */
const pointOf = memoise(4, (text: string): Point => {
  const { rational, expr, bounds } = constant(text);
  if (rational) return { p: numerator(rational), q: rational.d, blur: -Infinity };
  const ball = refine(expr);
  const blur = Math.ceil(Math.log2(width(bounds))) + 1;
  if (ball && bitLength(2n * ball.radius) - BALL_BITS < blur) {
    // Its left end is on the proper side of a tie in ⌈bᵐx − 1/2⌉.
    return {
      p: ball.centre - ball.radius,
      q: BALL_UNIT,
      blur: bitLength(2n * ball.radius) - BALL_BITS,
    };
  }
  const left = fromDouble(bounds.lo);
  return { p: numerator(left), q: left.d, blur };
});

const MOST_ROWS = 12;

/** Everything read at a typed point. Its sines are kept, so a step of a or N only adds them up again. */
export const readingsAt = memoise(4, (text: string, b: number) => {
  const x = pointOf(text);
  return {
    value: valueAt(x, b),
    derivative: derivativeAt(x, b),
    quotients: memoise(MOST_ROWS, (k: number) => quotientsAt(x, b, k)),
    witness: memoise(MOST_ROWS, (m: number) => witnessAt(x, b, m)),
  };
});
