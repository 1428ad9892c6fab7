import type { Verdict } from '@/lib/content/lesson';
import type { MeasureParams } from '@/lib/modules/measure/params';
import type { Place } from '@/lib/modules/measure/probe';
import { num, zh, type Rich } from '@/lib/text/rich';

import { pointLabel } from './figures';

interface SetText {
  name: string;
  verdict: Verdict;
  length: Rich;
}

export const thinText: SetText = {
  name: '康托尔集',
  verdict: {
    tone: 'finding',
    title: '不可数，测度却为零',
    reason: zh`能映满 $[0,1]$，总长度 $(2/3)^n$ 却趋于 $0$`,
  },
  length: zh`$(2/3)^n$`,
};

export const fatText: SetText = {
  name: '胖康托尔集',
  verdict: {
    tone: 'finding',
    title: '不含区间，测度却为正',
    reason: zh`总长度 $1-r+r/2^n$ 趋于 $1-r$`,
  },
  length: zh`$m(F_n)$`,
};

export const measureText = {
  level: zh`$n$ 层级`,
  r: zh`$r$ 共挖去`,
  count: { name: '区间个数', symbol: zh`$2^n$` },
  length: '总长度',
  piece: '每段长度',
  caption: ({ level, fat, r, image }: MeasureParams, point: Place): Rich =>
    zh`第 ${level} 级，${fat ? zh`$r$ ${num(`= ${r}`)}` : image === null ? pointLabel(point) : `像为 ${image}`}`,
  limit: { name: '极限的测度', symbol: zh`$1-r$` },
};
