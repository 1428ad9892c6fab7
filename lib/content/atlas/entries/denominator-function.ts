import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { boxes, dots, guide, type Point } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { fractionsUpTo } from '@/lib/math/farey';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** A prime, so every interval of length 0.06 holds a fraction with just this denominator. */
const HIGHEST = 47;

export const denominatorFunction: Counterexample = {
  id: 'denominator-function',
  name: '分母函数',
  aliases: ['处处局部无界的函数', 'Denominator function'],
  topic: 'continuity',
  point: '处处取有限值，却在每个区间上都无界',
  claim: zh`处处取有限值的函数，至少在某个小区间上有界。`,
  construction: [
    zh`在 $[0,1]$ 上，对既约分数 $p/q$（$q\ge1$）令 $f(p/q)=q$，对无理数令 $f(x)=0$。`,
  ],
  proof: [
    zh`任给 $M$，$[0,1]$ 中分母不超过 $M$ 的分数只有有限个。`,
    zh`而每个长度为正的区间都含有无穷多个有理数，其中必有分母大于 $M$ 的，$f$ 在那里的值就大于 $M$。所以 $f$ 在每个这样的区间上都无界。`,
  ],
  repair: zh`再要求 $f$ **至少在一点连续**。它在这一点的某个邻域内就是有界的。`,
  profile: profile(functionTheory, {
    'lebesgue-integrable': holds(zh`几乎处处等于 $0$。`),
    bounded: fails(zh`$f(1/q)=q$。`),
    'continuous-ae': fails(zh`在每一点的每个邻域内都无界，所以处处间断。`),
    'intermediate-value': fails(zh`不是常数，却只取整数值。`),
  }),
  view: defineView({
    controls: {
      x: { label: zh`$a$ 左端点`, min: 0, max: 0.9, step: 0.01, initial: 0.35 },
      M: { label: zh`$M$ 上界`, min: 1, max: 40, step: 1, initial: 20 },
    },
    lookFor: zh`移动区间 $[a,a+0.1]$，再抬高 $M$：区间里总有高过虚线的点。`,
    show({ x, M }) {
      const fractions = fractionsUpTo(HIGHEST);
      const cloud = fractions.map(([p, q]): Point => [p / q, q]);
      const [p, q] = fractions.find(([top, bottom]) => bottom > M && top / bottom > x + 0.04)!;
      return {
        figure: chart(
          { x: [0, 1], y: [0, HIGHEST], summary: '每个分数上方，在它的分母的高度画一个点' },
          boxes([x, 0, x + 0.1, HIGHEST], { color: 's3', label: '区间' }),
          dots(cloud, { color: 's1', radius: 1.25, label: zh`$f$（$q\le${HIGHEST}$）` }),
          guide('y', M, { color: 's2', label: zh`$M$` }),
          dots([[p / q, q]], { label: '区间里的一点' }),
        ),
        readouts: [
          { name: '区间里的一点', quantity: exact(new Fraction(p, q)) },
          { name: '函数值', quantity: exact(q) },
        ],
      };
    },
  }),
  related: ['thomae', 'dirichlet'],
};
