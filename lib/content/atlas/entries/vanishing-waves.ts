import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { curve } from '@/lib/atlas/views/curves';
import { terms } from '@/lib/atlas/views/terms';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { zh } from '@/lib/text/rich';

export const vanishingWaves: Counterexample = {
  id: 'vanishing-waves',
  name: zh`$\sin(nx)/\sqrt n$`,
  aliases: ['sin(nx)/sqrt(n)', '逐项求导', '求导与极限换序'],
  topic: 'convergence',
  point: '一致收敛于零，原点的导数却趋于无穷',
  claim: zh`可导函数列若一致收敛于可导函数 $f$，导数就收敛于 $f'$。`,
  construction: [zh`在 $\mathbb{R}$ 上令$$f_n(x)=\frac{\sin nx}{\sqrt n}.$$`],
  proof: [
    zh`对一切 $x$ 都有 $|f_n(x)|\le1/\sqrt n$，所以 $f_n$ 一致收敛于 $f=0$，而 $f'=0$。`,
    zh`但 $f_n'(x)=\sqrt n\cos nx$，于是 $f_n'(0)=\sqrt n\to\infty$，并不趋于 $f'(0)$。`,
  ],
  repair: zh`要求**导函数列一致收敛**。在有界区间上，只要 $f_n$ 还在某一点收敛，它就一致收敛，且求导与取极限可以交换。`,
  view: defineView({
    controls: {
      n: { label: zh`$n$ 序号`, min: 1, max: 64, step: 1, logarithmic: true, initial: 6 },
    },
    lookFor: zh`增大 $n$：波越来越矮，原点处的切线却越来越陡。`,
    show: ({ n }) => ({
      figure: chart(
        { x: [-1, 1], y: [-1, 1], summary: '振幅渐小、频率渐高的正弦波，以及它在原点的切线' },
        terms(n, (k, stroke) => curve((x) => Math.sin(k * x) / Math.sqrt(k), stroke)),
        curve((x) => Math.sqrt(n) * x, { color: 's2', width: 1.5, label: '原点处的切线' }),
      ),
      readouts: [
        { name: '振幅', symbol: zh`$1/\sqrt n$`, quantity: valueOf(`1/sqrt(${n})`) },
        { name: '斜率', symbol: zh`$f_n'(0)$`, quantity: valueOf(`sqrt(${n})`) },
      ],
    }),
  }),
  related: ['sin-square'],
  module: { id: 'convergence', query: { sequence: 'typed', expr: 'sin(n*x)/sqrt(n)', limit: '0' } },
};
