import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { gauge, marchingBlocks, termSlider } from '@/lib/atlas/views/sequence';
import { defineView } from '@/lib/atlas/views/view';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { harmonic } from '@/lib/math/harmonic';
import { exact } from '@/lib/math/quantity';
import { ratio } from '@/lib/modules/convergence/closed-form';
import { zh } from '@/lib/text/rich';

export const thinningBump: Counterexample = {
  id: 'thinning-bump',
  name: '渐窄的远去方块',
  aliases: ['Thinning bump', '几乎一致收敛', 'Almost uniform convergence'],
  topic: 'convergence',
  point: '逐点且依测度收敛，却不近一致收敛',
  claim: zh`函数列若既逐点收敛又依测度收敛，去掉一个测度任意小的集合后就能一致收敛。`,
  construction: [zh`在 $[0,\infty)$ 上，令 $f_n$ 是区间 $I_n=[n,n+1/n]$ 的特征函数，$f=0$。`],
  proof: [
    zh`$n>x$ 时 $f_n(x)=0$，所以它逐点收敛。$f_n$ 只在长为 $1/n$ 的区间上不为零，所以它也依测度收敛。`,
    zh`假设它在可测集 $A$ 之外一致收敛。那么存在 $N$，使 $n\ge N$ 时 $A$ 之外处处有 $f_n<1$，也就是 $I_n\subset A$。`,
    zh`这些区间至多在端点相交，所以 $$m(A)\ge\sum_{n\ge N}\frac1n=\infty.$$`,
  ],
  repair: zh`要求对每个 $\varepsilon>0$，各项的超差集 $\{|f_n-f|>\varepsilon\}$ 的**测度之和有限**。这时从第 $N$ 项起的超差集之并，测度随 $N$ 趋于 $0$，叶戈罗夫定理的证明就能照用。`,
  profile: profile(sequenceTheory, {
    pointwise: holds(zh`$n>x$ 时 $f_n(x)=0$。`),
    lp: holds(zh`$\|f_n\|_p=n^{-1/p}\to0$。`),
    'almost-uniform': fails(
      zh`要一致收敛，必须去掉从某项起的全部 $[n,n+1/n]$，而它们的总长是无穷。`,
    ),
  }),
  view: defineView({
    controls: { n: termSlider(6, 50) },
    lookFor: zh`增大 $n$：当前的方块越来越窄，走过的方块加起来的宽度却没有上界。`,
    show: ({ n }) => ({
      figure: marchingBlocks(n, (k) => ({ width: 1 / k, height: 1 })),
      readouts: [
        gauge('measure', ratio(new Fraction(1, n))),
        { name: '累计宽度', symbol: zh`$\sum_{k\le n}1/k$`, quantity: exact(harmonic(n)) },
      ],
    }),
  }),
  related: ['fading-bump'],
};
