import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { dots, witnessPair } from '@/lib/atlas/views/shapes';
import { pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

const f = 'sin(1/x)';

export const sinReciprocal: Counterexample = {
  id: 'sin-reciprocal',
  name: zh`$\sin(1/x)$`,
  aliases: ['sin(1/x)', '拓扑学家的正弦曲线', '振荡间断点', "Topologist's sine curve"],
  topic: 'continuity',
  point: '不跳过任何中间值，却在原点不连续',
  claim: zh`在每个区间上都取遍两端函数值之间一切值的函数，一定连续。`,
  construction: [zh`当 $0<x\le1$ 时令 $f(x)=\sin(1/x)$，并令 $f(0)=0$。`],
  proof: [
    zh`对 $n\ge1$ 取$$p_n=\frac{2}{(4n+1)\pi},\quad q_n=\frac{2}{(4n+3)\pi}.$$两列点都趋于 $0$，而 $f(p_n)=1$，$f(q_n)=-1$，所以 $f$ 在原点没有极限。`,
    zh`若 $a>0$，则 $f$ 在 $[a,b]$ 上连续，介值性成立。区间 $[0,b]$ 则包含某个 $[q_n,p_n]$，$f$ 在其上连续，取遍 $[-1,1]$，当然也取遍 $f(0)$ 与 $f(b)$ 之间的值。`,
  ],
  repair: zh`再要求 $f$ **单调**，或者有界变差。这样的函数处处有单侧极限，而介值性不容许跳跃。`,
  profile: profile(functionTheory, {
    'has-primitive': holds(
      zh`在原点都补为 $0$ 后，$x^2\cos(1/x)$ 处处可导，导数为 $f(x)+2x\cos(1/x)$。第二项连续，因而有原函数，两者相减即可。`,
    ),
    continuous: fails(zh`在原点的任何邻域内都取到 $1$ 和 $-1$。`),
    bounded: holds(zh`$|f|\le1$。`),
    'differentiable-ae': holds(zh`除原点外处处可导。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 1, max: 40, step: 1, initial: 1 } },
    lookFor: zh`增大 $n$，向原点放大：窗口再窄，曲线仍从 $-1$ 一直扫到 $1$。`,
    show({ n }) {
      const p = `2/(${4 * n + 1}*pi)`;
      const peak = pointOn(f, p);
      return {
        figure: chart(
          {
            x: [0, 3 * peak[0]],
            y: [-1.15, 1.15],
            summary: '越靠近原点振荡越快的曲线，标出相邻的峰与谷',
          },
          graph(f, { label: zh`$f$` }),
          dots([[0, 0]], { color: 's1' }),
          witnessPair(pointOn(f, `2/(${4 * n + 3}*pi)`), peak, { label: '相邻的峰与谷' }),
        ),
        readouts: [
          { name: '峰的位置', symbol: zh`$p_n$`, quantity: valueOf(p) },
          { name: '峰谷落差', quantity: valueOf(`sin(${4 * n + 1}*pi/2)-sin(${4 * n + 3}*pi/2)`) },
        ],
      };
    },
  }),
  related: [],
  module: { id: 'integral', query: { fn: 'expr', expr: f } },
};
