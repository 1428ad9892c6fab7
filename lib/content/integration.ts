import { exactText } from '@/lib/expr/quantities';
import { approximate, type Real } from '@/lib/expr/real';
import { toTex } from '@/lib/expr/tex';
import type { BuiltIn } from '@/lib/integration/built-in';
import { digitsWithin } from '@/lib/integration/places';
import type { Integrability, Integral, Place, Volume } from '@/lib/integration/results';
import { formatQuantity } from '@/lib/math/format';
import { bounds } from '@/lib/math/quantity';
import { num, type Rich, tex, zh } from '@/lib/text/rich';

import type { Verdict } from './lesson';

const PLACE_DIGITS = 6;
const MAX_NAMED = 3;

const INTEGRABLE = '黎曼可积';

function decimal(lo: number, hi: number, digits = PLACE_DIGITS): Rich {
  return formatQuantity(bounds(lo, hi), { digits }).main;
}

function nameOf({ exact, expr }: Place): Rich | null {
  const text = exact && exactText(exact);
  if (text) return num(text);
  return expr ? tex(toTex(expr)) : null;
}

/** A point by its exact name, or else by 约 and its leading digits. */
export function placeText(place: Place, digits = PLACE_DIGITS): Rich {
  return nameOf(place) ?? zh`约 ${decimal(place.bounds.lo, place.bounds.hi, digits)}`;
}

function pointText(place: Place): Rich {
  const name = nameOf(place);
  return name ? zh`$x=$ ${name}` : zh`$x\approx$ ${decimal(place.bounds.lo, place.bounds.hi)}`;
}

/** Among many points, 0 and those of about unit size are the easiest to find in the figure. */
const oddness = ({ bounds: { hi } }: Place): number => Math.abs(Math.log(Math.abs(hi) || 1));

/** Ends in a space after a number, so that Chinese can follow at once. */
function pointList(places: readonly Place[]): Rich {
  const chosen = [...places].sort((u, v) => oddness(u) - oddness(v)).slice(0, MAX_NAMED);
  const named = places
    .filter((place) => chosen.includes(place))
    .map(pointText)
    .reduce((list, point) => zh`${list}、${point}`);
  return places.length > MAX_NAMED ? zh`${named} 等点` : zh`${named} `;
}

function stretchText(from: Real, to: Real): Rich {
  const digits = digitsWithin(to, approximate(to) - approximate(from), PLACE_DIGITS);
  const spaced = (place: Place): Rich =>
    zh`${nameOf(place) ? ' ' : ''}${placeText(place, digits)} `;
  return zh`${spaced(from)}与${spaced(to)}之间`;
}

function integrableReason(continuous: boolean, holes: readonly Place[]): Rich {
  if (continuous) return zh`已证明 $f$ 在整个闭区间上连续，而闭区间上的连续函数必定黎曼可积。`;
  const criterion = zh`已证明 $f$ 有界；它的间断点至多可数，构成零测集，满足勒贝格判据。`;
  if (holes.length === 0) return criterion;
  return zh`${criterion}$f$ 在 ${pointList(holes)}处无定义，补上任何值都不改变可积性与积分。`;
}

function unboundedReason(poles: readonly Place[], above: boolean, below: boolean): Rich {
  const where = zh`$f$ 在 ${pointList(poles)}附近无界。`;
  if (above && below) {
    return zh`${where}无论怎样分割，上和总是 $+\infty$，下和总是 $-\infty$。`;
  }
  return above
    ? zh`${where}无论怎样分割，总有一个小区间的上确界是 $+\infty$，上和也就是 $+\infty$。`
    : zh`${where}无论怎样分割，总有一个小区间的下确界是 $-\infty$，下和也就是 $-\infty$。`;
}

export function integrabilityVerdict(verdict: Integrability): Verdict {
  switch (verdict.kind) {
    case 'integrable':
      return {
        tone: 'holds',
        title: INTEGRABLE,
        reason: integrableReason(verdict.continuous, verdict.holes),
      };
    case 'unbounded':
      return {
        tone: 'fails',
        title: '黎曼不可积（无界）',
        reason: unboundedReason(verdict.poles, verdict.above, verdict.below),
      };
    case 'undefined':
      return {
        tone: 'finding',
        title: '无定义',
        reason: zh`$f$ 在${stretchText(verdict.from, verdict.to)}处处无定义，谈不上积分。请换一个避开这一段的区间。`,
      };
    case 'undecided':
      return {
        tone: 'undecided',
        title: '未能判定',
        reason: zh`在 $x\approx$ ${decimal(verdict.near, verdict.near)} 附近，没能证明 $f$ 有定义且有界，也没能否定。采样只能给出估计，不能代替证明；可以缩小区间，或换一种写法再试。`,
      };
  }
}

