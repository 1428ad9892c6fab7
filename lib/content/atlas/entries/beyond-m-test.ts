import Fraction from 'fraction.js';

import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { boxes } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { harmonic } from '@/lib/math/harmonic';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const blocks = (first: number, last: number): number[] =>
  integers(first, last).flatMap((k) => [1 / (k + 1), 0, 1 / k, 1 / k]);

export const beyondMTest: Counterexample = {
  id: 'beyond-m-test',
  name: '没有优级数的一致收敛',
  aliases: ['M 判别法', '魏尔斯特拉斯判别法', 'M-test'],
  topic: 'series',
  point: '一致收敛，各项的上确界之和却发散',
  claim: zh`非负函数的级数若一致收敛，就有收敛的优级数。`,
  construction: [
    zh`在 $[0,1]$ 上，令 $u_n$ 在区间 $(1/(n+1),1/n]$ 上等于 $1/n$，在其余的点等于 $0$。`,
  ],
  proof: [
    zh`这些区间互不相交，每一点至多有一项不为 $0$。所以前 $n$ 项之后的余项处处不超过 $1/(n+1)$，级数一致收敛。`,
    zh`若常数 $M_n$ 处处不小于 $u_n$，则 $M_n\ge1/n$，于是 $\sum M_n$ 发散。`,
  ],
  repair: zh`再要求各项在**同一点**取到最大值。这时最大值之和就是级数在那一点的和，自然收敛。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 项数`, min: 1, max: 30, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$：余项越来越矮。各项并排而立，它们的高度从不叠加在同一点上。`,
    show: ({ n }) => ({
      figure: chart(
        { x: [0, 1], y: [0, 1.08], summary: '一排互不重叠的方块，越靠近原点越矮' },
        boxes(blocks(1, n), { color: 's1', label: zh`前 $n$ 项` }),
        boxes(blocks(n + 1, 200), { label: '余项' }),
      ),
      readouts: [
        { name: '余项的上确界', quantity: exact(new Fraction(1, n + 1)) },
        { name: '已取各项的上确界之和', quantity: exact(harmonic(n)) },
      ],
    }),
  }),
  related: ['harmonic-series'],
};
