import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { gauge, probedSequenceView, termSlider, TOLERANCE } from '@/lib/atlas/views/sequence';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { sequences } from '@/lib/modules/convergence/built-in';
import { zh } from '@/lib/text/rich';

export const typewriter: Counterexample = {
  id: 'typewriter',
  name: '打字机序列',
  aliases: ['Typewriter sequence', '里斯定理', 'Riesz'],
  topic: 'convergence',
  point: '依测度收敛，却在每一点都不收敛',
  claim: zh`函数列若依测度收敛，或者 $L^p$ 收敛，就至少在一个点上收敛。`,
  construction: [
    zh`每个正整数都能唯一地写成 $n=2^k+j$，其中 $0\le j<2^k$。在 $[0,1]$ 上，令 $f_n$ 是区间 $[j/2^k,(j+1)/2^k]$ 的特征函数，$f=0$。`,
    zh`$k$ 相同的各项算作一轮：一个宽 $2^{-k}$ 的方块从左走到右。`,
  ],
  proof: [
    zh`$f_n$ 只在长为 $2^{-k}$ 的区间上不为零，且 $\|f_n\|_p=2^{-k/p}$。$n\to\infty$ 时 $k\to\infty$，所以它依测度收敛到 $0$，也 $L^p$ 收敛到 $0$。`,
    zh`固定 $x$。每一轮的区间盖满 $[0,1]$，所以这一轮里有一项在 $x$ 处为 $1$。$x$ 至多属于其中两个区间，所以 $k\ge2$ 时也有一项在 $x$ 处为 $0$。`,
    zh`数列 $f_n(x)$ 因此含有无穷多个 $1$ 和无穷多个 $0$，没有极限。`,
  ],
  repair: zh`把结论改为**有一个子列**几乎处处收敛，这就是里斯定理。这里可以取每一轮的第一项，它在 $x>0$ 处都趋于 $0$。`,
  profile: profile(sequenceTheory, {
    lp: holds(zh`第 $k$ 轮各项的范数是 $2^{-k/p}$，趋于 $0$。`),
    ae: fails(zh`在每一点，$f_n(x)$ 都无穷多次取 $0$，也无穷多次取 $1$。`),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: probedSequenceView(sequences.typewriter, {
    n: termSlider(13, 63),
    x: 0.7,
    lookFor: zh`把观察点放在任何地方，再增大 $n$：方块越来越窄，却每一轮都回来把它抬到 $1$。`,
    readouts: (n) => [gauge('measure', sequences.typewriter.badMeasure(n, TOLERANCE))],
  }),
  related: ['tall-typewriter', 'escaping-bump', 'slow-tide'],
  module: { id: 'convergence', query: { sequence: 'typewriter' } },
};
