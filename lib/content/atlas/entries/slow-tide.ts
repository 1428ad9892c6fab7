import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { termSlider } from '@/lib/atlas/views/sequence';
import { dots, guide, polyline, type Point } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { abs, point, scale, sqrt, sub, type Interval } from '@/lib/math/interval';
import { integers } from '@/lib/math/numbers';
import { enclosed } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const level = (n: number): Interval =>
  scale(abs(sub(sqrt(point(n)), point(Math.round(Math.sqrt(n))))), 2);

const at = (n: number): Point => [n, level(n).lo];

export const slowTide: Counterexample = {
  id: 'slow-tide',
  name: '越来越慢的涨落',
  aliases: ['Slow tide', '子列收敛', 'Subsequence'],
  topic: 'convergence',
  point: '有子列一致收敛，整列却不依测度收敛',
  claim: zh`若相邻两项之差一致趋于 $0$，且有子列一致收敛到 $f$，整个函数列就依测度收敛到 $f$。`,
  construction: [
    zh`记 $c_n$ 为 $\sqrt n$ 到最近整数的距离的两倍。在 $[0,1]$ 上，令 $f_n$ 恒等于 $c_n$，$f=0$。`,
  ],
  proof: [
    zh`一个数移动多少，它到最近整数的距离至多改变多少。所以 $$|c_{n+1}-c_n|\le2(\sqrt{n+1}-\sqrt n)<\frac1{\sqrt n}.$$`,
    zh`$n=k^2$ 时 $f_n$ 恒为 $0$，这个子列一致收敛到 $0$。`,
    zh`$n=k^2+k$ 时 $k+1/4<\sqrt n<k+1/2$，所以 $c_n>1/2$。于是有无穷多项使 $\{|f_n|>1/2\}$ 是整个 $[0,1]$，整列不依测度收敛到 $0$。`,
  ],
  repair: zh`要求整列是**依测度的柯西列**：靠后的任意两项都要接近，而不只是相邻两项。这样的函数列只要有子列依测度收敛到 $f$，整列也就如此。`,
  profile: profile(sequenceTheory, {
    'ae-subsequence': holds(zh`$n$ 是平方数时 $f_n$ 恒为 $0$。`),
    measure: fails(zh`$n=k^2+k$ 时，$f_n$ 处处大于 $1/2$。`),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: defineView({
    controls: { n: termSlider(42, 200) },
    lookFor: zh`横轴是序号，纵轴是 $f_n$ 的常数值。增大 $n$：步子越来越小，却仍然一次次涨过 $1/2$。`,
    show({ n }) {
      const terms = integers(1, n).map(at);
      const height = level(n);
      const step = abs(sub(level(n + 1), height));
      return {
        figure: chart(
          {
            x: [0, Math.max(50, n + 2)],
            y: [-0.05, 1.05],
            summary: '各项的常数值随序号涨落，在平方数处回到零',
          },
          guide('y', 0.5, { label: zh`$1/2$` }),
          polyline(terms, { color: 'outline', width: 1 }),
          dots(terms, { color: 's1', radius: 2, label: zh`$c_1,\dots,c_n$` }),
          dots([at(n)], { label: '当前一项' }),
        ),
        readouts: [
          { name: '常数值', symbol: zh`$c_n$`, quantity: enclosed(height) },
          { name: '与下一项之差', quantity: enclosed(step) },
        ],
      };
    },
  }),
  related: ['oscillating-sines'],
};
