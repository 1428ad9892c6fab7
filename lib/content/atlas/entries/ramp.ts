import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { lineThrough, polyline } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

export const ramp: Counterexample = {
  id: 'ramp',
  name: '斜坡函数',
  aliases: ['max(0,x-1/2)', '不可导的凸函数', 'Ramp function', 'ReLU'],
  topic: 'derivative',
  point: '单调的凸函数，也可以有不可导的点',
  claim: zh`凸函数在区间内部处处可导。`,
  construction: [zh`在 $[0,1]$ 上令 $f(x)=\max\{0,x-1/2\}$。`],
  proof: [
    zh`$f$ 的图像上方的区域是两个半平面与一条竖直带的交，是凸集，所以 $f$ 是凸函数。`,
    zh`在 $1/2$ 处，向后差商恒为 $0$，向前差商恒为 $1$，所以 $f$ 在这一点不可导。斜率介于 $0$ 与 $1$ 之间、经过这一点的每条直线，都从下方托住图像。`,
  ],
  repair: zh`再要求每一点的**支撑线唯一**。一般的凸函数在内点总有左、右导数，二者不相等的点至多可数。`,
  profile: profile(functionTheory, {
    lipschitz: holds(zh`差商都在 $0$ 与 $1$ 之间。`),
    monotone: holds(zh`差商都非负。`),
    differentiable: fails(zh`在 $1/2$ 处，左、右导数分别是 $0$ 和 $1$。`),
  }),
  view: defineView({
    controls: { k: { label: zh`$k$ 斜率`, min: -0.5, max: 1.5, step: 0.05, initial: 0.4 } },
    lookFor: zh`转动直线：从 $k=0$ 到 $k=1$，它都不越过图像。可导的点上，这样的直线只能有一条。`,
    show: ({ k }) => ({
      figure: chart(
        { x: [0, 1], y: [-0.3, 0.55], summary: '先平后升的折线，以及经过折点的一条直线' },
        polyline(
          [
            [0, 0],
            [0.5, 0],
            [1, 0.5],
          ],
          { label: zh`$f$` },
        ),
        lineThrough([0.5, 0], k, { label: '过折点的直线' }),
      ),
      readouts: [{ name: '直线最多高出图像', quantity: valueOf(`(abs(${k})+abs(${k}-1)-1)/4`) }],
    }),
  }),
  related: ['sign-function'],
};
