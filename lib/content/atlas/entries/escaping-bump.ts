import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { gauge, sequenceView, termSlider, TOLERANCE } from '@/lib/atlas/views/sequence';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { sequences } from '@/lib/modules/convergence/built-in';
import { zh } from '@/lib/text/rich';

export const escapingBump: Counterexample = {
  id: 'escaping-bump',
  name: '远去方块',
  aliases: ['Escaping bump', '叶戈罗夫定理', 'Egorov'],
  topic: 'convergence',
  point: '逐点收敛到零，却不依测度收敛',
  claim: zh`几乎处处收敛的可测函数列一定依测度收敛。`,
  construction: [zh`在 $[0,\infty)$ 上，令 $f_n$ 是区间 $[n,n+1]$ 的特征函数，$f=0$。`],
  proof: [
    zh`固定 $x$，则 $n>x$ 时 $f_n(x)=0$。所以 $f_n$ 处处收敛到 $0$。`,
    zh`集合 $\{|f_n|>1/2\}$ 就是 $[n,n+1]$，测度恒为 $1$，所以它不依测度收敛。`,
    zh`叶戈罗夫定理的结论也不成立：测度小于 $1$ 的集合盖不住任何一个 $[n,n+1]$，去掉它以后，每一项的上确界仍是 $1$。`,
  ],
  repair: zh`要求**定义域的测度有限**。这时几乎处处收敛既给出依测度收敛，也给出近一致收敛。`,
  profile: profile(sequenceTheory, {
    pointwise: holds(zh`$n>x$ 时 $f_n(x)=0$。`),
    measure: fails(zh`$\{|f_n|>1/2\}$ 的测度恒为 $1$。`),
    'finite-measure': fails(zh`定义域是 $[0,\infty)$。`),
  }),
  view: sequenceView(sequences.escape, {
    n: termSlider(7, 50),
    lookFor: zh`增大 $n$：方块把每一点都甩在身后，自己的高和宽却不变。`,
    readouts: (n) => [
      gauge('measure', sequences.escape.badMeasure(n, TOLERANCE)),
      gauge('uniform', sequences.escape.sup(n)),
    ],
  }),
  related: ['thinning-bump', 'fading-bump', 'spreading-bump'],
  module: { id: 'convergence', query: { sequence: 'escape' } },
};
