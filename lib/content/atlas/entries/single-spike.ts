import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { darbouxBars } from '@/lib/atlas/views/darboux';
import { dots, polyline } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const singleSpike: Counterexample = {
  id: 'single-spike',
  name: '单点的特征函数',
  aliases: ['可去间断点', 'Indicator of a point'],
  topic: 'integral',
  point: '非负且积分为零，却不恒为零',
  claim: zh`非负的黎曼可积函数，若积分为零，就恒等于零。`,
  construction: [zh`令 $f(1/2)=1$，在 $[0,1]$ 的其余各点令 $f(x)=0$。`],
  proof: [
    zh`每个小区间上的下确界都是 $0$，所以达布下和恒为 $0$。`,
    zh`把 $[0,1]$ 作 $n$ 等分，含有 $1/2$ 的小区间至多两个，所以达布上和不超过 $2/n$，趋于 $0$。因此 $f$ 可积，积分为 $0$，但 $f(1/2)=1$。`,
  ],
  repair: zh`再要求 $f$ **连续**：一点处为正，就会在一个小区间上大于某个正数。没有连续性，只能断言 $f$ 几乎处处为零。`,
  profile: profile(functionTheory, {
    'bounded-variation': holds(zh`只升降各一次，全变差为 $2$。`),
    monotone: fails(zh`依次取 $0$、$1$、$0$。`),
    'intermediate-value': fails(zh`取到 $0$ 和 $1$，却取不到 $1/2$。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 等分数`, min: 1, max: 100, step: 1, initial: 7 } },
    lookFor: zh`增大 $n$：罩住那个点的矩形高度不变，面积却趋于 $0$。`,
    show({ n }) {
      const sups = integers(1, n).map((i) => Number(2 * (i - 1) <= n && n <= 2 * i));
      return {
        figure: chart(
          { x: [0, 1], y: [-0.08, 1.1], summary: '横轴上方孤零零的一个点，以及罩住它的上和矩形' },
          darbouxBars([0, 1], sups, Array(n).fill(0)),
          polyline(
            [
              [0, 0],
              [1, 0],
            ],
            { label: zh`$f$` },
          ),
          dots([[0.5, 0]], { color: 's1', hollow: true }),
          dots([[0.5, 1]], { color: 's1' }),
        ),
        readouts: [
          { name: '达布上和', quantity: exact(new Fraction(sups.filter(Boolean).length, n)) },
          { name: '达布下和', quantity: exact(0) },
        ],
      };
    },
  }),
  related: ['thomae', 'sign-function'],
};
