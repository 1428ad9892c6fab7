import Fraction from 'fraction.js';

import { type Counterexample } from '@/lib/atlas/entry';
import { chart, mark } from '@/lib/atlas/views/chart';
import { thomaeDots } from '@/lib/atlas/views/dense';
import { dots } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { fractionsUpTo } from '@/lib/math/farey';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const signOfThomae: Counterexample = {
  id: 'sign-of-thomae',
  name: zh`$\operatorname{sgn}T(x)$`,
  aliases: ['sgn T(x)', '可积函数的复合', 'Composition of integrable functions'],
  topic: 'integral',
  point: '两个黎曼可积的函数，复合后不可积',
  claim: zh`两个黎曼可积的函数，复合起来仍然黎曼可积。`,
  construction: [
    zh`内层取 $[0,1]$ 上的托马函数 $T$：它在既约分数 $p/q$ 处为 $1/q$，在无理点为 $0$。外层取 $[0,1]$ 上的符号函数：它在 $0$ 处为 $0$，其余各点为 $1$。`,
  ],
  proof: [
    zh`$T$ 有界，且只在可数个有理点间断；符号函数有界，且只在 $0$ 间断。由勒贝格判据，两者都黎曼可积。`,
    zh`$T(x)>0$ 当且仅当 $x$ 是有理数，所以 $\operatorname{sgn}T$ 就是狄利克雷函数。它对任何分割的达布上和都是 $1$，下和都是 $0$，因而不可积。`,
  ],
  repair: zh`要求**外层函数连续**（在包含内层值域的闭区间上）。这时复合函数有界，且不会增添新的间断点。`,
  view: defineView({
    controls: { N: { label: zh`$N$ 分母`, min: 1, max: 30, step: 1, initial: 5 } },
    lookFor: zh`增大 $N$：再矮的点也被抬到高度 $1$，顶上的空隙越来越窄，任何小区间都躲不开。`,
    show({ N }) {
      const fractions = fractionsUpTo(N);
      const lifts = fractions.flatMap(([p, q]) => [p / q, 1 / q, p / q, 1]);
      return {
        figure: chart(
          { x: [0, 1], y: [0, 1.08], summary: '托马函数的各点被竖直抬到高度 1' },
          mark([{ kind: 'segments', ends: lifts, color: 's2', width: 0.75, opacity: 0.4 }]),
          thomaeDots(N, { color: 's1', radius: 2.5, label: zh`$T$（$q\le N$）` }),
          dots(
            fractions.map(([p, q]) => [p / q, 1]),
            { radius: 2.5, label: zh`$\operatorname{sgn}T$` },
          ),
        ),
        readouts: [
          { name: '已抬起的点数', quantity: exact(fractions.length) },
          { name: '最宽的空隙', quantity: exact(new Fraction(1, N)) },
        ],
      };
    },
  }),
  related: ['dirichlet', 'sign-function'],
  module: { id: 'integral', query: { fn: 'thomae' } },
};
