import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { secant } from '@/lib/atlas/views/shapes';
import { applied, pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = 'sqrt(abs(x))';

export const cusp: Counterexample = {
  id: 'cusp',
  name: zh`$\sqrt{|x|}$`,
  aliases: ['sqrt(|x|)', '尖点', '费马定理', 'Cusp'],
  topic: 'derivative',
  point: '在内部取到最小值，却没有驻点',
  claim: zh`连续函数在区间内部的极值点处，导数等于零。`,
  construction: [zh`在 $[-1,1]$ 上取连续函数 $f(x)=\sqrt{|x|}$。`],
  proof: [
    zh`$x\ne0$ 时 $f(x)>0=f(0)$，所以原点是严格极小点。`,
    zh`对 $h>0$，原点处的向前差商是 $1/\sqrt h$，向后差商是 $-1/\sqrt h$，分别趋于 $+\infty$ 与 $-\infty$，导数不存在。在其余各点 $|f'|\ge1/2$。所以尽管 $f(-1)=f(1)$，罗尔定理的结论也不成立。`,
  ],
  repair: zh`再要求 $f$ **在极值点可导**，这就是费马定理。寻找极值时，驻点与不可导的点都要检查。`,
  profile: profile(
    functionTheory,
    {
      'absolutely-continuous': holds(
        zh`它连续，在 $1/2$ 以外连续可导，且导数勒贝格可积，所以它的增量等于导数的积分。`,
      ),
      differentiable: fails(zh`在 $1/2$ 处差商无界。`),
      monotone: fails(zh`先减后增。`),
      lipschitz: fails(zh`从 $1/2$ 出发的差商无界。`),
    },
    zh`平移后的 $f(x-1/2)$，$x\in[0,1]$`,
  ),
  view: defineView({
    controls: {
      h: { label: zh`$h$ 步长`, min: 0.001, max: 1, step: 0.001, logarithmic: true, initial: 0.25 },
    },
    lookFor: zh`缩小 $h$：两侧的割线不但没有放平，反而都趋于竖直。`,
    show: ({ h }) => ({
      figure: chart(
        { x: [-1, 1], y: [-0.1, 1.05], summary: '在原点有尖点的曲线，以及左右两条割线' },
        graph(f, { width: 2, label: zh`$f$` }),
        secant([0, 0], pointOn(f, -h), { color: 's3', label: '左侧割线' }),
        secant([0, 0], pointOn(f, h), { label: '右侧割线' }),
      ),
      readouts: [
        { name: '向后差商', quantity: valueOf(applied(`${f}/x`, -h)) },
        { name: '向前差商', quantity: valueOf(applied(`${f}/x`, h)) },
      ],
    }),
  }),
  related: ['absolute-value', 'square-root', 'cubic'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: f, x0: '0' } },
};
