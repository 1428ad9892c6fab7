import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { series } from '@/lib/atlas/views/series';
import { guide } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import * as I from '@/lib/math/interval';
import { zh } from '@/lib/text/rich';

const term = (n: number): I.Interval => I.div(I.point(n % 2 === 1 ? 1 : -1), I.point(n));
const original = series(term);
/** Group m holds the original's terms 4m − 3, 4m − 1 and 2m. */
const rearranged = series((k) => {
  const m = Math.ceil(k / 3);
  return term([2 * m, 4 * m - 3, 4 * m - 1][k % 3]);
});

export const rearrangedSeries: Counterexample = {
  id: 'rearranged-series',
  name: '重排的交错调和级数',
  aliases: ['黎曼重排', '条件收敛', 'Riemann rearrangement'],
  topic: 'series',
  point: '同样的项换个次序，和多出一半',
  claim: zh`收敛级数的各项重新排列后，和不变。`,
  construction: [
    zh`交错调和级数 $\sum(-1)^{n-1}/n$ 的和是 $\ln2$。把它排成两个正项接一个负项：$$1+\frac13-\frac12+\frac15+\frac17-\frac14+\cdots$$`,
  ],
  proof: [
    zh`记 $H_m=1+1/2+\dots+1/m$。原级数前 $2m$ 项的和是 $S_{2m}=H_{2m}-H_m$，它是 $1/(1+x)$ 在 $[0,1]$ 上的黎曼和，趋于 $\ln2$。`,
    zh`新级数的前 $3m$ 项含有前 $2m$ 个正项与前 $m$ 个负项，其和为$$H_{4m}-\frac12H_{2m}-\frac12H_m=S_{4m}+\frac12S_{2m}\to\frac32\ln2.$$通项趋于 $0$，所以两个级数其余的部分和也各有同样的极限。`,
  ],
  repair: zh`再要求级数**绝对收敛**，任何重排就都不改变它的和。`,
  view: defineView({
    controls: {
      n: { label: zh`$n$ 项数`, min: 3, max: 600, step: 1, initial: 36, logarithmic: true },
    },
    lookFor: zh`增大 $n$：两串部分和各自靠向一条虚线。新的次序里，负项总是来得更晚。`,
    show: ({ n }) => ({
      figure: chart(
        {
          x: [0, n],
          y: [0.4, 1.4],
          xTicks: 'integers',
          summary: '同一批项按两种次序相加，部分和趋于两个不同的高度',
        },
        guide('y', Math.LN2, { label: zh`$\ln2$ 与 $(3/2)\ln2$` }),
        guide('y', 1.5 * Math.LN2),
        original.upTo(n, { label: '原来的次序' }),
        rearranged.upTo(n, { color: 's2', label: '重排后' }),
      ),
      readouts: [
        { name: '原来的部分和', quantity: original.sum(1, n) },
        { name: '重排后的部分和', quantity: rearranged.sum(1, n) },
      ],
    }),
  }),
  related: ['harmonic-series', 'equivalent-terms'],
};
