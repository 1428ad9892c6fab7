import type Fraction from 'fraction.js';

import type { Verdict } from '@/lib/content/lesson';
import type { Standing } from '@/lib/modules/measure/probe';
import { num, zh, type Copy } from '@/lib/text/rich';

export const addressText = {
  title: '三进制地址',
  hint: '向左记 0，向右记 2',
  point: '探针',
  pointField: zh`探针 $x$`,
  imageField: '指定像',
  mapTitle: '映满另一条区间',
  mapHint: '把 2 换成 1，按二进制读',
  ternary: '三进制',
  binary: '二进制',
  binaryImage: '二进制像',
  staircase: '康托尔函数值',
  onto: zh`这是**满射**：在“指定像”里填入 $[0,1]$ 中的任何数，都能找回一个点。它不是单射，$1/3$ 与 $2/3$ 的像都是 $1/2$；每个空隙去掉一端，才是一一对应。`,
  noAddress: (gapDrawn: boolean): string =>
    `数字 1 表示落进中间的空隙，地址到此中断。二进制一行是空隙两端共同的像，即康托尔函数的值。${gapDrawn ? '' : '这个空隙比图中最深的一级还深。'}`,
  cutShort: (shown: number): string => `地址太长，这里只写出前 ${shown} 位。`,
  closeUp: '放大到探针',
  seeGap: '放大这个空隙',
  twin: '换到空隙另一端',
};

export const builderText = {
  title: '一步步走出一个点',
  hint: '随机取的点几乎必然落进空隙；而每一级选定左或右，走到的点一定留在集合里。',
  left: '向左 0',
  right: '向右 2',
  undo: '退一步',
  tail: '以后的走法',
  repeat: '不断重复这几步',
  thenLeft: '以后一直向左',
  walked: (choices: string, full: boolean): string =>
    `已走 ${choices.length} 步：${choices.replace(/0/g, '左').replace(/1/g, '右')}${full ? '（已到最后一级）' : ''}`,
};

/** Digits as a screen reader should hear them. */
export function spokenDigits(name: string, lead: string, period: string, more: boolean): string {
  const spell = (digits: string): string => [...digits].join(' ');
  return [
    name,
    `零点 ${spell(lead)}`.trim(),
    period && `循环节 ${spell(period)}`,
    more && '后面从略',
  ]
    .filter(Boolean)
    .join('，');
}

const member = (reason: Copy): Verdict => ({ tone: 'holds', title: '属于康托尔集', reason });

function gapEnds(gap: [Fraction, Fraction] | null): Copy {
  if (!gap || gap[0].d > 1e9) return '';
  return zh` ${num(`(${gap[0].toFraction()},`)} ${num(`${gap[1].toFraction()})`)}`;
}

export function membershipVerdict(standing: Standing): Verdict {
  switch (standing.kind) {
    case 'outer-end':
      return member('它是整条区间的一端，每一级都留下');
    case 'gap-end':
      return member(
        `它是第 ${standing.level} 级一个空隙的${standing.side === 'left' ? '左' : '右'}端点，与另一端的像相同`,
      );
    case 'turning':
      return member(`地址每 ${standing.period} 位循环一次：挖不掉，也不是端点`);
    case 'built':
      return member(
        `地址只含 0 和 2，所以挖不掉；${standing.rational ? `算到第 ${standing.steps} 位还没走完第一个循环节` : `现有精度能确定前 ${standing.steps} 位`}`,
      );
    case 'removed':
      return {
        tone: 'fails',
        title: '不属于康托尔集',
        reason: zh`它在第 ${String(standing.level)} 级落进空隙${gapEnds(standing.gap)}`,
      };
    case 'undecided':
      return {
        tone: 'undecided',
        title: '未能判定',
        reason: `它至少留到第 ${standing.steps} 级；${standing.rational ? '到这里还没有出现循环，不再往下算' : '再往下，现有精度分不清它的去向'}`,
      };
  }
}
