import { zh } from '@/lib/text/rich';

import { LIMIT_TEXT, sizeText } from './saving';

export const settingNames = {
  theme: '外观',
  sampleDensity: '采样密度',
  windowAngle: '默认窗口视角',
};

export const settingsText = {
  themes: { system: '跟随系统', light: '浅色', dark: '深色' },
  densities: { 200: zh`$200$`, 500: zh`$500$`, 1000: zh`$1000$` },
  densityHint: '曲线分成多少列来画。只影响图像的细致程度，不影响结果。',
  angles: { 1: zh`$\pi$`, 2: zh`$2\pi$`, 4: zh`$4\pi$` },
  angleHints: {
    1: zh`病态函数打开时显示 $[0,1]$，$\pi x$ 在其中转过半圈。`,
    2: zh`病态函数打开时显示 $[-1,1]$，$\pi x$ 在其中转过一圈。`,
    4: zh`病态函数打开时显示 $[-2,2]$，$\pi x$ 在其中转过两圈。`,
  },
  updateFailed: '没能保存这项设置，请重试。',
  data: '数据',
  usage: (count: number, bytes: number): string =>
    `${count} 个实验，已用 ${sizeText(bytes)} / ${LIMIT_TEXT}`,
  unreadable: (count: number): string => `另有 ${count} 份内容无法读取，会随备份原样导出。`,
  resetBanach: '重置巴拿赫-塔斯基进度',
  banachUnstarted: '还没有开始',
  banachReset: '进度已重置',
  resetFailed: '没能重置进度，请重试。',
  deleteAll: '删除全部数据',
  deleteAllHint: '实验、笔记和学习进度；设置会保留',
  deleteAllQuestion: '删除全部数据？',
  deleteAllWarning:
    '所有实验和笔记、巴拿赫-塔斯基进度、辨析记录和错题本都会删除，设置会保留。删除后无法恢复。',
  deleteAllConfirm: '全部删除',
  allDeleted: '已删除全部数据',
  deleteAllFailed: '没能全部删除，请重试。',
};
