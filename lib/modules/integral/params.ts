import { defineParams, type ParamsOf } from '@/lib/params/define';
import { choice, freeText, integer, point } from '@/lib/params/fields';

export const MAX_CELLS = 2000;

export const integralParams = defineParams(
  {
    fn: choice(['dirichlet', 'thomae', 'step', 'expr'], 'thomae'),
    expr: freeText('x^2'),
    a: point({ min: -1e9, max: 1e9, initial: '0' }),
    b: point({ min: -1e9, max: 1e9, initial: '1' }),
    n: integer({ min: 1, max: MAX_CELLS, initial: 24, logarithmic: true }),
    /** The axis that is sliced: Riemann's x or Lebesgue's y. */
    cut: choice(['x', 'y'], 'x'),
    slices: integer({ min: 2, max: 20, initial: 4 }),
    /** The chosen slice of the y-axis, counted upward. */
    slice: integer({ min: 1, max: 20, initial: 2 }),
  },
  ({ slice, slices }) => (slice > slices ? { slice: slices } : null),
);

export type IntegralParams = ParamsOf<typeof integralParams>;
