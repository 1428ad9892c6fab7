import { SHAPES, type Shape } from '@/lib/math/fractals';
import { defineParams, type ParamsOf } from '@/lib/params/define';
import { choice, integer } from '@/lib/params/fields';

export const GRIDS = [3, 2] as const;

export const MAX_LEVEL: Record<Shape, number> = { cantor: 8, koch: 6, sierpinski: 8 };

export const fractalParams = defineParams(
  {
    shape: choice(SHAPES, 'koch'),
    level: integer({ min: 0, max: 8, initial: 5 }),
    kMax: integer({ min: 2, max: 8, initial: 8 }),
    /** Boxes have side grid⁻ᵏ. Only the Sierpiński triangle offers halves. */
    grid: choice(GRIDS, 3),
    /** The row of the table whose boxes are drawn, or the last row if there are fewer. */
    k: integer({ min: 0, max: 8, initial: 3 }),
  },
  ({ shape, level, grid }) => ({
    level: Math.min(level, MAX_LEVEL[shape]),
    grid: shape === 'sierpinski' ? grid : (3 as const),
  }),
);

export type FractalParams = ParamsOf<typeof fractalParams>;
