import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { graph } from '@/lib/atlas/views/graph';
import { lineThrough } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = 'x+2*x^2*sin(1/x)';

export const positiveSlopeWiggle: Counterexample = {
  id: 'positive-slope-wiggle',
  name: zh`$x+2x^2\sin(1/x)$`,
  aliases: ['x+2x^2 sin(1/x)', '一点的导数与单调性'],
  topic: 'derivative',
  point: '原点的导数为正，附近却不单调',
  claim: zh`可导函数若满足 $f'(0)>0$，就在 $0$ 的某个邻域内递增。`,
  construction: [zh`当 $x\ne0$ 时令 $f(x)=x+2x^2\sin(1/x)$，并令 $f(0)=0$。`],
  proof: [
    zh`原点处的差商 $1+2h\sin(1/h)$ 趋于 $1$，所以 $f'(0)=1$。在原点以外，$$f'(x)=1+4x\sin\frac1x-2\cos\frac1x.$$`,
    zh`在 $x_n=1/(2n\pi)$ 处 $f'(x_n)=-1$。递增函数的导数不会是负数，而原点的每个邻域都含有某个 $x_n$，所以 $f$ 在任何一个邻域内都不递增。`,
  ],
  repair: zh`再要求 $f'$ **在原点连续**。这时 $f'$ 在某个邻域内恒为正，由中值定理，$f$ 在其中严格递增。`,
  profile: profile(
    functionTheory,
    {
      differentiable: holds(zh`原点处的差商趋于 $1$，其余各点可用求导法则。`),
      monotone: fails(zh`导数既取 $1$ 又取 $-1$。`),
      c1: fails(zh`$f'(0)=1$，而 $f'(1/(2n\pi))=-1$。`),
      lipschitz: holds(zh`处处有 $|f'|\le7$，再用中值定理。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 2, max: 40, step: 1, initial: 2 } },
    lookFor: zh`增大 $n$，窗口跟着 $x_n=1/(2n\pi)$ 移向原点：曲线总体沿虚线上升，却每次都有一段下坡。`,
    show({ n }) {
      const x = 1 / (2 * n * Math.PI);
      const reach = (2 * x) / n;
      return {
        figure: chart(
          {
            x: [x - reach, x + reach],
            y: [x - 1.2 * reach, x + 1.2 * reach],
            summary: '绕着对角线起伏的曲线，以及一条向下倾斜的切线',
          },
          curve((t) => t, { color: 's3', dashed: true, width: 1, label: zh`$y=x$` }),
          graph(f, { label: zh`$f$` }),
          lineThrough([x, x], -1, { label: '切线' }),
        ),
        readouts: [
          { name: '位置', symbol: zh`$x_n$`, quantity: valueOf(`1/(${2 * n}*pi)`) },
          { name: '导数', symbol: zh`$f'(x_n)$`, quantity: valueOf(`1-2*cos(${2 * n}*pi)`) },
        ],
      };
    },
  }),
  related: ['wiggly-minimum', 'cubic'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: f, x0: '0', fx0: '0' } },
};
