import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { chart } from '@/lib/atlas/views/chart';
import { boxes, dots, polyline } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { exact } from '@/lib/math/quantity';
import { zh } from '@/lib/text/rich';

export const signFunction: Counterexample = {
  id: 'sign-function',
  name: '符号函数',
  aliases: ['sgn(x)', '阶跃函数', '跳跃间断点', 'Sign function', 'Step function'],
  topic: 'integral',
  point: '黎曼可积，却没有原函数',
  claim: zh`黎曼可积的函数都有原函数。`,
  construction: [
    zh`在 $[-1,1]$ 上取 $f(x)=\operatorname{sgn}x$：它在负数处为 $-1$，在原点为 $0$，在正数处为 $1$。`,
  ],
  proof: [
    zh`$f$ 单调，所以黎曼可积。`,
    zh`假如处处有 $F'=f$。对 $h>0$，由拉格朗日中值定理，$F$ 在 $[0,h]$ 上的差商等于 $f$ 在其内部某点的值，即 $1$；在 $[-h,0]$ 上的差商则是 $-1$。于是 $F$ 在原点的左、右导数不相等，与可导矛盾。`,
  ],
  repair: zh`要求 $f$ **连续**。这时变上限积分就是一个原函数。`,
  profile: profile(
    functionTheory,
    {
      monotone: holds(zh`从左到右依次取 $-1$、$0$、$1$。`),
      'intermediate-value': fails(zh`取到 $0$ 和 $1$，却取不到 $1/2$。`),
    },
    zh`平移后的 $\operatorname{sgn}(x-1/2)$，$x\in[0,1]$`,
  ),
  view: defineView({
    controls: { h: { label: zh`$h$ 步长`, min: 0.01, max: 1, step: 0.01, initial: 0.4 } },
    lookFor: zh`原函数的差商只能是色块的有向面积除以宽度。缩小 $h$：左边总是 $-1$，右边总是 $1$。`,
    show: ({ h }) => ({
      figure: chart(
        { x: [-1, 1], y: [-1.25, 1.25], summary: '在原点跳跃的图像，原点左右各有一块面积' },
        boxes([-h, -1, 0, 0], { color: 's3', label: '左侧面积' }),
        boxes([0, 0, h, 1], { label: '右侧面积' }),
        polyline(
          [
            [-1, -1],
            [0, -1],
            [NaN, NaN],
            [0, 1],
            [1, 1],
          ],
          { label: zh`$\operatorname{sgn}x$` },
        ),
        dots(
          [
            [0, -1],
            [0, 1],
          ],
          { color: 's1', hollow: true },
        ),
        dots([[0, 0]], { color: 's1' }),
      ),
      readouts: [
        { name: '左侧有向面积', quantity: exact(-h) },
        { name: '右侧有向面积', quantity: exact(h) },
        { name: '左侧差商', quantity: exact(-1) },
        { name: '右侧差商', quantity: exact(1) },
      ],
    }),
  }),
  related: ['absolute-value', 'darboux-without-primitive', 'unbounded-derivative'],
  module: { id: 'integral', query: { fn: 'expr', expr: 'abs(x)/x', a: '-1', b: '1' } },
};
