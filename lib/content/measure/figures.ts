import { formatQuantity } from '@/lib/math/format';
import { estimate } from '@/lib/math/quantity';
import type { Place } from '@/lib/modules/measure/probe';
import { num, zh, type Rich } from '@/lib/text/rich';

/** A short fraction after =, and anything else as a decimal after ≈. */
function located({ fraction, at }: Place): Rich {
  return fraction && fraction.d < 1e7
    ? num(`= ${fraction.toFraction()}`)
    : formatQuantity(estimate(at, 'float')).main;
}

export const pointLabel = (point: Place): Rich => zh`$x$ ${located(point)}`;

export const rowsText = {
  summary: (level: number): string =>
    `从第 0 级到第 ${level} 级留下的区间，每级一行，最后一行有 ${2 ** level} 个`,
  kept: '留下的区间',
  path: '探针去向',
  widened: '过细的空隙已加宽',
  gap: '空隙',
};

export const imageText = {
  summary: '上方是康托尔集，下方是另一条单位区间；各段合拢以后，恰好铺满下方的区间',
  pieces: (level: number): string => `第 ${level} 级的各段`,
  images: '它们的像铺满整条区间',
  image: (image: Place): Rich => zh`$\varphi(x)$ ${located(image)}`,
};

export const lengthsText = {
  title: '总长度随层级的变化',
  summary: '总长度随层级下降：康托尔集趋于 0，胖康托尔集趋于 1 减 r',
  thin: '康托尔集',
  fat: '胖康托尔集',
  limit: zh`极限 $1-r$`,
  level: '当前层级',
};
