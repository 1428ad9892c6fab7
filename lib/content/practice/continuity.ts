import type { Pair } from '@/lib/practice/statement';
import { zh } from '@/lib/text/rich';

export const continuityPairs: readonly Pair[] = [
  {
    id: 'uniform-continuity',
    false: {
      text: zh`若 $f$ 在 $\mathbb{R}$ 上连续且有界，则 $f$ 一致连续。`,
      reason: zh`$\sin(x^2)$ 相邻的波峰与波谷越来越近，函数值却总是相差 $2$。`,
    },
    true: {
      text: zh`若 $f$ 在 $\mathbb{R}$ 上连续且有正周期，则 $f$ 一致连续。`,
      reason: zh`$f$ 在长为两个周期的闭区间上一致连续，而相距不足一个周期的两点总能一同平移整数个周期，落进这个区间。`,
    },
    counterexample: 'sin-square',
    decoys: ['runge', 'cubic', 'bump-function'],
  },
  {
    id: 'intermediate-values',
    false: {
      text: zh`若 $[0,1]$ 上的有界函数在每个子区间上都有介值性，则它连续。`,
      reason: zh`原点取 $0$ 的 $\sin(1/x)$ 在每个 $[0,\delta]$ 上取遍 $[-1,1]$，在别处连续，所以有介值性；但它在原点没有极限。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上的单调函数在每个子区间上都有介值性，则它连续。`,
      reason: zh`单调函数的间断点都是跳跃，而跳跃会漏掉一段中间值。`,
    },
    counterexample: 'sin-reciprocal',
    decoys: ['dirichlet', 'square-root', 'thomae'],
  },
  {
    id: 'somewhere-continuous',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上勒贝格可积，则 $f$ 至少在一点连续。`,
      reason: zh`狄利克雷函数几乎处处为 $0$，因而可积；但它在每个区间上的振幅都是 $1$。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上黎曼可积，则 $f$ 至少在一点连续。`,
      reason: zh`由勒贝格判据，间断点构成零测集，不可能是整个区间。`,
    },
    counterexample: 'dirichlet',
    decoys: ['thomae', 'single-spike', 'sin-reciprocal'],
  },
  {
    id: 'dense-discontinuities',
    false: {
      text: zh`若 $f$ 在 $(0,1)$ 的每个无理点连续，则它也在其中某个有理点连续。`,
      reason: zh`托马函数恰好在无理点连续，在每个有理点间断。`,
    },
    true: {
      text: zh`若 $f$ 在 $(0,1)$ 的每个有理点连续，则它也在其中某个无理点连续。`,
      reason: zh`连续点集是可数个开集的交。由贝尔纲定理，稠密的这种集合不可数，所以不止含有理点。`,
    },
    counterexample: 'thomae',
    decoys: ['dirichlet', 'signed-dirichlet', 'cantor-function'],
  },
  {
    id: 'local-boundedness',
    false: {
      text: zh`若 $[0,1]$ 上的实值函数可测，则它在某个开的子区间上有界。`,
      reason: zh`在既约分数 $p/q$ 处取 $q$、其余取 $0$ 的函数几乎处处为 $0$，因而可测；但每个区间里都有分母任意大的分数。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上的实值函数有连续点，则它在某个开的子区间上有界。`,
      reason: zh`在连续点 $c$ 的某个邻域里，$|f(x)-f(c)|<1$。`,
    },
    counterexample: 'denominator-function',
    decoys: ['reciprocal-root', 'dirichlet', 'nonintegrable-derivative'],
  },
  {
    id: 'bounded-variation',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上一致连续，则 $f$ 是有界变差函数。`,
      reason: zh`$x\cos(\pi/x)$ 补上 $f(0)=0$ 后在闭区间上连续，但它在各点 $1/n$ 之间的变差之和像调和级数一样发散。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上绝对连续，则 $f$ 是有界变差函数。`,
      reason: zh`在定义中取 $\varepsilon=1$，得到 $\delta$。把区间分成有限个短于 $\delta$ 的小段，每段上的变差都不超过 $1$。`,
    },
    counterexample: 'x-cos-reciprocal',
    decoys: ['cantor-function', 'square-root', 'dirichlet'],
  },
  {
    id: 'lipschitz',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上绝对连续，则 $f$ 满足利普希茨条件。`,
      reason: zh`$\sqrt x$ 是可积函数 $1/(2\sqrt x)$ 的变上限积分，所以绝对连续；但它在原点的差商无界。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上满足利普希茨条件，则 $f$ 绝对连续。`,
      reason: zh`设利普希茨常数为 $L>0$。总长小于 $\varepsilon/L$ 的一组区间上，增量的绝对值之和小于 $\varepsilon$。`,
    },
    counterexample: 'square-root',
    decoys: ['ramp', 'cantor-function', 'x2-sin-reciprocal'],
  },
  {
    id: 'additive',
    false: {
      text: zh`若实函数满足 $f(x+y)=f(x)+f(y)$，且 $f(1)=0$，则它在 $\mathbb{R}$ 上恒为 $0$。`,
      reason: zh`把 $1$ 与 $\sqrt2$ 扩充成 $\mathbb{R}$ 在 $\mathbb{Q}$ 上的基（用到选择公理），取 $\sqrt2$ 的系数作为函数值。它可加，且 $f(1)=0$，$f(\sqrt2)=1$。`,
    },
    true: {
      text: zh`若单调函数满足 $f(x+y)=f(x)+f(y)$，且 $f(1)=0$，则它在 $\mathbb{R}$ 上恒为 $0$。`,
      reason: zh`可加性使 $f$ 在有理数上为 $0$。每个实数都夹在两个有理数之间，由单调性，函数值也是 $0$。`,
    },
    counterexample: 'additive-function',
    decoys: ['hamel-unit', 'irrational-identity', 'fractional-part'],
  },
  {
    id: 'limits-along-lines',
    false: {
      text: zh`若 $f(x,y)$ 沿每条直线趋于原点时都趋于 $0$，则它在原点的极限是 $0$。`,
      reason: zh`$x^2y/(x^4+y^2)$ 沿每条直线都趋于 $0$，在抛物线 $y=x^2$ 上（原点除外）却恒等于 $1/2$。`,
    },
    true: {
      text: zh`若 $f(x,y)$ 沿每个点列趋于原点时都趋于 $0$，则它在原点的极限是 $0$。`,
      reason: zh`否则有 $\varepsilon>0$，在每个半径为 $1/n$ 的去心邻域里都能取到 $|f|\ge\varepsilon$ 的点，这些点构成与假设矛盾的点列。`,
    },
    counterexample: 'parabola-ridge',
    decoys: ['partials-without-continuity', 'root-of-product', 'discontinuous-partials'],
  },
  {
    id: 'partials-and-continuity',
    false: {
      text: zh`若 $f(x,y)$ 的两个偏导数在平面上处处存在且有限，则 $f$ 连续。`,
      reason: zh`原点取 $0$ 的 $xy/(x^2+y^2)$ 在坐标轴上恒为 $0$，偏导数处处存在；但它沿 $y=x$ 趋于 $1/2$。`,
    },
    true: {
      text: zh`若 $f(x,y)$ 的两个偏导数在平面上处处存在且有界，则 $f$ 连续。`,
      reason: zh`设界为 $M$。沿水平与竖直方向各用一次中值定理，得 $|\Delta f|\le M(|\Delta x|+|\Delta y|)$。`,
    },
    counterexample: 'partials-without-continuity',
    decoys: ['root-of-product', 'discontinuous-partials', 'unequal-mixed-partials'],
  },
];
