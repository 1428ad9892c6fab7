import { zh, type Rich } from '@/lib/text/rich';

export const fractalText = {
  shape: '构造',
  level: zh`$n$ 层级`,
  kMax: zh`$k$ 最大值`,
  grid: '网格',
  gridOption: (grid: number): Rich => zh`边长 $\varepsilon=${grid}^{-k}$`,
  slope: '拟合斜率',
  slopeMethod: zh`对表中各行的 $\ln(1/\varepsilon)$ 与 $\ln N(\varepsilon)$ 作最小二乘拟合。它估计的是盒维数，会随网格和 $k$ 的范围而变。`,
  dimension: '豪斯多夫维数',
  dimensionMethod: '由自相似性和开集条件得出，不依赖方格数。完整的论证见本页的“证明”。',
  table: '数方格',
  tableHint: '点一行，在图上看它的方格',
  k: zh`$k$`,
  side: zh`边长 $\varepsilon$`,
  boxes: '方格数',
  step: '相邻斜率',
  stepMethod: '双对数图上，这一行与上一行两点连线的斜率。',
  distance: '与极限图形的偏差',
  distanceMethod: '这一级图形的每个点到极限图形的距离，以及反过来的距离，都不超过这个数。',
  cutShort: '更细的方格没有列出：它们比这一级图形的一小块还小，量到的不再是分形。',
  tooFewRows: (rows: number, level: number): string =>
    `拟合至少要三种边长，这一级只有 ${rows} 种。把层级调到 ${level} 或更高，就能得到斜率。`,
  caption: (level: number, boxes: number): string => `第 ${level} 级，${boxes} 个方格`,
  covered: (boxes: number): string => `涂色的方格共 ${boxes} 个`,
  lowered: (drawn: number, level: number): string =>
    `线段过多，已改画第 ${drawn} 级；方格数仍按第 ${level} 级计算。`,
};
