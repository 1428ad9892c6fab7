import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { graph } from '@/lib/atlas/views/graph';
import { lineThrough } from '@/lib/atlas/views/shapes';
import { applied, pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = 'x^4*(2+sin(1/x))';
const derivative = '4*x^3*(2+sin(1/x))-x^2*cos(1/x)';

export const wigglyMinimum: Counterexample = {
  id: 'wiggly-minimum',
  name: zh`$x^4(2+\allowbreak\sin(1/x))$`,
  aliases: ['x^4(2+sin(1/x))', '极值的第一充分条件'],
  topic: 'derivative',
  point: '原点是严格极小点，两侧却都不单调',
  claim: zh`可导函数在严格极小点的左侧附近递减，右侧附近递增。`,
  construction: [zh`当 $x\ne0$ 时令 $f(x)=x^4(2+\sin(1/x))$，并令 $f(0)=0$。`],
  proof: [
    zh`由 $x^4\le f(x)\le3x^4$ 可知，原点是严格极小点，且 $f'(0)=0$。在原点以外，$$f'(x)=4x^3\Bigl(2+\sin\frac1x\Bigr)-x^2\cos\frac1x.$$`,
    zh`在 $x_n=1/(n\pi)$ 处，导数为 $x_n^2(8x_n-(-1)^n)$。当 $n\ge3$ 时 $8x_n<1$，所以它随 $n$ 的奇偶变号，$f$ 在任何 $(0,\delta)$ 上都不单调。在 $-x_n$ 处同理。`,
  ],
  repair: zh`再要求 **$f''(0)>0$**。这时 $f'(x)/x$ 趋于一个正数，导数在左侧附近为负，在右侧附近为正。`,
  profile: profile(
    functionTheory,
    {
      c1: holds(zh`$|f'(x)|\le12x^3+x^2$，所以 $f'$ 在原点也连续。`),
      monotone: fails(zh`导数在 $1/(n\pi)$（$n\ge3$）处正负交替。`),
      smooth: fails(zh`$x\to0$ 时 $f''(x)+\sin(1/x)\to0$，所以 $f''$ 在原点不连续。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 3, max: 30, step: 1, initial: 6 } },
    lookFor: zh`切点取 $x_n=1/(n\pi)$。逐个增大 $n$：曲线始终不低于 $x^4$，切线却一次向上，一次向下。`,
    show({ n }) {
      const x = `1/(${n}*pi)`;
      const r = 1 / ((n - 2) * Math.PI);
      return {
        figure: chart(
          { x: [0, r], y: [0, 3 * r ** 4], summary: '在四次曲线上方起伏的曲线和一条切线' },
          curve((t) => t ** 4, { color: 's3', dashed: true, width: 1, label: zh`$x^4$` }),
          graph(f, { label: zh`$f$` }),
          lineThrough(pointOn(f, x), pointOn(derivative, x)[1], { label: '切线' }),
        ),
        readouts: [
          { name: '函数值', symbol: zh`$f(x_n)$`, quantity: valueOf(applied(f, x)) },
          { name: '导数', symbol: zh`$f'(x_n)$`, quantity: valueOf(applied(derivative, x)) },
        ],
      };
    },
  }),
  related: ['x2-sin-reciprocal'],
};
