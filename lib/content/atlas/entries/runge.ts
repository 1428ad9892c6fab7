import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { boxes, difference } from '@/lib/atlas/views/shapes';
import { applied, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const bell = (x: number): number => 1 / (1 + 25 * x * x);

export const runge: Counterexample = {
  id: 'runge',
  name: '龙格函数',
  aliases: ['1/(1+25x^2)', '收敛半径', 'Runge function'],
  topic: 'series',
  point: '处处解析，泰勒级数却只在一小段收敛',
  claim: zh`在整条实轴上解析的函数，它在原点的泰勒级数在整条实轴上收敛。`,
  construction: [zh`在 $\mathbb{R}$ 上令$$f(x)=\frac1{1+25x^2}.$$`],
  proof: [
    zh`常数项不为零的收敛幂级数，其倒数在中心附近仍是收敛幂级数。分母是没有实零点的多项式，所以 $f$ 在每个实数处都解析。`,
    zh`在原点附近，$f$ 是几何级数 $\sum(-25x^2)^k$ 的和，所以这就是它的泰勒级数。当 $|x|\ge1/5$ 时通项不趋于零，级数发散。`,
  ],
  repair: zh`要求 $f$ 能延拓成**整个复平面上的解析函数**。这里的障碍在实轴之外：分母在 $\pm\mathrm{i}/5$ 处为零。`,
  profile: profile(
    functionTheory,
    {
      analytic: holds(zh`它是分母没有实零点的有理函数。`),
      monotone: fails(zh`在中点取 $1$，在两端取 $1/26$。`),
    },
    zh`换元后的 $f(2x-1)$，$x\in[0,1]$`,
  ),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 项数`, min: 1, max: 20, step: 1, initial: 4 },
      x: { label: zh`$x$ 位置`, min: 0, max: 0.5, step: 0.01, initial: 0.21 },
    },
    lookFor: zh`增大 $n$：色带以内，部分和贴近曲线；色带以外，误差越来越大，尽管曲线在那里毫无异样。`,
    show({ n, x }) {
      const partial = (t: number): number => (1 - (-25 * t * t) ** n) * bell(t);
      return {
        figure: chart(
          {
            x: [-0.5, 0.5],
            y: [-0.4, 1.4],
            summary: '钟形曲线，它的泰勒多项式在收敛区间以外急剧偏离',
          },
          boxes([-0.2, -Infinity, 0.2, Infinity], { color: 's3', label: '收敛区间' }),
          curve(bell, { label: zh`$f$` }),
          curve(partial, { color: 's2', width: 1.5, label: '部分和' }),
          difference(x, [bell(x), partial(x)], zh`$x$ 处的误差`),
        ),
        readouts: [
          { name: '函数值', symbol: zh`$f(x)$`, quantity: valueOf(applied('1/(1+25*x^2)', x)) },
          { name: '部分和的误差', quantity: valueOf(applied(`(25*x^2)^${n}/(1+25*x^2)`, x)) },
        ],
      };
    },
  }),
  related: [],
};
