import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { areaUnder, curve } from '@/lib/atlas/views/curves';
import { series } from '@/lib/atlas/views/series';
import { defineView } from '@/lib/atlas/views/view';
import { scale } from '@/lib/math/interval';
import { archArea } from '@/lib/math/sine-integral';
import { zh } from '@/lib/text/rich';

const f = (x: number): number => (x === 0 ? 1 : Math.sin(x) / x);
const signed = series((k) => scale(archArea(k), k % 2 === 0 ? -1 : 1));
const unsigned = series(archArea);

export const sincIntegral: Counterexample = {
  id: 'sinc-integral',
  name: zh`$(\sin x)/x$`,
  aliases: ['sin(x)/x', '狄利克雷积分', 'sinc', 'Dirichlet integral'],
  topic: 'integral',
  point: '反常积分收敛，勒贝格积分却不存在',
  claim: zh`反常积分收敛的连续函数勒贝格可积。`,
  construction: [zh`在 $(0,\infty)$ 上取 $f(x)=(\sin x)/x$。它在原点的极限是 $1$。`],
  proof: [
    zh`记第 $k$ 个拱的面积为$$A_k=\int_0^\pi\frac{\sin t}{t+(k-1)\pi}\,\mathrm{d}t.$$它递减趋于 $0$，而各拱正负相间。由莱布尼茨判别法，$f$ 在 $(0,n\pi]$ 上的积分有极限；不足一拱的部分趋于 $0$，所以反常积分收敛。`,
    zh`但 $A_k\ge2/(k\pi)$，所以奇数号的拱与偶数号的拱，面积之和都是无穷大。正部与负部的积分都是 $+\infty$，勒贝格积分不存在。`,
  ],
  repair: zh`再要求反常积分**绝对收敛**。这时函数勒贝格可积，两种积分相等。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 拱数`, min: 1, max: 24, step: 1, initial: 5 } },
    lookFor: zh`图中画到 $x=n\pi$。增大 $n$：带符号的面积渐渐稳定，不带符号的面积却一直增长。`,
    show: ({ n }) => ({
      figure: chart(
        { x: [0, n * Math.PI], y: [-0.3, 1.05], summary: '正负相间、越来越矮的一串拱' },
        areaUnder(f),
        curve(f, { label: zh`$(\sin x)/x$` }),
      ),
      readouts: [
        { name: '积分', quantity: signed.sum(1, n) },
        { name: '绝对值的积分', quantity: unsigned.sum(1, n) },
      ],
    }),
  }),
  related: ['rearranged-series', 'nonintegrable-derivative'],
};
