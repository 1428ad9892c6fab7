import { zh } from '@/lib/text/rich';

import type { SetTheorem } from './properties';

export const measureTheorems: SetTheorem[] = [
  {
    id: 'countable-is-null',
    given: { countable: true },
    gives: { null: true },
    proof: [zh`用长为 $\varepsilon/2^{k+1}$ 的开区间盖住第 $k$ 个点，总长小于 $\varepsilon$。`],
  },
  {
    id: 'interior-is-not-null',
    given: { 'has-interior': true },
    gives: { null: false },
    proof: [zh`若 $(a,b)\subset E$，由外测度的单调性，$m^*(E)\ge b-a>0$。`],
  },
  {
    id: 'null-is-measurable',
    given: { null: true },
    gives: { measurable: true },
    proof: [
      zh`对任何 $A$，$m^*(A\cap E)=0$，而 $m^*(A\setminus E)\le m^*(A)$，所以两者之和不超过 $m^*(A)$。反向的不等式就是外测度的次可加性。`,
    ],
  },
  {
    id: 'f-sigma-is-borel',
    given: { 'f-sigma': true },
    gives: { borel: true },
    proof: [zh`闭集是开集的余集，而 $\sigma$ 代数对取余和可数并封闭。`],
  },
  {
    id: 'g-delta-is-borel',
    given: { 'g-delta': true },
    gives: { borel: true },
    proof: [zh`开集是博雷尔集，而 $\sigma$ 代数对可数交封闭。`],
  },
  {
    id: 'borel-is-measurable',
    given: { borel: true },
    gives: { measurable: true },
    proof: [
      zh`可测集构成 $\sigma$ 代数。区间可测，而开集是至多可数个区间的并，所以它包含全体开集，也就包含由开集生成的最小 $\sigma$ 代数。`,
    ],
  },
  {
    id: 'jordan-is-measurable',
    given: { 'jordan-measurable': true },
    gives: { measurable: true },
    proof: [zh`$E$ 由它的内部和一部分边界点组成。前者是开集，后者是零测集的子集，两者都可测。`],
  },
  {
    id: 'closed-null-is-jordan',
    given: { closed: true, null: true },
    gives: { 'jordan-measurable': true },
    proof: [zh`闭集包含自己的边界，所以边界也是零测集。`],
  },
  {
    id: 'jordan-without-interior',
    given: { 'jordan-measurable': true, 'has-interior': false },
    gives: { null: true, 'nowhere-dense': true },
    proof: [
      zh`$E$ 没有内点，所以它的闭包就是它的边界，是零测集。因此 $E$ 是零测集，闭包也不包含任何开区间。`,
    ],
  },
];
