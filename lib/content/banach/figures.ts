import type { FreeGenerator, Letter, Piece } from '@/lib/math/free-group';
import { tex, zh, type Rich } from '@/lib/text/rich';

export const letterName: Record<Letter, Rich> = {
  a: zh`$a$`,
  A: zh`$a^{-1}$`,
  b: zh`$b$`,
  B: zh`$b^{-1}$`,
};

export function pieceName(piece: Piece, movedBy: FreeGenerator | '' = '', point = ''): Rich {
  return tex(`${movedBy}P_${piece}${point}`);
}

function stateOf(phase: number): string {
  if (phase === 1) return '第二块经 a 移动后，与第一块拼成完整的一份';
  if (phase === -1) return '第四块经 b 移动后，与第三块拼成完整的一份';
  return '按四块着色';
}

export const figureText = {
  identity: zh`$e$`,
  point: tex,
  andSoOn: zh`$\cdots$`,
  axis: { a: zh`$a$ 的轴`, b: zh`$b$ 的轴` },
  naturals: (absorbed: boolean): string =>
    absorbed ? '自然数全部右移了一格，多出的点落在 0 处' : '数轴上的自然数，以及轴外多出的一个点',
  walk: (steps: number, distance: number): string =>
    `凯莱图上的路线：从中心走 ${steps} 步，终点离中心 ${distance} 步`,
  reducedPath: '既约字的路线',
  detour: '去而复返，互相抵消',
  tree: (depth: number, count: number): Rich =>
    zh`$F$ 的凯莱图，画到字长 ${depth}，共 ${count} 个字`,
  pieces: (phase: number): string => `自由群的凯莱图，${stateOf(phase)}`,
  dragHint: '拖动球面，换个角度看',
  trail: (turns: number): string => `球面上的一点经过 ${turns} 次旋转走出的路线`,
  orbit: (count: number, phase: number): string =>
    `球面上一条轨道的 ${count} 个点，${stateOf(phase)}`,
  circle: (filled: boolean): string =>
    filled
      ? '圆周上的一列点倒转了 1 弧度，缺口已经补上'
      : '缺一个点的圆周，从缺口起每隔 1 弧度标一个点',
  circleRule: zh`$k\mapsto k-1$`,
  hole: '缺口',
  circlePoints: (last: number): Rich => zh`从缺口转过 $k$ 弧度的点，只画到 ${last}`,
};

export const schematicText = {
  mark: '示意图',
  doubling: {
    caption: '只表示结论，真正的分法画不出来',
    description: '一个体积为 V 的球，经过分块、旋转和平移，变成两个体积都是 V 的球',
  },
  representatives: {
    caption: '轨道有不可数条，代表元算不出来',
    description: '每一行表示一条轨道，每行圈出一个点，圈出的点组成集合 M',
  },
  reassembly: {
    caption: '色点不是真实的分块；略去了极点和球心',
    description: '一个球分成四团点，前两团拼成一个球，后两团拼成另一个球',
  },
};
