import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { guide } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { doublingUpTo } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { num, zh } from '@/lib/text/rich';

export const growingClosedIntervals: Counterexample = {
  id: 'growing-closed-intervals',
  name: '并为开区间的闭区间列',
  aliases: ['闭集的可数并', 'Union of closed sets'],
  topic: 'measure',
  point: '每一个都是闭集，并却不是',
  claim: zh`一列闭集的并是闭集。`,
  construction: [
    zh`对 $n\ge1$ 令$$F_n=\Bigl[\frac14+\frac1{5n},\ \allowbreak\frac34-\frac1{5n}\Bigr],$$它们的并记作 $E$。`,
  ],
  proof: [
    zh`每个 $F_n$ 都含于 $(1/4,3/4)$。这个区间里的点到较近的端点有正的距离 $d$，当 $1/(5n)\le d$ 时就属于 $F_n$。所以 $E=(1/4,3/4)$。`,
    zh`$F_n$ 的左端点都属于 $E$，它们的极限 $1/4$ 却不属于 $E$，所以 $E$ 不是闭集。`,
  ],
  repair: zh`只取**有限个**闭集。这时并集中的收敛点列必有无穷多项落在同一个闭集里，极限也就在其中。`,
  profile: profile(
    setTheory,
    {
      open: holds(zh`它是开区间。`),
      dense: fails(zh`它与 $(0,1/4)$ 不相交。`),
      'jordan-measurable': holds(zh`边界只有两个点。`),
    },
    zh`并集 $(1/4,3/4)$`,
  ),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 1, max: 40, step: 1, initial: 4 } },
    lookFor: zh`增大 $n$：$F_n$ 的两端任意接近虚线，却没有一个 $F_n$ 碰到它。`,
    show: ({ n }) => ({
      figure: intervalRows(
        { x: [0.2, 0.8], summary: '逐行变长的闭区间，最后一行是它们的并' },
        [
          ...doublingUpTo(n).map((k) => ({
            name: num(k),
            label: k === n ? zh`各个 $F_n$` : undefined,
            ends: [1 / 4 + 1 / (5 * k), 3 / 4 - 1 / (5 * k)],
          })),
          {
            name: zh`$E$`,
            ends: [1 / 4, 3 / 4],
            open: true,
            color: 's2',
            label: zh`所有 $F_n$ 的并`,
          },
        ],
        guide('x', 1 / 4, { label: zh`$E$ 的端点` }),
        guide('x', 3 / 4),
      ),
      readouts: [
        { name: '到虚线的距离', symbol: zh`$1/(5n)$`, quantity: exact(new Fraction(1, 5 * n)) },
      ],
    }),
  }),
  related: ['rationals'],
};
