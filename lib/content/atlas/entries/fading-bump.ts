import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { marchingBlocks, termSlider } from '@/lib/atlas/views/sequence';
import { defineView } from '@/lib/atlas/views/view';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { harmonic } from '@/lib/math/harmonic';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const fadingBump: Counterexample = {
  id: 'fading-bump',
  name: '渐矮的远去方块',
  aliases: ['Fading bump', '控制收敛定理', 'Dominated convergence'],
  topic: 'convergence',
  point: '积分收敛到零，却没有可积的控制函数',
  claim: zh`非负可积函数列若逐点趋于 $0$，且积分也趋于 $0$，就有一个可积函数控制它的所有项。`,
  construction: [
    zh`在 $[0,\infty)$ 上，令 $f_n$ 在 $[n,n+1]$ 上等于 $1/n$，在其余的点等于 $0$。取 $f=0$。`,
  ],
  proof: [
    zh`$f_n$ 的上确界和积分都是 $1/n$。所以它一致收敛到 $0$，积分也趋于 $0$。`,
    zh`设可测函数 $g$ 不小于每一个 $f_n$。那么 $g$ 非负，且在 $[n,n+1]$ 上至少是 $1/n$，于是 $$\int_0^\infty g\,\mathrm dx\ge\sum_{n=1}^\infty\frac1n=\infty.$$`,
  ],
  repair: zh`把结论改为**有一个子列**受控制：取子列使第 $k$ 项的积分小于 $2^{-k}$，各项之和就是可积的控制函数。控制收敛定理的条件充分，但不必要。`,
  profile: profile(sequenceTheory, {
    uniform: holds(zh`$\sup|f_n|=1/n\to0$。`),
    lp: holds(zh`方块宽为 $1$，所以 $\|f_n\|_p=1/n\to0$。`),
    'finite-measure': fails(zh`定义域是 $[0,\infty)$。`),
  }),
  view: defineView({
    controls: { n: termSlider(4, 50) },
    lookFor: zh`增大 $n$：当前方块的面积趋于 $0$，而控制函数必须同时盖住走过的所有方块。`,
    show: ({ n }) => ({
      figure: marchingBlocks(n, (k) => ({ width: 1, height: 1 / k })),
      readouts: [
        { name: '积分', symbol: zh`$\int f_n\,\mathrm dx$`, quantity: exact(new Fraction(1, n)) },
        { name: '累计面积', symbol: zh`$\sum_{k\le n}1/k$`, quantity: exact(harmonic(n)) },
      ],
    }),
  }),
  related: [],
};
