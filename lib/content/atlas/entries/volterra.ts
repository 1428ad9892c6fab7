import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart, mark } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { halfFatCantor } from '@/lib/atlas/views/sets';
import { polyline, region, type Point } from '@/lib/atlas/views/shapes';
import { applied } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { pieceEnds, stageLength } from '@/lib/math/cantor';
import { cornersOver } from '@/lib/math/ends';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** The derivative on the first gap, (3/8, 5/8). */
const firstGap = `(4-8*x)*${applied('2*x*sin(1/x)-cos(1/x)', '4*(x-3/8)*(5/8-x)')}`;

export const volterra: Counterexample = {
  id: 'volterra',
  name: '沃尔泰拉函数的导数',
  aliases: ['伏尔泰拉函数', '沃尔泰拉函数', "Volterra's function"],
  topic: 'integral',
  point: '有界且有原函数，却黎曼不可积',
  claim: zh`闭区间上有界的导函数黎曼可积。`,
  construction: [
    zh`取 $[0,1]$ 中测度为 $1/2$ 的胖康托尔集 $S$，它是不含任何区间的闭集。在 $S$ 上令 $V=0$。在每个被挖去的区间 $(a,b)$ 上令 $V=w^2\sin(1/w)$，其中$$w=\frac{(x-a)(b-x)}{b-a}.$$`,
    zh`这是沃尔泰拉的构造的一种写法。要考察的是 $f=V'$。`,
  ],
  proof: [
    zh`$w$ 不超过 $x$ 到 $a$、$b$ 的距离。所以对 $c\in S$ 和任何 $x$，都有 $|V(x)|\le(x-c)^2$，从而 $V'(c)=0$。在 $(a,b)$ 内 $|w'|\le1$，而$$V'=w'\Bigl(2w\sin\frac1w\allowbreak-\cos\frac1w\Bigr).$$因此 $V$ 处处可导，且 $|V'|\le3$。`,
    zh`$x$ 趋于 $a$ 或 $b$ 时 $|w'|\to1$，而在 $1/w$ 是 $\pi$ 的整数倍的点，$|V'|=|w'|$。$S$ 不含区间，所以 $c\in S$ 的每个邻域都含有某个被挖去区间的一端，也就含有 $|V'|>1/2$ 的点。`,
    zh`于是 $V'$ 在 $S$ 的每一点都间断。$S$ 不是零测集，由勒贝格判据，$V'$ 黎曼不可积。`,
  ],
  repair: zh`再要求导函数**几乎处处连续**。或者改用勒贝格积分：有界的导函数总是勒贝格可积，且牛顿-莱布尼茨公式成立。`,
  profile: profile(
    functionTheory,
    {
      'has-primitive': holds(zh`它就是 $V$ 的导函数。`),
      bounded: holds(zh`处处有 $|V'|\le3$。`),
      'continuous-ae': fails(zh`在测度为 $1/2$ 的集合 $S$ 上处处间断。`),
    },
    zh`导函数 $V'$`,
  ),
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 1, max: 7, step: 1, initial: 2 } },
    lookFor: zh`增大 $n$：振幅接近 $1$ 的振荡逼近 $S$ 的每一点，留下的总长却始终大于 $1/2$。`,
    schematic: '只有正中的区间画出了曲线；其余区间里振荡太密，只画大致的轮廓。',
    show({ n }) {
      const ends = pieceEnds(halfFatCantor, n);
      const outlines = integers(1, 2 ** n - 1)
        .filter((i) => i !== 2 ** (n - 1))
        .flatMap((i): Point[] => {
          const [a, b] = [ends[2 * i - 1], ends[2 * i]];
          return [
            [a, -1],
            [a, 1],
            [b, -1],
            [b, 1],
            [a, -1],
            [NaN, NaN],
          ];
        });
      const corners = cornersOver(ends, -0.05, 0.05);
      return {
        figure: chart(
          {
            x: [0, 1],
            y: [-1.15, 1.15],
            zoom: { minWidth: 0.02 },
            summary: '胖康托尔集的每个空隙里，导函数都在两端剧烈振荡',
          },
          region(outlines),
          polyline(outlines, { width: 0.5 }),
          graph(firstGap, { over: [3 / 8, 5 / 8], width: 1, label: zh`$V'$` }),
          mark([{ kind: 'rects', corners, color: 's2', opacity: 1 }], {
            mark: 'block',
            color: 's2',
            label: '留下的区间',
          }),
        ),
        readouts: [
          { name: '每段的长度', quantity: exact(halfFatCantor.piece(n)) },
          { name: '留下的总长', quantity: exact(stageLength(halfFatCantor, n)) },
        ],
      };
    },
  }),
  related: ['thomae'],
  module: { id: 'measure', query: { fat: 'true', r: '0.5' } },
};
