import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { series } from '@/lib/atlas/views/series';
import { applied, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import * as I from '@/lib/math/interval';
import { zh } from '@/lib/text/rich';

const term = (n: number): I.Interval => I.div(I.point((-1) ** n), I.sqrt(I.point(n)));
const settling = series(term);
const drifting = series((n) => I.add(term(n), I.div(I.ONE, I.point(n))));

export const equivalentTerms: Counterexample = {
  id: 'equivalent-terms',
  name: zh`$\sum((-1)^n/\sqrt n\allowbreak{}+1/n)$`,
  aliases: ['(-1)^n/sqrt(n)+1/n', '等价无穷小', '比较判别法'],
  topic: 'series',
  point: '通项等价，一个收敛，一个发散',
  claim: zh`通项之比趋于 $1$ 的两个级数，同时收敛或同时发散。`,
  construction: [zh`取 $a_n=(-1)^n/\sqrt n$，$b_n=a_n+1/n$。`],
  proof: [
    zh`$b_n/a_n=1+(-1)^n/\sqrt n\to1$。因为 $1/\sqrt n$ 递减趋于 $0$，由莱布尼茨判别法，$\sum a_n$ 收敛。`,
    zh`若 $\sum b_n$ 也收敛，两者之差 $\sum1/n$ 就收敛，而调和级数发散。所以 $\sum b_n$ 发散。`,
  ],
  repair: zh`再要求通项从某项起**不变号**。比较判别法的极限形式只适用于这样的级数。`,
  view: defineView({
    controls: {
      n: { label: zh`$n$ 项数`, min: 2, max: 1000, step: 1, initial: 40, logarithmic: true },
    },
    lookFor: zh`增大 $n$：通项之比靠近 $1$，两串部分和却越离越远。大的部分正负相消，小的部分积少成多。`,
    show: ({ n }) => ({
      figure: chart(
        {
          x: [0, n],
          y: [-1.2, drifting.height(n) + 0.8],
          xTicks: 'integers',
          summary: '一串部分和振荡着稳定下来，另一串振荡着不断升高',
        },
        settling.upTo(n, { label: zh`$\sum a_n$` }),
        drifting.upTo(n, { color: 's2', label: zh`$\sum b_n$` }),
      ),
      readouts: [
        { name: '收敛的部分和', quantity: settling.sum(1, n) },
        { name: '发散的部分和', quantity: drifting.sum(1, n) },
        {
          name: '通项之比',
          symbol: zh`$b_n/a_n$`,
          quantity: valueOf(applied('1+(-1)^x/sqrt(x)', n)),
        },
      ],
    }),
  }),
  related: ['harmonic-series'],
};
