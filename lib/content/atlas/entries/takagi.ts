import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { guide, secant, type Point } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { linspace } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** Exact at a dyadic point of a short expansion, where every step is exact and the series ends. */
function takagiAt(x: number): number {
  let sum = 0;
  for (let t = x % 1, weight = 1; t > 0 && weight > 2 ** -30; t = (2 * t) % 1, weight /= 2) {
    sum += weight * Math.min(t, 1 - t);
  }
  return sum;
}

export const takagi: Counterexample = {
  id: 'takagi',
  name: '高木函数',
  aliases: [
    '牛奶冻曲线',
    '范德瓦尔登函数',
    'Takagi function',
    'Blancmange curve',
    'van der Waerden function',
  ],
  topic: 'derivative',
  point: '锯齿无穷叠加，和函数处处不可导',
  claim: zh`对每个 $\alpha\in(0,1)$ 都满足 $\alpha$ 阶赫尔德条件的函数，至少在一点可导。`,
  construction: [
    zh`记 $d(x)$ 为 $x$ 到最近整数的距离，在 $[0,1]$ 上令$$f(x)=\sum_{n=0}^\infty\frac{d(2^nx)}{2^n}.$$`,
    zh`把其中的 $2$ 换成 $10$，就是同样处处不可导的范德瓦尔登函数。`,
  ],
  proof: [
    zh`每一项都是斜率为 $\pm1$ 的锯齿。设两点相距 $h$，取 $m$ 使 $2^{-m}\le h<2^{1-m}$。前 $m$ 项的改变量合计不超过 $mh$，其余各项合计不超过 $2^{-m}\le h$。所以函数值之差不超过 $h(2-\log_2h)$，对每个 $\alpha<1$，这都不超过 $h^\alpha$ 的常数倍。`,
    zh`任取 $x_0$，逐次二等分，得到一列含有 $x_0$、长为 $2^{-m}$ 的闭区间。在第 $m$ 个区间的两端，$n\ge m$ 的项都是 $0$；$n<m$ 的项在其上是斜率为 $\pm1$ 的线段。所以割线斜率 $s_m$ 满足 $|s_{m+1}-s_m|=1$，不会收敛。`,
    zh`假如 $f'(x_0)$ 存在且有限，$s_m$ 作为左、右差商的加权平均就应趋于它，矛盾。`,
  ],
  repair: zh`要求 $\alpha=1$，即**利普希茨条件**。这样的函数有界变差，因而几乎处处可导。`,
  profile: profile(functionTheory, {
    continuous: holds(zh`各项连续且不超过 $2^{-n-1}$，级数一致收敛。`),
    'differentiable-ae': fails(
      zh`在每一点，二进区间上的割线斜率每一步都改变 $1$，所以处处不可导。`,
    ),
  }),
  view: defineView({
    controls: {
      x: { label: zh`$x_0$ 位置`, min: 0, max: 0.99, step: 0.01, initial: 0.3 },
      m: { label: zh`$m$ 二分数`, min: 1, max: 16, step: 1, initial: 1 },
    },
    lookFor: zh`逐个增大 $m$，向 $x_0$ 放大：曲线不会变直，割线的斜率每一步都恰好改变 $1$。`,
    show({ x, m }) {
      const chord = (level: number): Point[] =>
        [0, 1]
          .map((i) => (Math.floor(x * 2 ** level) + i) / 2 ** level)
          .map((t) => [t, takagiAt(t)]);
      const slope = ([p, q]: Point[]): number => (q[1] - p[1]) / (q[0] - p[0]);
      const [left, right] = chord(m);
      const width = 2 ** -m;
      const window = [Math.max(0, left[0] - width), Math.min(1, right[0] + width)] as const;
      const heights = linspace(...window, 48).map(takagiAt);
      return {
        figure: chart(
          {
            x: window,
            y: [Math.min(...heights) - width / 10, Math.max(...heights) + width / 5],
            summary: '层层隆起的曲线，以及一个二进区间上的割线',
          },
          guide('x', x, { label: zh`$x_0$` }),
          curve(takagiAt, { width: 1.5, label: zh`$f$` }),
          secant(left, right, { label: '割线' }),
        ),
        readouts: [
          { name: '上一步的斜率', quantity: exact(slope(chord(m - 1))) },
          { name: '斜率', symbol: zh`$s_m$`, quantity: exact(slope([left, right])) },
        ],
      };
    },
  }),
  related: ['absolute-value'],
};
