import { holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart, mark } from '@/lib/atlas/views/chart';
import { boxes, guide } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { cornersOver, pointEnds } from '@/lib/math/ends';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** The later points lie closer together than a pixel at the deepest zoom. */
const DRAWN_POINTS = 300;

export const reciprocalSet: Counterexample = {
  id: 'reciprocal-set',
  name: '倒数点集',
  aliases: [
    '{0}∪{1/n}',
    '1/n',
    '盒维数',
    '豪斯多夫维数',
    'Reciprocal set',
    'Box dimension',
    'Hausdorff dimension',
  ],
  topic: 'measure',
  point: '只有可数个点，盒维数却是二分之一',
  claim: zh`紧集的盒维数若存在，就等于它的豪斯多夫维数。`,
  construction: [
    zh`把 $0$ 和正整数的倒数合成集合$$E=\Bigl\{0,1,\frac12,\frac13,\dots\Bigr\}.$$它有界，唯一的聚点 $0$ 属于它，所以是紧集。`,
    zh`把直线分成格子 $[i\delta,(i+1)\delta)$，与 $E$ 相交的格数记作 $N$。盒维数是 $\delta\to0$ 时 $\ln N/\ln(1/\delta)$ 的极限。`,
  ],
  proof: [
    zh`取 $\delta=1/k^2$。$1/n$ 与下一个点相距 $1/(n^2+n)$。$n\ge k$ 时它小于 $\delta$，所以从 $0$ 到 $1/k$ 所在的 $k+1$ 格都有 $E$ 的点；$n<k$ 时它大于 $\delta$，所以其余 $k-1$ 个点各占一格。于是 $N=2k$，而$$\frac{\ln N}{\ln(1/\delta)}=\frac{\ln2k}{2\ln k}\to\frac12.$$`,
    zh`一般的 $\delta$ 介于相邻的两个 $1/k^2$ 之间。这时一种格子的每一格至多与另一种的五格相交，格数至多相差五倍，不影响极限。所以盒维数是 $1/2$。`,
    zh`任给 $s>0$ 和 $\varepsilon>0$，用长为 $\varepsilon2^{-j/s}$ 的区间盖住第 $j$ 个点。长度的 $s$ 次方之和是 $\varepsilon^s$，可以任意小。所以 $s$ 维豪斯多夫测度都是 $0$，豪斯多夫维数是 $0$。`,
  ],
  repair: zh`要求它是**自相似集**，如康托尔集和科赫曲线，这时两种维数相等。一般只能断言豪斯多夫维数不超过盒维数。`,
  profile: profile(setTheory, {
    countable: holds(zh`它的点已经排成了一列。`),
    closed: holds(zh`唯一的聚点 $0$ 属于它。`),
  }),
  view: defineView({
    controls: { k: { label: zh`$k$ 格宽为 $1/k^2$`, min: 2, max: 15, step: 1, initial: 5 } },
    lookFor: zh`增大 $k$：虚线左边的点挤满每一格，右边的点各占一格。两边各约 $k$ 格，对数之比缓慢地降向 $1/2$。`,
    show({ k }) {
      const across = k * k;
      const cells = [...new Set(integers(1, across + 1).map((n) => Math.floor(across / n)))];
      const points = integers(1, DRAWN_POINTS).map((n) => 1 / n);
      return {
        figure: chart(
          {
            x: [0, 1 + 1 / across],
            y: [-1, 1],
            axes: 'x',
            zoom: { minWidth: 0.02, focus: { x: 0, y: 0 } },
            summary: '正整数的倒数，以及含有它们的格子',
          },
          boxes(
            cells.flatMap((i) => [i / across, -0.5, (i + 1) / across, 0.5]),
            { label: '含有点的格子' },
          ),
          mark(
            [
              {
                kind: 'rects',
                corners: cornersOver(
                  [0, 1 / DRAWN_POINTS, ...pointEnds(points.reverse())],
                  -0.2,
                  0.2,
                ),
                color: 's1',
                opacity: 1,
                minWidth: 1.25,
              },
            ],
            { mark: 'block', color: 's1', label: zh`$E$` },
          ),
          guide('x', 1 / k, { label: zh`$1/k$` }),
        ),
        readouts: [
          { name: '格数', symbol: zh`$N$`, quantity: exact(cells.length) },
          {
            name: '对数之比',
            symbol: zh`$\ln N/\ln k^2$`,
            quantity: valueOf(`ln(${cells.length})/ln(${across})`),
          },
        ],
      };
    },
  }),
  related: ['cantor-set', 'koch-curve'],
};
