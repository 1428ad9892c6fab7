import type { Mode } from '@/lib/modules/convergence/ids';
import { tex, zh, type Copy, type Rich } from '@/lib/text/rich';

interface ModeText {
  name: Copy;
  /** For the map, where there is little room. */
  short: Copy;
  spoken: string;
  /** The number that the mode watches. */
  gauge: Rich;
  spokenGauge: string;
  definition: Rich;
}

export const modeText: Record<Mode, ModeText> = {
  pointwise: {
    name: '逐点收敛',
    short: '逐点',
    spoken: '逐点收敛',
    gauge: tex('|f_n(x)-f(x)|'),
    spokenGauge: '观察点处的误差',
    definition: zh`对定义域中的每一个 $x$，数列 $f_n(x)$ 都趋于 $f(x)$。各点的快慢可以不同。`,
  },
  uniform: {
    name: '一致收敛',
    short: '一致',
    spoken: '一致收敛',
    gauge: zh`$\sup|f_n-f|$`,
    spokenGauge: '误差的上确界',
    definition: zh`$\sup_x|f_n(x)-f(x)|\to0$。也就是说，任给 $\varepsilon>0$，从某一项起，整条图像都落在 $f$ 的 $\varepsilon$ 带里。`,
  },
  ae: {
    name: '几乎处处收敛',
    short: '几乎处处',
    spoken: '几乎处处收敛',
    gauge: zh`$m\{f_n\nrightarrow f\}$`,
    spokenGauge: '误差不趋于零的点集的测度',
    definition: zh`使 $f_n(x)$ 不趋于 $f(x)$ 的点 $x$ 组成一个零测集。`,
  },
  measure: {
    name: '依测度收敛',
    short: '依测度',
    spoken: '依测度收敛',
    gauge: zh`$m\{|f_n-f|>\varepsilon\}$`,
    spokenGauge: '超差集的测度',
    definition: zh`对每个 $\varepsilon>0$，超差集 $\{|f_n-f|>\varepsilon\}$ 的测度都趋于 $0$。它的位置可以随 $n$ 变动。`,
  },
  lp: {
    name: zh`$L^p$ 收敛`,
    short: tex('L^p'),
    spoken: 'Lp 收敛',
    gauge: zh`$\|f_n-f\|_p$`,
    spokenGauge: 'Lp 距离',
    definition: zh`$\|f_n-f\|_p\to0$，其中 $\|g\|_p=(\int|g|^p\,\mathrm dx)^{1/p}$。误差的高度和宽度都算在内。`,
  },
};
