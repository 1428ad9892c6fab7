import Fraction from 'fraction.js';

import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { series } from '@/lib/atlas/views/series';
import { boxes } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import * as I from '@/lib/math/interval';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const harmonic = series((k) => I.div(I.ONE, I.point(k)));

export const harmonicSeries: Counterexample = {
  id: 'harmonic-series',
  name: '调和级数',
  aliases: ['1/n', 'Harmonic series'],
  topic: 'series',
  point: '通项趋于零，级数却发散',
  claim: zh`通项趋于零的级数收敛。`,
  construction: [zh`取通项 $a_n=1/n$，它趋于 $0$。记部分和为$$S_n=1+\frac12+\dots+\frac1n.$$`],
  proof: [
    zh`从第 $n+1$ 项到第 $2n$ 项共有 $n$ 项，每项都不小于 $1/(2n)$，所以 $S_{2n}-S_n\ge1/2$。`,
    zh`项数每翻一倍，部分和至少增加 $1/2$，于是 $S_{2^k}\ge1+k/2$。部分和无界，级数发散。`,
  ],
  repair: zh`再要求各项**正负交错且绝对值递减**，由莱布尼茨判别法，级数收敛。一般情形下，通项趋于零只是必要条件。`,
  view: defineView({
    controls: { k: { label: zh`$k$ 翻倍数`, min: 1, max: 10, step: 1, initial: 4 } },
    lookFor: zh`图中画到第 $2^k$ 项。增大 $k$：末项越来越小，方框的高度却从不低于 $1/2$。`,
    show({ k }) {
      const n = 2 ** k;
      return {
        figure: chart(
          {
            x: [0, n],
            y: [0, harmonic.height(n) + 0.4],
            xTicks: 'integers',
            summary: '调和级数的部分和，方框标出后一半的项带来的增量',
          },
          boxes([n / 2, harmonic.height(n / 2), n, harmonic.height(n)], { label: '最后一次翻倍' }),
          harmonic.upTo(n, { label: zh`部分和 $S_n$` }),
        ),
        readouts: [
          { name: '末项', symbol: zh`$1/2^k$`, quantity: exact(new Fraction(1, n)) },
          { name: '后一半之和', quantity: harmonic.sum(n / 2 + 1, n) },
          { name: '部分和', symbol: zh`$S_{2^k}$`, quantity: harmonic.sum(1, n) },
        ],
      };
    },
  }),
  related: ['x-sin-reciprocal'],
};
