import { zh } from '@/lib/text/rich';

import type { FunctionTheorem } from './properties';

export const variationTheorems: FunctionTheorem[] = [
  {
    id: 'lipschitz-is-absolutely-continuous',
    given: { lipschitz: true },
    gives: { 'absolutely-continuous': true },
    proof: [
      zh`设 $L>0$ 是利普希茨常数，则 $\sum|f(b_i)-f(a_i)|$ 不超过区间总长的 $L$ 倍。取 $\delta=\varepsilon/L$ 即可。`,
    ],
  },
  {
    id: 'absolutely-continuous-is-uniformly-so',
    given: { 'absolutely-continuous': true },
    gives: { 'uniformly-continuous': true },
    proof: [zh`在绝对连续的定义中只取一个区间，就是一致连续的定义。`],
  },
  {
    id: 'absolutely-continuous-has-bounded-variation',
    given: { 'absolutely-continuous': true },
    gives: { 'bounded-variation': true },
    proof: [
      zh`对 $\varepsilon=1$ 取定 $\delta$，把 $[0,1]$ 等分成 $N>1/\delta$ 段。给任一分割添上这些等分点，变差和不会减小；而落在每一段内的各项之和小于 $1$。所以全变差不超过 $N$。`,
    ],
  },
  {
    id: 'monotone-has-bounded-variation',
    given: { monotone: true },
    gives: { 'bounded-variation': true },
    proof: [
      zh`各个增量 $f(x_i)-f(x_{i-1})$ 不会异号，所以对任何分割，变差和都等于 $|f(1)-f(0)|$。`,
    ],
  },
  {
    id: 'bounded-variation-is-bounded',
    given: { 'bounded-variation': true },
    gives: { bounded: true },
    proof: [
      zh`设全变差为 $V$。取以 $x$ 为分点的分割，得 $|f(x)-f(0)|\le V$，所以 $|f(x)|\le|f(0)|+V$。`,
    ],
  },
  {
    id: 'lebesgue-differentiation',
    name: '勒贝格单调函数微分定理',
    given: { 'bounded-variation': true },
    gives: { 'differentiable-ae': true },
    proof: [
      zh`记 $V(x)$ 为 $f$ 在 $[0,x]$ 上的全变差，则 $V$ 与 $V-f$ 都不减，$f$ 是二者之差（若尔当分解）。所以可设 $f$ 不减。记差商在 $h\to0$ 时的上、下极限为 $\overline Df$ 与 $\underline Df$。`,
      zh`对有理数 $0<r<s$，设 $E$ 是 $(0,1)$ 中满足 $\underline Df<r<s<\overline Df$ 的点集，外测度为 $e$。取开集 $G\supset E$，使 $m(G)<e+\varepsilon$。$G$ 内差商小于 $r$ 的闭区间构成 $E$ 的维塔利覆盖，从中可选出互不相交的可数个，其内部盖住 $E$ 的几乎所有点。$f$ 在它们上的增量之和不超过 $r(e+\varepsilon)$。`,
      zh`在这些区间的内部，对差商大于 $s$ 的闭区间再用一次维塔利覆盖定理。选出的区间总长至少为 $e$，增量之和至少为 $se$。$f$ 不减，所以 $se\le r(e+\varepsilon)$。令 $\varepsilon\to0$ 得 $e=0$。对可数对 $r,s$ 取并，可知几乎处处 $\underline Df=\overline Df$。`,
      zh`同理，$\{\overline Df>s\}$ 的外测度不超过 $(f(1)-f(0))/s$。令 $s\to\infty$，可知导数几乎处处有限。`,
    ],
  },
  {
    id: 'no-jumps',
    given: { 'bounded-variation': true, 'intermediate-value': true },
    gives: { continuous: true },
    proof: [
      zh`有界变差函数是两个单调函数之差，所以在每一点都有有限的单侧极限。设在 $c$ 处的右极限为 $A$，而 $d=|A-f(c)|>0$。`,
      zh`取 $b>c$，使在 $(c,b]$ 上 $|f-A|<d/2$。于是 $(A+f(c))/2$ 介于 $f(c)$ 与 $f(b)$ 之间，却在 $[c,b]$ 上取不到，与介值性矛盾。所以 $f$ 右连续；左连续同理。`,
    ],
  },
  {
    id: 'banach-zarecki',
    name: '巴拿赫-扎列茨基定理的推论',
    given: { differentiable: true, 'bounded-variation': true },
    gives: { 'absolutely-continuous': true },
    proof: [
      zh`先证：若在集合 $E$ 上 $|f'|<c$，则 $m^*(f(E))\le c\,m^*(E)$。令 $E_n$ 由这样的 $x\in E$ 组成：只要 $|y-x|<1/n$，就有 $|f(y)-f(x)|\le c|y-x|$。用长度小于 $1/n$ 的区间 $I_k$ 覆盖 $E_n$，则 $f(E_n\cap I_k)$ 的直径不超过 $c|I_k|$，所以不等式对 $E_n$ 成立。$E_n$ 递增到 $E$，而外测度对递增集列连续，取极限即可。`,
      zh`把 $[a,b]$ 按 $(k-1)\varepsilon\le|f'|<k\varepsilon$ 分成可数个可测集，分别用上式再相加，然后令 $\varepsilon\to0$。由于 $f$ 连续，$f([a,b])$ 包含 $f(a)$ 与 $f(b)$ 之间的区间，于是$$|f(b)-f(a)|\le\int_a^b|f'|\,\mathrm{d}x.$$`,
      zh`对单调函数的差商用法图引理，可知它的导数勒贝格可积，所以有界变差函数的导数也可积。再由积分的绝对连续性，区间总长足够小时，$\sum|f(b_i)-f(a_i)|$ 就可以任意小。`,
    ],
  },
];
