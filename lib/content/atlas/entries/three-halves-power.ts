import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { secant } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const derivative = (x: number): number => 1.5 * Math.sign(x) * Math.sqrt(Math.abs(x));

export const threeHalvesPower: Counterexample = {
  id: 'three-halves-power',
  name: zh`$|x|^{3/2}$`,
  aliases: ['x^(3/2)', '二阶导数', 'Three-halves power'],
  topic: 'derivative',
  point: '连续可导，却在原点没有二阶导数',
  claim: zh`导函数连续的函数，一定二阶可导。`,
  construction: [zh`在 $\mathbb{R}$ 上取 $f(x)=|x|^{3/2}$。`],
  proof: [
    zh`原点处差商的绝对值是 $\sqrt{|h|}$，所以 $f'(0)=0$。于是处处有$$f'(x)=\frac32\sqrt{|x|}\operatorname{sgn}x,$$这是连续函数。`,
    zh`$f'$ 在原点的差商是 $3/(2\sqrt{|h|})$，它趋于 $+\infty$，所以 $f''(0)$ 不存在。`,
  ],
  repair: zh`连续性保证不了再求一次导。若 $f'$ 满足**利普希茨条件**，可以断言 $f''$ 几乎处处存在；若 $f$ **解析**，则各阶导数处处存在。`,
  profile: profile(
    functionTheory,
    {
      c1: holds(zh`导函数 $3\sqrt x/2$ 连续。`),
      smooth: fails(zh`$f'$ 在原点的差商趋于无穷。`),
      monotone: holds(zh`$f'\ge0$。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: {
      h: {
        label: zh`$h$ 步长`,
        min: 0.0001,
        max: 1,
        step: 0.0001,
        logarithmic: true,
        initial: 0.36,
      },
    },
    lookFor: zh`缩小 $h$：$f$ 看上去很光滑，但 $f'$ 的割线越来越陡，趋于竖直。`,
    show: ({ h }) => ({
      figure: chart(
        { x: [-1, 1], y: [-1.6, 1.6], summary: '函数及其导函数，导函数在原点有竖直的切线' },
        curve((x) => Math.abs(x) ** 1.5, { label: zh`$f$` }),
        curve(derivative, { color: 's3', label: zh`$f'$` }),
        secant([0, 0], [h, derivative(h)], { label: zh`$f'$ 的割线` }),
      ),
      readouts: [
        { name: '导数', symbol: zh`$f'(h)$`, quantity: valueOf(`3*sqrt(${h})/2`) },
        { name: '导函数的差商', quantity: valueOf(`3/(2*sqrt(${h}))`) },
      ],
    }),
  }),
  related: ['square-root'],
};
