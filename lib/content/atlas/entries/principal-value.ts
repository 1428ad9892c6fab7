import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { areaUnder, curve } from '@/lib/atlas/views/curves';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const inverse = (x: number): number => 1 / x;

export const principalValue: Counterexample = {
  id: 'principal-value',
  name: zh`$[-1,1]$ 上的 $1/x$`,
  aliases: ['1/x', '柯西主值', '奇函数的积分', 'Cauchy principal value'],
  topic: 'integral',
  point: '正负两半看似抵消，积分却不存在',
  claim: zh`可测的奇函数在对称区间上的积分等于零。`,
  construction: [
    zh`在 $[-1,1]$ 上，当 $x\ne0$ 时令 $f(x)=1/x$，并令 $f(0)=0$。它是奇函数，且只在原点间断，所以可测。`,
  ],
  proof: [
    zh`$f$ 在 $[\delta,1]$ 上的积分是 $\ln(1/\delta)$。令 $\delta\to0$，可知正部的积分是 $+\infty$；由对称性，负部也是。所以勒贝格积分不存在，反常积分也发散。`,
    zh`抵消只是对称地挖去原点造成的假象。对 $k>0$ 挖去 $(-k\delta,\delta)$，只要 $\delta$ 足够小，余下的积分就总是 $\ln k$，它可以是任何实数。`,
  ],
  repair: zh`再要求 $f$ **可积**。这时两半的积分都有限，且互为相反数。`,
  profile: profile(
    functionTheory,
    {
      'differentiable-ae': holds(zh`除中点外处处可导。`),
      'lebesgue-integrable': fails(zh`正部与负部的积分都是无穷大。`),
      'intermediate-value': fails(zh`取到 $0$ 和 $1$，却取不到 $1/2$。`),
    },
    zh`换元后的 $f(2x-1)$，$x\in[0,1]$`,
  ),
  view: defineView({
    controls: {
      k: { label: zh`$k$ 倍数`, min: 0.25, max: 4, step: 0.25, initial: 2 },
      delta: { label: zh`$\delta$ 宽度`, min: 0.01, max: 0.2, step: 0.01, initial: 0.12 },
    },
    lookFor: zh`挖去 $(-k\delta,\delta)$。缩小 $\delta$：两块面积都在增长，它们的差却只由 $k$ 决定。画面会跟着放大，移出两侧的部分恰好抵消。`,
    show({ k, delta }) {
      const reach = Math.min(1, 10 * delta);
      const top = 1.1 / (Math.min(k, 1) * delta);
      return {
        figure: chart(
          {
            x: [-reach, reach],
            y: [-top, top],
            summary: '双曲线的两支，原点两侧挖去了宽度可以不同的两段',
          },
          areaUnder(inverse, { over: [-1, -k * delta], color: 's3', label: '负的面积' }),
          areaUnder(inverse, { over: [delta, 1], color: 's2', label: '正的面积' }),
          curve(inverse, { over: [-1, -1 / top], label: zh`$1/x$` }),
          curve(inverse, { over: [1 / top, 1] }),
        ),
        readouts: [
          { name: '正的面积', quantity: valueOf(`-ln(${delta})`) },
          { name: '余下的积分', symbol: zh`$\ln k$`, quantity: valueOf(`ln(${k})`) },
        ],
      };
    },
  }),
  related: ['reciprocal-root', 'nonintegrable-derivative'],
  module: { id: 'integral', query: { fn: 'expr', expr: '1/x', a: '-1', b: '1' } },
};
