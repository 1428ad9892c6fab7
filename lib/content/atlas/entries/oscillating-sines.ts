import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { termSlider } from '@/lib/atlas/views/sequence';
import { region, type Point } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { linspace } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const wave = (n: number) => (x: number) => Math.sin(2 * Math.PI * n * x);

const along = (n: number, from: number, to: number): Point[] =>
  Array.from(linspace(from, to, 360), (x) => [x, wave(n)(x)]);

export const oscillatingSines: Counterexample = {
  id: 'oscillating-sines',
  name: zh`正弦列 $\sin2\pi nx$`,
  aliases: ['sin(nx)', 'Oscillating sines', '阿尔泽拉-阿斯科利定理', 'Arzela-Ascoli'],
  topic: 'convergence',
  point: '一致有界，却没有几乎处处收敛的子列',
  claim: zh`闭区间上一致有界的连续函数列，总有一个子列几乎处处收敛。`,
  construction: [zh`在 $[0,1]$ 上令 $f_n(x)=\sin2\pi nx$，$f=0$。每一项都连续，且 $|f_n|\le1$。`],
  proof: [
    zh`由积化和差，$f_n^2$ 的积分是 $1/2$，而 $n\ne m$ 时 $f_nf_m$ 的积分是 $0$。所以任何不同的两项都满足 $$\int_0^1(f_n-f_m)^2\,\mathrm dx=1.$$`,
    zh`假如子列 $f_{n_k}$ 几乎处处收敛，不论极限是什么，$(f_{n_{k+1}}-f_{n_k})^2$ 都几乎处处趋于 $0$。它不超过 $4$，由控制收敛定理，它的积分趋于 $0$，与上式矛盾。`,
  ],
  repair: zh`再要求各项**等度连续**。由阿尔泽拉-阿斯科利定理，这时甚至有一致收敛的子列。`,
  profile: profile(sequenceTheory, {
    'ae-subsequence': fails(
      zh`不同两项的 $L^2$ 距离总是 $1$；若有子列几乎处处收敛，控制收敛定理会使这个距离趋于 $0$。`,
    ),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: defineView({
    controls: { n: termSlider(2, 12), m: { ...termSlider(3, 12), label: zh`$m$ 序号` } },
    lookFor: zh`任选不同的 $n$ 和 $m$：两项的 $L^2$ 距离总是 $1$，找不到彼此靠近的两项。`,
    show: ({ n, m }) => ({
      figure: chart(
        { x: [0, 1], y: [-1.1, 1.1], summary: '两条正弦曲线，以及它们之间的区域' },
        region([...along(n, 0, 1), ...along(m, 1, 0)], { color: 's2', label: '两项之差' }),
        curve(wave(n), { label: zh`$f_n$` }),
        curve(wave(m), { color: 's2', dashed: true, label: zh`$f_m$` }),
      ),
      readouts: [
        { name: '两项的距离', symbol: zh`$\|f_n-f_m\|_2$`, quantity: exact(n === m ? 0 : 1) },
      ],
    }),
  }),
  related: ['typewriter'],
  module: {
    id: 'convergence',
    query: { sequence: 'typed', expr: 'sin(2*pi*n*x)', limit: '0', n: '3' },
  },
};
