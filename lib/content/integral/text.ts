import type Fraction from 'fraction.js';

import { placeText } from '@/lib/content/integration';
import type { Problem } from '@/lib/darboux/problem';
import { approximate } from '@/lib/expr/real';
import { toTex } from '@/lib/expr/tex';
import { digitsWithin } from '@/lib/integration/places';
import type { Cell } from '@/lib/integration/results';
import { formatQuantity } from '@/lib/math/format';
import { exact } from '@/lib/math/quantity';
import type { IntegralParams } from '@/lib/modules/integral/params';
import type { Slice } from '@/lib/modules/integral/slices';
import { num, tex, zh, type Copy, type Rich } from '@/lib/text/rich';

type Fn = IntegralParams['fn'];

const names: Record<Fn, string> = {
  dirichlet: '狄利克雷函数',
  thomae: '托马函数（黎曼函数）',
  step: '阶梯函数',
  expr: '自定义函数',
};

const height = (q: Fraction): Rich => formatQuantity(exact(q), { digits: 8 }).main;

function describeSet({ set, measure }: Slice): Rich {
  switch (set.kind) {
    case 'rationals':
      return zh`它是区间里的全体有理数：稠密，却只有可数个。`;
    case 'irrationals':
      return zh`它是区间里的全体无理数，只比整个区间少一个可数集。`;
    case 'all-but-finitely-many':
      return zh`它至多比整个区间少有限个点。`;
    case 'fractions':
      if (set.least > set.most) return zh`没有哪个 $1/q$ 落在这一层，它是空集。`;
      return zh`它由区间里分母为 ${set.least === set.most ? set.least : zh`${set.least} 到 ${set.most}`} 的既约分数组成，是有限集。`;
    case 'stretches':
      return measure.bounds.hi === 0 ? zh`它的测度是 $0$，对积分没有贡献。` : [];
  }
}

function band({ from, to }: Slice): Rich {
  if (from && to) return zh`${height(from)} $\le f(x)<$ ${height(to)}`;
  return from ? zh`$f(x)\ge$ ${height(from)}` : zh`$f(x)<$ ${height(to!)}`;
}

