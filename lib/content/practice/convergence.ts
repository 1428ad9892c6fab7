import type { Pair } from '@/lib/practice/statement';
import { zh } from '@/lib/text/rich';

export const convergencePairs: readonly Pair[] = [
  {
    id: 'measure-to-ae',
    false: {
      text: zh`若在 $[0,1]$ 上可测函数列 $f_n$ 依测度收敛于 $0$，则 $f_n$ 几乎处处收敛于 $0$。`,
      reason: zh`打字机序列的方块越来越窄，却一轮又一轮地扫过每一点。`,
    },
    true: {
      text: zh`若在 $[0,1]$ 上可测函数列 $f_n$ 几乎处处收敛于 $0$，则 $f_n$ 依测度收敛于 $0$。`,
      reason: zh`集合 $\bigcup_{k\ge n}\{|f_k|>\varepsilon\}$ 递减到一个零测集。全空间的测度有限，所以它们的测度趋于 $0$。`,
    },
    counterexample: 'typewriter',
    decoys: ['moving-spike', 'power-sequence', 'oscillating-sines'],
  },
  {
    id: 'ae-to-measure',
    false: {
      text: zh`若在 $[0,\infty)$ 上可测函数列 $f_n$ 逐点收敛于 $0$，则 $f_n$ 依测度收敛于 $0$。`,
      reason: zh`$[n,n+1]$ 的特征函数在每一点最终为 $0$，取值为 $1$ 的点集的测度却总是 $1$。`,
    },
    true: {
      text: zh`若在 $[0,\infty)$ 上可测函数列 $f_n$ 一致收敛于 $0$，则 $f_n$ 依测度收敛于 $0$。`,
      reason: zh`$n$ 充分大时，$\{|f_n|>\varepsilon\}$ 是空集。`,
    },
    counterexample: 'escaping-bump',
    decoys: ['thinning-bump', 'fading-bump', 'spreading-bump'],
  },
  {
    id: 'uniform-to-mean',
    false: {
      text: zh`若在 $[0,\infty)$ 上可积函数列 $f_n$ 一致收敛于 $0$，则 $\int|f_n|\to0$。`,
      reason: zh`在 $(0,n)$ 上取 $n^{-1/4}$ 的函数一致趋于 $0$，积分 $n^{3/4}$ 却趋于无穷。`,
    },
    true: {
      text: zh`若在 $[0,1]$ 上可积函数列 $f_n$ 一致收敛于 $0$，则 $\int|f_n|\to0$。`,
      reason: zh`区间的长度是 $1$，所以 $\int|f_n|\le\sup|f_n|$。`,
    },
    counterexample: 'spreading-bump',
    decoys: ['fading-bump', 'escaping-bump', 'thinning-bump'],
  },
  {
    id: 'measure-to-mean',
    false: {
      text: zh`若在 $[0,1]$ 上可积函数列 $f_n$ 依测度收敛于 $0$，则 $\int|f_n|\to0$。`,
      reason: zh`在 $(0,1/n)$ 上取 $n$ 的函数只在越来越小的集合上不为 $0$，积分却总是 $1$。`,
    },
    true: {
      text: zh`若在 $[0,1]$ 上可积函数列满足 $\int|f_n|\to0$，则 $f_n$ 依测度收敛于 $0$。`,
      reason: zh`由切比雪夫不等式，$m\{|f_n|>\varepsilon\}\le\varepsilon^{-1}\int|f_n|$。`,
    },
    counterexample: 'moving-spike',
    decoys: ['typewriter', 'alternating-powers', 'slow-tide'],
  },
  {
    id: 'mean-to-somewhere',
    false: {
      text: zh`若 $\int_0^1|f_n|\to0$，则至少有一点 $x$ 使 $f_n(x)\to0$。`,
      reason: zh`打字机序列的积分趋于 $0$，但在每一点都无穷多次取到 $1$。`,
    },
    true: {
      text: zh`若 $\sum_n\int_0^1|f_n|$ 收敛，则至少有一点 $x$ 使 $f_n(x)\to0$。`,
      reason: zh`逐项积分可知 $\sum|f_n|$ 可积，因而几乎处处有限，通项便几乎处处趋于 $0$。`,
    },
    counterexample: 'typewriter',
    decoys: ['tall-typewriter', 'alternating-powers', 'slow-tide'],
  },
  {
    id: 'egorov',
    false: {
      text: zh`若可测函数列在 $[0,1]$ 上逐点收敛，则去掉一个零测集后，它一致收敛。`,
      reason: zh`去掉零测集后仍有小于 $1$ 且任意接近 $1$ 的点，所以 $x^n$ 与极限之差的上确界仍是 $1$。`,
    },
    true: {
      text: zh`若可测函数列在 $[0,1]$ 上逐点收敛，则去掉一个测度小于 $0.01$ 的集合后，它一致收敛。`,
      reason: zh`这是叶戈罗夫定理：在测度有限的集合上，去掉的部分可以有任意小的正测度。`,
    },
    counterexample: 'power-sequence',
    decoys: ['smoothed-corner', 'typewriter', 'oscillating-sines'],
  },
  {
    id: 'subsequence',
    false: {
      text: zh`若 $[0,1]$ 上的连续函数列一致有界，则它有几乎处处收敛的子列。`,
      reason: zh`$\sin2\pi nx$ 的任意两项在 $L^2$ 中相距 $1$。若有子列几乎处处收敛，由有界收敛定理，这个距离应当趋于 $0$。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上的一列递增函数一致有界，则它有几乎处处收敛的子列。`,
      reason: zh`用对角线法取出在全部有理点收敛的子列。单调性使它在其余的点也收敛，至多除去极限的可数个跳跃点。`,
    },
    counterexample: 'oscillating-sines',
    decoys: ['slow-tide', 'typewriter', 'moving-spike'],
  },
  {
    id: 'riesz',
    false: {
      text: zh`若在 $[0,\infty)$ 上可测函数列几乎处处收敛于 $0$，则它有子列依测度收敛于 $0$。`,
      reason: zh`$[n,n+1]$ 的特征函数逐点趋于 $0$，但每一项都在测度为 $1$ 的集合上等于 $1$，取子列也没有用。`,
    },
    true: {
      text: zh`若在 $[0,\infty)$ 上可测函数列依测度收敛于 $0$，则它有子列几乎处处收敛于 $0$。`,
      reason: zh`这是里斯定理，不要求测度有限：取 $m\{|f_{n_k}|>1/k\}<2^{-k}$，几乎每一点都只属于其中有限个集合。`,
    },
    counterexample: 'escaping-bump',
    decoys: ['fading-bump', 'thinning-bump', 'spreading-bump'],
  },
  {
    id: 'almost-uniform',
    false: {
      text: zh`若在 $[0,\infty)$ 上 $f_n$ 逐点且依测度收敛于 $0$，则去掉一个测度有限的集合后，它一致收敛。`,
      reason: zh`$[n,n+1/n]$ 的特征函数要一致收敛，就得去掉从某项起的全部这些区间，而 $\sum1/n$ 发散。`,
    },
    true: {
      text: zh`若在 $[0,\infty)$ 上 $f_n$ 随 $n$ 递减且依测度收敛于 $0$，则去掉一个测度有限的集合后，它一致收敛。`,
      reason: zh`各项几乎处处非负。取 $m\{f_{n_k}>1/k\}<2^{-k}$，去掉这些集合与一个零测集；在余下的点，$n\ge n_k$ 时 $0\le f_n\le1/k$。`,
    },
    counterexample: 'thinning-bump',
    decoys: ['fading-bump', 'spreading-bump', 'escaping-bump'],
  },
  {
    id: 'everywhere',
    false: {
      text: zh`若 $[0,1]$ 上一致有界的连续函数列几乎处处收敛于 $0$，则它处处收敛。`,
      reason: zh`$(-x)^n$ 在 $[0,1)$ 上趋于 $0$，在 $x=1$ 处却在 $\pm1$ 之间来回。`,
    },
    true: {
      text: zh`若 $[0,1]$ 上等度连续的函数列几乎处处收敛于 $0$，则它处处收敛。`,
      reason: zh`收敛于 $0$ 的点是稠密的。由等度连续，任一点的函数值与附近某个这样的点的函数值之差，对所有 $n$ 都小于 $\varepsilon$。`,
    },
    counterexample: 'alternating-powers',
    decoys: ['oscillating-sines', 'slow-tide', 'moving-spike'],
  },
];
