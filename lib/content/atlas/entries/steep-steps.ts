import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { lineThrough, polyline, type Point } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { integers, linspace } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** The outline of step k. The steps below it add up to a third of its height. */
function outlineOf(k: number): Point[] {
  return Array.from(linspace(0, 1, 12), (t) => [
    2 ** -k + t * 8 ** -k,
    4 ** -k * (1 / 3 + t * t * (3 - 2 * t)),
  ]);
}

export const steepSteps: Counterexample = {
  id: 'steep-steps',
  name: '越来越陡的台阶',
  aliases: ['导数无界的单调函数', 'Steep steps'],
  topic: 'derivative',
  point: '单调且处处可导，导数却无界',
  claim: zh`闭区间上单调且处处可导的函数，导数有界。`,
  construction: [
    zh`在 $[0,1]$ 上令 $s(t)=3t^2-2t^3$，在其左侧令 $s=0$，右侧令 $s=1$。这是一级可导且不减的台阶。对 $x\in[0,1]$ 令$$f(x)=\sum_{n=1}^\infty4^{-n}\*s\bigl(8^n(x-2^{-n})\bigr).$$`,
    zh`第 $n$ 级台阶从 $2^{-n}$ 起步，宽 $8^{-n}$，高 $4^{-n}$，各级互不重叠。`,
  ],
  proof: [
    zh`每一项都不减，所以 $f$ 不减。在任何正数附近，至多有一项不是常数，所以 $f$ 在那里可导。`,
    zh`当 $2^{-n}<x\le2^{1-n}$ 时，只有第 $n$ 项及以后的项不为零，它们的和不超过 $4^{1-n}/3\le4x^2/3$。所以 $f'(0)=0$。`,
    zh`而在第 $n$ 级台阶的正中，导数是 $2^ns'(1/2)=3\cdot2^{n-1}$，没有上界。`,
  ],
  repair: zh`再要求**导函数连续**，闭区间上的连续函数总是有界的。`,
  profile: profile(functionTheory, {
    differentiable: holds(zh`在正数附近至多一项不是常数；在原点有 $0\le f(x)\le4x^2/3$。`),
    monotone: holds(zh`每一项都不减。`),
    lipschitz: fails(zh`第 $n$ 级台阶两端之间的差商是 $2^n$。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 台阶`, min: 1, max: 8, step: 1, initial: 1 } },
    lookFor: zh`增大 $n$，向原点放大：台阶始终被压在抛物线下面，坡度却逐级翻倍。`,
    show({ n }) {
      const steps = integers(n, n + 6)
        .reverse()
        .flatMap(outlineOf);
      const [reach, top] = [2 ** (1 - n), 4 ** (1 - n) / 3];
      const slope = 3 * 2 ** (n - 1);
      return {
        figure: chart(
          {
            x: [0, reach],
            y: [0, 1.2 * top],
            summary: '抛物线下方的一串台阶，越靠近原点越矮也越陡',
          },
          curve((x) => (4 * x * x) / 3, {
            color: 's3',
            dashed: true,
            width: 1,
            label: zh`$4x^2/3$`,
          }),
          polyline([[0, 0], ...steps, [reach, top]], { label: zh`$f$` }),
          lineThrough(outlineOf(n)[6], slope, { label: '切线' }),
        ),
        readouts: [
          { name: '台阶高度', symbol: zh`$4^{-n}$`, quantity: valueOf(`4^-${n}`) },
          { name: '正中的导数', quantity: exact(slope) },
        ],
      };
    },
  }),
  related: ['x2-sin-reciprocal-square', 'cantor-function'],
};
