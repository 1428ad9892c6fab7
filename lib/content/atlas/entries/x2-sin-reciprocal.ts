import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { graph } from '@/lib/atlas/views/graph';
import { lineThrough, witnessPair } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const f = 'x^2*sin(1/x)';

export const x2SinReciprocal: Counterexample = {
  id: 'x2-sin-reciprocal',
  name: zh`$x^2\sin(1/x)$`,
  aliases: ['x^2 sin(1/x)', '导函数不连续'],
  topic: 'derivative',
  point: '处处可导，导函数却不连续',
  claim: zh`处处可导的函数，导函数一定连续。`,
  construction: [zh`当 $x\ne0$ 时令 $f(x)=x^2\sin(1/x)$，并令 $f(0)=0$。`],
  proof: [
    zh`原点处的差商 $h\sin(1/h)$ 趋于 $0$，所以 $f'(0)=0$。在原点以外，$$f'(x)=2x\sin\frac1x-\cos\frac1x.$$`,
    zh`取 $x_n=1/(n\pi)$，则 $x_n\to0$，而 $f'(x_n)=(-1)^{n+1}$。所以 $f'$ 在原点没有极限，更谈不上连续。`,
  ],
  repair: zh`再要求 $f'$ 在每一点都**有极限**。由拉格朗日中值定理，这个极限只能是该点的导数。`,
  profile: profile(
    functionTheory,
    {
      differentiable: holds(zh`原点处的差商趋于 $0$，其余各点可用求导法则。`),
      c1: fails(zh`$f'$ 在 $1/(n\pi)$ 处交替取 $\pm1$，在原点没有极限。`),
      lipschitz: holds(zh`处处有 $|f'|\le3$，再用中值定理。`),
      monotone: fails(zh`导数既取 $1$ 又取 $-1$。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: {
      of: { label: '图像', options: { f: zh`函数 $f$`, derivative: zh`导函数 $f'$` } },
      n: { label: zh`$n$ 序号`, min: 3, max: 40, step: 1, initial: 5 },
    },
    lookFor: zh`切点取 $x_n=1/(n\pi)$。增大 $n$：曲线被两条抛物线压向原点，切线的斜率却仍在 $\pm1$ 之间跳。再切换到导函数看看。`,
    show({ of, n }) {
      const x = 1 / (n * Math.PI);
      const slope = (-1) ** (n + 1);
      return {
        figure:
          of === 'f'
            ? chart(
                {
                  x: [0, 0.12],
                  y: [-0.015, 0.015],
                  summary: '夹在两条抛物线之间的振荡曲线和一条切线',
                },
                curve((t) => t * t, { color: 's3', dashed: true, width: 1, label: zh`$\pm x^2$` }),
                curve((t) => -t * t, { color: 's3', dashed: true, width: 1 }),
                graph(f, { label: zh`$f$` }),
                lineThrough([x, 0], slope, { label: '切线' }),
              )
            : chart(
                { x: [0, 0.12], y: [-1.2, 1.2], summary: '导函数在原点附近不停地振荡，振幅不减' },
                graph('2*x*sin(1/x)-cos(1/x)', { label: zh`$f'$` }),
                witnessPair([0, 0], [x, slope], { label: zh`$f'(0)$ 与 $f'(x_n)$` }),
              ),
        readouts: [
          { name: '位置', symbol: zh`$x_n$`, quantity: valueOf(`1/(${n}*pi)`) },
          { name: '导数', symbol: zh`$f'(x_n)$`, quantity: exact(slope) },
        ],
      };
    },
  }),
  related: ['x-sin-reciprocal', 'positive-slope-wiggle', 'volterra'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: f, x0: '0', fx0: '0' } },
};
