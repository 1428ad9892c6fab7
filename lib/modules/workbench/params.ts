import { integers } from '@/lib/math/numbers';
import { integralParams } from '@/lib/modules/integral/params';
import { defineParams, type ParamsOf } from '@/lib/params/define';
import { choice, freeText, integer, nullable, point, stepList } from '@/lib/params/fields';

/** An interval and its cells have the same limits here as in the integral module. */
const { a, b, n } = integralParams.fields;

const MAX_STEPS = 20;

/** The steps 10⁻¹, 10⁻², … down to 10^−count. */
export function tenths(count: number): string[] {
  return integers(1, count).map((k) => `1e-${k}`);
}

/** The three tools share one set, so changing tab keeps everything that was typed. */
export const workbenchParams = defineParams(
  {
    tool: choice(['diffquot', 'darboux', 'volume'], 'diffquot'),
    expr: freeText('abs(x^2-1)'),
    a,
    b,
    n: { ...n, initial: 10 },
    m: integer({ min: 2, max: 200, initial: 50, logarithmic: true }),
    method: choice(['disk', 'shell'], 'disk'),
    x0: { ...a, initial: '1' },
    /** The value to give f at x0 if the expression has none there. */
    fx0: nullable(point({ min: -1e300, max: 1e300, initial: '0' }), null),
    hList: stepList({ min: 1e-15, max: 1e3, most: MAX_STEPS, initial: tenths(8) }),
    /** The row of the table whose secants are drawn. */
    row: integer({ min: 1, max: MAX_STEPS, initial: 1 }),
  },
  ({ row, hList }) => (row > hList.length ? { row: hList.length } : null),
);

export type WorkbenchParams = ParamsOf<typeof workbenchParams>;
export type Tool = WorkbenchParams['tool'];
