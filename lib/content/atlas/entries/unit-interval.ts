import { holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { fromDecimal } from '@/lib/math/rational';
import { zh } from '@/lib/text/rich';

export const unitInterval: Counterexample = {
  id: 'unit-interval',
  name: '单位闭区间',
  aliases: ['[0,1]', '单点集之并', 'Unit interval'],
  topic: 'measure',
  point: '每个点的测度是零，合起来却是一',
  claim: zh`任意多个零测集的并是零测集。`,
  construction: [zh`把 $[0,1]$ 看成所有单点集 $\{x\}$ 的并，其中 $0\le x\le1$。`],
  proof: [
    zh`一个点能用任意短的开区间盖住，所以单点集是零测集。`,
    zh`设一列开区间盖住 $[0,1]$。由有限覆盖定理，其中有限个就够了。先取含 $0$ 的一个；只要它的右端点不超过 $1$，就再取含这个端点的一个。右端点严格增大，所以有限步后越过 $1$。`,
    zh`取出的区间各不相同，前后交叠，从 $0$ 的左边连到 $1$ 的右边，总长大于 $1$。所以 $[0,1]$ 不是零测集。`,
  ],
  repair: zh`只取**至多可数个**零测集。这时可以给第 $k$ 个分配 $\varepsilon/2^k$ 的长度。`,
  profile: profile(setTheory, {
    closed: holds(zh`它是闭区间。`),
    dense: holds(zh`它就是整个 $[0,1]$。`),
  }),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 区间个数`, min: 1, max: 50, step: 1, initial: 6 },
      eps: { label: zh`$\varepsilon$ 长度之和`, min: 0.2, max: 0.9, step: 0.05, initial: 0.6 },
    },
    lookFor: zh`增大 $n$，把同样的总长分给更多的点：不论分得多细，漏掉的长度都不减少。`,
    show({ n, eps }) {
      const ends = integers(1, n).flatMap((k) => [
        (k - 0.5 - eps / 2) / n,
        (k - 0.5 + eps / 2) / n,
      ]);
      const frame = { x: [0, 1], summary: '总长小于一的区间盖不住单位区间' } as const;
      const missed = intervalRows(frame, [
        { name: '原位', ends: [0, ...ends, 1], color: 's2', label: '漏掉的部分' },
        { name: '并拢', ends: [eps, 1], color: 's2' },
      ]);
      return {
        figure: intervalRows(
          frame,
          [
            { name: '原位', ends, label: '盖住的部分' },
            { name: '并拢', ends: [0, eps] },
          ],
          missed.draw,
        ),
        readouts: [
          {
            name: '每段的长度',
            symbol: zh`$\varepsilon/n$`,
            quantity: exact(fromDecimal(eps).div(n)),
          },
          {
            name: '漏掉的长度',
            symbol: zh`$1-\varepsilon$`,
            quantity: exact(fromDecimal(eps).neg().add(1)),
          },
        ],
      };
    },
  }),
  related: ['rationals', 'cantor-set'],
};
