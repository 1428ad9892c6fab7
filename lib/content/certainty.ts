import type { Certainty, EstimateMethod } from '@/lib/math/quantity';

export const certaintyText: Record<Certainty, { name: string; meaning: string }> = {
  exact: {
    name: '精确',
    meaning:
      '结果来自定理、封闭形式或有理数的精确运算，没有误差。写在 ≈ 后面的小数是它四舍五入后的值。',
  },
  bounds: {
    name: '严格界',
    meaning:
      '已经证明真值落在一个区间里，舍入误差和截断误差都算在内。只写一个数时，区间两端四舍五入后都得到这个数；否则写出两端，并且向外舍入。',
  },
  estimate: {
    name: '估计',
    meaning: '这个数没有经过证明的误差界，可以用来观察趋势，不能当作结论的依据。',
  },
};

export const methodLead = '方法';

export const estimateMethods: Record<EstimateMethod, string> = {
  sampling: '只在有限个点上取值，点与点之间的情形可能漏掉。',
  fit: '用有限个数据点拟合直线。',
  float: '浮点运算，没有跟踪舍入误差。',
  midpoint: '中点法，每个小区间只取中点处的值。',
};

export const valueText = {
  undefined: '无定义',
  'does-not-exist': '不存在',
  undecided: '未能判定',
  'lost-to-rounding': '舍入误差已淹没结果',
};

/** How a screen reader hears values. */
export const spokenText = {
  power: (mantissa: string, power: number): string => `${mantissa} 乘 10 的 ${power} 次方`,
  between: (lower: string, upper: string): string => `${lower} 到 ${upper}`,
  infinity: (sign: number): string => (sign > 0 ? '正无穷' : '负无穷'),
  list: (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join('，'),
  explainBadge: (name: string): string => `${name}，查看含义`,
};
