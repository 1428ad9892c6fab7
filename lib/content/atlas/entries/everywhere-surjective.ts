import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { denseCurve } from '@/lib/atlas/views/dense';
import { boxes, dots } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const everywhereSurjective: Counterexample = {
  id: 'everywhere-surjective',
  name: '处处满射的函数',
  aliases: ['不可测函数', '强达布函数', 'Everywhere surjective function'],
  topic: 'measure',
  point: '在每个区间上取遍所有值，却不可测',
  claim: zh`有界且有介值性的函数是可测函数。`,
  construction: [
    zh`把 $[0,1]$ 中相差有理数的点归为一类。每一类都可数且稠密。承认选择公理，这些类的全体与 $[0,1]$ 等势，于是可以给每一类指定 $[0,1]$ 中的一个数，不重不漏。`,
    zh`令 $f(x)$ 为 $x$ 所在的类得到的那个数。`,
  ],
  proof: [
    zh`每个区间都与每一类相交，所以 $f$ 在每个区间上都取遍 $[0,1]$。它有界，也有介值性。`,
    zh`假如 $f$ 可测，令 $E_c=\{f\le c\}$。平移有理数不改变函数值，所以 $E_c$ 在 $[0,1]$ 的 $n$ 个等分段里测度相同。由此，对区间 $G$，进而对开集 $G\subset(0,1)$，都有$$m(E_c\cap G)=m(E_c)\,m(G).$$用开集从外面逼近 $E_c\cap(0,1)$，得 $m(E_c)=m(E_c)^2$，即 $m(E_c)$ 只能是 $0$ 或 $1$。`,
    zh`但每个 $\{f=c\}$ 都是可数集，所以 $m(E_c)$ 是 $c$ 的连续函数。它从 $m(E_0)=0$ 变到 $m(E_1)=1$，必定经过 $1/2$，矛盾。`,
  ],
  repair: zh`把介值性加强为**有原函数**。导函数是一列连续函数的逐点极限，因而可测。`,
  profile: profile(functionTheory, {
    'intermediate-value': holds(zh`在每个区间上都取遍 $[0,1]$。`),
    measurable: fails(zh`否则 $m\{f\le c\}$ 随 $c$ 连续地从 $0$ 变到 $1$，却又只能取这两个值。`),
    bounded: holds(zh`$0\le f\le1$。`),
  }),
  view: defineView({
    controls: {
      c: { label: zh`$c$ 目标值`, min: 0, max: 1, step: 0.05, initial: 0.6 },
      n: { label: zh`$n$ 等分数`, min: 2, max: 40, step: 1, initial: 5 },
    },
    lookFor: zh`任选高度 $c$，再增大 $n$ 把区间缩窄：取值为 $c$ 的点每隔 $1/n$ 就有一个，总有一个落进区间。`,
    schematic: '函数依赖选择公理，画不出来。图中假定了取值为目标值的一个点，再把它平移有理数。',
    show({ c, n }) {
      const offset = (n * (c + 1) * Math.SQRT2) % 1;
      return {
        figure: chart(
          {
            x: [0, 1],
            y: [-0.05, 1.05],
            summary: '每个高度上都有稠密的点，其中一行的点等距排开，有一个落在窄区间内',
          },
          ...integers(0, 10).map((i) =>
            denseCurve(() => i / 10, { color: 'line', label: i ? undefined : '每行是一类' }),
          ),
          boxes([0.5, 0, 0.5 + 1 / n, 1], { label: '区间' }),
          dots(
            integers(0, n - 1).map((k) => [(k + offset) / n, c]),
            { color: 's1', radius: 3, label: '同一类的点' },
          ),
        ),
        readouts: [{ name: '区间长度与点的间隔', quantity: exact(new Fraction(1, n)) }],
      };
    },
  }),
  related: ['dirichlet', 'sin-reciprocal'],
};
