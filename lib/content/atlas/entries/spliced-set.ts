import Fraction from 'fraction.js';

import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { intervalRows } from '@/lib/atlas/views/rows';
import { dots } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { toDouble } from '@/lib/math/rational';
import { simplestBetween } from '@/lib/math/simplest';
import { num, zh } from '@/lib/text/rich';

/** Nested intervals. Each is most of the longer part that the simplest fraction cuts from the last. */
function dodges(n: number): { from: Fraction; to: Fraction; fraction: Fraction }[] {
  let [from, to] = [new Fraction(1, 20), new Fraction(9, 20)];
  return integers(1, n).map(() => {
    const fraction = simplestBetween(from, to);
    const [a, b] = fraction.sub(from).gt(to.sub(fraction)) ? [from, fraction] : [fraction, to];
    const margin = b.sub(a).div(10);
    [from, to] = [a.add(margin), b.sub(margin)];
    return { from, to, fraction };
  });
}

export const splicedSet: Counterexample = {
  id: 'spliced-set',
  name: '半边有理、半边无理的点集',
  aliases: ['既非Fσ又非Gδ的博雷尔集', 'Neither F-sigma nor G-delta'],
  topic: 'measure',
  point: '是博雷尔集，却不属于最常见的两类',
  claim: zh`博雷尔集或者是 $F_\sigma$ 集，或者是 $G_\delta$ 集。`,
  construction: [
    zh`$E$ 由 $[0,1/2]$ 中的有理数和 $[1/2,1]$ 中的无理数组成。前者可数，后者是闭区间去掉可数集，所以 $E$ 是博雷尔集。`,
  ],
  proof: [
    zh`先证明：长度为正的闭区间 $I_0$ 中的有理数不构成 $G_\delta$ 集。把它们排成 $r_1,r_2,\dots$，设每个开集 $G_k$ 都包含它们。$G_k$ 在 $I_0$ 中稠密，所以能依次取长度为正的闭区间 $I_k\subset I_{k-1}\cap G_k$，并避开 $r_k$。区间套的公共点属于每个 $G_k$，却不是有理数。`,
    zh`假如 $E$ 是 $G_\delta$ 集，$E\cap[0,1/2]$ 就也是；假如 $E$ 是 $F_\sigma$ 集，$[3/4,1]\setminus E$ 就是 $G_\delta$ 集。这两个集合都是一个闭区间中的全体有理数，都与上一段矛盾。`,
  ],
  repair: zh`允许**相差一个零测集**：每个可测集都夹在一个 $F_\sigma$ 集和一个 $G_\delta$ 集之间，两者之差是零测集。`,
  profile: profile(setTheory, {
    borel: holds(zh`它与 $[1/2,1]$ 只相差可数个点。`),
    'f-sigma': fails(zh`否则 $[3/4,1]$ 中的有理数构成 $G_\delta$ 集。`),
    'g-delta': fails(zh`否则 $[0,1/2]$ 中的有理数构成 $G_\delta$ 集。`),
    dense: holds(zh`有理数和无理数都稠密。`),
    'has-interior': fails(zh`每个开区间里既有有理数，又有无理数。`),
    null: fails(zh`它的测度是 $1/2$。`),
    meagre: fails(zh`否则添上可数个点之后，$[1/2,1]$ 也是第一纲集。`),
  }),
  view: defineView({
    controls: { n: { label: zh`$n$ 步数`, min: 1, max: 8, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$，画面跟着放大：区间套把有理数逐个甩开，套住的是无理数。一列开集留住了全部有理数，就挡不住它。`,
    schematic: zh`只画左半边的一个区间套，每步避开分母最小的有理数；开集 $G_k$ 没有画出。`,
    show({ n }) {
      const first = Math.max(1, n - 3);
      const steps = dodges(n).slice(first - 1);
      const xs = [steps[0].from, steps[0].to, steps[0].fraction].map(toDouble);
      const margin = (xs[1] - xs[0]) / 10;
      const last = steps[n - first];
      return {
        figure: intervalRows(
          {
            x: [Math.min(...xs) - margin, Math.max(...xs) + margin],
            summary: '闭区间套逐个避开有理数',
          },
          steps.map(({ from, to }, i) => ({
            name: num(first + i),
            ends: [from, to].map(toDouble),
            label: i ? undefined : '闭区间套',
          })),
          dots(
            steps.map(({ fraction }, i) => [toDouble(fraction), -i]),
            { label: '避开的有理数' },
          ),
        ),
        readouts: [
          { name: '避开的有理数', quantity: exact(last.fraction) },
          { name: '区间的长度', quantity: exact(last.to.sub(last.from)) },
        ],
      };
    },
  }),
  related: ['rationals', 'irrationals', 'non-borel-null-set'],
};
