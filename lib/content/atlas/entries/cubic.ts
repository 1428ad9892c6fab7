import { holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { secant } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

export const cubic: Counterexample = {
  id: 'cubic',
  name: zh`$x^3$`,
  aliases: ['x^3', '立方函数', '驻点', 'Cubic'],
  topic: 'derivative',
  point: '严格递增，导数却有零点',
  claim: zh`严格递增的可导函数，导数处处为正。`,
  construction: [zh`在 $\mathbb{R}$ 上取 $f(x)=x^3$。`],
  proof: [
    zh`若 $x<y$，则 $y^3-x^3$ 是 $y-x$ 与 $x^2+xy+y^2$ 的乘积。后者等于 $(x+y/2)^2+3y^2/4$，只在 $x=y=0$ 时为零。所以 $f$ 严格递增。`,
    zh`原点处的差商 $h^2$ 个个为正，极限却是 $f'(0)=0$：严格不等式在取极限时可能变成等式。这也说明，导数为零的点未必是极值点。`,
  ],
  repair: zh`再要求**反函数也可导**，由链式法则，$f'$ 就不能为零。否则只能断言 $f'\ge0$，且 $f'$ 不在任何区间上恒为零。`,
  profile: profile(
    functionTheory,
    {
      analytic: holds(zh`多项式在每一点都等于自己的泰勒展开式。`),
      monotone: holds(zh`$f'(x)=3x^2\ge0$。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: { h: { label: zh`$h$ 步长`, min: 0.01, max: 1, step: 0.01, initial: 0.7 } },
    lookFor: zh`缩小 $h$：割线总是向上倾斜，却越来越接近水平。`,
    show: ({ h }) => ({
      figure: chart(
        { x: [-1, 1], y: [-1.05, 1.05], summary: '三次曲线，以及从原点引出的割线' },
        curve((x) => x ** 3, { label: zh`$x^3$` }),
        secant([0, 0], [h, h ** 3], { label: '割线' }),
      ),
      readouts: [
        { name: '增量', symbol: zh`$h^3$`, quantity: valueOf(`${h}^3`) },
        { name: '差商', symbol: zh`$h^2$`, quantity: valueOf(`${h}^2`) },
      ],
    }),
  }),
  related: ['cantor-function'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: 'x^3', x0: '0' } },
};
