import Fraction from 'fraction.js';

import { holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { boxes } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { pointEnds } from '@/lib/math/ends';
import { fractionsUpTo } from '@/lib/math/farey';
import { doublingUpTo } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { num, zh } from '@/lib/text/rich';

export const rationals: Counterexample = {
  id: 'rationals',
  name: '有理数集',
  aliases: ['有理点集', 'Q', 'Rational numbers'],
  topic: 'measure',
  point: '处处稠密，测度却是零',
  claim: zh`零测集的闭包是零测集。`,
  construction: [
    zh`令 $E=\mathbb{Q}\cap[0,1]$。每个分母只对应有限个分数，所以可以按分母从小到大把 $E$ 排成一列 $r_1,r_2,\dots$。`,
  ],
  proof: [
    zh`任给 $\varepsilon>0$，用长为 $\varepsilon/2^{k+1}$ 的开区间盖住 $r_k$，总长小于 $\varepsilon$。所以 $m(E)=0$。`,
    zh`对任何 $x\in[0,1]$ 和正整数 $q$，分数 $\lfloor qx\rfloor/q$ 属于 $E$，与 $x$ 的距离小于 $1/q$。所以 $E$ 的闭包是 $[0,1]$，测度为 $1$。`,
  ],
  repair: zh`再要求它**若尔当可测**。闭包只比原来的集合多出一些边界点，而这时边界是零测集。`,
  profile: profile(setTheory, {
    countable: holds(zh`可以按分母从小到大排成一列。`),
    dense: holds(zh`每一点在 $1/q$ 之内都有分母为 $q$ 的分数。`),
  }),
  view: defineView({
    controls: { q: { label: zh`$q$ 最大的分母`, min: 1, max: 40, step: 1, initial: 12 } },
    lookFor: zh`每行是分母不超过左边那个数的分数。增大 $q$：每行都只是测度为 $0$ 的有限个点，空当却处处缩向 $0$。`,
    schematic: '只画有限个有理数；点没有宽度，图中画成竖线。',
    show: ({ q }) => ({
      figure: intervalRows(
        { x: [-0.02, 1.02], zoom: { minWidth: 0.02 }, summary: '分母越来越大的分数逐渐布满区间' },
        doublingUpTo(q).map((n) => ({
          name: num(n),
          label: n === q ? '分数' : undefined,
          ends: pointEnds(fractionsUpTo(n).map(([a, b]) => a / b)),
        })),
        boxes(
          doublingUpTo(q).flatMap((n, i) => [0, -i - 0.06, 1 / n, 0.06 - i]),
          { label: '最宽的空当' },
        ),
      ),
      readouts: [
        { name: '点数', quantity: exact(fractionsUpTo(q).length) },
        { name: '最宽的空当', symbol: zh`$1/q$`, quantity: exact(new Fraction(1, q)) },
      ],
    }),
  }),
  related: ['dirichlet'],
};
