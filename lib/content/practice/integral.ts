import type { Pair } from '@/lib/practice/statement';
import { zh } from '@/lib/text/rich';

export const integralPairs: readonly Pair[] = [
  {
    id: 'absolute-value',
    false: {
      text: zh`若 $|f|$ 在 $[0,1]$ 上黎曼可积，则 $f$ 也黎曼可积。`,
      reason: zh`有理点取 $1$、无理点取 $-1$ 的函数，绝对值恒为 $1$，它自己的上和却总是 $1$，下和总是 $-1$。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上黎曼可积，则 $|f|$ 也黎曼可积。`,
      reason: zh`在每个小区间上，$|f|$ 的振幅都不超过 $f$ 的振幅。`,
    },
    counterexample: 'signed-dirichlet',
    decoys: ['dirichlet', 'sin-reciprocal', 'thomae'],
  },
  {
    id: 'dense-jumps',
    false: {
      text: zh`若 $f$ 的间断点在 $[0,1]$ 中稠密，则 $f$ 黎曼不可积。`,
      reason: zh`托马函数在每个有理点间断，却黎曼可积，积分为 $0$。`,
    },
    true: {
      text: zh`若 $f$ 的间断点在 $[0,1]$ 中有正测度，则 $f$ 黎曼不可积。`,
      reason: zh`由勒贝格判据，黎曼可积函数的间断点构成零测集。`,
    },
    counterexample: 'thomae',
    decoys: ['dirichlet', 'single-spike', 'sin-reciprocal'],
  },
  {
    id: 'changing-values',
    false: {
      text: zh`若 $[0,1]$ 上的有界函数只在至多可数个点不为 $0$，则它黎曼可积。`,
      reason: zh`狄利克雷函数只在有理点不为 $0$，上和却总是 $1$，下和总是 $0$。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上的有界函数只在一个零测闭集上不为 $0$，则它黎曼可积。`,
      reason: zh`闭集之外的每一点都有邻域使函数恒为 $0$，所以间断点全在这个零测集里，满足勒贝格判据。`,
    },
    counterexample: 'dirichlet',
    decoys: ['single-spike', 'thomae', 'fat-cantor-indicator'],
  },
  {
    id: 'composition',
    false: {
      text: zh`若 $f$ 与 $g$ 都是 $[0,1]$ 到自身的黎曼可积函数，则 $g(f(x))$ 黎曼可积。`,
      reason: zh`符号函数与托马函数都黎曼可积，复合起来却是狄利克雷函数。`,
    },
    true: {
      text: zh`若 $f$ 与 $g$ 都把 $[0,1]$ 映入自身，$f$ 黎曼可积，$g$ 连续，则 $g(f(x))$ 黎曼可积。`,
      reason: zh`复合函数有界，并且在 $f$ 的每个连续点连续，满足勒贝格判据。`,
    },
    counterexample: 'sign-of-thomae',
    decoys: ['root-of-thomae', 'sign-of-square', 'square-of-dirichlet'],
  },
  {
    id: 'has-primitive',
    false: {
      text: zh`若 $f$ 在 $[-1,1]$ 上单调，则 $f$ 有原函数。`,
      reason: zh`导函数具有介值性，而符号函数从 $0$ 直接跳到 $1$。`,
    },
    true: {
      text: zh`若 $f$ 在 $[-1,1]$ 上连续，则 $f$ 有原函数。`,
      reason: zh`由微积分基本定理，变上限积分就是一个原函数。`,
    },
    counterexample: 'sign-function',
    decoys: ['absolute-value', 'cusp', 'principal-value'],
  },
  {
    id: 'bounded-derivative',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上有界且有原函数，则 $f$ 黎曼可积。`,
      reason: zh`沃尔泰拉函数的导数有界，却在一个正测度的胖康托尔集上间断。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上有界且有原函数，则 $f$ 勒贝格可积。`,
      reason: zh`$f$ 是一列连续的差商的逐点极限，所以可测；有限区间上的有界可测函数可积。`,
    },
    counterexample: 'volterra',
    decoys: ['nonintegrable-derivative', 'dirichlet', 'sin-reciprocal'],
  },
  {
    id: 'integrable-derivative',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上处处可导且有界，则 $f'$ 勒贝格可积。`,
      reason: zh`$x^2\sin(1/x^2)$ 的导数含有 $(2/x)\cos(1/x^2)$，其绝对值的积分发散。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上处处可导且单调，则 $f'$ 勒贝格可积。`,
      reason: zh`对不变号的差商用法图引理，得 $\int_0^1|f'|\le|f(1)-f(0)|$。`,
    },
    counterexample: 'x2-sin-reciprocal-square',
    decoys: ['x2-sin-reciprocal', 'three-halves-power', 'x-cos-reciprocal'],
  },
  {
    id: 'improper-integral',
    false: {
      text: zh`若连续函数在 $[1,\infty)$ 上的反常积分收敛，则它在那里勒贝格可积。`,
      reason: zh`$(\sin x)/x$ 的反常积分靠正负相消才收敛，正部与负部的积分都是无穷大。`,
    },
    true: {
      text: zh`若单调函数在 $[1,\infty)$ 上的反常积分收敛，则它在那里勒贝格可积。`,
      reason: zh`这样的函数单调地趋于 $0$，所以不变号。由单调收敛定理，$|f|$ 的勒贝格积分等于反常积分的绝对值。`,
    },
    counterexample: 'sinc-integral',
    decoys: ['reciprocal-tail', 'thin-triangles', 'runge'],
  },
  {
    id: 'vanishing-at-infinity',
    false: {
      text: zh`若 $f$ 在 $[1,\infty)$ 上非负、连续且勒贝格可积，则 $x\to\infty$ 时 $f(x)\to0$。`,
      reason: zh`在每个正整数 $n$ 处立一个高为 $1$、底为 $2^{-n}$ 的三角形。总面积有限，但 $f(n)=1$。`,
    },
    true: {
      text: zh`若 $f$ 在 $[1,\infty)$ 上一致连续且勒贝格可积，则 $x\to\infty$ 时 $f(x)\to0$。`,
      reason: zh`否则有无穷多个相距很远的点满足 $|f|\ge\varepsilon$。由一致连续，它们各有同样长的邻域使 $|f|\ge\varepsilon/2$，积分就成了无穷大。`,
    },
    counterexample: 'thin-triangles',
    decoys: ['sinc-integral', 'low-triangles', 'sin-square'],
  },
  {
    id: 'square-integrable',
    false: {
      text: zh`若 $f\in L^1[0,1]$，则 $f\in L^2[0,1]$。`,
      reason: zh`$1/\sqrt x$ 的积分是 $2$，它的平方 $1/x$ 的积分却是无穷大。`,
    },
    true: {
      text: zh`若 $f\in L^2[0,1]$，则 $f\in L^1[0,1]$。`,
      reason: zh`$|f|\le1+f^2$，而常数 $1$ 在 $[0,1]$ 上可积。`,
    },
    counterexample: 'reciprocal-root',
    decoys: ['dirichlet', 'denominator-function', 'nonintegrable-derivative'],
  },
  {
    id: 'iterated-integrals',
    false: {
      text: zh`若 $f(x,y)$ 在 $(0,1)^2$ 上连续，且两个累次积分都有限，则它们相等。`,
      reason: zh`$(x^2-y^2)/\allowbreak(x^2+y^2)^2$ 的两个累次积分是 $\pi/4$ 与 $-\pi/4$。`,
    },
    true: {
      text: zh`若 $f(x,y)$ 在 $(0,1)^2$ 上非负可测，且两个累次积分都有限，则它们相等。`,
      reason: zh`由托内利定理，非负可测函数的两个累次积分都等于重积分。`,
    },
    counterexample: 'unequal-iterated-integrals',
    decoys: ['partials-without-continuity', 'root-of-product', 'parabola-ridge'],
  },
];
