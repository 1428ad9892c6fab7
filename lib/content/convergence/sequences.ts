import type { BuiltInId, Mode, SequenceId } from '@/lib/modules/convergence/ids';
import { zh, type Copy, type Rich } from '@/lib/text/rich';

export const sequenceText: Record<SequenceId, { name: string; formula: Rich }> = {
  power: { name: '幂函数', formula: zh`$f_n(x)=x^n$，$x\in[0,1]$` },
  spike: { name: '移动尖峰', formula: zh`$f_n=n\,\chi_{(0,\,1/n)}$，$x\in[0,1]$` },
  typewriter: {
    name: '打字机',
    formula: zh`$f_{2^k+j}=\chi_{[j/2^k,\,(j+1)/2^k]}$，$0\le j<2^k$`,
  },
  tent: { name: '渐矮凸起', formula: zh`$f_n(x)=(1-|2x-1|)/n$，$x\in[0,1]$` },
  custom: { name: '自定义', formula: zh`$f_n=n^\alpha\chi_{(0,\,n^{-\beta})}$，$x\in[0,1]$` },
  alternating: { name: '交错幂', formula: zh`$f_n(x)=(-x)^n$，$x\in[0,1]$` },
  escape: { name: '远去方块', formula: zh`$f_n=\chi_{[n,\,n+1]}$，$x\in[0,\infty)$` },
  flat: { name: '摊平薄层', formula: zh`$f_n=n^{-1/4}\chi_{(0,\,n)}$，$x\in[0,\infty)$` },
  typed: { name: '表达式', formula: zh`你写的 $f_n$ 与 $f$，$x\in[0,1]$` },
};

/** What a sequence shows, and why each mode holds or fails for it. */
export interface Account {
  title: Copy;
  reason: Copy;
  why: Record<Mode, Rich>;
}

const everywhere = zh`它在每一点都收敛，不收敛的点集是空集，测度为 $0$。`;

const powersInMeasure = zh`对 $0<\varepsilon<1$，误差超过 $\varepsilon$ 的点都在 $\varepsilon^{1/n}$ 与 $1$ 之间，而这一段的长度 $1-\varepsilon^{1/n}\to0$。`;

const powersInNorm = zh`$\int_0^1x^{np}\,\mathrm dx=1/(np+1)$，对每个 $p\ge1$ 都趋于 $0$。`;

