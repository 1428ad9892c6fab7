import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { middleThirds, pieceEnds } from '@/lib/math/cantor';
import { pointEnds } from '@/lib/math/ends';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { num, zh } from '@/lib/text/rich';

export const cantorEndpoints: Counterexample = {
  id: 'cantor-endpoints',
  name: '康托尔集的端点集',
  aliases: ['自密集', 'Endpoints of the Cantor set'],
  topic: 'measure',
  point: '无处稠密，没有孤立点，却可数',
  claim: zh`没有孤立点的非空无处稠密集是不可数集。`,
  construction: [
    zh`构造康托尔集 $C$ 时，第 $n$ 级留下 $2^n$ 个闭区间。把各级所有区间的端点合在一起，记作 $E$。`,
  ],
  proof: [
    zh`每一级只有有限个端点，所以 $E$ 可数。端点不会被挖去，所以 $E\subset C$，它无处稠密。`,
    zh`一个端点在以后每一级仍是端点，而第 $n$ 级区间的另一端与它相距 $3^{-n}$。所以 $E$ 没有孤立点。`,
    zh`$E$ 也不是 $G_\delta$ 集。它在 $C$ 中稠密；假如它是一列开集的交，从第 $k$ 个开集中去掉 $E$ 的第 $k$ 个点，就得到一列在 $C$ 中稠密而交为空的开集。这与完备度量空间 $C$ 上的贝尔纲定理矛盾。`,
  ],
  repair: zh`再要求它是**闭集**。非空的完备集总是不可数的。`,
  profile: profile(setTheory, {
    countable: holds(zh`每一级只有有限个端点。`),
    'g-delta': fails(zh`它是康托尔集的可数稠密子集；由贝尔纲定理，这样的集合不是 $G_\delta$ 集。`),
    'jordan-measurable': holds(zh`它的边界是康托尔集，测度为 $0$。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 0, max: 7, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$：每个旧端点身边都添了更近的新端点，而每一行都只有有限个点，可以逐行数完。`,
    show: ({ n }) => ({
      figure: intervalRows(
        {
          x: [-0.02, 1.02],
          zoom: { minWidth: 0.002, focus: { x: 1 / 3, y: 0 } },
          summary: '康托尔集各级区间的端点，每级一行',
        },
        integers(0, n).map((k) => ({
          name: num(k),
          ends: pointEnds(pieceEnds(middleThirds, k)),
          label: k ? undefined : '这一级的端点',
        })),
      ),
      readouts: [
        { name: '端点数', symbol: zh`$2^{n+1}$`, quantity: exact(2 ** (n + 1)) },
        { name: '到邻点的距离', symbol: zh`$3^{-n}$`, quantity: exact(middleThirds.piece(n)) },
      ],
    }),
  }),
  related: ['cantor-set', 'rationals'],
};
