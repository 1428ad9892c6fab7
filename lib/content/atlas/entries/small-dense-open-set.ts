import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { guide } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { exact } from '@/lib/math/quantity';
import { fromDecimal, toDouble } from '@/lib/math/rational';
import { rationalCover } from '@/lib/math/rational-cover';
import { zh } from '@/lib/text/rich';

export const smallDenseOpenSet: Counterexample = {
  id: 'small-dense-open-set',
  name: '测度很小的稠密开集',
  aliases: ['有理数的开覆盖', 'Small dense open set'],
  topic: 'measure',
  point: '盖住区间内所有有理数，总长却很小',
  claim: zh`在 $[0,1]$ 中稠密的开集，测度至少是 $1$。`,
  construction: [
    zh`取定 $0<\varepsilon<1$。把 $(0,1)$ 中的既约分数先按分母、再按分子从小到大排成 $r_1,r_2,\dots$。`,
    zh`令 $I_k$ 是以 $r_k$ 为中心、长为 $\varepsilon/2^k$ 的开区间，并令$$G=(0,1)\cap\bigcup_{k\ge1}I_k.$$`,
  ],
  proof: [
    zh`$G$ 是开集。它含有 $(0,1)$ 中所有的有理数，所以在 $[0,1]$ 中稠密。但由次可加性，$$m(G)\le\sum_{k\ge1}\frac{\varepsilon}{2^k}=\varepsilon<1.$$`,
    zh`$[0,1]$ 中其余的点都是 $G$ 的边界点。所以这个开集的边界有不小于 $1-\varepsilon$ 的测度，它不是若尔当可测的。`,
  ],
  repair: zh`再要求它的**边界是零测集**。这时它与自己的闭包测度相同，而闭包包含 $[0,1]$。`,
  profile: profile(setTheory, {
    open: holds(zh`它是一列开区间的并。`),
    dense: holds(zh`它含有 $(0,1)$ 中所有的有理数。`),
    'jordan-measurable': fails(zh`边界 $[0,1]\setminus G$ 的测度至少是 $1-\varepsilon$。`),
  }),
  view: defineView({
    controls: {
      n: { label: zh`$n$ 区间个数`, min: 1, max: 60, step: 1, initial: 9 },
      eps: { label: zh`$\varepsilon$ 长度之和`, min: 0.05, max: 0.9, step: 0.05, initial: 0.4 },
    },
    lookFor: zh`增大 $n$：区间插进每一处空当；把它们推到一起，却总也越不过 $\varepsilon$。`,
    schematic: zh`只画前 $n$ 个区间，过窄的加宽画出。`,
    show({ n, eps }) {
      const parts = rationalCover(fromDecimal(eps), n);
      const length = parts.reduce((sum, [from, to]) => sum.add(to.sub(from)), new Fraction(0));
      const widest = parts
        .map(([from], i) => from.sub(i ? parts[i - 1][1] : 0))
        .reduce((a, b) => (a.gt(b) ? a : b), new Fraction(1).sub(parts[parts.length - 1][1]));
      return {
        figure: intervalRows(
          { x: [0, 1], summary: '盖住有理数的小区间，以及把它们推到一起后的长度' },
          [
            { name: '原位', ends: parts.flat().map(toDouble), label: zh`前 $n$ 个区间的并` },
            { name: '并拢', ends: [0, toDouble(length)], color: 's2' },
          ],
          guide('x', eps, { label: zh`$\varepsilon$` }),
        ),
        readouts: [
          { name: '最宽的空当', quantity: exact(widest) },
          { name: '并集的测度', quantity: exact(length) },
        ],
      };
    },
  }),
  related: ['rationals', 'fat-cantor-set'],
};
