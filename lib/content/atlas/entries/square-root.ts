import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { areaUnder, curve } from '@/lib/atlas/views/curves';
import { witnessPair } from '@/lib/atlas/views/shapes';
import { applied, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

export const squareRoot: Counterexample = {
  id: 'square-root',
  name: zh`$\sqrt x$`,
  aliases: ['sqrt(x)', '平方根函数', '根号', 'Square root'],
  topic: 'continuity',
  point: '一致连续，却不满足利普希茨条件',
  claim: zh`一致连续的函数满足利普希茨条件。`,
  construction: [zh`在 $[0,1]$ 上取 $f(x)=\sqrt x$。`],
  proof: [
    zh`因为 $|\sqrt x-\sqrt y|\le\sqrt x+\sqrt y$，所以 $|\sqrt x-\sqrt y|^2\le|x-y|$。取 $\delta=\varepsilon^2$，可知 $f$ 一致连续。`,
    zh`对任何 $L\ge1$，取 $x=1/(4L^2)$，则从 $0$ 到 $x$ 的差商是 $1/\sqrt x=2L>L$。所以没有哪个常数能作利普希茨常数。`,
  ],
  repair: zh`再要求 $f$ 在区间内部可导，且**导数有界**。由中值定理，导数绝对值的上界就是一个利普希茨常数。`,
  profile: profile(functionTheory, {
    'absolutely-continuous': holds(zh`它是勒贝格可积函数 $1/(2\sqrt t)$ 的变上限积分。`),
    lipschitz: fails(zh`从 $0$ 到 $x$ 的差商 $1/\sqrt x$ 无界。`),
    monotone: holds(zh`非负数越大，平方根越大。`),
    differentiable: fails(zh`原点处的差商趋于无穷。`),
  }),
  view: defineView({
    controls: {
      L: { label: zh`$L$ 常数`, min: 1, max: 100, step: 1, logarithmic: true, initial: 1 },
    },
    lookFor: zh`增大 $L$，窗口随之缩小：直线再陡，曲线在原点附近仍然高出它一截。`,
    show({ L }) {
      const x = 1 / (4 * L * L);
      const reach = L ** -1.6;
      return {
        figure: chart(
          {
            x: [0, reach],
            y: [0, 1.05 * Math.sqrt(reach)],
            summary: '平方根曲线在原点附近越过一条过原点的直线',
          },
          areaUnder((t) => L * t, { color: 's3', label: zh`$y\le Lx$` }),
          curve(Math.sqrt, { label: zh`$\sqrt x$` }),
          witnessPair([x, L * x], [x, Math.sqrt(x)], { label: '越界处' }),
        ),
        readouts: [
          { name: '位置', symbol: zh`$1/(4L^2)$`, quantity: valueOf(`1/(4*${L}^2)`) },
          { name: '从原点起的差商', quantity: valueOf(applied('sqrt(x)/x', `1/(4*${L}^2)`)) },
        ],
      };
    },
  }),
  related: ['steep-steps', 'sin-square'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: 'sqrt(x)', x0: '0' } },
};
