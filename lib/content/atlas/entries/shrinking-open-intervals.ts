import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { guide } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { doublingUpTo } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { num, zh } from '@/lib/text/rich';

export const shrinkingOpenIntervals: Counterexample = {
  id: 'shrinking-open-intervals',
  name: '交为闭区间的开区间列',
  aliases: ['开集的可数交', 'Intersection of open sets'],
  topic: 'measure',
  point: '每一个都是开集，交却不是',
  claim: zh`一列开集的交是开集。`,
  construction: [
    zh`对 $n\ge1$ 令$$G_n=\Bigl(\frac13-\frac1{3n},\ \allowbreak\frac23+\frac1{3n}\Bigr),$$它们的交记作 $E$。`,
  ],
  proof: [
    zh`每个 $G_n$ 都包含 $[1/3,2/3]$。这个区间之外的点与它有正的距离 $d$，当 $1/(3n)<d$ 时就不属于 $G_n$。所以 $E=[1/3,2/3]$。`,
    zh`$1/3$ 属于 $E$，它的每个邻域却都含有 $E$ 之外的点，所以 $E$ 不是开集。`,
  ],
  repair: zh`只取**有限个**开集。这时各个邻域的半径中有最小的一个，它仍是正数。`,
  profile: profile(
    setTheory,
    {
      open: fails(zh`$1/3$ 不是内点。`),
      perfect: holds(zh`它是长度为正的闭区间。`),
      'has-interior': holds(zh`它包含 $(1/3,2/3)$。`),
      'jordan-measurable': holds(zh`边界只有两个点。`),
    },
    zh`交集 $[1/3,2/3]$`,
  ),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 1, max: 60, step: 1, initial: 4 } },
    lookFor: zh`增大 $n$：每个 $G_n$ 都在虚线之外留有余地，但没有一段余地是所有 $G_n$ 共有的。`,
    show: ({ n }) => ({
      figure: intervalRows(
        { x: [0, 1], summary: '逐行缩短的开区间，最后一行是它们的交' },
        [
          ...doublingUpTo(n).map((k) => ({
            name: num(k),
            label: k === n ? zh`各个 $G_n$` : undefined,
            ends: [(1 - 1 / k) / 3, (2 + 1 / k) / 3],
            open: true,
          })),
          { name: zh`$E$`, ends: [1 / 3, 2 / 3], color: 's2', label: zh`所有 $G_n$ 的交` },
        ],
        guide('x', 1 / 3, { label: zh`$E$ 的端点` }),
        guide('x', 2 / 3),
      ),
      readouts: [
        { name: '端点外的余地', symbol: zh`$1/(3n)$`, quantity: exact(new Fraction(1, 3 * n)) },
      ],
    }),
  }),
  related: ['nested-open-intervals', 'growing-closed-intervals'],
};
