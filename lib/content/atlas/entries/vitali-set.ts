import { fails, profile, type Counterexample } from '@/lib/atlas/entry';
import { translatesView } from '@/lib/atlas/views/translates';
import { setTheory } from '@/lib/content/atlas/theories/set';
import { zh } from '@/lib/text/rich';

export const vitaliSet: Counterexample = {
  id: 'vitali-set',
  name: '维塔利集',
  aliases: ['不可测集', '维塔里集', 'Vitali set'],
  topic: 'measure',
  point: '测度既不能是零，也不能是正数',
  claim: zh`$[0,1]$ 的每个子集都勒贝格可测。`,
  construction: [
    zh`把差为有理数的实数归为一类。每一类都在直线上稠密，所以都与 $[0,1/2]$ 相交。`,
    zh`用**选择公理**，从每一类中恰好取一个属于 $[0,1/2]$ 的点，组成集合 $V$。`,
  ],
  proof: [
    zh`每个实数恰与 $V$ 中的一个点同类。所以当 $q$ 取遍有理数时，平移 $V+q$ 两两不相交，并且盖满直线。假设 $V$ 可测，测度为 $a$；由平移不变性，每个 $V+q$ 的测度都是 $a$。`,
    zh`若 $a=0$，直线就是可数个零测集的并，测度为 $0$，矛盾。`,
    zh`若 $a>0$，取整数 $n>1/a$。当 $k=2,\dots,n+1$ 时，这 $n$ 个集合 $V+1/k$ 互不相交，又都含于 $[0,1]$，所以 $na\le1$，也矛盾。因此 $V$ 不可测。`,
  ],
  repair: zh`只考虑**博雷尔集**，以及与它们相差一个零测集的集合。这些恰好是全部的勒贝格可测集。`,
  profile: profile(
    setTheory,
    {
      measurable: fails(zh`测度为零则平移盖不满直线，测度为正则 $[0,1]$ 装不下它的平移。`),
      'has-interior': fails(zh`任何开区间里都有差为有理数的两个不同的点。`),
      meagre: fails(zh`否则它的可数个平移之并，即整条直线，也是第一纲集，与贝尔纲定理矛盾。`),
      dense: fails(zh`这里的代表元都取在 $[0,1/2]$ 中。换一种取法可以得到稠密的维塔利集。`),
    },
    zh`取在 $[0,1/2]$ 中的维塔利集`,
  ),
  view: translatesView(
    zh`$V$`,
    zh`任选 $a>0$，再增大 $n$：各份都留在 $[0,1]$ 内，测度之和却越过 $1$。若选 $a=0$，再多份也凑不出正的长度。`,
  ),
  related: ['additive-function'],
  module: { id: 'banach', query: { step: '5' } },
};
