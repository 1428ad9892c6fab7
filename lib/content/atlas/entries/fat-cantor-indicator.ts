import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart, mark } from '@/lib/atlas/views/chart';
import { halfFatCantor } from '@/lib/atlas/views/sets';
import { boxes, caption, dots } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { pieceLengths, piecesAlong, stagePieces } from '@/lib/math/cantor';
import { cornersOver } from '@/lib/math/ends';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** Left and right in turn, so that the point c is the end of no gap. */
const PATH = '01'.repeat(10);
/** In points, so that the graph stays clear of its labels in a tall figure. */
const STROKE = 6;

export const fatCantorIndicator: Counterexample = {
  id: 'fat-cantor-indicator',
  name: '胖康托尔集的特征函数',
  aliases: [
    '胖康托尔集的示性函数',
    '鲁津定理',
    '卢津定理',
    'Indicator of a fat Cantor set',
    'Lusin',
  ],
  topic: 'integral',
  point: '去掉任何零测集，仍然不连续',
  claim: zh`$[0,1]$ 上的有界可测函数，去掉一个适当的零测集后，限制在剩下的点上是连续的。`,
  construction: [
    zh`取测度为 $1/2$ 的胖康托尔集 $S$，它是不含任何开区间的闭集。在 $S$ 上令 $f=1$，在 $[0,1]$ 的其余点令 $f=0$。`,
  ],
  proof: [
    zh`$S$ 是闭集，所以 $f$ 可测。任给零测集 $Z$，因为 $m(S)>0$，可以取到 $c\in S\setminus Z$。`,
    zh`$S$ 是没有内点的闭集，所以 $c$ 的每个邻域都包含 $[0,1]\setminus S$ 中的一个开区间。它的长度为正，其中必有不属于 $Z$ 的点 $x$。于是 $f(x)=0$ 而 $f(c)=1$，去掉 $Z$ 之后 $f$ 仍在 $c$ 处间断。`,
    zh`$f$ 也不是黎曼可积的：任一分割的每个小区间里都有 $S$ 之外的点，下和是 $0$；与 $S$ 相交的小区间盖住 $S$，上和至少是 $1/2$。`,
  ],
  repair: zh`把“零测集”放宽为**测度任意小的集合**，这就是鲁津定理。`,
  profile: profile(functionTheory, {
    bounded: holds(zh`它只取 $0$ 和 $1$。`),
    measurable: holds(zh`它是闭集的特征函数。`),
    'continuous-ae': fails(zh`它在测度为 $1/2$ 的 $S$ 上处处间断。`),
    'intermediate-value': fails(zh`它取到 $0$ 和 $1$，却取不到 $1/2$。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 空隙的层级`, min: 1, max: 7, step: 1, initial: 2 } },
    lookFor: zh`增大 $n$，画面向 $S$ 中的点 $c$ 放大：旁边总有一段 $f=0$ 的空隙。它的长度为正，零测集去不掉它。`,
    schematic: zh`用第 $n+2$ 级留下的区间代替 $S$，过窄的空隙加宽画出。`,
    show({ n }) {
      const lengths = pieceLengths(halfFatCantor, PATH.length);
      const trail = piecesAlong(PATH, lengths);
      const [c] = trail[PATH.length];
      const [from, to] = trail[n - 1];
      const x = trail[Math.max(0, n - 2)];
      const ends = stagePieces(lengths.slice(0, n + 3), x)[n + 2];
      const level = (spans: number[], y: number, half: number, color: 's1' | 'surface') =>
        ({
          kind: 'rects',
          corners: cornersOver(spans, y - half, y + half),
          color,
          opacity: 1,
          minWidth: 1.5,
        }) as const;
      return {
        figure: chart(
          {
            x,
            y: [-0.15, 1.2],
            yTicks: 'integers',
            summary: '函数值为一的点旁边，总有函数值为零的空隙',
          },
          boxes([from + lengths[n], 0, to - lengths[n], 1], { label: zh`第 $n$ 级空隙` }),
          mark(
            ({ y, height }) => {
              const half = (STROKE / 2) * ((y[1] - y[0]) / height);
              return [
                level(ends, 1, half, 's1'),
                level(ends.slice(1, -1), 1, half, 'surface'),
                level(ends.slice(1, -1), 0, half, 's1'),
              ];
            },
            { mark: 'line', color: 's1', label: zh`$f$` },
          ),
          dots([
            [c, 1],
            [(from + to) / 2, 0],
          ]),
          caption([c, 1], zh`$c$`, 'n'),
          caption([(from + to) / 2, 0], zh`$x$`, 's'),
        ),
        readouts: [
          { name: '两点距离的上界', quantity: exact(halfFatCantor.piece(n - 1).div(2)) },
          { name: '空隙的长度', symbol: zh`$4^{-n}$`, quantity: exact(new Fraction(1, 4).pow(n)) },
        ],
      };
    },
  }),
  related: ['dirichlet', 'volterra'],
  module: { id: 'measure', query: { fat: 'true', r: '0.5' } },
};
