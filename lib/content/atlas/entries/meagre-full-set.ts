import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { cuts } from '@/lib/atlas/views/sets';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { viewText } from '@/lib/content/atlas/views';
import { fatCantor, gapEnds } from '@/lib/math/cantor';
import { doublingUpTo } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { num, zh } from '@/lib/text/rich';

const DRAWN_LEVEL = 5;

export const meagreFullSet: Counterexample = {
  id: 'meagre-full-set',
  name: '满测度的第一纲集',
  aliases: ['胖康托尔集之并', 'Meagre set of full measure'],
  topic: 'measure',
  point: '按纲微不足道，测度却是一',
  claim: zh`$[0,1]$ 中测度为 $1$ 的集合是第二纲集。`,
  construction: [
    zh`对 $n\ge2$ 作胖康托尔集 $K_n$：从 $[0,1]$ 出发，第 $k$ 级在每一段正中挖去长为 $2/(4^kn)$ 的开区间。令$$E=\bigcup_{n\ge2}K_n.$$`,
  ],
  proof: [
    zh`$K_n$ 是闭集，第 $k$ 级每段的长度不超过 $2^{-k}$，所以它不含开区间，无处稠密。因此 $E$ 是第一纲集。`,
    zh`第 $k$ 级挖去 $2^{k-1}$ 个区间，共长 $2^{-k}/n$，各级合计 $1/n$。所以对每个 $n$ 都有$$m(E)\ge m(K_n)=1-\frac1n,$$即 $m(E)=1$。`,
  ],
  repair: zh`再要求它是**一列开集的交**。测度为 $1$ 的集合稠密，而由贝尔纲定理，稠密的 $G_\delta$ 集是第二纲集。`,
  profile: profile(setTheory, {
    meagre: holds(zh`每个 $K_n$ 都无处稠密。`),
    null: fails(zh`它的测度是 $1$。`),
    dense: holds(zh`它的余集是零测集，不含开区间。`),
    'f-sigma': holds(zh`每个 $K_n$ 都是闭集。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 2, max: 40, step: 1, initial: 5 } },
    lookFor: zh`增大 $n$：$K_n$ 的切口一个不少，所以仍然无处稠密；切口的总长却趋于 $0$。`,
    schematic: zh`每个 $K_n$ 只画到第 ${DRAWN_LEVEL} 级，过窄的切口加宽画出。`,
    show({ n }) {
      const shown = doublingUpTo(n - 1).map((k) => k + 1);
      return {
        figure: intervalRows(
          { x: [0, 1], summary: '一列胖康托尔集，测度逐行接近一' },
          shown.map((k) => ({
            name: num(k),
            ends: [0, 1],
            label: k === n ? zh`$K_n$` : k === shown[0] ? viewText.earlierTerms : undefined,
            color: k === n ? 's2' : 's1',
          })),
          ...shown.map((k, row) => cuts(gapEnds(fatCantor(new Fraction(1, k)), DRAWN_LEVEL), row)),
        ),
        readouts: [
          { name: '切口的总长', symbol: zh`$1/n$`, quantity: exact(new Fraction(1, n)) },
          { name: '测度', symbol: zh`$m(K_n)$`, quantity: exact(new Fraction(n - 1, n)) },
        ],
      };
    },
  }),
  related: ['fat-cantor-set', 'irrationals'],
};
