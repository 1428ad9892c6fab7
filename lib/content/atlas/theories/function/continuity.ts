import { zh } from '@/lib/text/rich';

import type { FunctionTheorem } from './properties';

export const continuityTheorems: FunctionTheorem[] = [
  {
    id: 'analytic-is-smooth',
    given: { analytic: true },
    gives: { smooth: true },
    proof: [
      zh`幂级数在收敛区间内可以逐项求导，且收敛半径不变，所以它的和有任意阶导数。$f$ 在每一点附近都是这样的和。`,
    ],
  },
  {
    id: 'smooth-is-c1',
    given: { smooth: true },
    gives: { c1: true },
    proof: [zh`$f''$ 处处存在，即 $f'$ 处处可导，所以 $f'$ 连续。`],
  },
  {
    id: 'c1-is-differentiable',
    given: { c1: true },
    gives: { differentiable: true },
    proof: [zh`处处可导是连续可导的定义的一部分。`],
  },
  {
    id: 'c1-is-lipschitz',
    given: { c1: true },
    gives: { lipschitz: true },
    proof: [
      zh`$f'$ 在闭区间上连续，故有 $|f'|\le L$。由拉格朗日中值定理，$f(x)-f(y)=f'(\xi)(x-y)$，其绝对值不超过 $L|x-y|$。`,
    ],
  },
  {
    id: 'differentiable-is-continuous',
    given: { differentiable: true },
    gives: { continuous: true },
    proof: [
      zh`增量 $f(x+h)-f(x)$ 是差商与 $h$ 的乘积。$h\to0$ 时差商有有限的极限，所以增量趋于 $0$。`,
    ],
  },
  {
    id: 'differentiable-is-so-ae',
    given: { differentiable: true },
    gives: { 'differentiable-ae': true },
    proof: [zh`不可导的点组成空集，而空集是零测集。`],
  },
  {
    id: 'differentiable-ae-is-continuous-ae',
    given: { 'differentiable-ae': true },
    gives: { 'continuous-ae': true },
    proof: [zh`函数在有有限导数的点必连续，所以间断点都是不可导的点。零测集的子集仍是零测集。`],
  },
  {
    id: 'continuous-is-so-ae',
    given: { continuous: true },
    gives: { 'continuous-ae': true },
    proof: [zh`间断点组成空集，而空集是零测集。`],
  },
  {
    id: 'boundedness',
    name: '有界性定理',
    given: { continuous: true },
    gives: { bounded: true },
    proof: [
      zh`若 $f$ 无界，可取 $x_n$ 使 $|f(x_n)|>n$。由致密性定理，有子列 $x_{n_k}\to c\in[0,1]$。连续性给出 $f(x_{n_k})\to f(c)$，与 $|f(x_{n_k})|\to\infty$ 矛盾。`,
    ],
  },
  {
    id: 'heine-cantor',
    name: '一致连续性定理',
    given: { continuous: true },
    gives: { 'uniformly-continuous': true },
    proof: [
      zh`否则存在 $\varepsilon>0$ 和两列点，满足 $|x_n-y_n|<1/n$ 而 $|f(x_n)-f(y_n)|\ge\varepsilon$。取子列 $x_{n_k}\to c\in[0,1]$，则也有 $y_{n_k}\to c$。两列函数值都趋于 $f(c)$，其差趋于 $0$，矛盾。`,
    ],
  },
  {
    id: 'uniformly-continuous-is-continuous',
    given: { 'uniformly-continuous': true },
    gives: { continuous: true },
    proof: [zh`在一致连续的定义中固定 $y$，就得到 $f$ 在 $y$ 处连续。`],
  },
  {
    id: 'intermediate-value',
    name: '介值定理',
    given: { continuous: true },
    gives: { 'intermediate-value': true },
    proof: [
      zh`不妨设 $f(a)<\mu<f(b)$。令 $c$ 为 $\{x\in[a,b]:\allowbreak f(x)<\mu\}$ 的上确界。$c$ 是这个集合中点列的极限，所以 $f(c)\le\mu$，从而 $c<b$。在 $(c,b]$ 上 $f\ge\mu$，取右极限得 $f(c)\ge\mu$。因此 $f(c)=\mu$。`,
    ],
  },
  {
    id: 'darboux',
    name: '达布定理',
    given: { 'has-primitive': true },
    gives: { 'intermediate-value': true },
    proof: [
      zh`设 $F'=f$，不妨设 $f(a)<\mu<f(b)$。连续函数 $G(x)=F(x)-\mu x$ 在 $[a,b]$ 上有最小值。由于 $G'(a)<0<G'(b)$，最小值不在端点取到，而在某个内点 $c$。由费马定理 $G'(c)=0$，即 $f(c)=\mu$。`,
    ],
  },
];