export const integralText = {
  names,
  picker: '被积函数',
  functions: [
    { value: 'dirichlet', label: '狄利克雷' },
    { value: 'thomae', label: '托马' },
    { value: 'step', label: '阶梯函数' },
    { value: 'expr', label: '自定义' },
  ] as const,
  definitions: {
    dirichlet: zh`**定义：**有理数处取 $1$，无理数处取 $0$。两种点都稠密，图中的点列只是示意。`,
    thomae: zh`**定义：**既约分数 $p/q$ 处取 $1/q$，无理数处取 $0$。整数处取 $1$；有的教材在 $0$ 和 $1$ 处取 $0$，上和会因此不同。`,
    step: zh`**定义：**$x<1/3$ 时取 $1$，$1/3\le x<3/4$ 时取 $3$，$x\ge 3/4$ 时取 $2$。`,
  },
  examples: ['x^2', 'sin(1/x)', '1/sqrt(x)', 'floor(5x)', 'tan(2x)', 'exp(-1e8*(x-0.3)^2)'],
  f: zh`$f(x)=$`,
  a: zh`$a$ 下限`,
  b: zh`$b$ 上限`,
  n: zh`$n$ 等分数`,
  double: '等分数加倍',
  formula: (fn: Fn, problem: Problem | null): Copy =>
    problem?.fn === 'expr' ? tex(`f(x)=${toTex(problem.integrand.f)}`) : names[fn],
  caption: ({ a, b, n, cut, slices }: IntegralParams): Rich =>
    zh`区间 [${a}, ${b}]，${cut === 'x' ? zh`$n$ ${num(`= ${n}`)}` : zh`纵轴分成 ${slices} 层`}`,
  proving: '正在证明函数是否有定义、是否有界。',
  faults: {
    reversed: zh`下限 $a$ 必须小于上限 $b$。`,
    'too-narrow': zh`区间太窄：长度至少要有端点绝对值的 $10^{-12}$，并且不小于 $10^{-30}$。`,
  },
  unposed: '改正输入后，图形会画在这里',
  narrow: '缩小区间',

  cut: '切分方式',
  cuts: [
    { value: 'x', label: zh`黎曼：切 $x$ 轴`, testID: 'cut-x' },
    { value: 'y', label: zh`勒贝格：切 $y$ 轴`, testID: 'cut-y' },
  ] as const,

  upper: { name: '达布上和', symbol: zh`$U(P)$` },
  lower: { name: '达布下和', symbol: zh`$L(P)$` },
  gap: { name: '两者之差', symbol: zh`$U-L$` },
  lebesgue: '勒贝格积分',
  lebesgueNote: (reason: Rich): Rich =>
    reason.length > 0 ? zh`**勒贝格积分：**${reason}` : reason,
  sampledUpper: '采样上和',
  sampledLower: '采样下和',
  sampledMethod: (m: number): Rich =>
    zh`每个小区间取 ${m} 个等距的点，用其中的最大值和最小值代替确界。`,
  skipped: (count: number): Rich => zh`采样点中，有 ${count} 个已证明无定义，没有计入。`,
  missed: (cell: number): Rich =>
    zh`采样漏掉了第 ${cell} 个小区间里的极值，图中已标出。请以上面经过证明的结果为准。`,

  tapHint: '点一下图中的小区间，查看它的上、下确界',
  firstCell: '逐个查看',
  cellNumber: '第几个小区间',
  sup: { name: '上确界', symbol: zh`$M_i$` },
  inf: { name: '下确界', symbol: zh`$m_i$` },
  cellLabel({ sup, inf, attainedAt }: Cell): Rich {
    const where = attainedAt ? zh`（在 ${num(attainedAt.toFraction())} 处）` : [];
    return zh`${num('sup')} ${formatQuantity(sup).main}${where}，${num('inf')} ${formatQuantity(inf).main}`;
  },
  cellSpan({ from, to, attainedAt }: Cell): Rich {
    const digits = digitsWithin(to, approximate(to) - approximate(from), 4);
    const span = zh`从 ${placeText(from, digits)} 到 ${placeText(to, digits)}，含两端。`;
    return attainedAt ? zh`${span}上确界在 $x=$ ${num(attainedAt.toFraction())} 处取到。` : span;
  },

  slices: '层数',
  slice: zh`$k$ 第几层`,
  preimage: (slice: Slice): Rich => zh`$E_k$ 是满足 ${band(slice)} 的点集。${describeSet(slice)}`,
  measure: { name: '原像的测度', symbol: zh`$m(E_k)$` },
  level: { name: '这一层的高度', symbol: zh`$y_k$` },
  sum: { name: '勒贝格和', symbol: zh`$\sum_k y_k\,m(E_k)$` },
  sumNote: '每一层的高度乘以它的原像的测度，再相加。层的厚度趋于零时，这个和趋于勒贝格积分。',
  noSum:
    '没有得到函数在整个区间上有限的上、下界，有限的几层未必盖得住它的值域，所以不列出勒贝格和。',

  trend: '上和与下和会合吗',
  trendNote: zh`$n$ 加倍是把原分割加细，上和不会增大，下和不会减小；$n$ 只加 $1$ 时没有这个保证。`,
  noFiniteSums: '没有有限的上和或下和可画',

  legend: {
    graph: zh`$f$`,
    dirichlet: zh`$D(x)$（示意）`,
    thomae: (most: number): Rich => zh`$T(p/q)$，$q\le$ ${most}`,
    upper: '上和',
    lower: '下和',
    infinite: { upper: zh`上和为 $+\infty$`, lower: zh`下和为 $-\infty$` },
    missed: '采样遗漏',
    slice: '所选的层',
    preimage: '原像',
    axisOfN: zh`横轴是 $n$`,
  },
  summary: {
    darboux: (fn: Fn, n?: number): string =>
      `${names[fn]}的图形${n ? `，以及 ${n} 等分时达布上和与下和的矩形` : ''}`,
    slices: (fn: Fn, k: number): string =>
      `${names[fn]}的图形，纵轴分成若干层，第 ${k} 层的原像标在横轴上`,
    trend: '达布上和与下和随等分数变化的折线，等分数从 1 到 2000，取对数刻度',
  },
};
