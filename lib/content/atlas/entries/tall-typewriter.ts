import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { gauge, termSlider, TOLERANCE } from '@/lib/atlas/views/sequence';
import { defineView } from '@/lib/atlas/views/view';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { exact } from '@/lib/math/quantity';
import { toDouble } from '@/lib/math/rational';
import { dyadicPlace } from '@/lib/modules/convergence/blocks';
import { ratio } from '@/lib/modules/convergence/closed-form';
import type { Block } from '@/lib/modules/convergence/sequence';
import { stillFigure, trailOf } from '@/lib/modules/convergence/term-figure';
import { zh } from '@/lib/text/rich';

function term(n: number): Block {
  const { j, parts } = dyadicPlace(n);
  return { kind: 'block', base: [j / parts, (j + 1) / parts], height: parts, closed: true };
}

export const tallTypewriter: Counterexample = {
  id: 'tall-typewriter',
  name: '长高的打字机序列',
  aliases: ['Tall typewriter sequence'],
  topic: 'convergence',
  point: '五种收敛里，只有依测度收敛成立',
  claim: zh`$[0,1]$ 上依测度收敛的函数列，或者几乎处处收敛，或者 $L^1$ 收敛。`,
  construction: [
    zh`写 $n=2^k+j$，其中 $0\le j<2^k$。在 $[0,1]$ 上，令 $f_n$ 在 $[j/2^k,(j+1)/2^k]$ 上等于 $2^k$，在其余的点等于 $0$。取 $f=0$。`,
  ],
  proof: [
    zh`$f_n$ 只在长为 $2^{-k}$ 的区间上不为零，所以它依测度收敛到 $0$。`,
    zh`对每个 $k$，这 $2^k$ 个区间盖满 $[0,1]$。于是在任何一点，数列 $f_n(x)$ 都取到每一个 $2^k$，它无界，更不收敛。`,
    zh`$L^1$ 极限也是依测度极限，只能几乎处处为 $0$。但每个方块的面积都是 $1$，所以 $\|f_n\|_1$ 不趋于 $0$。`,
  ],
  repair: zh`再要求各项**一致有界**。在测度有限的集合上，一致有界且依测度收敛的函数列必定 $L^1$ 收敛。`,
  profile: profile(sequenceTheory, {
    measure: holds(zh`$f_n$ 只在长为 $2^{-k}$ 的区间上不为零。`),
    ae: fails(zh`在每一点，数列 $f_n(x)$ 都无界。`),
    lp: fails(zh`$\|f_n\|_p=2^{k(1-1/p)}\ge1$。`),
    'finite-measure': holds(zh`定义域 $[0,1]$ 的测度是 $1$。`),
  }),
  view: defineView({
    controls: { n: termSlider(6, 63) },
    lookFor: zh`增大 $n$：每换一轮，方块的宽度减半，高度加倍。`,
    show({ n }) {
      const shape = term(n);
      const width = new Fraction(1, shape.height);
      return {
        figure: stillFigure({
          n,
          eps: toDouble(TOLERANCE.rational),
          x: [0, 1],
          heights: [0, n < 16 ? 8 : 32],
          shape,
          earlier: trailOf(n).map(term),
          badSet: [shape.base],
        }),
        readouts: [
          gauge('measure', ratio(width)),
          { name: '面积', symbol: zh`$\|f_n\|_1$`, quantity: exact(width.mul(shape.height)) },
        ],
      };
    },
  }),
  related: ['moving-spike'],
};
