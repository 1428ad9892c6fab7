import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { graph } from '@/lib/atlas/views/graph';
import { dots } from '@/lib/atlas/views/shapes';
import { applied, pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = '1.5*sqrt(x)*sin(1/x)-cos(1/x)/sqrt(x)';

export const unboundedDerivative: Counterexample = {
  id: 'unbounded-derivative',
  name: zh`$x^{3/2}\sin(1/x)$ 的导数`,
  aliases: ['Derivative of x^(3/2) sin(1/x)', '无界的导函数', 'Unbounded derivative'],
  topic: 'integral',
  point: '有原函数且勒贝格可积，却无界',
  claim: zh`闭区间上有原函数的函数黎曼可积。`,
  construction: [
    zh`令 $F(x)=x^{3/2}\sin(1/x)$，$F(0)=0$。原点处的差商不超过 $\sqrt h$，也不小于 $-\sqrt h$，所以 $F'(0)=0$。取 $f=F'$，在 $(0,1]$ 上$$f(x)=\frac32\sqrt x\sin\frac1x-\frac1{\sqrt x}\cos\frac1x.$$`,
  ],
  proof: [
    zh`$F$ 就是 $f$ 在 $[0,1]$ 上的原函数。取 $x_n=1/((2n+1)\pi)$，则 $f(x_n)=1/\sqrt{x_n}\to\infty$。`,
    zh`所以对任何分割，$f$ 在第一个小区间上都没有上界，黎曼和可以任意大。$f$ 黎曼不可积。`,
  ],
  repair: zh`再要求 $f$ **有界且几乎处处连续**。只加上有界还不够，沃尔泰拉函数的导数就是反例。`,
  profile: profile(functionTheory, {
    'has-primitive': holds(zh`它就是 $F$ 的导函数。`),
    bounded: fails(zh`在 $x_n$ 处的值为 $\sqrt{(2n+1)\pi}$。`),
    'lebesgue-integrable': holds(zh`它在 $(0,1]$ 上连续，且绝对值不超过可积函数 $3/2+1/\sqrt x$。`),
    'differentiable-ae': holds(zh`在 $(0,1]$ 上可用求导法则。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 1, max: 60, step: 1, initial: 2 } },
    lookFor: zh`红点位于 $x_n=1/((2n+1)\pi)$。增大 $n$，留意纵轴的刻度：它沿着虚线无限升高。`,
    show({ n }) {
      const x = `1/(${2 * n + 1}*pi)`;
      const peak = pointOn(f, x);
      return {
        figure: chart(
          {
            x: [0, 3 * peak[0]],
            y: [-2.5 * peak[1], 2.5 * peak[1]],
            summary: '越靠近原点振幅越大的曲线，标出其中一个高点',
          },
          graph(f, { label: zh`$f$` }),
          curve((t) => t ** -0.5, {
            over: [peak[0] / 10, 1],
            color: 's3',
            dashed: true,
            width: 1,
            label: zh`$1/\sqrt x$`,
          }),
          dots([peak], { label: zh`$f(x_n)$` }),
        ),
        readouts: [
          { name: '位置', symbol: zh`$x_n$`, quantity: valueOf(x) },
          { name: '函数值', symbol: zh`$f(x_n)$`, quantity: valueOf(applied(f, x)) },
        ],
      };
    },
  }),
  related: ['volterra'],
};
