import type { Series } from '@/lib/math/weierstrass/series';
import type { TableKind } from '@/lib/modules/pathological/params';
import { num, zh, type Rich } from '@/lib/text/rich';

/** Longer or unusual text stays in its field, where all of it shows. */
const SHORT_CONSTANT = /^[\w.+\-/() ]{1,14}$/;

const EQUALS = '\u00a0=\u00a0';

export const figureText = {
  line: (terms: number): Rich => zh`前 ${terms} 项`,
  band: (N: number): Rich => (N === Infinity ? zh`$W$ 的严格界` : zh`${N} 项的严格界`),
  probe: (text: string): Rich =>
    SHORT_CONSTANT.test(text) ? zh`$x_0$${num(EQUALS + text)}` : zh`$x_0$`,
  secants: (table: TableKind, index: number): Rich =>
    table === 'witness'
      ? zh`割线 $m$${num(EQUALS + index)}`
      : zh`割线 $h$${num(`${EQUALS}10`, { raised: -index })}`,
  summary: ({ a, b, N }: Series): string =>
    `魏尔斯特拉斯函数${N === Infinity ? '' : `前 ${N} 项之和`}的图像，振幅比 ${a}，频率比 ${b}`,
  probeSummary: (text: string | null): string => (text === null ? '' : `，探针在 ${text}`),
};

export const growthText = {
  title: '差商的绝对值随步长的变化',
  forward: '向前',
  backward: '向后',
  step: zh`$|h|$`,
  growth: zh`斜率为 $-\log_b(ab)$ 的参照线`,
  derivative: (table: TableKind): Rich =>
    table === 'partial' ? zh`$|W_N'(x_0)|$` : zh`$|W'(x_0)|$`,
  /** Takes the order of magnitude of each forward quotient that is not 0. */
  summary: (sizes: readonly number[]): string =>
    '差商的绝对值与步长的双对数图' +
    (sizes.length > 1
      ? `。随着步长缩小，向前差商的数量级起初是 10 的 ${sizes[0]} 次方，最后是 10 的 ${sizes[sizes.length - 1]} 次方`
      : ''),
};
