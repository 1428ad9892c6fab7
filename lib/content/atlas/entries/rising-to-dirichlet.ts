import Fraction from 'fraction.js';

import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { dots, type Point } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { fractionsUpTo } from '@/lib/math/farey';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const risingToDirichlet: Counterexample = {
  id: 'rising-to-dirichlet',
  name: '升向狄利克雷函数的函数列',
  aliases: ['有理数的特征函数', '单调收敛', 'Dirichlet sequence'],
  topic: 'integral',
  point: '每一项都黎曼可积，极限却不是',
  claim: zh`黎曼可积的函数列若递增且一致有界，极限也黎曼可积。`,
  construction: [
    zh`在 $[0,1]$ 上，令 $f_n$ 在分母不超过 $n$ 的分数处等于 $1$，在其余的点等于 $0$。`,
  ],
  proof: [
    zh`$f_n$ 只在有限个点不为 $0$，所以黎曼可积，积分为 $0$。显然 $0\le f_n\le f_{n+1}\le1$。`,
    zh`每个有理点从某一项起都取 $1$，无理点始终取 $0$，所以极限是狄利克雷函数。它的上和总是 $1$，下和总是 $0$，黎曼不可积。`,
  ],
  repair: zh`改用**勒贝格积分**：由单调收敛定理，极限可积，积分为 $0$。若坚持用黎曼积分，可以再要求一致收敛。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 最大分母`, min: 1, max: 40, step: 1, initial: 6 } },
    lookFor: zh`增大 $n$：升上去的点总是有限个，它们之间的空隙却趋于 $0$。`,
    show({ n }) {
      const at = (y: number): Point[] => fractionsUpTo(n).map(([p, q]) => [p / q, y]);
      return {
        figure: chart(
          { x: [0, 1], y: [-0.1, 1.15], summary: '函数在有限个分数处取一，在其余的点取零' },
          curve(() => 0),
          dots(at(0), { color: 's1', hollow: true, radius: 2 }),
          dots(at(1), { color: 's1', radius: 2.5, label: zh`$f_n$` }),
        ),
        readouts: [
          { name: '取 1 的点数', quantity: exact(at(1).length) },
          { name: '最大的空隙', quantity: exact(new Fraction(1, n)) },
        ],
      };
    },
  }),
  related: ['dirichlet'],
};
