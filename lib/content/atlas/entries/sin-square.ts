import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { graph } from '@/lib/atlas/views/graph';
import { witnessPair } from '@/lib/atlas/views/shapes';
import { pointOn, valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

const f = 'sin(x^2)';

export const sinSquare: Counterexample = {
  id: 'sin-square',
  name: zh`$\sin(x^2)$`,
  aliases: ['sin(x^2)', '啁啾函数', 'Chirp'],
  topic: 'continuity',
  point: '在实轴上有界且连续，却不一致连续',
  claim: zh`$\mathbb{R}$ 上有界的连续函数一致连续。`,
  construction: [zh`在 $\mathbb{R}$ 上令 $f(x)=\sin(x^2)$。它连续，且 $|f|\le1$。`],
  proof: [
    zh`取 $p_n=\sqrt{2n\pi+\pi/2}$ 与 $q_n=\sqrt{2n\pi+3\pi/2}$，则 $f(p_n)=1$，$f(q_n)=-1$，而$$q_n-p_n=\frac{\pi}{p_n+q_n}\to0.$$`,
    zh`所以对 $\varepsilon=2$，无论 $\delta$ 多小，都有相距小于 $\delta$ 的两点，函数值之差不小于 $\varepsilon$。`,
  ],
  repair: zh`把定义域换成**有界闭区间**；或者再要求 $x\to+\infty$ 与 $x\to-\infty$ 时 $f$ 都有有限的极限。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 序号`, min: 0, max: 60, step: 1, initial: 1 } },
    lookFor: zh`增大 $n$，等宽的窗口向右移：峰与谷越靠越近，落差却总是 $2$。`,
    show({ n }) {
      const [high, low] = [1, 3].map((k) => `${4 * n + k}*pi/2`);
      const peak = pointOn(f, `sqrt(${high})`);
      const from = Math.max(0, peak[0] - 2.5);
      return {
        figure: chart(
          {
            x: [from, from + 5],
            y: [-1.15, 1.15],
            summary: '越往右振荡越快的曲线，标出相邻的峰与谷',
          },
          graph(f, { label: zh`$f$` }),
          witnessPair(peak, pointOn(f, `sqrt(${low})`), { label: zh`峰 $p_n$ 与谷 $q_n$` }),
        ),
        readouts: [
          { name: '间距', symbol: zh`$q_n-p_n$`, quantity: valueOf(`sqrt(${low})-sqrt(${high})`) },
          { name: '峰谷落差', quantity: valueOf(`sin(${high})-sin(${low})`) },
        ],
      };
    },
  }),
  related: ['sin-reciprocal'],
};
