import { BACKUP_LIMIT_BYTES, type BackupFault } from '@/lib/records/backup';
import type { ImportSummary } from '@/lib/records/merge';
import type { StorageFault } from '@/lib/records/outcome';

import { LIMIT_TEXT, sizeText } from './saving';
import { settingNames } from './settings';

export const backupText = {
  advice: '数据只在这台设备上。卸载应用、清除浏览器数据或换设备之前，请先导出备份。',
  export: '导出备份',
  exportHint: '把实验、笔记、进度和设置存成一个文件',
  exportFailed: '没能导出备份，请重试。',
  import: '导入备份',
  importHint: '与现有内容合并，不会覆盖任何实验',
  confirm: '导入',
  imported: '备份已导入',
  refused: '无法导入',
  untouched: '现有数据没有改动。',
  nothingNew: '这份备份里没有新的内容，不需要导入。',
  acknowledge: '知道了',
  faults: {
    read: '没能读取本机的数据，请重试。',
    write: '没能写入，设备的存储空间可能已满。请腾出空间后重试。',
    limit: `合并后的数据会超过 ${LIMIT_TEXT} 的上限。请先删除一些实验，再导入。`,
  } satisfies Record<StorageFault, string>,
};

export function describeBackupFault(fault: BackupFault): string {
  switch (fault.kind) {
    case 'unopened':
      return '没能打开这个文件。如果它在网盘里，请先下载到本机。';
    case 'empty':
      return '这个文件是空的。请重新导出或重新传输。';
    case 'oversized':
      return `文件太大：备份不能超过 ${sizeText(BACKUP_LIMIT_BYTES)}。请确认选的是反例镜导出的文件。`;
    case 'not-utf-8':
      return '这个文件不是 UTF-8 文本。请选择反例镜导出的 .json 文件；如果用编辑器另存过，请把编码改回 UTF-8。';
    case 'cut-off':
      return '文件不完整，内容在中途断开了。请重新导出或重新传输。';
    case 'not-json':
      return '文件里有 JSON 语法错误，可能在编辑时改坏了。请改用原始的备份。';
    case 'foreign':
      return '这不是反例镜的备份文件。请选择用“导出备份”得到的 .json 文件。';
    case 'newer':
      return `这份备份来自更新的版本（格式 ${fault.version}）。请先更新反例镜，再导入。`;
    case 'damaged':
      return `备份里的 ${fault.field} 一项缺失或已损坏。请改用原始的备份。`;
  }
}

interface ImportLine {
  title: string;
  detail?: string;
}

const TITLES_SHOWN = 5;

function titles(experiments: { title: string }[]): string {
  const quoted = experiments.slice(0, TITLES_SHOWN).map(({ title }) => `“${title}”`);
  return quoted.join('、') + (experiments.length > TITLES_SHOWN ? '等' : '');
}

export function describeImport(summary: ImportSummary): ImportLine[] {
  const { added, conflicts, present, banachStep, statements, settings, unreadable } = summary;
  const lines: (ImportLine | false)[] = [
    added.length > 0 && { title: `新增 ${added.length} 个实验`, detail: titles(added) },
    conflicts.length > 0 && {
      title: `${conflicts.length} 个实验与本机的不同，两份都保留`,
      detail: titles(conflicts),
    },
    banachStep !== null && { title: `巴拿赫-塔斯基进度前进到第 ${banachStep + 1} 步` },
    statements > 0 && { title: `合并 ${statements} 道辨析题的记录` },
    settings.length > 0 && {
      title: `采用 ${settings.length} 项本机还没改过的设置`,
      detail: settings.map((name) => settingNames[name]).join('、'),
    },
    unreadable > 0 && { title: `原样保留 ${unreadable} 份无法读取的内容` },
    present > 0 && { title: `跳过 ${present} 个本机已有的实验` },
  ];
  return lines.filter((line) => line !== false);
}
