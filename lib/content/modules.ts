import type { SavableId } from '@/lib/modules/ids';

export const moduleText: Record<SavableId, { title: string; summary: string }> = {
  pathological: { title: '病态函数', summary: '处处连续，却处处不可导' },
  integral: { title: '积分对比', summary: '黎曼与勒贝格，差别在哪里' },
  measure: { title: '测度反例', summary: '不可数的集合，测度可以是零' },
  convergence: { title: '收敛方式', summary: '同一列函数，五种收敛各有答案' },
  fractal: { title: '分形测度', summary: '维数不一定是整数' },
  banach: { title: '巴拿赫-塔斯基悖论', summary: '一个球，拼成两个同样的球' },
  workbench: { title: '工作台', summary: '差商、达布和、体积，动手算' },
  atlas: { title: '反例图鉴', summary: '按性质查找反例' },
};
