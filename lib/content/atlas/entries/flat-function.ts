import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { difference, guide } from '@/lib/atlas/views/shapes';
import { applied, pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = 'exp(-1/x^2)';

export const flatFunction: Counterexample = {
  id: 'flat-function',
  name: zh`$\mathrm{e}^{-1/x^2}$`,
  aliases: ['e^(-1/x^2)', 'exp(-1/x^2)', '平坦函数', '柯西的例子', 'Flat function'],
  topic: 'series',
  point: '处处光滑，却不等于自己的泰勒级数',
  claim: zh`无穷次可导的函数，若泰勒级数收敛，就收敛到函数自己。`,
  construction: [zh`当 $x\ne0$ 时令 $f(x)=\mathrm{e}^{-1/x^2}$，并令 $f(0)=0$。`],
  proof: [
    zh`由 $\mathrm{e}^u\ge u^k/k!$ 得 $f(x)\le k!\,x^{2k}$，所以 $x\to0$ 时，$f(x)$ 除以 $x$ 的任何次幂都趋于 $0$。`,
    zh`在原点以外，归纳可知 $f^{(n)}(x)=P_n(1/x)f(x)$，其中 $P_n$ 是多项式。若 $f^{(n)}(0)=0$，则 $f^{(n)}$ 在原点的差商 $P_n(1/h)f(h)/h$ 趋于 $0$，即 $f^{(n+1)}(0)=0$。`,
    zh`所以 $f$ 无穷次可导，在原点的泰勒级数每一项都是 $0$。它处处收敛于 $0$，而 $x\ne0$ 时 $f(x)>0$。`,
  ],
  repair: zh`要求泰勒公式的**余项趋于零**。例如在一个邻域内对一切 $n$ 都有 $|f^{(n)}|\le M^{n+1}$，就足够了。`,
  profile: profile(
    functionTheory,
    {
      smooth: holds(zh`原点以外是初等函数；在原点，各阶导数都存在且为 $0$。`),
      analytic: fails(zh`在原点的泰勒级数恒为 $0$，而 $x>0$ 时 $f(x)>0$。`),
      monotone: holds(zh`$x>0$ 时 $f'(x)=2f(x)/x^3>0$。`),
    },
    zh`$f$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: {
      k: { label: zh`$k$ 次数`, min: 1, max: 8, step: 1, initial: 3 },
      x: { label: zh`$x$ 位置`, min: 0.05, max: 1, step: 0.01, initial: 0.7 },
    },
    lookFor: zh`任选 $k$，把 $x$ 移向 $0$：$f(x)$ 始终为正，却终究远小于 $x^k$，泰勒级数的哪一项都捕捉不到它。`,
    show: ({ k, x }) => ({
      figure: chart(
        {
          x: [-1, 1],
          y: [-0.04, 0.4],
          summary: '在原点附近极其平坦的曲线，与一条幂函数曲线相比较',
        },
        curve((t) => Math.abs(t) ** k, { color: 's3', width: 1.25, label: zh`$|x|^k$` }),
        curve((t) => Math.exp(-1 / (t * t)), { label: zh`$f$` }),
        guide('y', 0, { color: 's2', label: '泰勒级数的和' }),
        difference(x, [0, pointOn(f, x)[1]], zh`$x$ 处的差`),
      ),
      readouts: [
        { name: '函数值', symbol: zh`$f(x)$`, quantity: valueOf(applied(f, x)) },
        { name: '比值', symbol: zh`$f(x)/x^k$`, quantity: valueOf(applied(`${f}/x^${k}`, x)) },
      ],
    }),
  }),
  related: ['runge', 'three-halves-power'],
};
