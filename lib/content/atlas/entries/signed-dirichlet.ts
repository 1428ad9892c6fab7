import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart, mark } from '@/lib/atlas/views/chart';
import { darbouxBars } from '@/lib/atlas/views/darboux';
import { denseCurve } from '@/lib/atlas/views/dense';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const signedDirichlet: Counterexample = {
  id: 'signed-dirichlet',
  name: zh`$2D(x)-1$`,
  aliases: ['2D(x)-1', '正负狄利克雷函数', 'Signed Dirichlet function'],
  topic: 'integral',
  point: '绝对值是常数，自己却黎曼不可积',
  claim: zh`若 $|f|$ 黎曼可积，则 $f$ 也黎曼可积。`,
  construction: [
    zh`在 $[0,1]$ 上，当 $x$ 是有理数时令 $f(x)=1$，是无理数时令 $f(x)=-1$。也就是 $f=2D-1$，其中 $D$ 是狄利克雷函数。`,
  ],
  proof: [
    zh`$|f|$ 恒等于 $1$，当然黎曼可积。`,
    zh`任何分割的每个小区间都同时含有有理数与无理数，所以 $f$ 在其上的上确界是 $1$，下确界是 $-1$。达布上和恒为 $1$，下和恒为 $-1$，二者不会靠拢，$f$ 黎曼不可积。`,
    zh`另一方面，$f$ 有界且几乎处处等于 $-1$，勒贝格积分为 $-1$。可见有界加上勒贝格可积，也推不出黎曼可积。`,
  ],
  repair: zh`再要求 $f$ **几乎处处连续**。换成勒贝格积分则只需 $f$ 可测：这时 $f$ 与 $|f|$ 同时可积。`,
  profile: profile(functionTheory, {
    'lebesgue-integrable': holds(zh`几乎处处等于常数 $-1$。`),
    'riemann-integrable': fails(zh`达布上和恒为 $1$，下和恒为 $-1$。`),
    bounded: holds(zh`$|f|=1$。`),
    'intermediate-value': fails(zh`取到 $1$ 和 $-1$，却取不到 $0$。`),
  }),
  view: defineView({
    controls: {
      of: { label: '被积函数', options: { signed: zh`$f$`, absolute: zh`$|f|$` } },
      n: { label: zh`$n$ 等分数`, min: 1, max: 60, step: 1, initial: 6 },
    },
    lookFor: zh`增大 $n$，上和与下和之间的红色块丝毫不减；换成 $|f|$，它立刻消失。`,
    schematic: '点线代表稠密的点集；矩形的高度是精确的。',
    show({ of, n }) {
      const inf = of === 'signed' ? -1 : 1;
      const cuts = integers(0, n).flatMap((i) => [i / n, Math.min(inf, 0), i / n, 1]);
      return {
        figure: chart(
          { x: [0, 1], y: [-1.2, 1.2], summary: '每个小区间上的上确界与下确界' },
          darbouxBars([0, 1], Array(n).fill(1), Array(n).fill(inf)),
          mark([{ kind: 'segments', ends: cuts, color: 'outline', width: 0.5 }]),
          denseCurve(() => 1, { label: '函数值' }),
          denseCurve(() => inf),
        ),
        readouts: [
          { name: '达布上和', quantity: exact(1) },
          { name: '达布下和', quantity: exact(inf) },
        ],
      };
    },
  }),
  related: [],
  module: { id: 'integral', query: { fn: 'dirichlet' } },
};
