import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { gauge, probedSequenceView, termSlider, TOLERANCE } from '@/lib/atlas/views/sequence';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { sequences } from '@/lib/modules/convergence/built-in';
import { zh } from '@/lib/text/rich';

export const alternatingPowers: Counterexample = {
  id: 'alternating-powers',
  name: zh`交错幂 $(-x)^n$`,
  aliases: ['(-x)^n', 'Alternating powers'],
  topic: 'convergence',
  point: '几乎处处收敛，只有一个点来回跳',
  claim: zh`连续函数列若几乎处处收敛到一个连续函数，就处处收敛。`,
  construction: [zh`在 $[0,1]$ 上令 $f_n(x)=(-x)^n$，$f=0$。它们都连续。`],
  proof: [
    zh`$0\le x<1$ 时 $|f_n(x)|=x^n\to0$。剩下的单点集 $\{1\}$ 测度为 $0$，所以 $f_n$ 几乎处处收敛到 $f$。`,
    zh`在 $x=1$ 处，奇数项是 $-1$，偶数项是 $1$，数列没有极限。怎样改动 $f(1)$ 都补救不了。`,
  ],
  repair: zh`再要求各项**等度连续**。收敛点在区间中稠密，而等度连续和 $f$ 的连续性能把收敛从稠密集传到每一点。`,
  profile: profile(sequenceTheory, {
    ae: holds(zh`除 $x=1$ 外，$|f_n(x)|=x^n\to0$。`),
    pointwise: fails(zh`$f_n(1)=(-1)^n$ 没有极限。`),
    lp: holds(zh`$\|f_n\|_p^p=1/(np+1)$，趋于 $0$。`),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: probedSequenceView(sequences.alternating, {
    n: termSlider(9, 60),
    x: 1,
    lookFor: zh`一步步增大 $n$：$x=1$ 处的点上下跳个不停，露在 $\varepsilon=0.1$ 的带外的那一段却越来越短。`,
    readouts: (n) => [gauge('measure', sequences.alternating.badMeasure(n, TOLERANCE))],
  }),
  related: ['typewriter'],
  module: { id: 'convergence', query: { sequence: 'alternating', x: '1' } },
};
