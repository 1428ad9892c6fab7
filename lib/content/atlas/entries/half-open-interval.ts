import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart, mark } from '@/lib/atlas/views/chart';
import { dots, polyline } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const halfOpenInterval: Counterexample = {
  id: 'half-open-interval',
  name: '半开区间',
  aliases: ['左闭右开区间', '不开不闭', 'Half-open interval'],
  topic: 'measure',
  point: '既不是开集，也不是闭集',
  claim: zh`不是开集的集合就是闭集。`,
  construction: [zh`令 $E=[1/4,3/4)$，并记 $h=1/(4n)$。`],
  proof: [
    zh`点 $1/4-h$ 都不属于 $E$，却在 $n\to\infty$ 时趋于 $1/4\in E$。所以 $1/4$ 不是内点，$E$ 不是开集。`,
    zh`点 $3/4-h$ 都属于 $E$，极限 $3/4$ 却不属于 $E$。所以 $E$ 也不是闭集。`,
  ],
  repair: zh`开与闭由**取余集**相联系：一个集合是闭集，当且仅当它的余集是开集。`,
  profile: profile(setTheory, {
    open: fails(zh`$1/4$ 不是内点。`),
    closed: fails(zh`聚点 $3/4$ 不属于它。`),
    'has-interior': holds(zh`它包含 $(1/4,3/4)$。`),
    dense: fails(zh`它与 $(0,1/4)$ 不相交。`),
    'jordan-measurable': holds(zh`边界只有两个点。`),
    'f-sigma': holds(zh`它是一列闭集 $[1/4,3/4-h]$ 的并。`),
    'g-delta': holds(zh`它是一列开集 $(1/4-h,3/4)$ 的交。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 项数`, min: 1, max: 12, step: 1, initial: 4 } },
    lookFor: zh`增大 $n$：左边一列点从外面逼近属于 $E$ 的端点，右边一列从里面逼近不属于 $E$ 的端点。`,
    show({ n }) {
      const towards = (end: number) =>
        integers(1, n).map((k) => [end - 1 / (4 * k), 1 / k] as const);
      return {
        figure: chart(
          {
            x: [-0.05, 1],
            y: [-0.2, 1.15],
            axes: 'x',
            summary: '两列点分别逼近半开区间的两个端点',
          },
          mark([{ kind: 'rects', corners: [1 / 4, 0, 3 / 4, 1.15], color: 's1', opacity: 0.1 }]),
          polyline(
            [
              [1 / 4, 0],
              [3 / 4, 0],
            ],
            { width: 3, label: zh`$E$` },
          ),
          dots([[1 / 4, 0]], { color: 's1' }),
          dots([[3 / 4, 0]], { color: 's1', hollow: true }),
          dots(towards(1 / 4), { radius: 3, label: zh`$1/4-h$` }),
          dots(towards(3 / 4), { color: 's3', radius: 3, label: zh`$3/4-h$` }),
        ),
        readouts: [
          { name: '到端点的距离', symbol: zh`$h$`, quantity: exact(new Fraction(1, 4 * n)) },
        ],
      };
    },
    schematic: '各点都在数轴上，为了分清先后才画在不同的高度。',
  }),
  related: ['shrinking-open-intervals', 'growing-closed-intervals'],
};
