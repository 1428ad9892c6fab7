import { fails, holds, profile, type Counterexample } from '@/lib/atlas/entry';
import { overlay } from '@/lib/atlas/views/chart';
import { dots, polyline, type Point } from '@/lib/atlas/views/shapes';
import { defineView } from '@/lib/atlas/views/view';
import { functionTheory } from '@/lib/content/atlas/theories/function';
import { middleOf } from '@/lib/math/quantity';
import { weierstrassFigure } from '@/lib/modules/pathological/figure';
import { readingsAt } from '@/lib/modules/pathological/readings';
import { zh } from '@/lib/text/rich';

const W = { a: 0.5, b: 13, N: Infinity };

export const weierstrass: Counterexample = {
  id: 'weierstrass',
  name: '魏尔斯特拉斯函数',
  aliases: [
    '维尔斯特拉斯函数',
    '外尔斯特拉斯函数',
    '处处连续处处不可导的函数',
    'Weierstrass function',
  ],
  topic: 'derivative',
  point: '光滑函数的一致极限，却处处不可导',
  claim: zh`连续函数至少在一点可导。`,
  construction: [
    zh`取 $a=1/2$，$b=13$，在 $\mathbb{R}$ 上令$$W(x)=\sum_{n=0}^\infty a^n\cos(b^n\pi x).$$`,
  ],
  proof: [
    zh`各项连续，绝对值不超过 $a^n$，所以级数一致收敛，$W$ 连续。`,
    zh`任取 $x_0$。对每个 $m$，把 $b^mx_0$ 写成 $\alpha+\xi$，其中 $\alpha$ 是整数，$|\xi|\le1/2$。考察 $x_0$ 两侧的点 $y=(\alpha\pm1)/b^m$，它们到 $x_0$ 的距离不超过 $3/(2b^m)$。`,
    zh`由中值定理，前 $m$ 项从 $x_0$ 到 $y$ 的差商之和，绝对值小于 $\pi(ab)^m/(ab-1)$。`,
    zh`$b$ 是奇数，所以 $n\ge m$ 时，第 $n$ 项从 $x_0$ 到 $y$ 的改变量是$$(-1)^{\alpha+1}a^n(1+c_n),$$这里 $c_n=\cos(b^{n-m}\pi\xi)$。这些改变量不会异号，其中第一个的绝对值至少是 $a^m$。因此它们对差商的贡献，绝对值至少是 $2(ab)^m/3$。`,
    zh`两部分合起来，差商的绝对值至少是$$(ab)^m\*\Bigl(\frac23-\frac\pi{ab-1}\Bigr).$$这里 $ab=6.5$，括号内是正数，所以它趋于无穷，而且左右两侧的差商异号。$W$ 在 $x_0$ 不可导。`,
  ],
  repair: zh`再要求函数**单调**，或者有界变差。由勒贝格的定理，它就几乎处处可导。`,
  profile: profile(
    functionTheory,
    {
      continuous: holds(zh`它是连续函数项级数一致收敛的和。`),
      'differentiable-ae': fails(zh`每一点都有一列无界的差商，所以处处不可导。`),
    },
    zh`$W$ 在 $[0,1]$ 上的限制`,
  ),
  view: defineView({
    controls: {
      x: { label: zh`$x_0$ 位置`, min: 0, max: 1, step: 0.01, initial: 0.3 },
      m: { label: zh`$m$ 层级`, min: 1, max: 5, step: 1, initial: 1 },
    },
    lookFor: zh`$m$ 每增加 $1$，图就放大 $13$ 倍：曲线照样粗糙，两侧的割线一升一降，而且越来越陡。`,
    show({ x, m }) {
      const readings = readingsAt(String(x), W.b);
      const y = middleOf(readings.value(W));
      const { left, right } = readings.witness(m)!;
      const [before, after] = [left, right].map(({ step, slope }): Point => [
        x + step,
        y + step * middleOf(slope(W)),
      ]);
      const corners: Point[] = [before, [x, y], after];
      const reach = 2.5 / W.b ** m;
      return {
        figure: overlay(
          { ...weierstrassFigure(W, [x - reach, x + reach]), zoom: undefined },
          polyline(corners, { color: 's2', label: '两侧的割线' }),
          dots(corners),
        ),
        readouts: [
          { name: '左侧差商', quantity: left.slope(W) },
          { name: '右侧差商', quantity: right.slope(W) },
        ],
      };
    },
  }),
  related: ['takagi', 'x-sin-reciprocal', 'vanishing-waves', 'absolute-value', 'cantor-function'],
  module: { id: 'pathological', query: { a: '0.5', b: '13', table: 'witness' } },
};
