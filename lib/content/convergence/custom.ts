import type { Mode } from '@/lib/modules/convergence/ids';
import { zh } from '@/lib/text/rich';

import type { Account } from './sequences';

const inNorm = zh`$\|f_n\|_p=n^{\alpha-\beta/p}$。现在 $\alpha p<\beta$，指数为负，范数趋于 $0$。`;
const notInNorm = zh`$\|f_n\|_p=n^{\alpha-\beta/p}$。现在 $\alpha p\ge\beta$，指数非负，范数始终不小于 $1$。`;
const staysTall = zh`$\alpha\ge0$，误差的上确界 $n^\alpha$ 始终不小于 $1$。`;

const sinking: Account = {
  title: '五种收敛全部成立',
  reason: zh`$\alpha<0$，高度 $n^\alpha$ 趋于 $0$`,
  why: {
    pointwise: zh`$\alpha<0$，对每个 $x$ 都有 $0\le f_n(x)\le n^\alpha\to0$。`,
    uniform: zh`$\alpha<0$，误差的上确界 $n^\alpha$ 趋于 $0$。`,
    ae: zh`高度趋于 $0$，没有不收敛的点。`,
    measure: zh`高度 $n^\alpha$ 降到 $\varepsilon$ 以后，超差集就是空集。`,
    lp: inNorm,
  },
};

const narrowing = {
  pointwise: zh`$f_n(0)$ 恒为 $0$。因为 $\beta>0$，宽度 $n^{-\beta}$ 终将小于任何给定的 $x>0$，此后 $f_n(x)=0$。`,
  uniform: staysTall,
  ae: zh`方块终将离开每一点，没有不收敛的点。`,
  measure: zh`超差集的测度至多是宽度 $n^{-\beta}$，因 $\beta>0$ 而趋于 $0$。`,
};

const narrowingFast: Account = {
  title: zh`$L^p$ 收敛，但不一致收敛`,
  reason: zh`$0\le\alpha p<\beta$：没有变矮，但窄得够快`,
  why: { ...narrowing, lp: inNorm },
};

const narrowingSlowly: Account = {
  title: zh`逐点收敛，但不 $L^p$ 收敛`,
  reason: zh`$\alpha p\ge\beta>0$：变窄抵不过变高`,
  why: { ...narrowing, lp: notInNorm },
};

const standing: Account = {
  title: zh`哪种意义下都不收敛到 $0$`,
  reason: zh`$\alpha\ge0$ 且 $\beta=0$：既不变矮，也不变窄`,
  why: {
    pointwise: zh`对 $0<x<1$ 总有 $f_n(x)=n^\alpha\ge1$，它不趋于 $f(x)=0$。`,
    uniform: staysTall,
    ae: zh`不趋于 $0$ 的点组成 $(0,1)$，测度为 $1$。`,
    measure: zh`对 $0<\varepsilon<1$，超差集始终是 $(0,1)$，测度为 $1$。`,
    lp: notInNorm,
  },
};

/** The four ways in which n^α on (0, n^−β) can behave. */
export function customAccount(holds: Record<Mode, boolean>): Account {
  if (holds.uniform) return sinking;
  if (!holds.pointwise) return standing;
  return holds.lp ? narrowingFast : narrowingSlowly;
}
