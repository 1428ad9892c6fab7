import type { Pair } from '@/lib/practice/statement';
import { zh } from '@/lib/text/rich';

export const derivativePairs: readonly Pair[] = [
  {
    id: 'somewhere-differentiable',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上连续，则 $f$ 至少在一点可导。`,
      reason: zh`魏尔斯特拉斯函数是连续函数的一致极限，却处处不可导。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上单调，则 $f$ 至少在一点可导。`,
      reason: zh`由勒贝格的单调函数微分定理，单调函数几乎处处可导。`,
    },
    counterexample: 'weierstrass',
    decoys: ['cantor-function', 'x-sin-reciprocal', 'dirichlet'],
  },
  {
    id: 'central-quotient',
    false: {
      text: zh`若 $h\to0$ 时 $(f(h)-f(-h))/\allowbreak(2h)$ 有有限的极限，则 $f$ 在原点可导。`,
      reason: zh`$|x|$ 的中心差商恒为 $0$，左、右导数却是 $-1$ 与 $1$。`,
    },
    true: {
      text: zh`若 $f$ 在原点可导，则 $h\to0$ 时 $(f(h)-f(-h))/\allowbreak(2h)$ 有有限的极限。`,
      reason: zh`中心差商是向前差商与向后差商的平均，两者都趋于 $f'(0)$。`,
    },
    counterexample: 'absolute-value',
    decoys: ['sign-function', 'x2-sin-reciprocal', 'three-halves-power'],
  },
  {
    id: 'continuous-derivative',
    false: {
      text: zh`若 $f$ 在 $\mathbb{R}$ 上处处可导，则 $f'$ 是连续函数。`,
      reason: zh`$x^2\sin(1/x)$ 在原点的导数是 $0$，别处的导数含有 $-\cos(1/x)$，在原点没有极限。`,
    },
    true: {
      text: zh`若 $f$ 在 $\mathbb{R}$ 上处处可导，则 $f'$ 具有介值性。`,
      reason: zh`这是达布定理。设 $a<b$，$f'(a)<c<f'(b)$，则 $f(x)-cx$ 在 $[a,b]$ 的内部取到最小值，那里 $f'=c$；不等号反向时取最大值。`,
    },
    counterexample: 'x2-sin-reciprocal',
    decoys: ['x-sin-reciprocal', 'three-halves-power', 'flat-function'],
  },
  {
    id: 'positive-derivative',
    false: {
      text: zh`若 $f$ 处处可导，且 $f'(0)>0$，则 $f$ 在原点的某个邻域内递增。`,
      reason: zh`$x+2x^2\sin(1/x)$ 在原点的导数是 $1$，在每个 $1/(2\pi n)$ 处的导数却是 $-1$。`,
    },
    true: {
      text: zh`若 $f$ 连续可导，且 $f'(0)>0$，则 $f$ 在原点的某个邻域内递增。`,
      reason: zh`$f'$ 连续，所以在原点的某个邻域内为正，再用中值定理。`,
    },
    counterexample: 'positive-slope-wiggle',
    decoys: ['cubic', 'x2-sin-reciprocal', 'wiggly-minimum'],
  },
  {
    id: 'continuous-nearby',
    false: {
      text: zh`若 $f'(0)$ 存在，则 $f$ 在原点的某个邻域内连续。`,
      reason: zh`有理点取 $x^2$、无理点取 $0$ 的函数，在原点的差商的绝对值不超过 $|h|$，所以可导；它在其余每一点都间断。`,
    },
    true: {
      text: zh`若 $f''(0)$ 存在，则 $f$ 在原点的某个邻域内连续。`,
      reason: zh`按定义，$f''(0)$ 存在要求 $f'$ 在原点的一个邻域内存在，而可导蕴含连续。`,
    },
    counterexample: 'x2-dirichlet',
    decoys: ['x2-sin-reciprocal', 'sign-function', 'absolute-value'],
  },
  {
    id: 'strict-minimum',
    false: {
      text: zh`若连续可导的 $f$ 在原点取严格极小值，则它在某个 $[0,\delta]$ 上递增。`,
      reason: zh`$x^4(2+\sin(1/x))$ 在原点之外为正，导数的主项 $-x^2\cos(1/x)$ 却不断变号。`,
    },
    true: {
      text: zh`若 $\mathbb{R}$ 上的下凸函数 $f$ 在原点取严格极小值，则它在某个 $[0,\delta]$ 上递增。`,
      reason: zh`设 $0<x<y$ 都靠近原点。由凸性，$[x,y]$ 上的差商不小于 $[0,x]$ 上的差商，而后者为正。`,
    },
    counterexample: 'wiggly-minimum',
    decoys: ['flat-function', 'three-halves-power', 'cubic'],
  },
  {
    id: 'taylor-series',
    false: {
      text: zh`若 $f$ 无穷次可导，且各阶导数在原点都为 $0$，则 $f$ 在原点附近等于它的泰勒级数。`,
      reason: zh`$\mathrm{e}^{-1/x^2}$ 补上 $f(0)=0$ 后，泰勒级数恒为 $0$，函数本身却只在原点为 $0$。`,
    },
    true: {
      text: zh`若 $f$ 无穷次可导，且各阶导数在 $\mathbb{R}$ 上有共同的界，则 $f$ 在原点附近等于它的泰勒级数。`,
      reason: zh`设界为 $M$，拉格朗日余项的绝对值不超过 $M|x|^n/n!$，它趋于 $0$。`,
    },
    counterexample: 'flat-function',
    decoys: ['runge', 'cubic', 'three-halves-power'],
  },
  {
    id: 'zero-derivative',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上一致连续，且几乎处处 $f'=0$，则 $f$ 是常数。`,
      reason: zh`康托尔函数在每个被挖去的区间上是常数，这些区间总长为 $1$；它却从 $0$ 连续地升到 $1$。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上绝对连续，且几乎处处 $f'=0$，则 $f$ 是常数。`,
      reason: zh`绝对连续函数满足 $f(x)-f(0)=\int_0^xf'$，右端是 $0$。`,
    },
    counterexample: 'cantor-function',
    decoys: ['ramp', 'single-spike', 'takagi'],
  },
  {
    id: 'strictly-increasing',
    false: {
      text: zh`若 $\mathbb{R}$ 上的可导函数严格递增，则它的导数处处为正。`,
      reason: zh`$x^3$ 严格递增，在原点的导数却是 $0$。`,
    },
    true: {
      text: zh`若 $\mathbb{R}$ 上的可导函数导数处处为正，则它严格递增。`,
      reason: zh`由中值定理，$x<y$ 时 $f(y)-f(x)=f'(\xi)(y-x)>0$。`,
    },
    counterexample: 'cubic',
    decoys: ['runge', 'flat-function', 'absolute-value'],
  },
  {
    id: 'mixed-partials',
    false: {
      text: zh`若 $f_{xy}$ 与 $f_{yx}$ 在原点附近都存在，则它们在原点相等。`,
      reason: zh`$xy(x^2-y^2)/\allowbreak(x^2+y^2)$ 满足 $f_x(0,y)=-y$，$f_y(x,0)=x$，两个混合偏导数在原点是 $-1$ 与 $1$。`,
    },
    true: {
      text: zh`若 $f_{xy}$ 与 $f_{yx}$ 在原点附近都连续，则它们在原点相等。`,
      reason: zh`对小正方形上的二阶差分按两种次序用中值定理，得到两个混合偏导数在正方形内某两点的值相等；再让正方形缩向原点。`,
    },
    counterexample: 'unequal-mixed-partials',
    decoys: ['partials-without-continuity', 'root-of-product', 'parabola-ridge'],
  },
  {
    id: 'continuous-partials',
    false: {
      text: zh`若 $f(x,y)$ 在平面上处处可微，则它的偏导数处处连续。`,
      reason: zh`$(x^2+y^2)\*\sin(1/(x^2+y^2))$ 在原点是距离的高阶无穷小，所以可微；它的偏导数在原点附近却无界。`,
    },
    true: {
      text: zh`若 $f(x,y)$ 的偏导数在平面上处处连续，则它处处可微。`,
      reason: zh`把增量拆成水平与竖直两段，各用中值定理；偏导数的连续性使误差成为距离的高阶无穷小。`,
    },
    counterexample: 'discontinuous-partials',
    decoys: ['root-of-product', 'partials-without-continuity', 'unequal-mixed-partials'],
  },
];
