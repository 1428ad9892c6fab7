import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { probedSequenceView, termSlider } from '@/lib/atlas/views/sequence';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { sequences } from '@/lib/modules/convergence/built-in';
import { toQuantity } from '@/lib/modules/convergence/closed-form';
import { zh } from '@/lib/text/rich';

export const movingSpike: Counterexample = {
  id: 'moving-spike',
  name: '移动尖峰',
  aliases: ['Moving spike', '法图引理', 'Fatou', '极限与积分换序'],
  topic: 'convergence',
  point: '处处收敛到零，积分却始终是一',
  claim: zh`$[0,1]$ 上的可积函数列若逐点收敛到可积函数，积分的极限就等于极限的积分。`,
  construction: [
    zh`在 $[0,1]$ 上，令 $f_n$ 在 $(0,1/n)$ 内等于 $n$，在其余的点等于 $0$。取 $f=0$。`,
  ],
  proof: [
    zh`$f_n(0)$ 恒为 $0$。对 $x>0$，只要 $n\ge1/x$，就有 $f_n(x)=0$。所以 $f_n$ 逐点收敛到 $0$。`,
    zh`图像下方是高 $n$、宽 $1/n$ 的矩形，面积为 $1$。于是 $$\int_0^1\lim f_n\,\mathrm dx=0<1=\lim\int_0^1f_n\,\mathrm dx.$$`,
    zh`各项都非负，所以这也说明法图引理中的不等号可以是严格的。`,
  ],
  repair: zh`要求有一个**可积的控制函数** $g$，使每一项都满足 $|f_n|\le g$，这就是控制收敛定理。本例中这样的 $g$ 在 $(0,1)$ 上至少是 $1/x-1$，不可积。`,
  profile: profile(sequenceTheory, {
    pointwise: holds(zh`$f_n(0)=0$；对 $x>0$，$n\ge1/x$ 时 $f_n(x)=0$。`),
    lp: fails(zh`$\|f_n\|_p=n^{1-1/p}\ge1$。`),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: probedSequenceView(sequences.spike, {
    n: termSlider(5, 50),
    x: 0.1,
    lookFor: zh`增大 $n$：尖峰退过观察点以后，那里就永远是 $0$，阴影的面积却不变。`,
    readouts: (n) => [
      {
        name: '积分',
        symbol: zh`$\int f_n\,\mathrm dx$`,
        quantity: toQuantity(sequences.spike.norm(n, new Fraction(1))),
      },
    ],
  }),
  related: ['escaping-bump', 'spreading-bump', 'fading-bump'],
  module: { id: 'convergence', query: { sequence: 'spike', n: '5', p: '1' } },
};
