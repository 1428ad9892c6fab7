import { zh } from '@/lib/text/rich';

import type { SetTheorem } from './properties';

export const topologyTheorems: SetTheorem[] = [
  {
    id: 'open-has-interior',
    given: { open: true },
    gives: { 'has-interior': true },
    proof: [
      zh`这里只讨论非空集合。取 $x\in E$，则 $E$ 包含 $x$ 的某个邻域与 $[0,1]$ 的交，其中有一个开区间。`,
    ],
  },
  {
    id: 'perfect-is-closed',
    given: { perfect: true },
    gives: { closed: true },
    proof: [zh`这是完备集定义的一部分。`],
  },
  {
    id: 'perfect-is-uncountable',
    given: { perfect: true },
    gives: { countable: false },
    proof: [
      zh`任取一列点 $x_1,x_2,\dots$。$E$ 非空，所以有内部与 $E$ 相交的有界闭区间 $I_0$。$E$ 没有孤立点，所以 $I_{k-1}$ 的内部有 $E$ 中异于 $x_k$ 的点；以它为中心取闭区间 $I_k\subset I_{k-1}$，使 $x_k\notin I_k$。`,
      zh`递减的非空紧集 $I_k\cap E$ 有公共点。它属于 $E$，却不是任何一个 $x_k$。`,
    ],
  },
  {
    id: 'closed-dense-is-everything',
    given: { closed: true, dense: true },
    gives: { open: true, perfect: true, 'jordan-measurable': true },
    proof: [
      zh`闭集等于自己的闭包，所以 $E=[0,1]$。它是自身的相对开集，没有孤立点，在直线上的边界只有两个点。`,
    ],
  },
  {
    id: 'interval-is-connected',
    name: '区间的连通性',
    given: { open: true, closed: true },
    gives: { dense: true },
    proof: [
      zh`$E$ 和它的余集都是相对开集，所以 $E$ 的特征函数在 $[0,1]$ 上连续。它取不到 $1/2$，由介值定理只能是常数。$E$ 非空，因此 $E=[0,1]$。`,
    ],
  },
  {
    id: 'nowhere-dense-is-not-dense',
    given: { 'nowhere-dense': true },
    gives: { dense: false },
    proof: [zh`闭包不包含任何开区间，就不会是 $[0,1]$。`],
  },
  {
    id: 'closed-without-interior',
    given: { closed: true, 'has-interior': false },
    gives: { 'nowhere-dense': true },
    proof: [zh`$E$ 的闭包就是 $E$，而它不包含开区间。`],
  },
  {
    id: 'nowhere-dense-is-meagre',
    given: { 'nowhere-dense': true },
    gives: { meagre: true },
    proof: [zh`在第一纲集的定义中，只取 $E$ 这一个集合。`],
  },
  {
    id: 'countable-is-meagre',
    given: { countable: true },
    gives: { meagre: true },
    proof: [zh`$E$ 是至多可数个单点集的并，而单点集无处稠密。`],
  },
  {
    id: 'baire',
    name: '贝尔纲定理',
    given: { 'has-interior': true },
    gives: { meagre: false },
    proof: [
      zh`取长度为正的闭区间 $I_0\subset E$。任给一列无处稠密集 $A_k$，$A_k$ 的闭包盖不住 $I_{k-1}$ 的内部，所以可依次取长度为正的闭区间 $I_k\subset I_{k-1}$，使它与 $A_k$ 不相交。`,
      zh`这个闭区间套有公共点。它属于 $E$，却不属于任何 $A_k$，所以 $E$ 不是它们的并。`,
    ],
  },
  {
    id: 'f-sigma-without-interior',
    given: { 'f-sigma': true, 'has-interior': false },
    gives: { meagre: true },
    proof: [zh`把 $E$ 写成一列闭集的并。每个闭集都含于 $E$，所以不包含开区间，是无处稠密的。`],
  },
  {
    id: 'meagre-g-delta',
    given: { 'g-delta': true, meagre: true },
    gives: { 'nowhere-dense': true },
    proof: [
      zh`设 $E$ 是开集 $G_k$ 的交，而它的闭包包含长度为正的闭区间 $I$。$I$ 内的每个开区间都与 $G_k$ 相交，所以闭集 $I\setminus G_k$ 无处稠密。`,
      zh`这些闭集连同第一纲集 $E$ 盖住了 $I$，于是 $I$ 是第一纲集，与贝尔纲定理矛盾。`,
    ],
  },
  {
    id: 'countable-is-f-sigma',
    given: { countable: true },
    gives: { 'f-sigma': true },
    proof: [zh`$E$ 是至多可数个单点集的并，而单点集是闭集。`],
  },
  {
    id: 'closed-is-both',
    given: { closed: true },
    gives: { 'f-sigma': true, 'g-delta': true },
    proof: [
      zh`每一项都取 $E$，它就是一列闭集的并。与 $E$ 的距离小于 $1/k$ 的点构成开集 $G_k$；它们的交是 $E$ 的闭包，也就是 $E$。`,
    ],
  },
  {
    id: 'open-is-both',
    given: { open: true },
    gives: { 'f-sigma': true, 'g-delta': true },
    proof: [
      zh`每一项都取 $E$，它就是一列开集的交。设 $E=G\cap[0,1]$，$G$ 是直线上的有界开集。$[0,1]$ 中与 $G$ 的余集相距至少 $1/k$ 的点构成闭集，这些闭集的并是 $E$。`,
    ],
  },
];
