import Fraction from 'fraction.js';

import { type Counterexample } from '@/lib/atlas/entry';
import { defineView } from '@/lib/atlas/views/view';
import { intPower } from '@/lib/math/fractals';
import { exact } from '@/lib/math/quantity';
import { stageFigure } from '@/lib/modules/fractal/stage-figure';
import { zh } from '@/lib/text/rich';

export const kochCurve: Counterexample = {
  id: 'koch-curve',
  name: '科赫曲线',
  aliases: ['科赫雪花', '科克曲线', '雪花曲线', 'Koch curve'],
  topic: 'measure',
  point: '有界的连续曲线，长度却是无穷',
  claim: zh`闭区间上的连续曲线有有限的长度。`,
  construction: [
    zh`从单位线段 $\gamma_0$ 出发。每一级把每条线段三等分，以中段为底向前进方向的左侧作正三角形，用另外两边代替中段。`,
    zh`第 $n$ 级是由 $4^n$ 条长为 $3^{-n}$ 的线段连成的折线。让 $t\in[0,1]$ 匀速走完它，得到 $\gamma_n(t)$。科赫曲线是极限 $\gamma=\lim\gamma_n$。`,
  ],
  proof: [
    zh`在 $\gamma_n$ 走一条线段的时间里，$\gamma_n$ 和 $\gamma_{n+1}$ 都不离开以这条线段为直径的圆盘，所以$$|\gamma_{n+1}(t)-\gamma_n(t)|\le3^{-n}.$$右端的级数收敛，因此 $\gamma_n$ 一致收敛，$\gamma$ 连续且有界。`,
    zh`顶点 $\gamma_n(k/4^n)$ 在以后各级都不再移动，所以 $\gamma_n$ 是 $\gamma$ 的内接折线。曲线的长度是内接折线长度的上确界，而 $\gamma_n$ 的长度 $(4/3)^n$ 趋于无穷。`,
  ],
  repair: zh`要求每个坐标函数都是**有界变差**的，例如连续可导。这正是连续曲线可求长的充要条件。`,
  view: defineView({
    controls: { n: { label: zh`$n$ 层级`, min: 0, max: 8, step: 1, initial: 3 } },
    lookFor: zh`增大 $n$：轮廓很快就不再变化，长度却每次乘以 $4/3$。放大可以看到多出的长度藏在哪里。`,
    show: ({ n }) => ({
      figure: { ...stageFigure('koch', n), flat: true },
      readouts: [
        { name: '线段数', symbol: zh`$4^n$`, quantity: exact(intPower(4, n)) },
        { name: '折线长度', symbol: zh`$(4/3)^n$`, quantity: exact(new Fraction(4, 3).pow(n)) },
      ],
    }),
  }),
  related: ['x-cos-reciprocal', 'weierstrass', 'peano-curve'],
  module: { id: 'fractal', query: { shape: 'koch' } },
};
