import { zh } from '@/lib/text/rich';

import type { FunctionTheorem } from './properties';

export const integralTheorems: FunctionTheorem[] = [
  {
    id: 'continuous-is-riemann-integrable',
    given: { continuous: true },
    gives: { 'riemann-integrable': true },
    proof: [
      zh`闭区间上的连续函数有界且一致连续。分割足够细时，每个小区间上的振幅都小于 $\varepsilon$，于是达布上和与下和之差小于 $\varepsilon$。`,
    ],
  },
  {
    id: 'monotone-is-riemann-integrable',
    given: { monotone: true },
    gives: { 'riemann-integrable': true },
    proof: [
      zh`单调函数在每个小区间的端点取到上、下确界。把 $[0,1]$ 作 $n$ 等分，达布上和与下和之差为 $|f(1)-f(0)|/n$，它趋于 $0$。`,
    ],
  },
  {
    id: 'riemann-integrable-is-bounded',
    given: { 'riemann-integrable': true },
    gives: { bounded: true },
    proof: [
      zh`若 $f$ 无界，则无论怎样分割，它总在某个小区间上无界。固定其余的取点，只变动这个小区间里的取点，黎曼和的绝对值就可以任意大，因而没有有限的极限。`,
    ],
  },
  {
    id: 'lebesgue-criterion',
    name: '勒贝格判据',
    given: { bounded: true, 'continuous-ae': true },
    gives: { 'riemann-integrable': true },
    proof: [
      zh`设 $|f|\le M$。把 $[0,1]$ 作 $2^n$ 等分，令阶梯函数 $\omega_n$ 在每个小区间内等于 $f$ 在这个小区间上的振幅。达布上和与下和之差就是 $\int_0^1\omega_n\,\mathrm{d}x$。`,
      zh`在 $f$ 的连续点（可数个分点除外）$\omega_n\to0$，所以 $\omega_n$ 几乎处处趋于 $0$。又 $0\le\omega_n\le2M$，由有界收敛定理，上和与下和之差趋于 $0$。`,
    ],
  },
  {
    id: 'lebesgue-criterion-converse',
    name: '勒贝格判据的必要性',
    given: { 'riemann-integrable': true },
    gives: { 'continuous-ae': true },
    proof: [
      zh`记 $E_k$ 为 $f$ 的振幅不小于 $1/k$ 的点集，间断点全体就是各 $E_k$ 的并。取分割使达布上和与下和之差小于 $\varepsilon/k$。`,
      zh`内部含有 $E_k$ 的点的小区间，振幅至少是 $1/k$，所以它们的总长小于 $\varepsilon$。除有限个分点外，$E_k$ 被它们盖住，故 $m(E_k)=0$。可数个零测集的并仍是零测集。`,
    ],
  },
  {
    id: 'continuous-ae-is-measurable',
    given: { 'continuous-ae': true },
    gives: { measurable: true },
    proof: [
      zh`集合 $\{f>c\}$ 里的连续点都是它（相对于 $[0,1]$）的内点。所以它是一个相对开集与间断点集的一个子集的并；前者可测，后者是零测集。`,
    ],
  },
  {
    id: 'riemann-is-lebesgue',
    given: { 'riemann-integrable': true },
    gives: { 'lebesgue-integrable': true },
    proof: [
      zh`黎曼可积的函数有界。取一列逐次加细、细度趋于零的分割，达布下和与上和对应的阶梯函数在分点以外单调地趋于可测函数 $g\le f\le h$。由有界收敛定理，$g$ 与 $h$ 的积分都等于 $f$ 的黎曼积分，所以几乎处处 $g=f=h$。因此 $f$ 可测且可积，两种积分的值相同。`,
    ],
  },
  {
    id: 'bounded-measurable-is-integrable',
    given: { bounded: true, measurable: true },
    gives: { 'lebesgue-integrable': true },
    proof: [
      zh`设 $|f|\le M$。区间 $[0,1]$ 的测度是 $1$，所以 $\int_0^1|f|\,\mathrm{d}x\le M<\infty$。`,
    ],
  },
  {
    id: 'integrable-is-measurable',
    given: { 'lebesgue-integrable': true },
    gives: { measurable: true },
    proof: [zh`可测是勒贝格可积的定义的一部分。`],
  },
  {
    id: 'continuous-has-primitive',
    name: '原函数存在定理',
    given: { continuous: true },
    gives: { 'has-primitive': true },
    proof: [
      zh`令 $F(x)=\int_0^xf(t)\,\mathrm{d}t$。由积分中值定理，$F$ 从 $x$ 到 $x+h$ 的差商等于 $f(\xi)$，其中 $\xi$ 介于两点之间。令 $h\to0$，由连续性得 $F'(x)=f(x)$。`,
    ],
  },
  {
    id: 'derivative-is-measurable',
    given: { 'has-primitive': true },
    gives: { measurable: true },
    proof: [
      zh`设 $F'=f$，并对 $x>1$ 令 $F(x)=F(1)$。连续函数列 $n(F(x+1/n)-\allowbreak F(x))$ 在 $[0,1)$ 上逐点收敛于 $f$。可测函数列的极限可测，而一个点上的值不影响可测性。`,
    ],
  },
];
