import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { gauge, sequenceView, termSlider } from '@/lib/atlas/views/sequence';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { sequences } from '@/lib/modules/convergence/built-in';
import { toQuantity } from '@/lib/modules/convergence/closed-form';
import { zh } from '@/lib/text/rich';

export const spreadingBump: Counterexample = {
  id: 'spreading-bump',
  name: '摊平薄层',
  aliases: ['Spreading bump', '无穷区间上的一致收敛'],
  topic: 'convergence',
  point: '一致收敛到零，积分却趋于无穷',
  claim: zh`可积函数列若一致收敛到 $0$，它的 $L^1$ 范数也趋于 $0$。`,
  construction: [
    zh`在 $[0,\infty)$ 上，令 $f_n$ 在 $(0,n)$ 内等于 $n^{-1/4}$，在其余的点等于 $0$。取 $f=0$。`,
  ],
  proof: [
    zh`$\sup|f_n|=n^{-1/4}\to0$，所以收敛是一致的。`,
    zh`每一项都可积，而 $$\int_0^\infty|f_n|^p\,\mathrm dx=n^{1-p/4}.$$`,
    zh`$p=1$ 时它等于 $n^{3/4}$，趋于无穷。只要 $1\le p\le4$，它就不小于 $1$；$p>4$ 时它才趋于 $0$。`,
  ],
  repair: zh`要求**定义域 $E$ 的测度有限**。这时 $\|f_n\|_p\le m(E)^{1/p}\sup|f_n|$，右端趋于 $0$。`,
  profile: profile(sequenceTheory, {
    uniform: holds(zh`$\sup|f_n|=n^{-1/4}\to0$。`),
    lp: fails(zh`$1\le p\le4$ 时 $\|f_n\|_p=n^{1/p-1/4}\ge1$。`),
    'finite-measure': fails(zh`定义域是 $[0,\infty)$。`),
  }),
  view: sequenceView(sequences.flat, {
    n: termSlider(9, 200),
    lookFor: zh`增大 $n$：薄层慢慢变矮，却飞快地变宽，面积越来越大。`,
    readouts: (n) => [
      gauge('uniform', sequences.flat.sup(n)),
      {
        name: '面积',
        symbol: zh`$\|f_n\|_1$`,
        quantity: toQuantity(sequences.flat.norm(n, new Fraction(1))),
      },
    ],
  }),
  related: [],
  module: { id: 'convergence', query: { sequence: 'flat' } },
};
