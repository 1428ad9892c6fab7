import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { secant } from '@/lib/atlas/views/shapes';
import { pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = 'x*sin(1/x)';

export const xSinReciprocal: Counterexample = {
  id: 'x-sin-reciprocal',
  name: zh`$x\sin(1/x)$`,
  aliases: ['x sin(1/x)', '衰减振荡函数'],
  topic: 'derivative',
  point: '在原点连续却不可导，单侧导数也没有',
  claim: zh`连续函数即使在某点不可导，在该点也至少有单侧导数。`,
  construction: [zh`当 $x\ne0$ 时令 $f(x)=x\sin(1/x)$，并令 $f(0)=0$。`],
  proof: [
    zh`原点以外 $f$ 是可导函数的复合与乘积。又 $|f(x)|\le|x|$，所以 $f$ 在原点也连续。`,
    zh`从原点出发、步长为 $h$ 的差商是 $\sin(1/h)$。取$$h_n=\frac{2}{(2n+1)\pi},$$则 $h_n\to0^+$，而差商等于 $(-1)^n$，既不收敛，也不趋于无穷。所以右导数不存在；$f$ 是偶函数，左导数同样不存在。`,
  ],
  repair: zh`再要求 $f$ 是**凸函数**。这时差商随步长单调变化，在区间的每个内点都有有限的左、右导数。`,
  profile: profile(
    functionTheory,
    {
      continuous: holds(zh`原点以外是初等函数，而 $|f(x)|\le|x|$。`),
      differentiable: fails(zh`原点处的差商 $\sin(1/h)$ 没有极限。`),
      'bounded-variation': fails(
        zh`在 $h_n=2/((2n+1)\pi)$ 处函数值为 $(-1)^nh_n$，正负交替，而 $\sum h_n$ 发散。`,
      ),
      'differentiable-ae': holds(zh`除原点外处处可导。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 1, max: 40, step: 1, initial: 2 } },
    lookFor: zh`步长取 $h_n=2/((2n+1)\pi)$。逐个增大 $n$，窗口随之缩小：割线的斜率在 $1$ 与 $-1$ 之间来回跳，不会安定下来。`,
    show({ n }) {
      const h = `2/(${2 * n + 1}*pi)`;
      const end = pointOn(f, h);
      const r = 2.5 * end[0];
      return {
        figure: chart(
          { x: [0, r], y: [-r, r], summary: '振荡衰减的曲线，以及从原点引出的一条割线' },
          graph(f, { label: zh`$f$` }),
          secant([0, 0], end, { label: '割线' }),
        ),
        readouts: [
          { name: '步长', symbol: zh`$h_n$`, quantity: valueOf(h) },
          { name: '差商', symbol: zh`$\sin(1/h_n)$`, quantity: valueOf(`sin(${2 * n + 1}*pi/2)`) },
        ],
      };
    },
  }),
  related: ['sin-reciprocal'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: f, x0: '0', fx0: '0' } },
};
