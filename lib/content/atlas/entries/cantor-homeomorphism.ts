import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { ribbons } from '@/lib/atlas/views/sets';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { middleThirds, pieceEnds, stageLength } from '@/lib/math/cantor';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const cantorHomeomorphism: Counterexample = {
  id: 'cantor-homeomorphism',
  name: '把零测集撑开的同胚',
  aliases: ['x+φ(x)', '康托尔同胚', 'Cantor homeomorphism'],
  topic: 'measure',
  point: '把测度为零的集合映成测度为一',
  claim: zh`闭区间之间的同胚把零测集映成零测集。`,
  construction: [
    zh`设 $C$ 是康托尔集，$\varphi$ 是康托尔函数。在 $[0,1]$ 上令$$\psi(x)=x+\varphi(x).$$`,
  ],
  proof: [
    zh`$\varphi$ 连续且不减，所以 $\psi$ 连续且严格递增。它把 $[0,1]$ 一一地映成 $[0,2]$，反函数也连续，是同胚。`,
    zh`在每个被挖去的开区间上 $\varphi$ 是常数，$\psi$ 只是平移，不改变长度。这些区间的像互不相交，总长仍是 $1$。$\psi(C)$ 是它们在 $[0,2]$ 中的余集，所以测度为 $1$，而 $m(C)=0$。`,
    zh`同胚也不保持可测性。正测度集总有不可测的子集，取这样的 $A\subset\psi(C)$。$\psi^{-1}(A)$ 含于 $C$，是可测集，它的像 $A$ 却不可测。`,
  ],
  repair: zh`要求映射**绝对连续**，例如满足利普希茨条件。这样的函数把零测集映成零测集，把可测集映成可测集。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 0, max: 5, step: 1, initial: 2 } },
    lookFor: zh`增大 $n$：每一段被拉长 $2^{-n}$，共有 $2^n$ 段。上行的总长趋于 $0$，下行却总比它多 $1$。`,
    show({ n }) {
      const ends = pieceEnds(middleThirds, n);
      const images = ends.map((x, i) => x + Math.ceil(i / 2) / 2 ** n);
      const length = stageLength(middleThirds, n);
      return {
        figure: intervalRows(
          {
            x: [0, 2],
            zoom: { minWidth: 0.01, focus: { x: 0, y: 0 } },
            summary: '康托尔集的每一段被拉长，空隙的长度不变',
          },
          [
            { name: zh`$x$`, ends, label: zh`第 $n$ 级区间` },
            { name: zh`$\psi(x)$`, ends: images, color: 's2', label: '它们的像' },
          ],
          ribbons(ends, images),
        ),
        readouts: [
          { name: '原来的总长', symbol: zh`$(2/3)^n$`, quantity: exact(length) },
          { name: '像的总长', quantity: exact(length.add(1)) },
        ],
      };
    },
  }),
  profile: profile(functionTheory, {
    continuous: holds(zh`它是两个连续函数的和。`),
    monotone: holds(zh`$x$ 递增，$\varphi$ 不减。`),
    'absolutely-continuous': fails(zh`第 $n$ 级区间的总长趋于 $0$，其上的增量之和却大于 $1$。`),
  }),
  related: ['cantor-function', 'cantor-set'],
  module: { id: 'measure' },
};
