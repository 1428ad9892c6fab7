import { noteProblem, titleProblem, type CaptionProblem } from '@/lib/records/caption';
import { ENTRY_LIMIT_BYTES } from '@/lib/records/format';
import type { StorageFault } from '@/lib/records/outcome';
import { zh, type Copy } from '@/lib/text/rich';

/** Decimal units, rounded up: a little is never shown as nothing. */
export function sizeText(bytes: number): string {
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} KB` : `${Math.ceil(bytes / 1e5) / 10} MB`;
}

export const LIMIT_TEXT = sizeText(ENTRY_LIMIT_BYTES);

const WRITE_FAILED = '保存失败，内容仍在，请重试。';

export const savingText = {
  heading: '保存实验',
  title: '标题',
  titlePrompt: '起个名字',
  suggestion: (subject: Copy, parameters: Copy): Copy =>
    parameters.length > 0 ? zh`${subject}，${parameters}` : subject,
  note: '笔记（选填）',
  notePrompt: '你看到了什么？它说明了什么？',
  count: (count: number, limit: number): string => `${count} / ${limit}`,
  update: '更新',
  saveAsNew: '另存为新实验',
  updating: (title: string): string => `更新会用当前的参数和笔记替换“${title}”。`,
  saved: '实验已保存',
  updated: '实验已更新',
  savedBeside: '原实验已在别处改动或删除，这次另存了一份。',
  discardQuestion: '写下的内容还没有保存，要放弃吗？',
  keepEditing: '继续编辑',
  discard: '放弃',
  faults: {
    read: WRITE_FAILED,
    write: WRITE_FAILED,
    limit: `没能保存：实验和笔记合计不能超过 ${LIMIT_TEXT}。内容仍在；请缩短文字，或者先删除一些旧实验。`,
  } satisfies Record<StorageFault, string>,
};

function describe(field: string, problem?: CaptionProblem): string | null {
  if (!problem) return null;
  if (problem.kind === 'blank') return `请填写${field}。`;
  return `${field}最多 ${problem.limit} 个字符，现在多了 ${problem.excess} 个。`;
}

export const titleError = (title: string): string | null => describe('标题', titleProblem(title));

export const noteError = (note: string): string | null => describe('笔记', noteProblem(note));
