import type { Shape } from '@/lib/math/fractals';
import { num, zh, type Rich } from '@/lib/text/rich';

import { shapeText } from './shapes';

export const boxSide = (across: number): Rich => num(across === 1 ? 1 : `1/${across}`);

export const stageText = {
  summary: (shape: Shape, level: number, boxes?: number): string =>
    `第 ${level} 级${shapeText[shape].name}${boxes ? `，盖在上面的方格有 ${boxes} 个` : ''}`,
  stage: (shape: Shape, level: number): string => `第 ${level} 级${shapeText[shape].stage}`,
  boxes: (across: number): Rich => zh`方格，边长 ${boxSide(across)}`,
  widened: '方格已加宽',
};

export const fitText = {
  title: '斜率就是维数的估计',
  summary: '双对数图：横轴是边长倒数的对数，纵轴是方格数的对数，表中每行是一个点',
  x: zh`$\ln(1/\varepsilon)$`,
  y: zh`$\ln N(\varepsilon)$`,
  row: (k: number): Rich => zh`$k=${k}$`,
  rows: '表中各行',
  fit: '最小二乘拟合',
  reference: (shape: Shape): Rich => zh`斜率为 ${shapeText[shape].dimension} 的参照线`,
};
