import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { dots, polyline, region, type Point } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

const triangle = (k: number): Point[] =>
  [-1, 0, 1].map((side) => [k + side / 2 ** (k + 1), 1 - Math.abs(side)]);

export const thinTriangles: Counterexample = {
  id: 'thin-triangles',
  name: '越来越窄的三角形',
  aliases: ['无穷远处不趋于零', '尖峰函数', 'Thin triangles'],
  topic: 'integral',
  point: '连续且可积，在无穷远处却不趋于零',
  claim: zh`在 $[0,\infty)$ 上非负、连续且可积的函数，在无穷远处趋于零。`,
  construction: [
    zh`以每个正整数 $n$ 为底边的中点，立起高为 $1$、底为 $2^{-n}$ 的等腰三角形。令 $f$ 的图形沿着这些三角形的两腰，在别处为 $0$。`,
  ],
  proof: [
    zh`三角形互不相交，每个有界区间只碰到有限个，所以 $f$ 连续。第 $n$ 个的面积是 $2^{-n-1}$，故 $\int_0^\infty f=1/2$。`,
    zh`但对每个正整数 $n$ 都有 $f(n)=1$，所以 $f$ 在无穷远处不趋于 $0$。`,
  ],
  repair: zh`再要求 $f$ **一致连续**，或者单调，它就在无穷远处趋于 $0$。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 个数`, min: 1, max: 12, step: 1, initial: 4 } },
    lookFor: zh`增大 $n$：峰顶始终是 $1$，总面积却到不了 $1/2$。`,
    show({ n }) {
      const outline: Point[] = [[0, 0], ...integers(1, n).flatMap(triangle), [n + 0.5, 0]];
      return {
        figure: chart(
          {
            x: [0, n + 0.5],
            y: [-0.03, 1.1],
            xTicks: 'integers',
            summary: '一排等高的三角形，每个的底都是前一个的一半',
          },
          region(outline),
          polyline(outline, { width: 1.2, label: zh`$f$` }),
          dots([[n, 1]], { label: zh`峰顶 $f(n)$` }),
        ),
        readouts: [
          { name: '峰顶', symbol: zh`$f(n)$`, quantity: exact(1) },
          { name: '图中的总面积', quantity: valueOf(`1/2-1/2^${n + 1}`) },
        ],
      };
    },
  }),
  related: ['sin-square'],
};
