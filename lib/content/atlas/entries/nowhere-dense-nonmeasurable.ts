import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { overlay } from '@/lib/atlas/views/chart';
import { halfFatCantor } from '@/lib/atlas/views/sets';
import { dots } from '@/lib/atlas/views/shapes';
import { REPRESENTATIVES } from '@/lib/atlas/views/translates';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { pieceEnds, stageLength } from '@/lib/math/cantor';
import { exact } from '@/lib/math/quantity';
import { rowsFigure } from '@/lib/modules/measure/rows-figure';
import { zh } from '@/lib/text/rich';

const FINEST_LEVEL = 8;

export const nowhereDenseNonmeasurable: Counterexample = {
  id: 'nowhere-dense-nonmeasurable',
  name: '无处稠密的不可测集',
  aliases: ['胖康托尔集的不可测子集', 'Nowhere dense non-measurable set'],
  topic: 'measure',
  point: '处处留着空隙，仍然可以不可测',
  claim: zh`无处稠密的集合是可测集。`,
  construction: [
    zh`取测度为 $1/2$ 的胖康托尔集 $S$，把其中差为有理数的点归为一类。用**选择公理**从每一类中恰好取一点，组成 $W$。`,
  ],
  proof: [
    zh`$W$ 含于无处稠密的 $S$，所以无处稠密。`,
    zh`当 $q$ 取遍有理数时，平移 $W+q$ 两两不相交，并且盖住 $S$。假设 $W$ 可测。若 $m(W)=0$，$S$ 就被可数个零测集盖住，与 $m(S)=1/2$ 矛盾。`,
    zh`若 $m(W)>0$，无穷多个互不相交的 $W+1/k$ 测度之和是无穷，却都含于 $[0,2]$，也矛盾。每个正测度集都有测度为正的有界部分，对它作同样的论证，也得到不可测的子集。`,
  ],
  repair: zh`要求它的**闭包是零测集**。零测集的每个子集都可测。`,
  profile: profile(setTheory, {
    'nowhere-dense': holds(zh`它含于胖康托尔集。`),
    measurable: fails(zh`测度为零则平移盖不住 $S$，测度为正则 $[0,2]$ 装不下它的平移。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 1, max: FINEST_LEVEL, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$：$W$ 避开每一个切口，所以无处稠密；它的平移却要盖住总长不低于 $1/2$ 的剩余部分，所以它不是零测集。`,
    schematic: zh`$W$ 画不出来；图中用 $S$ 的六个点示意它的位置。`,
    show({ n }) {
      const ends = pieceEnds(halfFatCantor, FINEST_LEVEL);
      return {
        figure: overlay(
          rowsFigure(halfFatCantor, n),
          dots(
            REPRESENTATIVES.map((v) => [ends[Math.floor(2 * v * ends.length)], -n]),
            { label: zh`$W$ 的点` },
          ),
        ),
        readouts: [
          { name: '每段的长度', quantity: exact(halfFatCantor.piece(n)) },
          { name: '留下的总长', quantity: exact(stageLength(halfFatCantor, n)) },
        ],
      };
    },
  }),
  related: ['vitali-set', 'fat-cantor-set', 'cantor-homeomorphism'],
};
