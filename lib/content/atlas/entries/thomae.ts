import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { thomaeDots } from '@/lib/atlas/views/dense';
import { boxes, guide } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { fractionsUpTo } from '@/lib/math/farey';
import { exact } from '@/lib/math/quantity';
import { num, zh } from '@/lib/text/rich';

const TICKS = [
  { at: 0, label: num(0) },
  { at: 1 / 4, label: num('1/4') },
  { at: 1 / 2, label: num('1/2') },
  { at: Math.SQRT1_2, label: zh`$\sqrt2/2$` },
  { at: 1, label: num(1) },
];

export const thomae: Counterexample = {
  id: 'thomae',
  name: '托马函数（黎曼函数）',
  aliases: ['爆米花函数', '托梅函数', "Thomae's function", 'Riemann function', 'Popcorn function'],
  topic: 'continuity',
  point: '间断点与连续点都稠密，仍然黎曼可积',
  claim: zh`函数的间断点若处处稠密，连续点就不会也稠密，它也不会黎曼可积。`,
  construction: [
    zh`在 $[0,1]$ 上，对既约分数 $p/q$（$q\ge1$）令 $T(p/q)=1/q$，对无理数令 $T(x)=0$。`,
    zh`这里 $T(0)=T(1)=1$。有的教材在两个端点取 $0$，这不影响开区间内的结论和积分。`,
  ],
  proof: [
    zh`对任意正整数 $N$，满足 $T\ge1/N$ 的点是分母不超过 $N$ 的分数，只有有限个，设为 $K$ 个。`,
    zh`无理数 $x_0$ 到这有限个点的最短距离 $\delta$ 是正数。当 $|x-x_0|<\delta$ 时 $0\le T(x)<1/N$，所以 $T$ 在 $x_0$ 连续。有理点处 $T>0$，而它附近总有取值 $0$ 的无理点，所以 $T$ 在有理点间断。两类点都稠密。`,
    zh`把 $[0,1]$ 作 $n$ 等分，含有那 $K$ 个点的小区间至多 $2K$ 个，所以达布上和不超过 $1/N+2K/n$。先取大 $N$，再取大 $n$，它就可以任意小；下和恒为 $0$。因此 $T$ 黎曼可积，积分为 $0$。`,
  ],
  repair: zh`要求**振幅不小于某个固定正数**的点稠密。这样的点组成闭集，稠密就意味着处处间断，函数也就不可积了。`,
  profile: profile(functionTheory, {
    'riemann-integrable': holds(zh`高过任一正数的点只有有限个，所以达布上和可以任意小。`),
    'differentiable-ae': fails(
      zh`它在有理点间断。在无理点，沿无理数的差商是 $0$；而最近的 $j/n$ 距它不到 $1/n$，函数值却至少是 $1/n$，差商的绝对值大于 $1$。所以处处不可导。`,
    ),
    'intermediate-value': fails(zh`取到 $0$ 和 $1$，却取不到 $2/3$。`),
  }),
  view: defineView({
    controls: { N: { label: zh`$N$ 分母`, min: 1, max: 40, step: 1, initial: 5 } },
    lookFor: zh`增大 $N$，虚线随之降低：够到它的点总是有限个，无理点 $\sqrt2/2$ 两旁总能留出一条空带。`,
    show({ N }) {
      const tall = fractionsUpTo(N);
      const distance = ([p, q]: readonly number[]): number => Math.abs(p / q - Math.SQRT1_2);
      const nearest = tall.reduce((best, next) => (distance(next) < distance(best) ? next : best));
      const delta = distance(nearest);
      return {
        figure: chart(
          {
            x: [0, 1],
            y: [0, 1.05],
            xTicks: TICKS,
            summary: '托马函数的点，高处的点有限，无理点附近有一条不含它们的竖带',
          },
          boxes([Math.SQRT1_2 - delta, 0, Math.SQRT1_2 + delta, 1.05], {
            color: 's3',
            label: zh`$\delta$ 邻域`,
          }),
          thomaeDots(60, { color: 's1', radius: 1.25, label: zh`$T$（$q\le60$）` }),
          guide('y', 1 / N, { color: 's2', label: zh`$1/N$` }),
          thomaeDots(N, { radius: N > 15 ? 1.75 : 3, label: zh`$T\ge1/N$` }),
        ),
        readouts: [
          { name: '够到虚线的点数', quantity: exact(tall.length) },
          {
            name: '最短距离',
            symbol: zh`$\delta$`,
            quantity: valueOf(`abs(${nearest.join('/')}-sqrt(2)/2)`),
          },
        ],
      };
    },
  }),
  related: ['dirichlet', 'sign-of-thomae'],
  module: { id: 'integral', query: { fn: 'thomae' } },
};
