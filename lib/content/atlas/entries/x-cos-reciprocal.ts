import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { series } from '@/lib/atlas/views/series';
import { dots, polyline, type Point } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import * as I from '@/lib/math/interval';
import { integers } from '@/lib/math/numbers';
import { zh } from '@/lib/text/rich';

const variation = series((k) => I.div(I.point(2 * k + 1), I.point(k * (k + 1))));

export const xCosReciprocal: Counterexample = {
  id: 'x-cos-reciprocal',
  name: zh`$x\cos(\pi/x)$`,
  aliases: ['x cos(pi/x)', '不可求长的图像'],
  topic: 'continuity',
  point: '在闭区间上连续，却非有界变差',
  claim: zh`闭区间上的连续函数是有界变差函数。`,
  construction: [zh`当 $0<x\le1$ 时令 $f(x)=x\cos(\pi/x)$，并令 $f(0)=0$。`],
  proof: [
    zh`$f$ 在 $(0,1]$ 上连续；由 $|f(x)|\le x$，它在原点也连续。`,
    zh`$f(1/k)=(-1)^k/k$，符号正负交替。以 $1,1/2,\dots,\allowbreak1/(n+1)$ 为分点，变差和至少是$$\sum_{k=1}^n\Bigl(\frac1k+\frac1{k+1}\Bigr).$$调和级数发散，所以这些和没有上界。`,
  ],
  repair: zh`把“连续”加强为**绝对连续**，例如满足利普希茨条件。`,
  profile: profile(functionTheory, {
    continuous: holds(zh`原点以外是初等函数，而 $|f(x)|\le x$。`),
    'bounded-variation': fails(zh`以各个 $1/k$ 为分点，变差和超过调和级数的部分和。`),
    'differentiable-ae': holds(zh`除原点外处处可导。`),
    differentiable: fails(zh`原点处的差商 $\cos(\pi/h)$ 没有极限。`),
  }),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 段数`, min: 1, max: 300, step: 1, logarithmic: true, initial: 4 },
    },
    lookFor: zh`增大 $n$：每一段的升降都在变小，但段数每翻一倍，累计升降就至少再添 $2/3$。`,
    show({ n }) {
      const corners = integers(1, n + 1).map((k): Point => [1 / k, (-1) ** k / k]);
      return {
        figure: chart(
          { x: [0, 1], y: [-1.05, 0.6], summary: '振荡衰减的曲线，以及依次连接各分点的折线' },
          graph('x*cos(pi/x)', { label: zh`$f$` }),
          polyline(corners, { color: 's2', width: 1.25, label: '内接折线' }),
          dots([corners[n]], { label: '末端' }),
        ),
        readouts: [
          { name: '最后一段的升降', quantity: valueOf(`1/${n}+1/${n + 1}`) },
          { name: '累计升降', quantity: variation.sum(1, n) },
        ],
      };
    },
  }),
  related: ['x-sin-reciprocal', 'harmonic-series', 'cantor-function'],
};
