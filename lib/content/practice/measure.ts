import type { Pair } from '@/lib/practice/statement';
import { zh } from '@/lib/text/rich';

export const measurePairs: readonly Pair[] = [
  {
    id: 'null-and-countable',
    false: {
      text: zh`若 $E\subset[0,1]$ 的测度为 $0$，则 $E$ 至多可数。`,
      reason: zh`康托尔集的测度为 $0$，却有到 $[0,1]$ 的满射。`,
    },
    true: {
      text: zh`若 $E\subset[0,1]$ 至多可数，则 $E$ 的测度为 $0$。`,
      reason: zh`用长为 $\varepsilon/2^n$ 的区间盖住第 $n$ 个点，总长不超过 $\varepsilon$。`,
    },
    counterexample: 'cantor-set',
    decoys: ['rationals', 'fat-cantor-set', 'reciprocal-set'],
  },
  {
    id: 'nowhere-dense',
    false: {
      text: zh`若闭集 $E\subset[0,1]$ 没有内点，则 $E$ 的测度为 $0$。`,
      reason: zh`胖康托尔集是不含任何区间的闭集，挖去的总长却小于 $1$。`,
    },
    true: {
      text: zh`若闭集 $E\subset[0,1]$ 的测度为 $0$，则 $E$ 没有内点。`,
      reason: zh`有内点的集合包含一个开区间，测度至少是这个区间的长度。`,
    },
    counterexample: 'fat-cantor-set',
    decoys: ['cantor-set', 'reciprocal-set', 'rationals'],
  },
  {
    id: 'dense-set',
    false: {
      text: zh`若开集 $E$ 在 $[0,1]$ 中稠密，则 $E$ 的测度至少是 $1$。`,
      reason: zh`用总长很小的一列开区间盖住区间内部的有理数，它们的并就是测度很小的稠密开集。`,
    },
    true: {
      text: zh`若闭集 $E$ 在 $[0,1]$ 中稠密，则 $E$ 的测度至少是 $1$。`,
      reason: zh`闭集等于自己的闭包，所以 $E$ 包含整个 $[0,1]$。`,
    },
    counterexample: 'small-dense-open-set',
    decoys: ['rationals', 'fat-cantor-set', 'cantor-gaps'],
  },
  {
    id: 'outer-measure',
    false: {
      text: zh`若 $E\subset\mathbb{R}$ 的外测度有限，则 $E$ 勒贝格可测。`,
      reason: zh`维塔利集含于 $[0,1]$，外测度不超过 $1$，却不可测。它的构造用到选择公理。`,
    },
    true: {
      text: zh`若 $E\subset\mathbb{R}$ 的外测度为 $0$，则 $E$ 勒贝格可测。`,
      reason: zh`对任何 $A$，$m^*(A\cap E)+m^*(A\setminus E)\le0+m^*(A)$，卡拉泰奥多里条件成立。`,
    },
    counterexample: 'vitali-set',
    decoys: ['non-borel-null-set', 'fat-cantor-set', 'rationals'],
  },
  {
    id: 'subsets-of-null-sets',
    false: {
      text: zh`若 $E$ 是某个零测集的子集，则 $E$ 是博雷尔集。`,
      reason: zh`把二进制数字加倍再按三进制读，是映入康托尔集的严格递增函数。维塔利集的像若是博雷尔集，它的原像就也是，这与维塔利集不可测矛盾。`,
    },
    true: {
      text: zh`若 $E$ 是某个可数集的子集，则 $E$ 是博雷尔集。`,
      reason: zh`$E$ 是至多可数个单点集的并，而单点集是闭集。`,
    },
    counterexample: 'non-borel-null-set',
    decoys: ['vitali-set', 'cantor-set', 'doubled-irrationals'],
  },
  {
    id: 'closure-of-null-set',
    false: {
      text: zh`若 $E\subset[0,1]$ 的测度为 $0$，则 $E$ 的闭包的测度也为 $0$。`,
      reason: zh`$[0,1]$ 中的有理数构成零测集，闭包却是整个区间。`,
    },
    true: {
      text: zh`若 $E\subset[0,1]$ 的测度为 $1$，则 $E$ 的闭包是整个 $[0,1]$。`,
      reason: zh`否则 $E$ 漏掉一个小区间，测度就小于 $1$。`,
    },
    counterexample: 'rationals',
    decoys: ['cantor-set', 'reciprocal-set', 'fat-cantor-set'],
  },
  {
    id: 'image-of-null-set',
    false: {
      text: zh`若 $f$ 在 $[0,1]$ 上连续且严格递增，则它把零测集映成零测集。`,
      reason: zh`$x+\varphi(x)$ 把康托尔集映成测度为 $1$ 的集合，其中 $\varphi$ 是康托尔函数。`,
    },
    true: {
      text: zh`若 $f$ 在 $[0,1]$ 上满足利普希茨条件，则它把零测集映成零测集。`,
      reason: zh`设利普希茨常数为 $L$。总长小于 $\varepsilon$ 的区间覆盖，被映成总长不超过 $L\varepsilon$ 的区间覆盖。`,
    },
    counterexample: 'cantor-homeomorphism',
    decoys: ['square-root', 'cubic', 'ramp'],
  },
  {
    id: 'dimension',
    false: {
      text: zh`若 $E\subset[0,1]$ 是非空的可数闭集，则它的盒维数是 $0$。`,
      reason: zh`盖住 $\{0\}\cup\{1/n\}$ 所需的长为 $\varepsilon$ 的区间个数与 $1/\sqrt\varepsilon$ 同阶，盒维数是 $1/2$。`,
    },
    true: {
      text: zh`若 $E\subset[0,1]$ 是非空的可数闭集，则它的豪斯多夫维数是 $0$。`,
      reason: zh`对每个 $s>0$，单点的 $s$ 维豪斯多夫测度是 $0$；由可数可加性，$E$ 的也是 $0$。`,
    },
    counterexample: 'reciprocal-set',
    decoys: ['cantor-set', 'halving-set', 'rationals'],
  },
  {
    id: 'boundary',
    false: {
      text: zh`若 $E\subset\mathbb{R}$ 是有界开集，则 $E$ 的边界的测度为 $0$。`,
      reason: zh`用总长为 $1/2$ 的一列开区间盖住 $(0,1)$ 中的有理数。$[0,1]$ 中没被盖住的点都是边界点，它们的测度至少是 $1/2$。`,
    },
    true: {
      text: zh`若 $E\subset\mathbb{R}$ 是有界开集，则 $E$ 的边界没有内点。`,
      reason: zh`边界点的每个邻域都含有 $E$ 的点，而开集的点不在自己的边界上。`,
    },
    counterexample: 'small-dense-open-set',
    decoys: ['rationals', 'fat-cantor-set', 'cantor-gaps'],
  },
  {
    id: 'perfect-set',
    false: {
      text: zh`若非空闭集 $E\subset[0,1]$ 没有孤立点，则 $E$ 包含一个开区间。`,
      reason: zh`康托尔集的每一点都是其余点的极限，但它的测度为 $0$，不含任何开区间。`,
    },
    true: {
      text: zh`若非空闭集 $E\subset[0,1]$ 没有孤立点，则 $E$ 是不可数集。`,
      reason: zh`$E$ 是完备的度量空间，每个单点集在其中都无处稠密。由贝尔纲定理，$E$ 不是可数个单点集的并。`,
    },
    counterexample: 'cantor-set',
    decoys: ['reciprocal-set', 'rationals', 'small-dense-open-set'],
  },
];
