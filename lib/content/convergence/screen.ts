import type { ConvergenceParams } from '@/lib/modules/convergence/params';
import type { Waiting } from '@/lib/modules/convergence/threshold-figure';
import { tex, zh, type Rich } from '@/lib/text/rich';

import { sequenceText } from './sequences';

const meaning = zh`期限 $N(\varepsilon,x)$ 是最小的序号，从它起 $x$ 处的误差不再超过 $\varepsilon$。`;

export const convergenceText = {
  picker: '函数列',
  controls: {
    n: tex('n'),
    p: tex('p'),
    eps: zh`$\varepsilon$`,
    x: tex('x'),
    alpha: zh`$\alpha$`,
    beta: zh`$\beta$`,
    expr: tex('f_n(x)='),
    limit: tex('f(x)='),
  },
  limitIs: (text: string, readable: boolean): Rich =>
    readable ? zh`极限 $f(x)={}$${text}` : zh`极限 $f(x)$ 的表达式有误`,
  status: { holds: '成立', fails: '不成立', undecided: '未能判定' },
  // f is 0 wherever a probe fails, and the terms may still converge there: to 1, if α = β = 0.
  atProbe: { holds: '此点收敛', fails: '此点不趋于零', undecided: '此点未能判定' },
  definition: '定义',
  matrixNote: zh`是否收敛到 $f$ 与 $n$ 无关。点一行，看定义与理由。`,
  methods: {
    builtIn: '由这列函数的通项公式直接算出。',
    typed: zh`把 $[0,1]$ 反复二分，在每个小区间上用区间算术求出上下界，再合起来。没有定义的个别点不计在内。`,
  },
  undefinedPiece: zh`$f_n$ 或 $f$ 在 $[0,1]$ 的某一段上没有定义，所以误差无从度量。`,

  thresholdTitle: '每一点要等到第几项',
  threshold: { name: '此点期限', symbol: zh`$N(\varepsilon,x)$` },
  deadline: { name: '共同期限', symbol: zh`$\sup_xN$` },
  waiting: {
    bounded: zh`${meaning}这里对每个 $\varepsilon$ 它都有上界，所以收敛是一致的。`,
    unbounded: zh`${meaning}这里它没有上界，不论 $n$ 多大都有点还在等，所以收敛不一致。`,
    never: zh`${meaning}这里 $(0,1)$ 中的每一点都一再落入超差集，这样的序号不存在。`,
  } satisfies Record<Waiting, Rich>,

  trendTitle: zh`三个数随 $n$ 的走势`,
};

export function captionOf({
  sequence,
  n,
  p,
  eps,
  x,
  alpha,
  beta,
  expr,
  limit,
}: ConvergenceParams): { formula: Rich; parameters: Rich } {
  const exponents = sequence === 'custom' ? zh`，$\alpha={}$${alpha}，$\beta={}$${beta}` : '';
  return {
    formula:
      sequence === 'typed'
        ? zh`$f_n(x)={}$${expr}，$f(x)={}$${limit}`
        : sequenceText[sequence].formula,
    parameters: zh`$n={}$${n}，$p={}$${p}，$\varepsilon={}$${eps}，$x={}$${x}${exponents}`,
  };
}