/** Why the Lebesgue integral is what it is. */
export function lebesgueReason({ verdict, lebesgue }: Integral): Rich {
  if (verdict.kind === 'undefined')
    return zh`$f$ 在一个正测度的集合上无定义，勒贝格积分同样无从谈起。`;
  if (verdict.kind === 'integrable') {
    return lebesgue?.kind === 'none'
      ? zh`积分存在且等于黎曼积分，但没能算出它的界。`
      : zh`黎曼可积的函数也勒贝格可积，两种积分相等。`;
  }
  if (lebesgue?.kind === 'infinite') {
    return lebesgue.sign > 0
      ? zh`正部的积分是 $+\infty$，负部的积分有限：积分有值但不可积。`
      : zh`负部的积分是 $+\infty$，正部的积分有限：积分有值但不可积。`;
  }
  if (lebesgue?.kind === 'none') {
    return lebesgue.why === 'does-not-exist'
      ? zh`正部与负部的积分都是 $+\infty$，不能相减。柯西主值或条件收敛的反常积分即使存在，也不是勒贝格积分。`
      : zh`没能确定正部与负部的积分，因此不给出数值。`;
  }
  return verdict.kind === 'unbounded'
    ? zh`$f$ 虽然无界，$|f|$ 的积分却有限，所以勒贝格可积，其值等于反常积分。`
    : zh`已证明 $|f|$ 的积分有限，所以无论是否有界，$f$ 都勒贝格可积。`;
}

export function volumeVerdict({ verdict, volume }: Volume): Verdict {
  if (verdict.kind === 'undefined') return integrabilityVerdict(verdict);
  if (verdict.kind === 'integrable') {
    return {
      tone: 'holds',
      title: '体积有限',
      reason: zh`已证明 $f$ 有界且黎曼可积，所以体积是一个普通的定积分。`,
    };
  }
  const where =
    verdict.kind === 'unbounded' ? zh`$f$ 在 ${pointList(verdict.poles)}附近无界。` : [];
  if (!volume || volume.kind === 'none') {
    return {
      tone: 'undecided',
      title: '未能判定',
      reason: zh`${where}还没有证明体积的积分收敛，中点法的数值未必接近任何极限。`,
    };
  }
  return volume.kind === 'infinite'
    ? {
        tone: 'fails',
        title: '体积无穷大',
        reason: zh`${where}已证明体积的积分发散；中点法给出的有限数值不是它的近似。`,
      }
    : { tone: 'holds', title: '体积有限', reason: zh`${where}已证明体积的积分收敛。` };
}

const BUILT_IN: Record<BuiltIn, { verdict: Verdict; lebesgue: Rich }> = {
  dirichlet: {
    verdict: {
      tone: 'fails',
      title: '黎曼不可积',
      reason: zh`每个小区间里既有有理数又有无理数，所以无论分得多细，上和都是 $b-a$，下和都是 $0$。`,
    },
    lebesgue: zh`函数只在有理数处取 $1$，而有理数集的测度是 $0$。`,
  },
  thomae: {
    verdict: {
      tone: 'holds',
      title: INTEGRABLE,
      reason: zh`下和恒为 $0$。对任何 $\varepsilon>0$，区间里函数值超过 $\varepsilon$ 的点只有有限个，所以上和趋于 $0$。`,
    },
    lebesgue: zh`函数只在有理数处不为零，而有理数集的测度是 $0$，对积分没有贡献。`,
  },
  step: {
    verdict: {
      tone: 'holds',
      title: INTEGRABLE,
      reason: zh`只有跨过跳跃的小区间，上、下确界才不相等；这样的小区间至多两个，宽度又趋于 $0$。`,
    },
    lebesgue: zh`把每个函数值乘以取该值的点集的测度，再相加。`,
  },
};

export function builtInVerdict(fn: BuiltIn): Verdict {
  return BUILT_IN[fn].verdict;
}

export function builtInLebesgueReason(fn: BuiltIn): Rich {
  return BUILT_IN[fn].lebesgue;
}
