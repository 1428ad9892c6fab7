import { defineTheory, type Property } from '@/lib/atlas/theory';
import { modeText } from '@/lib/content/convergence/modes';
import type { Mode } from '@/lib/modules/convergence/ids';
import { zh, type Copy } from '@/lib/text/rich';

function mode(id: Mode, negation: Copy): Property {
  return { name: modeText[id].name, negation, definition: modeText[id].definition };
}

export const sequenceTheory = defineTheory({
  kind: 'sequence',
  name: '函数列',
  scope: zh`区间 $E$ 上的实值可测函数列 $f_n$ 与实值可测函数 $f$`,
  properties: {
    pointwise: mode('pointwise', '不逐点收敛'),
    uniform: mode('uniform', '不一致收敛'),
    ae: mode('ae', '不几乎处处收敛'),
    measure: mode('measure', '不依测度收敛'),
    lp: {
      name: modeText.lp.name,
      negation: zh`不 $L^p$ 收敛`,
      definition: zh`${modeText.lp.definition}这里 $p$ 是 $[1,4]$ 中任意取定的数，收录的例子对这些 $p$ 结论相同。`,
    },
    'almost-uniform': {
      name: '近一致收敛',
      negation: '不近一致收敛',
      definition: zh`对每个 $\delta>0$，都能去掉一个测度小于 $\delta$ 的可测集，使 $f_n$ 在剩下的点上一致收敛到 $f$。`,
    },
    'ae-subsequence': {
      name: '有子列几乎处处收敛',
      negation: '无子列几乎处处收敛',
      definition: zh`存在 $n_1<n_2<\cdots$，使 $f_{n_k}$ 几乎处处收敛到 $f$。`,
    },
    'finite-measure': {
      name: '定义域测度有限',
      negation: '定义域测度无穷',
      definition: zh`$m(E)<\infty$。例如 $[0,1]$ 的测度有限，$[0,\infty)$ 则不然。`,
    },
  },
  theorems: [
    {
      id: 'uniform-is-pointwise',
      given: { uniform: true },
      gives: { pointwise: true },
      proof: [zh`任一点的误差 $|f_n(x)-f(x)|$ 都不超过 $\sup|f_n-f|$，而后者趋于 $0$。`],
    },
    {
      id: 'pointwise-is-ae',
      given: { pointwise: true },
      gives: { ae: true },
      proof: [zh`不收敛的点集是空集，而空集的测度为 $0$。`],
    },
    {
      id: 'uniform-is-in-measure',
      given: { uniform: true },
      gives: { measure: true },
      proof: [
        zh`任给 $\varepsilon>0$，从某一项起 $\sup|f_n-f|\le\varepsilon$。此后 $\{|f_n-f|>\varepsilon\}$ 是空集，测度为 $0$。`,
      ],
    },
    {
      id: 'chebyshev',
      name: '切比雪夫不等式',
      given: { lp: true },
      gives: { measure: true },
      proof: [
        zh`任给 $\varepsilon>0$，记 $B_n=\{|f_n-f|>\varepsilon\}$。在 $B_n$ 上 $|f_n-f|^p>\varepsilon^p$，在别处它非负，所以 $$\varepsilon^p\,m(B_n)\le\int_E|f_n-f|^p\,\mathrm dx.$$`,
        zh`右端趋于 $0$，而 $\varepsilon$ 是固定的，因此 $m(B_n)\to0$。`,
      ],
    },
    {
      id: 'lebesgue-in-measure',
      name: '勒贝格定理',
      given: { ae: true, 'finite-measure': true },
      gives: { measure: true },
      proof: [
        zh`任给 $\varepsilon>0$，令 $$T_N=\bigcup_{n\ge N}\{|f_n-f|>\varepsilon\}.$$`,
        zh`这列集合递减。属于一切 $T_N$ 的点，误差无穷多次超过 $\varepsilon$，是不收敛的点，所以它们的交是零测集。`,
        zh`因为 $m(T_1)\le m(E)<\infty$，递减集列的测度趋于交集的测度，即 $m(T_N)\to0$。而 $\{|f_N-f|>\varepsilon\}$ 含于 $T_N$，它的测度也趋于 $0$。`,
      ],
    },
    {
      id: 'uniform-is-in-norm',
      given: { uniform: true, 'finite-measure': true },
      gives: { lp: true },
      proof: [
        zh`把被积函数放大为它的上确界，得 $$\|f_n-f\|_p\le m(E)^{1/p}\*\sup|f_n-f|.$$`,
        zh`$m(E)$ 是有限的常数，所以右端趋于 $0$。`,
      ],
    },
    {
      id: 'egorov',
      name: '叶戈罗夫定理',
      given: { ae: true, 'finite-measure': true },
      gives: { 'almost-uniform': true },
      proof: [
        zh`对正整数 $k$ 和 $N$，把 $\{|f_n-f|>1/k\}$ 记作 $E_{k,n}$，令 $$T_{k,N}=\bigcup_{n\ge N}E_{k,n}.$$`,
        zh`固定 $k$，$T_{k,N}$ 随 $N$ 递减，交集中只有不收敛的点，是零测集。因为 $m(E)<\infty$，所以 $N\to\infty$ 时 $m(T_{k,N})\to0$。`,
        zh`任给 $\delta>0$，对每个 $k$ 取 $N_k$，使 $m(T_{k,N_k})<\delta/2^k$。把这些集合的并记作 $A$，则 $m(A)<\delta$。`,
        zh`在 $A$ 之外，只要 $n\ge N_k$，所有点的误差都不超过 $1/k$。$N_k$ 与点无关，这就是一致收敛。`,
      ],
    },
    {
      id: 'riesz',
      name: '里斯定理',
      given: { measure: true },
      gives: { 'ae-subsequence': true },
      proof: [
        zh`由依测度收敛，可以依次取 $n_1<n_2<\cdots$，使集合 $B_k=\{|f_{n_k}-f|>1/k\}$ 的测度小于 $2^{-k}$。`,
        zh`记 $Z$ 为属于无穷多个 $B_k$ 的点的全体。对每个 $K$，$Z$ 都含于 $\bigcup_{k>K}B_k$，所以 $m(Z)\le2^{-K}$。令 $K\to\infty$，得 $m(Z)=0$。`,
        zh`若 $x\notin Z$，则 $k$ 充分大时 $|f_{n_k}(x)-f(x)|\le1/k$，所以这个子列在 $x$ 处收敛到 $f(x)$。`,
      ],
    },
    {
      id: 'uniform-is-almost-uniform',
      given: { uniform: true },
      gives: { 'almost-uniform': true },
      proof: [zh`不论 $\delta$ 多小，去掉空集就够了。`],
    },
    {
      id: 'almost-uniform-is-ae',
      given: { 'almost-uniform': true },
      gives: { ae: true },
      proof: [
        zh`对每个正整数 $k$ 取 $A_k$，使 $m(A_k)<1/k$，且 $f_n$ 在 $A_k$ 之外一致收敛。不收敛的点属于每一个 $A_k$，而这些集合的交是零测集。`,
      ],
    },
    {
      id: 'almost-uniform-is-in-measure',
      given: { 'almost-uniform': true },
      gives: { measure: true },
      proof: [
        zh`任给 $\varepsilon>0$ 和 $\delta>0$，取测度小于 $\delta$ 的 $A$，使 $f_n$ 在 $A$ 之外一致收敛。从某一项起，$\{|f_n-f|>\varepsilon\}$ 含于 $A$，测度小于 $\delta$。`,
      ],
    },
    {
      id: 'ae-has-subsequence',
      given: { ae: true },
      gives: { 'ae-subsequence': true },
      proof: [zh`取 $n_k=k$，整列就是自己的一个子列。`],
    },
  ],
});
