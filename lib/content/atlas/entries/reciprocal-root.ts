import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { areaUnder, curve } from '@/lib/atlas/views/curves';
import { guide } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

export const reciprocalRoot: Counterexample = {
  id: 'reciprocal-root',
  name: zh`$1/\sqrt x$`,
  aliases: ['1/sqrt(x)', '瑕积分', '平方可积'],
  topic: 'integral',
  point: '勒贝格可积，平方却不可积',
  claim: zh`$[0,1]$ 上勒贝格可积的函数，平方也可积，即 $L^1\subset L^2$。`,
  construction: [zh`当 $0<x\le1$ 时令 $f(x)=1/\sqrt x$，并令 $f(0)=0$。`],
  proof: [
    zh`对 $0<\delta<1$，$f$ 在 $[\delta,1]$ 上连续，直接算得 $f$ 的积分为 $2-2\sqrt\delta$，而 $f^2$ 的积分为 $\ln(1/\delta)$。`,
    zh`两个被积函数都非负。令 $\delta\to0$，由单调收敛定理，$f$ 在 $[0,1]$ 上的积分是 $2$，$f^2$ 的积分是 $+\infty$。`,
  ],
  repair: zh`再要求 $f$ **有界**：$|f|\le M$ 时 $f^2\le M|f|$。在有限测度的集合上，成立的是相反的包含关系 $L^2\subset L^1$。`,
  profile: profile(functionTheory, {
    'lebesgue-integrable': holds(zh`由单调收敛定理，积分为 $2$。`),
    bounded: fails(zh`$f(1/n^2)=n$。`),
    'differentiable-ae': holds(zh`除原点外处处可导。`),
    'intermediate-value': fails(zh`$f(0)=0$，其余的值都不小于 $1$。`),
  }),
  view: defineView({
    controls: {
      delta: {
        label: zh`$\delta$ 下限`,
        min: 0.0001,
        max: 0.5,
        step: 0.0001,
        logarithmic: true,
        initial: 0.15,
      },
    },
    lookFor: zh`把 $\delta$ 移向 $0$：$f$ 下方的面积不会超过 $2$，$f^2$ 下方的面积却一直增长。`,
    show: ({ delta }) => ({
      figure: chart(
        {
          x: [0, 1],
          y: [0, 3.2 / delta ** 0.4],
          summary: '两条在原点趋于无穷的曲线，以及各自下方的面积',
        },
        areaUnder((x) => 1 / x, { over: [delta, 1], color: 's2' }),
        areaUnder((x) => x ** -0.5, { over: [delta, 1] }),
        curve((x) => x ** -0.5, { over: [1e-6, 1], label: zh`$f$` }),
        curve((x) => 1 / x, { over: [1e-6, 1], color: 's2', label: zh`$f^2$` }),
        guide('x', delta, { label: zh`$\delta$` }),
      ),
      readouts: [
        { name: '积分', symbol: zh`$2-2\sqrt\delta$`, quantity: valueOf(`2-2*sqrt(${delta})`) },
        { name: '平方的积分', quantity: valueOf(`-ln(${delta})`) },
      ],
    }),
  }),
  related: ['square-root', 'unbounded-derivative'],
  module: { id: 'integral', query: { fn: 'expr', expr: '1/sqrt(x)' } },
};
