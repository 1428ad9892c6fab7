import { daysAgo, timeOfDay } from '@/lib/records/clock';

export const savedText = {
  empty: '还没有保存的实验',
  emptyHint: '在模块里点“保存”，\n留下参数和笔记。',
  readFailed: '没能读取已保存的实验。它们没有被改动。',
  unreadable: '存储的实验列表已损坏，无法显示。原始内容会一直保留，可以在设置里随备份导出。',
  skipped: (count: number): string =>
    `有 ${count} 条记录已损坏或来自更新的版本，无法显示。它们仍然保留，也会随备份导出。`,
  search: '搜索标题和笔记',
  filter: '按模块筛选',
  allModules: '全部',
  count: (count: number): string => `${count} 个实验`,
  order: '最近修改的在前',
  noMatch: '没有符合条件的实验',
  noMatchHint: '换一个词，或者看看别的模块。',
  showAll: '显示全部',
  imported: '副本',
  more: (title: string): string => `更多操作：${title}`,
  history: (created: number, changed: number): string =>
    `创建于 ${momentText(created)}` + (changed > created ? `\n修改于 ${momentText(changed)}` : ''),
  noNote: '还没有笔记。打开实验，再点“保存”就能补写。',
  open: '打开',
  rename: '重命名',
  renamed: '已重命名',
  gone: '这个实验已在别处删除。',
  delete: '删除',
  deleteQuestion: '删除这个实验？',
  deleteWarning: (title: string): string => `“${title}”和它的笔记都会删除。删除后无法恢复。`,
  deleted: '已删除',
  deleteFailed: '删除失败，请重试。',
};

function dateText(time: number): string {
  const date = new Date(time);
  return `${date.getFullYear()} 年 ${date.getMonth() + 1} 月 ${date.getDate()} 日`;
}

const momentText = (time: number): string => `${dateText(time)} ${timeOfDay(new Date(time))}`;

/** The time of day for today and yesterday, and otherwise the date. */
export function recentText(time: number, now: number): string {
  const date = new Date(time);
  const day = ['今天', '昨天'][daysAgo(date, new Date(now))];
  return day ? `${day} ${timeOfDay(date)}` : dateText(time);
}
