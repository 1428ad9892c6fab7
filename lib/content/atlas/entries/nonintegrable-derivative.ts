import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { guide } from '@/lib/atlas/views/shapes';
import { applied, pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import * as I from '@/lib/math/interval';
import { bounds } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const f = '2*x*sin(1/x^2)-(2/x)*cos(1/x^2)';

export const nonintegrableDerivative: Counterexample = {
  id: 'nonintegrable-derivative',
  name: zh`$x^2\sin(1/x^2)$ 的导数`,
  aliases: ['Derivative of x^2 sin(1/x^2)', '不可积的导函数', 'Non-integrable derivative'],
  topic: 'integral',
  point: '有原函数，却勒贝格不可积',
  claim: zh`闭区间上处处可导的函数，导函数勒贝格可积。`,
  construction: [
    zh`令 $F(x)=x^2\sin(1/x^2)$，$F(0)=0$。由 $|F(x)|\le x^2$ 得 $F'(0)=0$。取 $f=F'$，在 $(0,1]$ 上$$f(x)=2x\sin\frac1{x^2}-\frac2x\cos\frac1{x^2}.$$`,
  ],
  proof: [
    zh`对 $k\ge0$ 取正数 $x_k$，使 $x_k^2=2/((2k+1)\pi)$，则 $F(x_k)=(-1)^kx_k^2$。$f$ 在 $[x_k,x_{k-1}]$ 上连续，所以 $|f|$ 在其上的积分不小于 $F$ 在两端之差的绝对值，从而不小于 $2x_k^2$。`,
    zh`对 $k=1,\dots,n$ 求和，再把和与积分比较，得$$\int_{x_n}^1|f|\,\mathrm{d}x\ge\frac2\pi\ln\frac{2n+3}3.$$右端趋于无穷，所以 $f$ 勒贝格不可积。$f$ 可测，因此它必定无界，也就不是黎曼可积的。`,
  ],
  repair: zh`再要求 $F$ **有界变差**，例如单调。这时 $F'$ 勒贝格可积，且牛顿-莱布尼茨公式成立。`,
  profile: profile(functionTheory, {
    'has-primitive': holds(zh`它就是 $F$ 的导函数。`),
    'lebesgue-integrable': fails(zh`$|f|$ 在 $[x_n,1]$ 上的积分至少像 $\ln n$ 的常数倍那样增长。`),
    'differentiable-ae': holds(zh`在 $(0,1]$ 上可用求导法则。`),
  }),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 序号`, min: 1, max: 1000, step: 1, logarithmic: true, initial: 10 },
    },
    lookFor: zh`$x_n$ 由 $1/x_n^2=n\pi+\pi/2$ 确定。增大 $n$，积分区间 $[x_n,1]$ 伸向原点：正负抵消后的积分稳定下来，$|f|$ 的积分却一直增长。`,
    show({ n }) {
      const x = `sqrt(2/(${2 * n + 1}*pi))`;
      const [from] = pointOn(f, x);
      const least = I.div(I.scale(I.ln(I.div(I.point(2 * n + 3), I.point(3))), 2), I.PI);
      return {
        figure: chart(
          { x: [0, 1], y: [-3 / from, 3 / from], summary: '越靠近原点振荡越快、振幅越大的曲线' },
          graph(f, { width: 1.25, label: zh`$f$` }),
          guide('x', from, { color: 's2', label: zh`积分下限 $x_n$` }),
        ),
        readouts: [
          { name: '积分', quantity: valueOf(`sin(1)-${applied('x^2*sin(1/x^2)', x)}`) },
          { name: '绝对值的积分', quantity: bounds(least.lo, Infinity) },
        ],
      };
    },
  }),
  related: ['unbounded-derivative', 'volterra'],
};
