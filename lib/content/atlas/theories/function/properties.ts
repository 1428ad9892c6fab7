import type { Property, Theorem } from '@/lib/atlas/theory';
import { zh } from '@/lib/text/rich';

export const properties = {
  continuous: {
    name: '连续',
    negation: '不连续',
    definition: zh`在 $[0,1]$ 的每一点连续，端点处指单侧连续。“不连续”是说至少有一个间断点。`,
  },
  differentiable: {
    name: '处处可导',
    negation: '不处处可导',
    definition: zh`在 $[0,1]$ 的每一点都有有限的导数，端点处指单侧导数。`,
  },
  monotone: {
    name: '单调',
    negation: '不单调',
    definition: zh`在整个 $[0,1]$ 上不减，或在整个 $[0,1]$ 上不增；不要求严格单调。`,
  },
  bounded: {
    name: '有界',
    negation: '无界',
    definition: zh`存在常数 $M$，使每一点都有 $|f(x)|\le M$。`,
  },
  'riemann-integrable': {
    name: '黎曼可积',
    negation: '黎曼不可积',
    definition: zh`分割的细度趋于零时，黎曼和趋于一个与取点无关的有限极限。反常积分不算在内。`,
  },
  'lebesgue-integrable': {
    name: '勒贝格可积',
    negation: '勒贝格不可积',
    definition: zh`$f$ 可测，且 $\int_0^1|f|\,\mathrm{d}x<\infty$。`,
  },
  'bounded-variation': {
    name: '有界变差',
    negation: '非有界变差',
    definition: zh`对 $[0,1]$ 的一切分割，和 $\sum|f(x_i)-f(x_{i-1})|$ 有公共的上界。`,
  },
  'absolutely-continuous': {
    name: '绝对连续',
    negation: '不绝对连续',
    definition: zh`对任意 $\varepsilon>0$，存在 $\delta>0$：只要有限个互不相交的区间 $(a_i,b_i)$ 总长小于 $\delta$，就有 $\sum|f(b_i)-f(a_i)|<\varepsilon$。`,
  },
  'uniformly-continuous': {
    name: '一致连续',
    negation: '不一致连续',
    definition: zh`对任意 $\varepsilon>0$，存在 $\delta>0$：只要 $|x-y|<\delta$，就有 $|f(x)-f(y)|<\varepsilon$。`,
  },
  lipschitz: {
    name: '利普希茨连续',
    negation: '非利普希茨连续',
    definition: zh`存在常数 $L$，使任意两点都满足 $|f(x)-f(y)|\le L|x-y|$。`,
  },
  'continuous-ae': {
    name: '几乎处处连续',
    negation: '非几乎处处连续',
    definition: zh`间断点全体是零测集。这不同于“与某个连续函数几乎处处相等”。`,
  },
  'differentiable-ae': {
    name: '几乎处处可导',
    negation: '非几乎处处可导',
    definition: zh`没有有限导数的点组成零测集。`,
  },
  'intermediate-value': {
    name: '有介值性',
    negation: '没有介值性',
    definition: zh`在每个子区间 $[a,b]$ 上，$f$ 都取到介于 $f(a)$ 与 $f(b)$ 之间的一切值。`,
  },
  'has-primitive': {
    name: '有原函数',
    negation: '没有原函数',
    definition: zh`存在 $F$，使 $F'(x)=f(x)$ 在 $[0,1]$ 的每一点成立，端点处指单侧导数。`,
  },
  c1: {
    name: '连续可导',
    negation: '非连续可导',
    definition: zh`处处可导，且 $f'$ 在 $[0,1]$ 上连续，即 $f\in C^1$。`,
  },
  smooth: {
    name: '无穷次可导',
    negation: '非无穷次可导',
    definition: zh`在 $[0,1]$ 的每一点都有任意阶导数，即 $f\in C^\infty$，也称光滑。`,
  },
  analytic: {
    name: '解析',
    negation: '不解析',
    definition: zh`在 $[0,1]$ 的每一点附近（端点处指单侧），$f$ 都是以该点为中心的某个收敛幂级数的和。`,
  },
  measurable: {
    name: '可测',
    negation: '不可测',
    definition: zh`对每个实数 $c$，$\{x:f(x)>c\}$ 都是勒贝格可测集。`,
  },
} satisfies Record<string, Property>;

export type FunctionTheorem = Theorem<keyof typeof properties>;
