import type { Property, Theorem } from '@/lib/atlas/theory';
import { zh } from '@/lib/text/rich';

export const properties = {
  countable: {
    name: '至多可数',
    negation: '不可数',
    definition: zh`$E$ 是有限集，或者它的点可以排成一列。`,
  },
  null: {
    name: '零测',
    negation: '非零测',
    definition: zh`对每个 $\varepsilon>0$，都能用总长小于 $\varepsilon$ 的一列开区间盖住 $E$。“非零测”是说外测度为正，不要求可测。`,
  },
  measurable: {
    name: '可测',
    negation: '不可测',
    definition: zh`指勒贝格可测：每个集合 $A$ 的外测度都等于 $m^*(A\cap E)$ 与 $m^*(A\setminus E)$ 之和。`,
  },
  dense: {
    name: '稠密',
    negation: '不稠密',
    definition: zh`$[0,1]$ 内的每个开区间都含有 $E$ 的点，即 $E$ 的闭包是 $[0,1]$。`,
  },
  'nowhere-dense': {
    name: '无处稠密',
    negation: '在某区间稠密',
    definition: zh`$E$ 的闭包不包含任何开区间。也叫疏朗集。`,
  },
  open: {
    name: '开集',
    negation: '非开集',
    definition: zh`指 $[0,1]$ 中的相对开集，即直线上某个开集与 $[0,1]$ 的交。例如 $[0,1/2)$ 和 $[0,1]$ 都算。`,
  },
  closed: {
    name: '闭集',
    negation: '非闭集',
    definition: zh`$E$ 的聚点都属于 $E$。对 $[0,1]$ 的子集来说，这等价于紧。`,
  },
  perfect: { name: '完备集', negation: '非完备集', definition: zh`没有孤立点的闭集。也叫完全集。` },
  'has-interior': {
    name: '有内点',
    negation: '无内点',
    definition: zh`$E$ 包含某个开区间 $(a,b)$，其中 $a<b$。`,
  },
  meagre: {
    name: '第一纲',
    negation: '第二纲',
    definition: zh`$E$ 是至多可数个无处稠密集的并。不是第一纲的集合叫第二纲集。`,
  },
  'jordan-measurable': {
    name: '若尔当可测',
    negation: '若尔当不可测',
    definition: zh`$E$ 的边界是零测集。这等价于 $E$ 的特征函数黎曼可积。`,
  },
  'f-sigma': {
    name: zh`$F_\sigma$ 集`,
    negation: zh`非 $F_\sigma$ 集`,
    definition: zh`$E$ 是一列闭集的并。`,
  },
  'g-delta': {
    name: zh`$G_\delta$ 集`,
    negation: zh`非 $G_\delta$ 集`,
    definition: zh`$E$ 是一列开集的交。`,
  },
  borel: {
    name: '博雷尔集',
    negation: '非博雷尔集',
    definition: zh`$E$ 属于包含全体开集的最小 $\sigma$ 代数。`,
  },
} satisfies Record<string, Property>;

export type SetTheorem = Theorem<keyof typeof properties>;
