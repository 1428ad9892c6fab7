import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { gauge, probedSequenceView, termSlider } from '@/lib/atlas/views/sequence';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { sequences } from '@/lib/modules/convergence/built-in';
import { zh } from '@/lib/text/rich';

export const powerSequence: Counterexample = {
  id: 'power-sequence',
  name: zh`幂函数列 $x^n$`,
  aliases: ['x^n', 'Powers of x', '迪尼定理', 'Dini'],
  topic: 'convergence',
  point: '每一项都连续，逐点极限却有跳跃',
  claim: zh`闭区间上的连续函数列若逐点收敛，极限函数也连续。`,
  construction: [zh`在 $[0,1]$ 上令 $f_n(x)=x^n$。再令 $f(1)=1$，在其余的点令 $f(x)=0$。`],
  proof: [
    zh`每个 $f_n$ 都是多项式，因而连续。$0\le x<1$ 时 $x^n\to0$，而 $f_n(1)$ 恒为 $1$，所以 $f_n$ 逐点收敛到 $f$。`,
    zh`$f$ 在 $1$ 处的左极限是 $0$，函数值却是 $1$，所以它不连续。`,
    zh`问题出在收敛不一致：对每个 $n$，点 $x_n=2^{-1/n}$ 小于 $1$，那里的误差恰好是 $1/2$。`,
  ],
  repair: zh`要求**一致收敛**，极限就连续。反过来，闭区间上随 $n$ 单调的连续函数列若逐点收敛到连续函数，收敛必定一致，这是迪尼定理。`,
  profile: profile(sequenceTheory, {
    pointwise: holds(zh`$0\le x<1$ 时 $x^n\to0$，而 $f_n(1)=f(1)=1$。`),
    uniform: fails(zh`点 $2^{-1/n}$ 处的误差总是 $1/2$。`),
    lp: holds(zh`$\|f_n-f\|_p^p=1/(np+1)$，趋于 $0$。`),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: probedSequenceView(sequences.power, {
    n: termSlider(12, 200),
    x: 0.9,
    lookFor: zh`增大 $n$，观察点会落进 $\varepsilon=0.1$ 的带里；可是更靠近 $1$ 的地方，总有点还悬在高处。`,
    readouts: (n) => [gauge('uniform', sequences.power.sup(n))],
  }),
  related: ['alternating-powers', 'moving-spike', 'smoothed-corner'],
  module: { id: 'convergence', query: { sequence: 'power' } },
};
