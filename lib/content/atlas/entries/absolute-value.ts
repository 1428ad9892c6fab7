import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { polyline, secant } from '@/lib/atlas/views/shapes';
import { valueOf } from '@/lib/atlas/views/values';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { zh } from '@/lib/text/rich';

export const absoluteValue: Counterexample = {
  id: 'absolute-value',
  name: '绝对值函数',
  aliases: ['|x|', 'abs(x)', '对称导数', '角点', 'Absolute value'],
  topic: 'derivative',
  point: '中心差商恒为零，却在原点不可导',
  claim: zh`若中心差商在步长趋于零时有极限，函数在这一点就可导。`,
  construction: [zh`取 $f(x)=|x|$，考察它在原点的中心差商$$\frac{f(h)-f(-h)}{2h}.$$`],
  proof: [
    zh`$f$ 是偶函数，所以对每个 $h\ne0$，中心差商都是 $0$，极限当然存在。`,
    zh`而对 $h>0$，向前差商 $|h|/h$ 恒为 $1$，向后差商 $-|h|/h$ 恒为 $-1$。左、右导数不相等，$f$ 在原点不可导。中心差商只是二者的平均，把差别抵消了。`,
  ],
  repair: zh`要求**向前差商与向后差商**趋于同一个有限的极限。这正是可导的定义，中心差商也随之趋于导数。`,
  profile: profile(
    functionTheory,
    {
      lipschitz: holds(zh`由三角不等式，可取 $L=1$。`),
      differentiable: fails(zh`在 $1/2$ 处，左、右导数分别是 $-1$ 和 $1$。`),
      monotone: fails(zh`先减后增。`),
    },
    zh`平移后的 $|x-1/2|$，$x\in[0,1]$`,
  ),
  view: defineView({
    controls: { h: { label: zh`$h$ 步长`, min: 0.01, max: 1, step: 0.01, initial: 0.6 } },
    lookFor: zh`缩小 $h$：连接两侧的割线始终水平，根本没有经过原点的那个角。`,
    show: ({ h }) => ({
      figure: chart(
        { x: [-1, 1], y: [-0.1, 1.1], summary: 'V 形的图像，以及连接左右对称两点的水平割线' },
        polyline(
          [
            [-1, 1],
            [0, 0],
            [1, 1],
          ],
          { label: zh`$|x|$` },
        ),
        secant([-h, h], [h, h], { label: '中心割线' }),
      ),
      readouts: [
        { name: '向后差商', quantity: valueOf(`-abs(-${h})/${h}`) },
        { name: '向前差商', quantity: valueOf(`abs(${h})/${h}`) },
        { name: '中心差商', quantity: valueOf(`(abs(${h})-abs(-${h}))/(2*${h})`) },
      ],
    }),
  }),
  related: ['x-sin-reciprocal', 'ramp'],
  module: { id: 'workbench', query: { tool: 'diffquot', expr: 'abs(x)', x0: '0' } },
};
