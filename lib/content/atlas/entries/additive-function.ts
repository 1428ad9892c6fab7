import { fails, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { dots, type Point } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const pointAt = (q: number): Point => [q * Math.SQRT2 - Math.floor(q * Math.SQRT2), q];

export const additiveFunction: Counterexample = {
  id: 'additive-function',
  name: '非线性的可加函数',
  aliases: [
    '柯西函数方程',
    '哈默尔基',
    'Hamel basis',
    'Cauchy functional equation',
    'Additive function',
  ],
  topic: 'measure',
  point: '保持加法，图像却不是直线',
  claim: zh`对一切实数都满足 $f(x+y)=f(x)+f(y)$ 的函数，必定形如 $f(x)=cx$。`,
  construction: [
    zh`把 $\mathbb{R}$ 看成有理数域上的线性空间。$1$ 与 $\sqrt2$ 线性无关，由选择公理，可以把它们扩充成一组基。`,
    zh`每个实数都唯一地写成有限个基元素的有理线性组合。令 $f(x)$ 为其中 $\sqrt2$ 的系数。`,
  ],
  proof: [
    zh`两个数相加时，对应的系数也相加，所以 $f(x+y)=f(x)+f(y)$。`,
    zh`假如 $f(x)=cx$，由 $f(1)=0$ 得 $c=0$，这与 $f(\sqrt2)=1$ 矛盾。`,
  ],
  repair: zh`再要求 $f$ **在一点连续**。可加性已经给出有理点上的 $f(r)=rf(1)$，又把一点的连续性传到每一点，取极限即可。`,
  profile: profile(
    functionTheory,
    {
      measurable: fails(
        zh`$f$ 只取有理数值。若它可测，就在某个正测度集 $E$ 上取常值，从而在差集 $E-E$ 上为零。由斯坦豪斯定理，$E-E$ 包含原点的一个邻域，这与 $f(\sqrt2/n)=1/n$ 矛盾。`,
      ),
      bounded: fails(zh`对每个整数 $q$，它在 $q\sqrt2$ 的小数部分处取值 $q$。`),
      'intermediate-value': fails(zh`不是常数，却只取有理数值。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 范围`, min: 1, max: 300, step: 1, logarithmic: true, initial: 30 },
    },
    lookFor: zh`$f$ 在 $q\sqrt2$ 的小数部分处取值 $q$。增大 $n$：这些点散布得又高又密，排不成一条直线。`,
    schematic: '整个函数依赖选择公理，画不出来。图中只画与基的选法无关的一部分点。',
    show: ({ n }) => ({
      figure: chart(
        { x: [0, 1], y: [-1.05 * n, 1.05 * n], summary: '散布在整个竖带里的点' },
        dots(integers(-n, n).map(pointAt), {
          color: 's1',
          radius: 1.75,
          label: zh`整数 $|q|\le n$`,
        }),
        dots([pointAt(n)], { label: zh`$q=n$` }),
      ),
      readouts: [
        { name: '红点的位置', quantity: valueOf(`${n}*sqrt(2)-floor(${n}*sqrt(2))`) },
        { name: '函数值', quantity: exact(n) },
      ],
    }),
  }),
  related: ['everywhere-surjective', 'denominator-function'],
};
