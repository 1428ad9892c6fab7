import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { boxes, caption, dots, polyline } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const irrationals: Counterexample = {
  id: 'irrationals',
  name: '无理数集',
  aliases: ['无理点集', 'Irrational numbers'],
  topic: 'measure',
  point: '测度是一，却不含任何区间',
  claim: zh`测度为正的集合包含一个开区间。`,
  construction: [zh`令 $E=[0,1]\setminus\mathbb{Q}$。`],
  proof: [
    zh`有理数可数，是零测集，所以 $m(E)=1$。`,
    zh`任给以 $c$ 为中心的开区间，取 $n$ 使 $1/n$ 不超过它的半径。有理数 $\lfloor nc\rfloor/n$ 与 $c$ 的距离小于 $1/n$，落在这个区间里，却不属于 $E$。`,
  ],
  repair: zh`改说它的**差集**：若 $m(E)>0$，则 $E$ 中两点之差的全体包含 $0$ 的一个邻域。这是斯坦豪斯定理。`,
  profile: profile(setTheory, {
    null: fails(zh`它的测度是 $1$。`),
    'has-interior': fails(zh`每个开区间里都有有理数。`),
    'g-delta': holds(zh`每去掉一个有理数得到一个开集，它是这可数个开集的交。`),
    dense: holds(zh`开区间不可数，其中不能只有有理数。`),
  }),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 半径为 $1/n$`, min: 4, max: 500, step: 1, initial: 8, logarithmic: true },
    },
    lookFor: zh`增大 $n$，缩小无理数 $c=\sqrt2/2$ 的邻域：画面跟着放大，邻域里总有缺口。`,
    schematic: zh`缺口处处都有，图中只画形如 $j/n$ 的。`,
    show({ n }) {
      const c = Math.SQRT1_2;
      const j = Math.floor(n * c);
      const x = [Math.max(0, c - 4 / n), Math.min(1, c + 4 / n)] as const;
      return {
        figure: chart(
          { x, y: [-1, 1], axes: 'x', summary: '无理数的邻域里，总有有理数留下的缺口' },
          boxes([c - 1 / n, -0.4, c + 1 / n, 0.4], { label: zh`$c$ 的邻域` }),
          polyline(
            [
              [0, 0],
              [1, 0],
            ],
            { width: 3, label: zh`$E$` },
          ),
          dots(
            integers(j - 4, j + 4).map((i) => [i / n, 0]),
            { color: 's1', hollow: true, label: '有理数' },
          ),
          dots([[c, 0]]),
          caption([c, 0], zh`$c$`, 'n'),
        ),
        readouts: [
          { name: '半径', symbol: zh`$1/n$`, quantity: exact(new Fraction(1, n)) },
          { name: '邻域里的有理数', quantity: exact(new Fraction(j, n)) },
        ],
      };
    },
  }),
  related: ['rationals', 'fat-cantor-set'],
};
