import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { denseCurve } from '@/lib/atlas/views/dense';
import { witnessPair } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const dirichlet: Counterexample = {
  id: 'dirichlet',
  name: '狄利克雷函数',
  aliases: ['狄里克雷函数', '狄利克莱函数', '有理数集的特征函数', 'Dirichlet function'],
  topic: 'continuity',
  point: '处处不连续，黎曼不可积而勒贝格可积',
  claim: zh`定义在区间上的函数，至少在一点连续。`,
  construction: [zh`在 $[0,1]$ 上，当 $x$ 是有理数时令 $D(x)=1$，是无理数时令 $D(x)=0$。`],
  proof: [
    zh`有理数与无理数都稠密。所以对任何一点 $x_0$ 和任何 $\delta>0$，距 $x_0$ 不到 $\delta$ 的点里，既有取值 $1$ 的，也有取值 $0$ 的。`,
    zh`其中总有一个与 $D(x_0)$ 相差 $1$，连续的定义对 $\varepsilon=1$ 就不成立。因此 $D$ 在每一点都不连续。`,
  ],
  repair: zh`要求 $f$ 是**连续函数列的逐点极限**，由贝尔定理，它的连续点稠密。或者要求 $f$ 单调，它的间断点就至多可数。`,
  profile: profile(functionTheory, {
    measurable: holds(zh`有理数集是零测集，所以 $D$ 几乎处处等于 $0$。`),
    'continuous-ae': fails(zh`每个区间里都既有有理数又有无理数，所以每一点都是间断点。`),
    bounded: holds(zh`只取 $0$ 和 $1$。`),
    'intermediate-value': fails(zh`取到 $0$ 和 $1$，却取不到 $1/2$。`),
  }),
  view: defineView({
    controls: {
      x: { label: zh`$x_0$ 位置`, min: 0.2, max: 0.8, step: 0.01, initial: 0.5 },
      n: { label: zh`$n$ 序号`, min: 8, max: 1000, step: 1, logarithmic: true, initial: 10 },
    },
    lookFor: zh`$x_0$ 是有理数，$x_0+\sqrt2/n$ 是无理数。增大 $n$：两点要多近有多近，函数值却总相差 $1$。`,
    schematic: '两条点线各代表一个稠密的点集，真实的图像画不出来。',
    show: ({ x, n }) => ({
      figure: chart(
        {
          x: [0, 1],
          y: [-0.15, 1.15],
          summary: '高度为 1 和 0 的两条点线，以及分处其上的两个邻近的点',
        },
        denseCurve(() => 1, { label: '有理点' }),
        denseCurve(() => 0, { color: 's3', label: '无理点' }),
        witnessPair([x, 1], [x + Math.SQRT2 / n, 0], { label: zh`$x_0$ 与 $x_0+\sqrt2/n$` }),
      ),
      readouts: [
        { name: '间距', symbol: zh`$\sqrt2/n$`, quantity: valueOf(`sqrt(2)/${n}`) },
        { name: '函数值之差', quantity: exact(1) },
      ],
    }),
  }),
  related: ['signed-dirichlet'],
  module: { id: 'integral', query: { fn: 'dirichlet' } },
};
