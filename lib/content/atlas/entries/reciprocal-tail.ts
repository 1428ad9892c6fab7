import Fraction from 'fraction.js';

import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { areaUnder, curve } from '@/lib/atlas/views/curves';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const f = (x: number): number => 1 / x;
const squared = (x: number): number => 1 / (x * x);

export const reciprocalTail: Counterexample = {
  id: 'reciprocal-tail',
  name: zh`$(1,\infty)$ 上的 $1/x$`,
  aliases: ['1/x', '平方可积', 'L2', 'Square-integrable'],
  topic: 'integral',
  point: '平方可积，本身却不可积',
  claim: zh`平方可积的函数可积。`,
  construction: [zh`在 $(1,\infty)$ 上取 $f(x)=1/x$。`],
  proof: [
    zh`对 $R>1$，$\int_1^Rf^2=1-1/R$，$\int_1^Rf=\ln R$。`,
    zh`被积函数非负，让 $R\to\infty$，由单调收敛定理，$f^2$ 的积分是 $1$，$f$ 的积分是 $+\infty$。`,
  ],
  repair: zh`再要求定义域的**测度有限**。由 $|f|\le1+f^2$，平方可积的可测函数就可积。`,
  view: defineView({
    controls: {
      R: { label: zh`$R$ 右端点`, min: 2, max: 1000, step: 1, initial: 8, logarithmic: true },
    },
    lookFor: zh`增大 $R$：平方把小的值压得更小，所以一块面积停在 $1$ 以下，另一块不断增长。`,
    show: ({ R }) => ({
      figure: chart(
        { x: [1, R], y: [0, 1.05], summary: '反比例函数和它的平方，以及各自下方的面积' },
        areaUnder(f),
        areaUnder(squared, { color: 's3' }),
        curve(f, { label: zh`$1/x$` }),
        curve(squared, { color: 's3', dashed: true, label: zh`$1/x^2$` }),
      ),
      readouts: [
        { name: '积分', symbol: zh`$\int_1^Rf$`, quantity: valueOf(`ln(${R})`) },
        { name: '平方的积分', symbol: zh`$\int_1^Rf^2$`, quantity: exact(new Fraction(R - 1, R)) },
      ],
    }),
  }),
  related: ['reciprocal-root'],
};
