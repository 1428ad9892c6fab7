import type { Pair } from '@/lib/practice/statement';
import { zh } from '@/lib/text/rich';

export const seriesPairs: readonly Pair[] = [
  {
    id: 'vanishing-terms',
    false: {
      text: zh`若正数列 $a_n$ 递减趋于 $0$，则 $\sum a_n$ 收敛。`,
      reason: zh`调和级数的项数每加倍一次，部分和至少增加 $1/2$。`,
    },
    true: {
      text: zh`若正数列 $a_n$ 递减趋于 $0$，则 $\sum(-1)^na_n$ 收敛。`,
      reason: zh`这是莱布尼茨判别法：偶数项的部分和递减，奇数项的部分和递增，两者之差趋于 $0$。`,
    },
    counterexample: 'harmonic-series',
    decoys: ['alternating-harmonic', 'inverse-squares', 'grandi'],
  },
  {
    id: 'rearrangement',
    false: {
      text: zh`若交错级数收敛，则任意重排后它的和不变。`,
      reason: zh`把交错调和级数排成两个正项接一个负项，和就从 $\ln2$ 变成 $(3/2)\ln2$。`,
    },
    true: {
      text: zh`若正项级数收敛，则任意重排后它的和不变。`,
      reason: zh`重排后的每个部分和都不超过原来的和，反过来也一样。`,
    },
    counterexample: 'rearranged-series',
    decoys: ['inverse-squares', 'alternating-squares', 'grandi'],
  },
  {
    id: 'equivalent-terms',
    false: {
      text: zh`若 $\sum a_n$ 收敛，且 $b_n/a_n\to1$，则 $\sum b_n$ 收敛。`,
      reason: zh`取 $a_n=(-1)^n/\sqrt n$，$b_n=a_n+1/n$。两个级数相差一个调和级数。`,
    },
    true: {
      text: zh`若 $\sum|a_n|$ 收敛，且 $b_n/a_n\to1$，则 $\sum b_n$ 收敛。`,
      reason: zh`$n$ 充分大时 $|b_n|\le2|a_n|$，所以 $\sum b_n$ 绝对收敛。`,
    },
    counterexample: 'equivalent-terms',
    decoys: ['equivalent-and-convergent', 'equivalent-and-divergent', 'inequivalent-terms'],
  },
  {
    id: 'm-test',
    false: {
      text: zh`若非负函数的级数 $\sum u_n$ 一致收敛，则 $\sum\sup u_n$ 收敛。`,
      reason: zh`让 $u_n$ 只在 $(1/(n+1),1/n]$ 上取 $1/n$。各项互不重叠，余项一致趋于 $0$，上确界之和却是调和级数。`,
    },
    true: {
      text: zh`若非负函数 $u_n$ 使 $\sum\sup u_n$ 收敛，则 $\sum u_n$ 一致收敛。`,
      reason: zh`这是魏尔斯特拉斯判别法：函数项级数的余项不超过数项级数的余项。`,
    },
    counterexample: 'beyond-m-test',
    decoys: ['sine-series', 'geometric-series', 'disjoint-indicators'],
  },
  {
    id: 'continuous-limit',
    false: {
      text: zh`若 $[0,1]$ 上的连续函数列递减地收敛于实值函数 $f$，则 $f$ 连续。`,
      reason: zh`$x^n$ 随 $n$ 递减，极限在 $x=1$ 处从 $0$ 跳到 $1$。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上的连续函数列一致地收敛于实值函数 $f$，则 $f$ 连续。`,
      reason: zh`先取与 $f$ 处处相差不到 $\varepsilon/3$ 的一项，再用这一项的连续性。`,
    },
    counterexample: 'power-sequence',
    decoys: ['smoothed-corner', 'rising-to-dirichlet', 'oscillating-sines'],
  },
  {
    id: 'derivative-of-limit',
    false: {
      text: zh`若连续可导的 $f_n$ 在 $[0,1]$ 上一致趋于 $0$，且 $f_n(0)=0$，则 $f_n'$ 逐点趋于 $0$。`,
      reason: zh`$\sin(nx)/\sqrt n$ 一致趋于 $0$，在原点的导数 $\sqrt n$ 却趋于无穷。`,
    },
    true: {
      text: zh`若连续的 $f_n'$ 在 $[0,1]$ 上一致趋于 $0$，且 $f_n(0)=0$，则 $f_n$ 逐点趋于 $0$。`,
      reason: zh`由中值定理，$|f_n(x)|\le\sup|f_n'|$。`,
    },
    counterexample: 'vanishing-waves',
    decoys: ['oscillating-sines', 'power-sequence', 'moving-spike'],
  },
  {
    id: 'smooth-limit',
    false: {
      text: zh`若 $[0,1]$ 上的可导函数列一致收敛，则极限函数可导。`,
      reason: zh`$\sqrt{(2x-1)^2+1/n^2}$ 与 $|2x-1|$ 相差不超过 $1/n$，而后者有尖角。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上的可导函数列一致收敛，则极限函数有原函数。`,
      reason: zh`极限是连续函数的一致极限，所以连续，它的变上限积分就是原函数。`,
    },
    counterexample: 'smoothed-corner',
    decoys: ['vanishing-waves', 'power-sequence', 'oscillating-sines'],
  },
  {
    id: 'arc-length',
    false: {
      text: zh`若一列曲线一致收敛于一条长度有限的曲线，则它们的长度收敛于它的长度。`,
      reason: zh`越来越细的阶梯一致趋于单位正方形的对角线，长度却总是 $2$，不是 $\sqrt2$。`,
    },
    true: {
      text: zh`若一列曲线一致收敛于一条长度有限的曲线，则它们的长度的下极限不小于它的长度。`,
      reason: zh`固定参数区间的一个分割。各曲线的内接折线长不超过曲线长，又收敛于极限曲线的内接折线长；再对分割取上确界。`,
    },
    counterexample: 'staircase-diagonal',
    decoys: ['inscribed-polygons', 'flattening-arcs', 'koch-curve'],
  },
  {
    id: 'integrable-limit',
    false: {
      text: zh`若 $[0,1]$ 上一致有界的黎曼可积函数列逐点收敛，则极限函数黎曼可积。`,
      reason: zh`分母不超过 $n$ 的分数只有有限个，其特征函数都黎曼可积，它们的极限却是狄利克雷函数。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上一致有界的勒贝格可积函数列逐点收敛，则极限函数勒贝格可积。`,
      reason: zh`可测函数列的极限可测；它又有界，所以在有限区间上可积。`,
    },
    counterexample: 'rising-to-dirichlet',
    decoys: ['power-sequence', 'moving-spike', 'typewriter'],
  },
  {
    id: 'limit-of-integrals',
    false: {
      text: zh`若 $[0,1]$ 上的可测函数列逐点趋于 $0$，且每一项都有界，则 $\int_0^1f_n\to0$。`,
      reason: zh`在 $(0,1/n)$ 上取 $n$ 的函数各自有界，逐点趋于 $0$，积分却总是 $1$。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上的可测函数列逐点趋于 $0$，且 $|f_n|\le1/\sqrt x$，则 $\int_0^1f_n\to0$。`,
      reason: zh`$1/\sqrt x$ 虽然无界，却可积，可以用作控制收敛定理中的控制函数。`,
    },
    counterexample: 'moving-spike',
    decoys: ['oscillating-sines', 'typewriter', 'vanishing-waves'],
  },
];
