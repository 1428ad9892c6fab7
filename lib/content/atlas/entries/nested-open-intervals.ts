import Fraction from 'fraction.js';

import { type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { guide } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { fromDecimal, toDouble } from '@/lib/math/rational';
import { num, zh } from '@/lib/text/rich';

const ROWS = 6;

export const nestedOpenIntervals: Counterexample = {
  id: 'nested-open-intervals',
  name: '开区间套',
  aliases: ['区间套定理', '(0,1/n)', 'Nested open intervals'],
  topic: 'measure',
  point: '一个套着一个，却没有公共点',
  claim: zh`一列非空的有界区间，若每个都包含下一个，就有公共点。`,
  construction: [zh`对 $n\ge1$ 令 $I_n=(0,1/n)$。每个 $I_n$ 都非空，且 $I_{n+1}\subset I_n$。`],
  proof: [
    zh`公共点 $x$ 必须属于 $I_1$，所以 $x>0$。由阿基米德性质，存在正整数 $n\ge1/x$，于是 $x\ge1/n$，即 $x\notin I_n$。因此交集是空集。`,
    zh`区间的两端都趋于 $0$，而这个唯一可能的公共点恰好不在任何一个 $I_n$ 里。`,
  ],
  repair: zh`要求它们是**闭区间**。这时左端点的上确界属于每一个区间，这就是闭区间套定理。`,
  view: defineView({
    controls: {
      x: {
        label: zh`$x$ 候选点`,
        min: 0.001,
        max: 0.5,
        step: 0.001,
        logarithmic: true,
        initial: 0.22,
      },
    },
    lookFor: zh`把 $x$ 移向 $0$：它能多留几轮，但总有一个区间把它甩在外面。`,
    show({ x }) {
      const leaves = toDouble(fromDecimal(x).inverse().ceil());
      const shown = [...new Set(integers(1, ROWS).map((k) => Math.ceil((k * leaves) / ROWS)))];
      return {
        figure: intervalRows(
          { x: [0, 1 / shown[0]], summary: '逐行缩短的开区间，以及候选点的位置' },
          shown.map((n) => ({
            name: num(n),
            ends: [0, 1 / n],
            open: true,
            label: n === shown[0] ? zh`含有 $x$ 的 $I_n$` : undefined,
            ...(n === leaves && { color: 's2' as const, label: zh`第一个不含 $x$ 的 $I_n$` }),
          })),
          guide('x', x, { label: zh`$x$` }),
        ),
        readouts: [
          { name: '出局的序号', symbol: zh`$n$`, quantity: exact(leaves) },
          { name: '右端点', symbol: zh`$1/n$`, quantity: exact(new Fraction(1, leaves)) },
        ],
      };
    },
  }),
  related: [],
};
