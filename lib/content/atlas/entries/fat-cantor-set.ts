import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { halfFatCantor } from '@/lib/atlas/views/sets';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { stageLength } from '@/lib/math/cantor';
import { exact } from '@/lib/math/quantity';
import { rowsFigure } from '@/lib/modules/measure/rows-figure';
import { zh } from '@/lib/text/rich';

export const fatCantorSet: Counterexample = {
  id: 'fat-cantor-set',
  name: '胖康托尔集',
  aliases: [
    '类康托尔集',
    '广义康托尔集',
    '正测度康托尔集',
    'Fat Cantor set',
    'Smith-Volterra-Cantor set',
  ],
  topic: 'measure',
  point: '不含任何区间的闭集，测度却为正',
  claim: zh`无处稠密的闭集是零测集。`,
  construction: [
    zh`从 $S_0=[0,1]$ 出发，第 $n$ 级在现有的 $2^{n-1}$ 个闭区间正中各挖去一个长为 $4^{-n}$ 的开区间，留下的部分记作 $S_n$。令$$S=\bigcap_{n\ge0}S_n.$$`,
  ],
  proof: [
    zh`第 $k$ 级挖去的总长是 $2^{-k-1}$，所以$$m(S_n)=\frac12+\frac1{2^{n+1}}.$$它的 $2^n$ 段等长，每段长于 $2^{-n-1}$，足够下一级再挖。`,
    zh`$S$ 是闭集的交，所以是闭集。含于 $S$ 的区间必须落在 $S_n$ 的某一段里，长度不超过 $2^{-n}$。$n$ 是任意的，所以 $S$ 不含开区间，无处稠密。`,
    zh`挖去的区间互不相交，总长是 $1/2$，所以 $m(S)=1/2$。`,
  ],
  repair: zh`再要求它**若尔当可测**。无处稠密的闭集等于自己的边界，边界是零测集，它就是零测集。`,
  profile: profile(setTheory, {
    'nowhere-dense': holds(zh`它是闭集，而第 $n$ 级每段的长度不超过 $2^{-n}$。`),
    null: fails(zh`挖去的总长只有 $1/2$。`),
    perfect: holds(
      zh`它是闭集；每一点所在的第 $n$ 级区间，两个端点都属于它，且相距不超过 $2^{-n}$。`,
    ),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 0, max: 10, step: 1, initial: 4 } },
    lookFor: zh`增大 $n$：每一段都被切开，段长趋于 $0$；但切口缩小得更快，总长度始终大于 $1/2$。`,
    show: ({ n }) => ({
      figure: rowsFigure(halfFatCantor, n),
      readouts: [
        { name: '每段的长度', quantity: exact(halfFatCantor.piece(n)) },
        { name: '总长度', symbol: zh`$m(S_n)$`, quantity: exact(stageLength(halfFatCantor, n)) },
      ],
    }),
  }),
  related: ['volterra', 'fat-cantor-indicator'],
  module: { id: 'measure', query: { fat: 'true', r: '0.5' } },
};
