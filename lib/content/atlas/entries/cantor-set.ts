import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { middleThirds, stageLength } from '@/lib/math/cantor';
import { exact } from '@/lib/math/quantity';
import { rowsFigure } from '@/lib/modules/measure/rows-figure';
import { zh } from '@/lib/text/rich';

export const cantorSet: Counterexample = {
  id: 'cantor-set',
  name: '康托尔集',
  aliases: ['康托尔三分集', '康托集', 'Cantor set'],
  topic: 'measure',
  point: '测度为零，点却和整个区间一样多',
  claim: zh`零测集至多可数。`,
  construction: [
    zh`从 $C_0=[0,1]$ 出发，每一级把每个闭区间正中三分之一的开区间挖去。第 $n$ 级留下 $2^n$ 个长为 $3^{-n}$ 的闭区间，其并记作 $C_n$。令$$C=\bigcap_{n\ge0}C_n.$$`,
  ],
  proof: [
    zh`对每个 $n$ 都有 $C\subset C_n$，而 $m(C_n)=(2/3)^n\to0$，所以 $m(C)=0$。`,
    zh`任给一个由 $0$ 和 $1$ 组成的数列 $a_k$，在第 $k$ 级按 $a_k$ 选左段或右段。这个闭区间套定出 $C$ 的一点 $\sum 2a_k/3^k$。不同的数列在某一级进入不相交的区间，给出不同的点；$C$ 的每一点也都这样得到。`,
    zh`把这一点对应到 $\sum a_k/2^k$。$[0,1]$ 中每个数都有二进制展开，所以这是从 $C$ 到 $[0,1]$ 的满射，$C$ 不可数。`,
    zh`$C$ 是闭集的交，所以是闭集。各级区间的端点永远不被挖去，所以 $C$ 的每一点在 $3^{-n}$ 之内都有 $C$ 的另一点。因此 $C$ 还是不含任何开区间的完备集。`,
  ],
  repair: zh`再要求它的每一点都是**孤立点**。这时每一点都能用一个端点为有理数的区间单独圈出，而这样的区间只有可数个。`,
  profile: profile(setTheory, {
    null: holds(zh`它含于总长为 $(2/3)^n$ 的 $C_n$，而 $n$ 可以任意大。`),
    countable: fails(zh`三进制数字减半后按二进制读，得到映满 $[0,1]$ 的映射。`),
    perfect: holds(zh`它是闭集的交，每一点 $x$ 都是一列异于 $x$ 的区间端点的极限。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 0, max: 10, step: 1, initial: 4 } },
    lookFor: zh`增大 $n$：总长度每次只剩三分之二，从上往下的走法却每次翻倍。每一种走到底的走法都是 $C$ 的一个点。`,
    show: ({ n }) => ({
      figure: rowsFigure(middleThirds, n),
      readouts: [
        { name: '总长度', symbol: zh`$(2/3)^n$`, quantity: exact(stageLength(middleThirds, n)) },
        { name: '走法数', symbol: zh`$2^n$`, quantity: exact(2 ** n) },
      ],
    }),
  }),
  related: ['cantor-function', 'fat-cantor-set'],
  module: { id: 'measure' },
};
