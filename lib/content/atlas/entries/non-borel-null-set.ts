import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { ribbons } from '@/lib/atlas/views/sets';
import { dots, polyline } from '@/lib/atlas/views/shapes';
import { REPRESENTATIVES } from '@/lib/atlas/views/translates';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { middleThirds, pieceEnds, stageLength } from '@/lib/math/cantor';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** Binary digits enough to place a point of the Cantor set within a pixel. */
const DIGITS = integers(1, 12);

const embed = (y: number): number =>
  DIGITS.reduce((x, k) => x + (2 * (Math.floor(y * 2 ** k) % 2)) / 3 ** k, 0);

export const nonBorelNullSet: Counterexample = {
  id: 'non-borel-null-set',
  name: '非博雷尔的零测集',
  aliases: ['非博雷尔可测集', '非波莱尔集', 'Non-Borel measurable set'],
  topic: 'measure',
  point: '勒贝格可测，却不是博雷尔集',
  claim: zh`勒贝格可测集都是博雷尔集。`,
  construction: [
    zh`把 $y\in[0,1)$ 写成二进制小数 $\sum a_k/2^k$，不用从某位起全是 $1$ 的写法。令$$g(y)=\sum_{k=1}^\infty\frac{2a_k}{3^k}.$$`,
    zh`取不可测集 $V\subset[0,1)$，例如维塔利集（这里用到选择公理）。令 $E=g(V)$。`,
  ],
  proof: [
    zh`$g(y)$ 的三进制数字只有 $0$ 和 $2$，所以 $E$ 含于康托尔集 $C$。零测集的子集是零测集，因此 $E$ 可测。`,
    zh`两个数的大小由第一个不同的数字决定，所以 $g$ 严格递增，区间的原像是区间、单点或空集。原像为博雷尔集的那些集合构成 $\sigma$ 代数，又包括所有区间，所以每个博雷尔集的原像都是博雷尔集。`,
    zh`$g$ 是单射，所以 $g^{-1}(E)=V$。假如 $E$ 是博雷尔集，$V$ 就也是，从而可测，矛盾。`,
  ],
  repair: zh`允许**相差一个零测集**：每个可测集都是一个 $F_\sigma$ 集与一个零测集的并。`,
  profile: profile(setTheory, {
    null: holds(zh`它含于康托尔集。`),
    borel: fails(zh`它在单调函数 $g$ 下的原像不可测。`),
    'jordan-measurable': holds(zh`康托尔集是闭集，所以 $E$ 的边界也含于这个零测集。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 数字的位数`, min: 1, max: 7, step: 1, initial: 2 } },
    lookFor: zh`增大 $n$：$g$ 把上面的每一格送进下面的一段。总长被压向 $0$，点却没有合并，$V$ 仍能原样找回。`,
    schematic: zh`$V$ 画不出来；图中用六个点代表它。`,
    show({ n }) {
      const cells = integers(1, 2 ** n).flatMap((i) => [(i - 1) / 2 ** n, i / 2 ** n]);
      const pieces = pieceEnds(middleThirds, n);
      const ys = REPRESENTATIVES.map((v) => 2 * v);
      return {
        figure: intervalRows(
          { x: [0, 1], summary: '二进制的每一格被送进康托尔集的一段，点的次序不变' },
          [
            { name: zh`$y$`, ends: [0, 1] },
            { name: zh`$g(y)$`, ends: pieces, label: zh`$[0,1]$ 与第 $n$ 级区间` },
          ],
          ribbons(cells, pieces),
          ...ys.map((y) =>
            polyline(
              [
                [y, 0],
                [embed(y), -1],
              ],
              { color: 's2', width: 1 },
            ),
          ),
          dots(
            ys.flatMap((y) => [[y, 0] as const, [embed(y), -1] as const]),
            { label: zh`$V$ 的点和它们在 $E$ 中的像` },
          ),
        ),
        readouts: [
          { name: '格数', symbol: zh`$2^n$`, quantity: exact(2 ** n) },
          {
            name: '下行的总长',
            symbol: zh`$(2/3)^n$`,
            quantity: exact(stageLength(middleThirds, n)),
          },
        ],
      };
    },
  }),
  related: ['cantor-set', 'vitali-set', 'cantor-homeomorphism'],
};
