import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { lineThrough } from '@/lib/atlas/views/shapes';
import { applied, pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = 'exp(-1/(1-x^2))';

const bump = (x: number): number => (Math.abs(x) < 1 ? Math.exp(-1 / (1 - x * x)) : 0);

export const bumpFunction: Counterexample = {
  id: 'bump-function',
  name: '鼓包函数',
  aliases: ['磨光核', '紧支撑光滑函数', '试验函数', 'Bump function', 'Mollifier'],
  topic: 'derivative',
  point: '在一段上恒为零，却能光滑地隆起',
  claim: zh`$\mathbb{R}$ 上无穷次可导的函数，若在一个区间上恒为零，就处处为零。`,
  construction: [
    zh`当 $t>0$ 时令 $g(t)=\mathrm{e}^{-1/t}$，当 $t\le0$ 时令 $g(t)=0$。取 $f(x)=g(1-x^2)$。`,
  ],
  proof: [
    zh`$t>0$ 时，$g$ 的每一阶导数都是 $1/t$ 的多项式乘以 $\mathrm{e}^{-1/t}$。指数函数比任何多项式增长得快，所以它们即使再除以 $t$，在 $t\to0^+$ 时也趋于 $0$。`,
    zh`由此逐阶可知，$g$ 在 $0$ 处的各阶导数都存在且为 $0$。于是 $g$ 无穷次可导，它与多项式的复合 $f$ 也是如此。$|x|\ge1$ 时 $f(x)=0$，而 $|x|<1$ 时 $f(x)>0$。`,
  ],
  repair: zh`把“无穷次可导”加强为**解析**。这时各阶导数同时为零的点组成既开又闭的集合，非空就是整条实轴。`,
  profile: profile(
    functionTheory,
    {
      smooth: holds(zh`它是无穷次可导的 $g$ 与多项式的复合。`),
      analytic: fails(zh`在端点处各阶导数都是 $0$，而区间内部的函数值为正。`),
      monotone: fails(zh`两端为 $0$，中间为正。`),
    },
    zh`换元后的 $f(2x-1)$，$x\in[0,1]$`,
  ),
  view: defineView({
    controls: { x: { label: zh`$x$ 位置`, min: 0, max: 0.99, step: 0.01, initial: 0.7 } },
    lookFor: zh`把 $x$ 移向 $1$：切线最终放平，曲线不留棱角地并入横轴。`,
    show({ x }) {
      const derivative = `-2*x*${f}/(1-x^2)^2`;
      return {
        figure: chart(
          {
            x: [-1.5, 1.5],
            y: [-0.05, 0.42],
            summary: '两侧与横轴重合的光滑鼓包，以及它的一条切线',
          },
          curve(bump, { label: zh`$f$` }),
          lineThrough([x, bump(x)], pointOn(derivative, x)[1], { label: '切线' }),
        ),
        readouts: [
          { name: '函数值', symbol: zh`$f(x)$`, quantity: valueOf(applied(f, x)) },
          { name: '导数', symbol: zh`$f'(x)$`, quantity: valueOf(applied(derivative, x)) },
        ],
      };
    },
  }),
  related: ['flat-function', 'runge'],
};
