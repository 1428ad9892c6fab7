import { num, tex, zh, type Rich } from '@/lib/text/rich';

export const figureText = {
  term: (n: number): Rich => [...tex('f'), ...num('', { lowered: n })],
  limit: zh`极限 $f$`,
  band: zh`$\varepsilon$ 带`,
  badSet: '超差集',
  unsettled: '未能判定',
  probe: zh`观察点 $x$`,
  earlier: '前几项',
  termSummary: (n: number): string =>
    `函数列第 ${n} 项与极限函数的图像，横轴上标出误差超过容许值的点`,

  threshold: zh`$N(\varepsilon,x)$`,
  currentTerm: zh`当前的 $n$`,
  deadline: zh`对所有 $x$ 都够用的 $N$`,
  badSets: zh`第 $n$ 项的超差集`,
  thresholdSummary: {
    bounded: '各点的等待项数，它们有共同的上界',
    unbounded: '各点的等待项数，它们没有共同的上界',
    never: '各项的超差集自下而上排列，同一点一再落入其中，等待项数不存在',
  },

  trendSummary: '误差的上确界、超差集的测度和 Lp 距离随项数的变化',
  trendLegend: { sup: '上确界', badMeasure: '超差集的测度', norm: zh`$L^p$ 距离` },
  leftOut: '无穷或求不出的值没有画出',

  termControl: zh`$n$ 序号`,
  probeControl: zh`$x$ 观察点`,
};
