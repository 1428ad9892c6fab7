import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { denseCurve } from '@/lib/atlas/views/dense';
import { difference, secant } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const x2Dirichlet: Counterexample = {
  id: 'x2-dirichlet',
  name: zh`$x^2D(x)$`,
  aliases: ['x^2 D(x)', '只在一点可导的函数', 'Damped Dirichlet function'],
  topic: 'derivative',
  point: '在原点可导，在其余各点都不连续',
  claim: zh`函数若在一点可导，就在这一点的某个邻域内连续。`,
  construction: [
    zh`当 $x$ 是有理数时令 $f(x)=x^2$，是无理数时令 $f(x)=0$。也就是 $x^2$ 乘以狄利克雷函数 $D$。`,
  ],
  proof: [
    zh`从原点出发、步长为 $h$ 的差商是 $hD(h)$，绝对值不超过 $|h|$，所以 $f'(0)=0$。`,
    zh`设 $x_0\ne0$。沿有理数趋于 $x_0$ 时函数值趋于 $x_0^2>0$，沿无理数则趋于 $0$，所以 $f$ 在 $x_0$ 不连续。原点的每个邻域都含有这样的点。`,
  ],
  repair: zh`要求 $f$ 在这一点**二阶可导**。按定义，这时 $f'$ 在该点的某个邻域内存在，$f$ 因而在其中连续。`,
  profile: profile(
    functionTheory,
    {
      measurable: holds(zh`几乎处处等于 $0$。`),
      'continuous-ae': fails(zh`除原点外处处间断。`),
      bounded: holds(zh`$0\le f\le1$。`),
      'intermediate-value': fails(zh`$f(0)=0$，$f(1)=1$，但函数值全是有理数。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: { h: { label: zh`$h$ 步长`, min: 0.01, max: 1, step: 0.01, initial: 0.7 } },
    lookFor: zh`把 $h$ 移向 $0$：割线渐渐放平；但只要 $h$ 还不是 $0$，两支之间就留有缺口。`,
    schematic: '两条点线各代表一个稠密的点集，真实的图像画不出来。',
    show: ({ h }) => ({
      figure: chart(
        { x: [-1, 1], y: [-0.2, 1.05], summary: '一条抛物线与横轴都画成点线，只在原点相遇' },
        denseCurve((x) => x * x, { label: '有理点' }),
        denseCurve(() => 0, { color: 's3', label: '无理点' }),
        difference(h, [0, h * h], '缺口'),
        secant([0, 0], [h, h * h], { label: '割线' }),
      ),
      readouts: [
        { name: '原点处的差商', quantity: exact(h) },
        { name: '缺口', symbol: zh`$h^2$`, quantity: valueOf(`${h}^2`) },
      ],
    }),
  }),
  related: ['dirichlet', 'x2-sin-reciprocal'],
};
