import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { translatesView } from '@/lib/atlas/views/translates';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { zh } from '@/lib/text/rich';

export const vitaliComplement: Counterexample = {
  id: 'vitali-complement',
  name: '维塔利集的余集',
  aliases: ['外测度不可加', 'Complement of a Vitali set'],
  topic: 'measure',
  point: '去掉外测度为正的一块，外测度不减',
  claim: zh`两个不相交集合之并的外测度，等于它们的外测度之和。`,
  construction: [
    zh`取维塔利集 $V\subset[0,1/2]$：它的有理平移两两不相交，并且盖满直线。令 $E=[0,1]\setminus V$。`,
  ],
  proof: [
    zh`$V$ 的可数个平移盖满直线，所以 $m^*(V)>0$。`,
    zh`任取开集 $G\supset E$，则 $K=[0,1]\setminus G$ 是含于 $V$ 的闭集，记它的测度为 $a$。当 $k\ge2$ 时，各个 $K+1/k$ 互不相交且含于 $[0,1]$，所以对每个 $n$ 都有 $na\le1$，只能 $a=0$。`,
    zh`于是 $m(G)\ge1$，从而 $m^*(E)=1$。$E$ 与 $V$ 不相交，并集是 $[0,1]$，但$$m^*(E)+m^*(V)>1.$$`,
  ],
  repair: zh`要求其中一个**可测**，或者两个集合之间的距离为正。`,
  profile: profile(setTheory, {
    measurable: fails(zh`否则它的余集 $V$ 也可测。`),
    dense: holds(zh`$V$ 至多含有一个有理数，其余的有理点都属于 $E$。`),
    'has-interior': holds(zh`它包含 $(1/2,1)$。`),
  }),
  view: translatesView(
    zh`$K$`,
    zh`想用更短的开集盖住 $E$，就得在 $V$ 里省下测度为 $a>0$ 的闭集 $K$。增大 $n$：$[0,1]$ 装不下它的平移，所以一点也省不下。`,
  ),
  related: ['vitali-set'],
};
