import { type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { polyline, type Point } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const staircaseDiagonal: Counterexample = {
  id: 'staircase-diagonal',
  name: '逼近对角线的阶梯',
  aliases: ['阶梯悖论', '弧长', 'Staircase paradox'],
  topic: 'convergence',
  point: '曲线一致地靠近，长度却不靠近',
  claim: zh`曲线列一致收敛时，长度也收敛于极限曲线的长度。`,
  construction: [
    zh`把单位正方形的对角线 $n$ 等分，每一小段换成先向右、再向上的两条线段，得到一条 $n$ 级的阶梯。阶梯与对角线都以 $t=(x+y)/2$ 为参数。`,
  ],
  proof: [
    zh`参数相同的两点，连线垂直于对角线，距离不超过 $1/(\sqrt2\,n)$。所以阶梯一致收敛于对角线。`,
    zh`每条阶梯的水平部分与竖直部分各长 $1$，总长是 $2$；对角线的长度却是 $\sqrt2$。`,
  ],
  repair: zh`再要求曲线都连续可导，且**导数也一致收敛**。弧长是导数的模的积分，这时可以在积分号下取极限。`,
  view: defineView({
    controls: {
      n: { label: zh`$n$ 阶数`, min: 1, max: 200, step: 1, initial: 5, logarithmic: true },
    },
    lookFor: zh`增大 $n$，直到分不清两条线。位置靠近了，方向却始终相差 $45^\circ$。`,
    show({ n }) {
      const corners = integers(0, 2 * n).map((k): Point => [
        Math.ceil(k / 2) / n,
        Math.floor(k / 2) / n,
      ]);
      return {
        figure: chart(
          { x: [0, 1], y: [-0.03, 1.03], plane: true, summary: '正方形的对角线和紧贴着它的阶梯' },
          polyline([corners[0], corners[2 * n]], { color: 's3', dashed: true, label: '对角线' }),
          polyline(corners, { label: '阶梯' }),
        ),
        readouts: [
          { name: '阶梯的长度', quantity: exact(2) },
          { name: '对角线的长度', quantity: valueOf('sqrt(2)', zh`$\sqrt2$`) },
          { name: '最大距离', quantity: valueOf(`1/(sqrt(2)*${n})`) },
        ],
      };
    },
  }),
  related: ['vanishing-waves'],
};
