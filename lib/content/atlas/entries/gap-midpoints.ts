import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { cuts, halfFatCantor } from '@/lib/atlas/views/sets';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { gapEnds, pieceEnds, stageLength } from '@/lib/math/cantor';
import { pointEnds } from '@/lib/math/ends';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const gapMidpoints: Counterexample = {
  id: 'gap-midpoints',
  name: '胖康托尔集空隙的中点',
  aliases: ['孤立点集', '离散集', 'Discrete set with a fat closure'],
  topic: 'measure',
  point: '全是孤立点，闭包却有正测度',
  claim: zh`只由孤立点组成的集合，闭包是零测集。`,
  construction: [zh`取测度为 $1/2$ 的胖康托尔集 $S$。每个被挖去的开区间取中点，这些点组成 $E$。`],
  proof: [
    zh`被挖去的区间互不相交，每个只含 $E$ 的一个点。所以 $E$ 的点都是孤立点，聚点只能在 $S$ 中。`,
    zh`任取 $x\in S$。它所在的第 $n$ 级区间长度不超过 $2^{-n}$，而这个区间的中点正是下一级空隙的中点，属于 $E$。所以 $x$ 是 $E$ 的聚点。因此 $E$ 的闭包是 $E\cup S$，测度为 $1/2$。`,
  ],
  repair: zh`再要求它的**聚点至多可数**。这时闭包至多可数，因而是零测集。`,
  profile: profile(setTheory, {
    countable: holds(zh`每一级只挖去有限个区间。`),
    'jordan-measurable': fails(zh`它的边界包含测度为 $1/2$ 的 $S$。`),
    'g-delta': holds(
      zh`它是闭集 $E\cup S$ 与开集 $[0,1]\setminus S$ 的交，两者都是 $G_\delta$ 集。`,
    ),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 0, max: 5, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$：下行每一段的正中都有 $E$ 的点。这些点逐渐描出整个 $S$，而下行的总长始终大于 $1/2$。`,
    show({ n }) {
      const gaps = gapEnds(halfFatCantor, n + 1);
      const middles = integers(0, gaps.length / 2 - 1).map(
        (i) => (gaps[2 * i] + gaps[2 * i + 1]) / 2,
      );
      return {
        figure: intervalRows(
          {
            x: [0, 1],
            zoom: { minWidth: 0.002, focus: { x: 0.3, y: 0 } },
            summary: '空隙的中点聚向胖康托尔集的每一点',
          },
          [
            { name: zh`$E$`, ends: pointEnds(middles), label: '中点' },
            {
              name: zh`$S_n$`,
              ends: pieceEnds(halfFatCantor, n),
              color: 's2',
              label: '留下的区间',
            },
          ],
          cuts(gapEnds(halfFatCantor, n), 1),
        ),
        readouts: [
          { name: '每段长度的一半', quantity: exact(halfFatCantor.piece(n).div(2)) },
          { name: '下行的总长', quantity: exact(stageLength(halfFatCantor, n)) },
        ],
      };
    },
    schematic: zh`只画前 $n+1$ 级空隙的中点；点画成竖线，过窄的空隙加宽画出。`,
  }),
  related: ['fat-cantor-set', 'reciprocal-set'],
};
