import type { Verdict } from '@/lib/content/lesson';
import { productInHundredths, regimeOf, type Series } from '@/lib/math/weierstrass/series';
import { num, zh, type Rich } from '@/lib/text/rich';

export const pathologicalText = {
  subtitle: '魏尔斯特拉斯函数',
  partialFormula: zh`$W_N(x)=\sum_{n=0}^{N-1}a^n\cos(b^n\pi x)$`,
  fullFormula: zh`$W(x)=\sum_{n=0}^{\infty\vphantom{N}}a^n\cos(b^n\pi x)$`,
  parameters: ({ a, b, N }: Series): Rich =>
    zh`$a$ ${num(`= ${a}`)}，$b$ ${num(`= ${b}`)}，$N$ ${num(`= ${N}`)}`,
  a: zh`$a$ 振幅比`,
  b: zh`$b$ 频率比`,
  N: zh`$N$ 项数`,
  verdictMethod: zh`结论说的是整个级数的和函数 $W$，每个部分和 $W_N$ 都是光滑的。$100ab$ 是整数，所以 $ab$ 与 $1$、与 $1+3\pi/2$ 的大小可以精确判定。三种情形的证明都在本页末尾。`,
  capped: (drawn: number, N: number): Rich =>
    zh`相位 $b^{N-1}\pi|x|$ 超过 $10^{15}$。曲线只画前 ${drawn} 项；色带和表中数值包含${N === Infinity ? '整个级数' : zh`全部 ${N} 项`}。`,
  play: '逐项播放',
  newest: '最新一项',
  closer: '放大探针',
  tooFine: (deepest: number): Rich =>
    zh`窗口最窄为 $10^{-6}$，只能看清前 ${deepest} 项，逐项播放也到此为止。$N$ 更大时，其余各项画在色带里。`,
  window: '窗口',
  windowWidth: zh`宽度至少 $10^{-6}$`,
  x0: '左端',
  x1: '右端',
};

export const probeText = {
  title: '差商',
  place: zh`探针 $x_0$`,
  placeholder: '如 1/3',
  absent: '点一下图像，或者输入一个位置，就能放置探针。位置也可以写成 1/3、pi/4、sqrt(2)。',
  rows: zh`$k$ 最大值`,
  witnessRows: zh`$m$ 最大值`,
  tableChoice: '差商的对象与步长',
  tables: { partial: zh`部分和 $W_N$`, limit: zh`和函数 $W$`, witness: '证明中的步长' },
  steps: {
    partial: zh`$W_N$，步长 $h=10^{-k}$`,
    limit: zh`$W$，步长 $h=10^{-k}$`,
    witness: zh`$W$，从 $x_0$ 到 $(\alpha_m\pm1)/b^m$`,
  },
  k: zh`$k$`,
  m: zh`$m$`,
  forward: { title: '向前', name: '向前差商' },
  backward: { title: '向后', name: '向后差商' },
  central: { title: '中心', name: '中心差商' },
  floor: { title: '下界', name: '绝对值的下界' },
  quotientMethod: zh`每一项先用和差化积写成两个正弦的乘积，避免两个相近的数相减。角度用整数运算精确约化，舍入误差、$W$ 的级数尾项和无理数位置的截断都计入界内。`,
  valueMethod: zh`每一项的角度先用整数运算精确约化，再求三角函数。舍入误差和级数尾项都计入界内。`,
  floorMethod: zh`用区间运算求 $(ab)^m\*\bigl(\frac23-\frac{\pi}{ab-1}\bigr)$。`,
  noDerivativeMethod: zh`$ab\ge1$ 时，$W$ 在任何一点都没有有限的导数。这是定理，不是从表中看出来的。`,
  settlingRow: (k: number): Rich => num(`${k}*`),
  settling: zh`带 * 的行满足 $hb^{N-1}<1$：步长比最后一项的起伏还细，再缩小下去，差商就趋于 $W_N'(x_0)$。`,
  notes: {
    partial: zh`$W_N$ 是光滑的：步长小于 $b^{1-N}$ 以后，差商会逐渐趋于 $W_N'(x_0)$。`,
    limit: zh`有限的几行只能提示趋势，可导与否要靠证明。`,
    witness: zh`$\alpha_m$ 是离 $b^mx_0$ 最近的整数。每一行的两个差商符号相反，绝对值都不小于下界，而下界趋于无穷。`,
  },
  needsClassic: zh`这组步长的结论只在 $ab>1+3\pi/2$ 时有保证。`,
  toClassic: '改用满足条件的参数',
  partialValue: { name: '部分和', symbol: zh`$W_N(x_0)$` },
  limitValue: { name: '和函数', symbol: zh`$W(x_0)$` },
  partialDerivative: { name: '部分和的导数', symbol: zh`$W_N'(x_0)$` },
  limitDerivative: { name: '和函数的导数', symbol: zh`$W'(x_0)$` },
};

/** What the theorems say of W. */
export function verdictOf(series: Pick<Series, 'a' | 'b'>): Verdict {
  const ab = (relation: string): Rich =>
    zh`$ab$${num(` = ${productInHundredths(series) / 100} ${relation}`.replace(/ /g, '\u00a0'))}`;
  switch (regimeOf(series)) {
    case 'classic':
      return {
        tone: 'holds',
        title: '经典条件成立',
        reason: zh`${ab('> ')}$1+3\pi/2\approx5.71$，$W$ 处处不可导`,
      };
    case 'hardy':
      return {
        tone: 'finding',
        title: '经典条件不成立，但非必要',
        reason: zh`${ab('≥ 1')}，由哈代定理，$W$ 仍处处不可导`,
      };
    case 'smooth':
      return {
        tone: 'fails',
        title: '经典条件不成立',
        reason: zh`${ab('< 1')}，可以逐项求导，$W$ 连续可导`,
      };
  }
}
