import { type Counterexample } from '@/lib/atlas/entry';
import { surfaceWithPath, type Surface } from '@/lib/atlas/views/surface';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

const surface: Surface = {
  f: (x, y) => (x * x - y * y) / (x * x + y * y) ** 2,
  side: [0, 1],
  peak: 10,
  summary: '函数在对角线下方为正，上方为负，越靠近原点绝对值越大',
};

export const unequalIteratedIntegrals: Counterexample = {
  id: 'unequal-iterated-integrals',
  name: '不相等的累次积分',
  aliases: ['(x^2-y^2)/(x^2+y^2)^2', '积分次序', '富比尼', 'Fubini'],
  topic: 'multivariable',
  point: '两个累次积分都存在，却互为相反数',
  claim: zh`两个累次积分只要都存在，就相等。`,
  construction: [zh`在开正方形 $(0,1)^2$ 上令$$f(x,y)=\frac{x^2-y^2}{(x^2+y^2)^2}.$$`],
  proof: [
    zh`$f$ 是 $y/(x^2+y^2)$ 对 $y$ 的偏导数。所以对每个 $x>0$，$\int_0^1f\,\mathrm{d}y=1/(1+x^2)$，再对 $x$ 积分得 $\pi/4$。`,
    zh`交换 $x$ 与 $y$ 使 $f$ 变号，所以另一个累次积分是 $-\pi/4$。原点附近，正部与负部的积分都是无穷大，两种次序以不同的方式让它们相消。`,
  ],
  repair: zh`再要求 $f$ 在整个正方形上**勒贝格可积**（富比尼定理），或者非负可测（托内利定理）。`,
  view: defineView({
    controls: {
      first: { label: '积分次序', options: { y: zh`先对 $y$ 积分`, x: zh`先对 $x$ 积分` } },
      c: { label: zh`$c$ 截线`, min: 0.01, max: 0.99, step: 0.01, initial: 0.35 },
    },
    lookFor: zh`移动截线，留意纵轴的刻度：沿竖线的积分总是正的，沿横线的积分总是负的，再积一次自然不会相等。`,
    show({ first, c }) {
      const upright = first === 'y';
      return {
        ...surfaceWithPath(surface, {
          at: (t) => (upright ? [c, t] : [t, c]),
          over: [0, 1],
          label: upright ? zh`截线 $(c,t)$` : zh`截线 $(t,c)$`,
        }),
        readouts: [
          { name: '沿截线的积分', quantity: valueOf(`${upright ? 1 : -1}/(1+${c}^2)`) },
          {
            name: '累次积分',
            quantity: upright ? valueOf('pi/4', zh`$\pi/4$`) : valueOf('-pi/4', zh`$-\pi/4$`),
          },
        ],
      };
    },
  }),
  related: ['rearranged-series'],
};
