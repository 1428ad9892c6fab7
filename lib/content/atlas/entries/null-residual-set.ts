import Fraction from 'fraction.js';

import { holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { viewText } from '@/lib/content/atlas/views';
import { memoise } from '@/lib/math/memoise';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { toDouble } from '@/lib/math/rational';
import { rationalCover } from '@/lib/math/rational-cover';
import { num, zh } from '@/lib/text/rich';

const DRAWN_INTERVALS = 31;

const coverEnds = memoise(8, (n: number) =>
  rationalCover(new Fraction(1, 2 ** n), DRAWN_INTERVALS)
    .flat()
    .map(toDouble),
);

export const nullResidualSet: Counterexample = {
  id: 'null-residual-set',
  name: '第二纲的零测集',
  aliases: ['零测的剩余集', '稠密的零测Gδ集', 'Null residual set', 'Comeagre null set'],
  topic: 'measure',
  point: '按测度微不足道，按纲却几乎是全部',
  claim: zh`零测集是第一纲集。`,
  construction: [
    zh`把 $(0,1)$ 中的有理数排成 $r_1,r_2,\dots$。以每个 $r_k$ 为中心取长为 $2^{-n-k}$ 的开区间，它们的并与 $(0,1)$ 的交记作 $G_n$。令$$E=\bigcap_{n\ge1}G_n.$$`,
  ],
  proof: [
    zh`对每个 $n$ 都有 $E\subset G_n$，而 $m(G_n)\le2^{-n}$，所以 $m(E)=0$。`,
    zh`$G_n$ 是稠密的开集，所以闭集 $[0,1]\setminus G_n$ 无处稠密。它们的并 $[0,1]\setminus E$ 是第一纲集。假如 $E$ 也是第一纲集，$[0,1]$ 就是第一纲集，与贝尔纲定理矛盾。`,
    zh`特别地，$E$ 不可数：虽然每个区间都缩向一个有理数，交集里却远不止有理数。`,
  ],
  repair: zh`再要求它是**一列闭集的并**。零测的闭集不含开区间，是无处稠密的。`,
  profile: profile(setTheory, {
    null: holds(zh`它含于测度不超过 $2^{-n}$ 的 $G_n$，而 $n$ 可以任意大。`),
    dense: holds(zh`它含有 $(0,1)$ 中所有的有理数。`),
    'g-delta': holds(zh`它是开集 $G_n$ 的交。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 1, max: 8, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$：区间的长度逐行减半，却一个也没有消失。每一行都仍是稠密的开集，丢掉的只是无处稠密集。`,
    schematic: zh`每行只画前 ${DRAWN_INTERVALS} 个区间，过窄的加宽画出。`,
    show: ({ n }) => ({
      figure: intervalRows(
        { x: [0, 1], summary: '一列稠密的开集，测度逐行缩小' },
        integers(1, n).map((k) => ({
          name: num(k),
          ends: coverEnds(k),
          label: k === n ? zh`$G_n$` : k === 1 ? viewText.earlierTerms : undefined,
          color: k === n ? 's2' : 's1',
        })),
      ),
      readouts: [
        { name: '测度的上界', symbol: zh`$2^{-n}$`, quantity: exact(new Fraction(1, 2 ** n)) },
      ],
    }),
  }),
  related: ['small-dense-open-set', 'meagre-full-set'],
};
