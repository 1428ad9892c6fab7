import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { dots, guide } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { gapEnds, middleThirds, pieceLengths, piecesAlong } from '@/lib/math/cantor';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { num, zh } from '@/lib/text/rich';

export const cantorGaps: Counterexample = {
  id: 'cantor-gaps',
  name: '康托尔集的余集',
  aliases: ['康托尔开集', '构成区间', 'Complement of the Cantor set'],
  topic: 'measure',
  point: '端点只有可数个，边界点却不可数',
  claim: zh`直线上开集的边界点，都是它的某个构成区间的端点。`,
  construction: [
    zh`设 $C$ 是康托尔集，令 $G=[0,1]\setminus C$。它是开集，构成区间就是各级挖去的开区间。考察点 $1/4$。`,
  ],
  proof: [
    zh`$1/4$ 的三进制展开是 $0.0202\dots$，只用到 $0$ 和 $2$，所以它属于 $C$。它所在的第 $n$ 级区间长为 $3^{-n}$，中点属于 $G$，所以它是 $G$ 的边界点。`,
    zh`构成区间的端点都形如 $k/3^n$，而 $3^n$ 不是 $4$ 的倍数，所以 $1/4$ 不是端点。同理，不可数集 $C$ 的每一点都是边界点，其中只有可数个是端点。`,
  ],
  repair: zh`要求构成区间只有**有限个**。一般情形下，边界是全体端点所成集合的闭包。`,
  profile: profile(setTheory, {
    open: holds(zh`它是被挖去的开区间的并。`),
    dense: holds(zh`康托尔集不含任何开区间。`),
    'jordan-measurable': holds(zh`它的边界是康托尔集，测度为 $0$。`),
    closed: fails(zh`聚点 $1/4$ 不属于它。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 1, max: 8, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$，画面跟着放大：挖去的区间从左右两侧轮流逼近 $1/4$，却没有一个以它为端点。`,
    show({ n }) {
      const first = Math.max(1, n - 1);
      const lengths = pieceLengths(middleThirds, n);
      const trail = piecesAlong('01'.repeat(n).slice(0, n), lengths);
      const [from, to] = trail[n - 1];
      return {
        figure: intervalRows(
          { x: trail[first - 1], summary: '各级挖去的区间从两侧逼近四分之一' },
          integers(first, n).map((k) => ({
            name: num(k),
            ends: gapEnds(middleThirds, k),
            label: k === n ? '到这一级挖去的区间' : undefined,
          })),
          guide('x', 1 / 4, { label: zh`$1/4$` }),
          dots([[n % 2 ? from + lengths[n] : to - lengths[n], first - n]], { label: '最近的端点' }),
        ),
        readouts: [
          {
            name: '最近的端点',
            quantity: exact(new Fraction(1).sub(new Fraction(-1, 3).pow(n)).div(4)),
          },
          { name: '距离', symbol: zh`$3^{-n}/4$`, quantity: exact(middleThirds.piece(n).div(4)) },
        ],
      };
    },
  }),
  related: ['cantor-set', 'small-dense-open-set', 'cantor-endpoints'],
  module: { id: 'measure', query: { probePoint: '1/4' } },
};
