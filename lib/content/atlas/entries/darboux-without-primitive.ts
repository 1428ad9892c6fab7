import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { dots, guide } from '@/lib/atlas/views/shapes';
import { applied, pointOn } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { constant } from '@/lib/expr/constant';
import { bounds, exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/**
 * The mean of sin(1/t) over [0, x], to within 240x⁵: put s = 1/t and integrate by parts four times.
 * What is left is 120/x times the integral of sin(s)/s⁶ from 1/x on, which is at most 2x⁶ in size.
 */
const mean = '(x-6*x^3)*cos(1/x)+(2*x^2-24*x^4)*sin(1/x)';

export const darbouxWithoutPrimitive: Counterexample = {
  id: 'darboux-without-primitive',
  name: zh`原点取 $1$ 的 $\sin(1/x)$`,
  aliases: ['达布定理的逆命题', '达布函数', 'Darboux function'],
  topic: 'integral',
  point: '有介值性且黎曼可积，却没有原函数',
  claim: zh`有介值性的函数，一定是某个函数的导函数。`,
  construction: [zh`当 $0<x\le1$ 时令 $f(x)=\sin(1/x)$，并令 $f(0)=1$。`],
  proof: [
    zh`$f$ 在 $(0,1]$ 上连续，又在每个 $(0,b]$ 上取遍 $[-1,1]$，所以有介值性。`,
    zh`在 $(0,1]$ 上，$x^2\cos(1/x)$ 的导数是 $f(x)+2x\cos(1/x)$。假如处处有 $F'=f$，由 $F$ 在原点连续可知，$F(h)-F(0)$ 等于$$h^2\cos\frac1h-\int_0^h2t\cos\frac1t\,\mathrm{d}t.$$`,
    zh`它的绝对值不超过 $2h^2$，所以 $F'(0)=0$，与 $f(0)=1$ 矛盾。`,
  ],
  repair: zh`把介值性加强为**连续**。介值性只是有原函数的必要条件；本例中，只有令 $f(0)=0$ 才有原函数。`,
  profile: profile(functionTheory, {
    'intermediate-value': holds(zh`在 $(0,1]$ 上连续，且在每个 $(0,b]$ 上取遍 $[-1,1]$。`),
    'has-primitive': fails(zh`原函数在原点的导数只能是 $0$，而 $f(0)=1$。`),
    bounded: holds(zh`$|f|\le1$。`),
    'differentiable-ae': holds(zh`除原点外处处可导。`),
  }),
  view: defineView({
    controls: { h: { label: zh`$h$ 步长`, min: 0.001, max: 0.1, step: 0.001, initial: 0.08 } },
    lookFor: zh`原函数的差商只能是 $f$ 在 $[0,h]$ 上的平均值。缩小 $h$：它趋于 $0$，离 $f(0)=1$ 很远。`,
    show({ h }) {
      const [least, most] = ['-', '+'].map((sign) => constant(applied(`${mean}${sign}240*x^5`, h)));
      return {
        figure: chart(
          {
            x: [0, h],
            y: [-1.15, 1.15],
            summary: '振荡的曲线，它的平均高度接近 0，而原点处的值是 1',
          },
          graph('sin(1/x)', { label: zh`$f$` }),
          guide('y', pointOn(mean, h)[1], { color: 's2', label: '平均值' }),
          dots([[0, 1]], { label: zh`$f(0)$` }),
        ),
        readouts: [
          { name: '平均值', quantity: bounds(least.bounds.lo, most.bounds.hi) },
          { name: '函数值', symbol: zh`$f(0)$`, quantity: exact(1) },
        ],
      };
    },
  }),
  related: ['sin-reciprocal', 'everywhere-surjective'],
};
