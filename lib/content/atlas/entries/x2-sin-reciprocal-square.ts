import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { series } from '@/lib/atlas/views/series';
import { dots, polyline, type Point } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import * as I from '@/lib/math/interval';
import { integers } from '@/lib/math/numbers';
import { zh } from '@/lib/text/rich';

const f = 'x^2*sin(1/x^2)';

const crest = (k: number): I.Interval => I.div(I.point(2), I.scale(I.PI, 2 * k + 1));
const variation = series((k) => I.add(crest(k - 1), crest(k)));

export const x2SinReciprocalSquare: Counterexample = {
  id: 'x2-sin-reciprocal-square',
  name: zh`$x^2\sin(1/x^2)$`,
  aliases: ['x^2 sin(1/x^2)', '导数无界'],
  topic: 'derivative',
  point: '处处可导，全变差却是无穷大',
  claim: zh`闭区间上处处可导的函数是有界变差函数。`,
  construction: [zh`当 $0<x\le1$ 时令 $f(x)=x^2\sin(1/x^2)$，并令 $f(0)=0$。`],
  proof: [
    zh`原点处的差商 $h\sin(1/h^2)$ 趋于 $0$，其余各点可用求导法则，所以 $f$ 处处可导。`,
    zh`对 $k\ge0$ 取正数 $x_k$，使 $x_k^2=2/((2k+1)\pi)$，则 $f(x_k)=(-1)^kx_k^2$。以 $x_n<\dots<x_0$ 为分点，变差和至少是$$\sum_{k=1}^n(x_{k-1}^2+x_k^2)\ge\frac4\pi\sum_{k=1}^n\frac1{2k+1},$$它随 $n$ 趋于无穷。`,
  ],
  repair: zh`再要求**导数有界**，或者只要求导数勒贝格可积。这时 $f$ 甚至绝对连续。`,
  profile: profile(functionTheory, {
    differentiable: holds(zh`原点处的差商趋于 $0$，其余各点可用求导法则。`),
    'bounded-variation': fails(
      zh`它依次取到正负交替、大小为 $2/((2k+1)\pi)$ 的值，这些大小之和发散。`,
    ),
  }),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 段数`, min: 1, max: 300, step: 1, logarithmic: true, initial: 4 },
    },
    lookFor: zh`增大 $n$：折线添上的起伏越来越小，累计的升降却没有上界。`,
    show({ n }) {
      const corners = integers(0, n).map((k): Point => [
        Math.sqrt(crest(k).lo),
        (-1) ** k * crest(k).lo,
      ]);
      return {
        figure: chart(
          {
            x: [0, 0.82],
            y: [-0.26, 0.7],
            summary: '向原点加速振荡的曲线，以及依次连接各分点的折线',
          },
          graph(f, { label: zh`$f$` }),
          polyline(corners, { color: 's2', width: 1.25, label: '内接折线' }),
          dots([corners[n]], { label: '末端' }),
        ),
        readouts: [
          { name: '最后一段的升降', quantity: variation.sum(n, n) },
          { name: '累计升降', quantity: variation.sum(1, n) },
        ],
      };
    },
  }),
  related: ['nonintegrable-derivative', 'x2-sin-reciprocal', 'x-cos-reciprocal'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: f, x0: '0', fx0: '0' } },
};
