import type { Remark } from '@/lib/params/define';
import type { Adjustment, Refusal } from '@/lib/params/fields';

import { describeExprError } from './expr';

export function describeRefusal(refusal: Refusal): string {
  switch (refusal.cause) {
    case 'expression':
      return describeExprError(refusal.error);
    case 'unknown-choice':
      return '没有这个选项';
    case 'not-positive':
      return '步长必须大于 0，表中已经包含向后的差商';
    case 'list-length':
      return `请填 1 到 ${refusal.most} 个数，用逗号隔开`;
  }
}

export function describeAdjustment(kind: Adjustment, value: string): string {
  return `${kind === 'clamped' ? '超出范围' : '不在可取的值中'}，已调整为 ${value}`;
}

/** A link's remarks name their parameters; a typed value's need not. */
export function describeRemarks(remarks: readonly Remark[], from: 'link' | 'field'): string {
  const describe = (remark: Remark): string =>
    (from === 'link' ? `参数 ${remark.name} ` : '') +
    (remark.kind === 'unreadable'
      ? '无法识别，已改用默认值'
      : describeAdjustment(remark.kind, remark.value));
  return remarks.map(describe).join('；');
}