export const accounts: Record<Exclude<BuiltInId, 'custom'>, Account> = {
  power: {
    title: '逐点收敛，但不一致收敛',
    reason: zh`无论 $n$ 多大，误差的上确界都是 $1$`,
    why: {
      pointwise: zh`$0\le x<1$ 时 $x^n\to0$，而 $1^n$ 恒为 $1$。所以极限 $f$ 在 $[0,1)$ 上为 $0$，且 $f(1)=1$。`,
      uniform: zh`固定 $n$，让 $x$ 从左侧趋于 $1$，误差 $x^n$ 就趋于 $1$。上确界恒为 $1$，尽管没有一点取到它：$x=1$ 处的误差是 $0$。`,
      ae: everywhere,
      measure: powersInMeasure,
      lp: powersInNorm,
    },
  },
  alternating: {
    title: '几乎处处收敛，但不逐点收敛',
    reason: zh`只有 $x=1$ 一点在 $\pm1$ 之间来回跳`,
    why: {
      pointwise: zh`$f_n(1)=(-1)^n$ 没有极限。逐点收敛容不下任何一个例外点。`,
      uniform: zh`这里 $f=0$，而 $|f_n(1)|=1$，误差的上确界恒为 $1$。`,
      ae: zh`$0\le x<1$ 时 $|f_n(x)|=x^n\to0$。不收敛的点只有 $x=1$，单点集的测度为 $0$。`,
      measure: powersInMeasure,
      lp: powersInNorm,
    },
  },
  spike: {
    title: zh`逐点收敛，但不 $L^p$ 收敛`,
    reason: zh`尖峰越来越窄，面积却始终是 $1$`,
    why: {
      pointwise: zh`$f_n(0)$ 恒为 $0$。对 $x>0$，一旦 $n\ge1/x$，尖峰就退到了 $x$ 的左边，此后 $f_n(x)=0$。`,
      uniform: zh`误差的上确界就是峰高 $n$，它趋于无穷。`,
      ae: everywhere,
      measure: zh`超差集含于 $(0,1/n)$，测度至多为 $1/n$。峰有多高并不影响这个数。`,
      lp: zh`$\|f_n\|_p=n^{1-1/p}\ge1$ 对每个 $p\ge1$ 都成立：变窄省下的，全被变高抵消了。`,
    },
  },
  typewriter: {
    title: '依测度收敛，却处处不收敛',
    reason: '方块越来越窄，但每一轮都扫过每一点',
    why: {
      pointwise: zh`第 $k$ 轮的 $2^k$ 个区间盖满 $[0,1]$，而一点至多属于其中两个。所以从 $k=2$ 起，每一轮里 $f_n(x)$ 既取 $1$ 又取 $0$，在任何一点都没有极限。`,
      uniform: zh`每个方块的高度都是 $1$，误差的上确界恒为 $1$。`,
      ae: zh`每一点都被方块扫到无穷多次，不收敛的点集是整个 $[0,1]$，测度为 $1$。`,
      measure: zh`超差集含于方块的底边，长度为 $2^{-k}<2/n$，趋于 $0$。`,
      lp: zh`$\|f_n\|_p=2^{-k/p}$，而 $n\to\infty$ 时轮数 $k\to\infty$。`,
    },
  },
  tent: {
    title: '五种收敛全部成立',
    reason: zh`最高点只有 $1/n$，整条曲线一起落下`,
    why: {
      pointwise: zh`对每个 $x$ 都有 $0\le f_n(x)\le1/n$，由夹逼得 $f_n(x)\to0$。`,
      uniform: zh`最大值 $1/n$ 在 $x=1/2$ 处取到。只要 $n\ge1/\varepsilon$，所有点的误差同时不超过 $\varepsilon$。`,
      ae: everywhere,
      measure: zh`$n\ge1/\varepsilon$ 时超差集已经是空集。`,
      lp: zh`定义域长为 $1$，所以 $\|f_n\|_p\le\sup|f_n|=1/n$，趋于 $0$。`,
    },
  },
  escape: {
    title: '逐点收敛，但不依测度收敛',
    reason: '方块离开了每一点，自己却从不变小',
    why: {
      pointwise: zh`固定 $x$。当 $n>x$ 时方块已整个移到 $x$ 的右边，此后 $f_n(x)=0$。`,
      uniform: zh`方块的高度始终是 $1$，误差的上确界恒为 $1$。`,
      ae: everywhere,
      measure: zh`对 $0<\varepsilon<1$，超差集是 $[n,n+1]$，测度恒为 $1$。定义域的测度无穷，方块总有新的地方可去。`,
      lp: zh`高和宽都是 $1$，所以对每个 $p$ 都有 $\|f_n\|_p=1$。`,
    },
  },
  flat: {
    title: zh`一致收敛，但不 $L^p$ 收敛`,
    reason: zh`$p\le4$ 时，变矮抵不过变宽`,
    why: {
      pointwise: zh`对每个 $x$ 都有 $0\le f_n(x)\le n^{-1/4}$，由夹逼得 $f_n(x)\to0$。`,
      uniform: zh`误差的上确界是 $n^{-1/4}$，虽然降得慢，但趋于 $0$。`,
      ae: everywhere,
      measure: zh`超差集的测度起初等于 $n$，越来越大；可是 $n\ge\varepsilon^{-4}$ 以后，它一下子变成 $0$。取 $\varepsilon=0.1$，这要等到第 $10000$ 项。`,
      lp: zh`$\|f_n\|_p=n^{1/p-1/4}$，在 $p\le4$ 时不小于 $1$。只有 $p>4$ 时它才趋于 $0$。`,
    },
  },
};

export const typedAccount: Account = {
  title: '未能判定',
  reason: '有限多项决定不了极限，下面的数只描述当前这一项',
  why: {
    pointwise: zh`这里只算了一个点、一个 $n$。要下结论，请固定任意的 $x$，求 $n\to\infty$ 时的极限。`,
    uniform: zh`上确界随 $n$ 的走势只是线索。要证明成立，找一个与 $x$ 无关且趋于 $0$ 的上界；要否定，找一列点 $x_n$，使那里的误差不趋于 $0$。`,
    ae: zh`改动有限多项，不收敛的点集不会变，所以算多少项都量不出它。`,
    measure: zh`这里只算了当前的 $n$ 和 $\varepsilon$，而定义要求对每个 $\varepsilon$ 取极限。若你能证明几乎处处收敛，在 $[0,1]$ 上就有依测度收敛。`,
    lp: zh`范数随 $n$ 的走势只是线索。可以直接估计积分，或者试用控制收敛定理。`,
  },
};
