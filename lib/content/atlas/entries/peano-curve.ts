import { type Counterexample } from '@/lib/atlas/entry';
import { chart, mark, type Mark } from '@/lib/atlas/views/chart';
import { polyline, RULED, UNIT_SQUARE } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { intPower } from '@/lib/math/fractals';
import { linspace } from '@/lib/math/numbers';
import { peanoCentres } from '@/lib/math/peano';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

/** The lines that cut the unit square into `across` rows and columns. */
function cells(across: number): Mark {
  const ends = Array.from(linspace(0, 1, across)).flatMap((at) => [at, 0, at, 1, 0, at, 1, at]);
  return mark([{ kind: 'segments', ends, color: 'outline', opacity: 0.6, width: 0.5 }]);
}

export const peanoCurve: Counterexample = {
  id: 'peano-curve',
  name: '皮亚诺曲线',
  aliases: ['空间填充曲线', '佩亚诺曲线', 'Peano curve', 'Space-filling curve'],
  topic: 'measure',
  point: '一条连续曲线，填满整个正方形',
  claim: zh`平面上连续曲线的像，面积为零。`,
  construction: [
    zh`$\gamma_0$ 沿对角线穿过单位正方形。每一级把每个方格九等分，从入口所在的一列起，一列一列地蛇形走过九个小格，每格都沿对角线穿过。九条对角线首尾相接，入口和出口与原来相同。`,
    zh`第 $n$ 级折线依次穿过 $9^n$ 个边长为 $3^{-n}$ 的闭方格。让 $t\in[0,1]$ 匀速走完它，得到 $\gamma_n(t)$。令 $\gamma=\lim\gamma_n$。`,
  ],
  proof: [
    zh`在 $\gamma_n$ 穿过某一格的时间里，以后各级的折线都留在这一格内。所以 $m>n$ 时$$|\gamma_m(t)-\gamma_n(t)|\le\sqrt2\cdot3^{-n}.$$因此 $\gamma_n$ 一致收敛，$\gamma$ 连续，并且经过每一级的每个方格。`,
    zh`方格的直径趋于 $0$，所以 $\gamma$ 的像在正方形中稠密。闭区间的连续像是闭集，因此它就是整个正方形，面积为 $1$。`,
  ],
  repair: zh`要求曲线**可求长**。长为 $L$ 的曲线能用 $n$ 个半径为 $L/n$ 的圆盘盖住，总面积 $\pi L^2/n$ 趋于 $0$。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 1, max: 4, step: 1, initial: 2 } },
    lookFor: zh`增大 $n$：折线走遍每一个方格，正方形里离它最远的点也越来越近。`,
    schematic: zh`为了看清次序，画的是第 $n$ 级各方格中心的连线；它与 $\gamma_n$ 趋于同一条曲线。`,
    show: ({ n }) => ({
      figure: chart(
        {
          x: [0, 1],
          y: [0, 1],
          plane: true,
          axes: 'none',
          zoom: { minWidth: 0.1 },
          summary: '蛇形的折线依次走遍正方形的每个小方格',
        },
        cells(intPower(3, n)),
        polyline(UNIT_SQUARE, RULED),
        mark([{ kind: 'line', ...peanoCentres(n), color: 's1', width: 3 - n / 2 }], {
          mark: 'line',
          color: 's1',
          label: '经过方格的次序',
        }),
      ),
      readouts: [
        { name: '方格数', symbol: zh`$9^n$`, quantity: exact(intPower(9, n)) },
        { name: '到折线的最远距离', quantity: valueOf(`sqrt(2)/(2*3^${n})`) },
      ],
    }),
  }),
  related: ['cantor-set'],
};
