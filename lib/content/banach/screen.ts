import type { Verdict } from '@/lib/content/lesson';
import {
  lettersOf,
  REASSEMBLIES,
  type FreeGenerator,
  type Letter,
  type Word,
} from '@/lib/math/free-group';
import type { Census, Cover } from '@/lib/modules/banach/analyse';
import { CHOICE_STEP, MOST_TURNS, type Suspect } from '@/lib/modules/banach/params';
import { MOST_LETTERS, type WordFault } from '@/lib/modules/banach/read-word';
import { zh, type Rich } from '@/lib/text/rich';

import { pieceName } from './figures';
import { steps } from './steps';

export const banachText = {
  place: (step: number): string => `第 ${step + 1} 步，共 ${steps.length} 步`,
  named: (step: number): string => `第 ${step + 1} 步：${steps[step].title}`,
  progress: '阅读进度',
  progressLost: '进度没能保存，下次可能不会从这一步继续。',
  previous: '上一步',
  next: '下一步',
  finish: '回首页',
  contents: '目录',
  axiom: '选择公理',
  turnAcross: '向右转动球面',
  turnDown: '向下转动球面',
  undo: '还原',
  depth: zh`$n$ 画到的字长`,
  representatives: zh`代表元的集合 $M$`,
};

export const shiftText = {
  absorbed: {
    action: '全体右移一格',
    before: '位置都满了，放在哪里？',
    after: '0 空了出来，也没有点被挤掉。',
  },
  filled: {
    action: '倒转 1 弧度',
    before: '位置 0 是缺口。',
    after: '1 补 0，2 补 1，没有最后一个。',
  },
};

const SPOKEN: Record<Letter, string> = { a: 'a', A: 'a 的逆', b: 'b', B: 'b 的逆' };

export const wordText = {
  field: '输入一个字，大写表示逆',
  hint: '大写表示逆',
  letter: (letter: Letter): string => `添上 ${SPOKEN[letter]}`,
  erase: '删去最后一个字母',
  clear: '清空',
  spoken: (word: Word): string =>
    lettersOf(word)
      .map((letter) => SPOKEN[letter])
      .join('、') || '空字 e',
  cancelled: (pairs: number): string => (pairs > 0 ? `消去 ${pairs} 对` : '无可消去'),
  reduced: '既约字',
  fault: (fault: WordFault): string =>
    fault.cause === 'too-long'
      ? `最多 ${MOST_LETTERS} 个字母，请删去一些。`
      : `第 ${fault.at} 个字符无法识别。请用 a、b，逆写成 A、B 或 a^-1。`,
};

export const turnText = {
  letter: (letter: Letter): string => `再做旋转 ${SPOKEN[letter]}`,
  erase: '撤销上一次旋转',
  word: zh`字 $w$`,
  triple: zh`整数 $(x,y,z)$`,
  remainder: '余数',
  remainderSymbol: zh`$y\bmod3$`,
  method: '从整数组 (0, 1, 0) 出发，每个字母只做整数的加法和乘法。',
  test: zh`转了 $n\ge1$ 次若回到起点，应有 $y=3^n$，余数是 0。`,
  full: `这里最多连做 ${MOST_TURNS} 次旋转；下面的证明对任何长度都成立。`,
};

export const moveText = {
  label: '拼法',
  shift: { none: '分成四块', a: zh`$a$ 左乘 $P_2$`, b: zh`$b$ 左乘 $P_4$`, unit: '字' },
  rotate: { none: '分成四块', a: zh`$a$ 转动 $P_2m$`, b: zh`$b$ 转动 $P_4m$`, unit: '点' },
};

export function coverVerdict(
  name: 'shift' | 'rotate',
  g: FreeGenerator,
  depth: number,
  { total, stayed, moved }: Cover,
): Verdict {
  const { stays, moves } = REASSEMBLIES[g];
  const { unit } = moveText[name];
  const point = name === 'rotate' ? 'm' : '';
  return {
    tone: 'finding',
    title: name === 'rotate' ? '两块拼出整条轨道' : '两块拼出整个群',
    reason: zh`字长不超过 ${depth - 1} 的 ${total} 个${unit}，${stayed} 个在 ${pieceName(stays, '', point)}，${moved} 个在 ${pieceName(moves, g, point)}。灰色的${unit}由没画出的下一层补上。`,
  };
}

export const orbitText = {
  label: '起点',
  free: zh`普通的点 $p$`,
  pole: zh`$b$ 的极点 $q$`,
  words: '既约字',
  points: '不同的点',
  method: '列出不超过所选字长的全部既约字，用整数坐标比较它们到达的点。',
};

export function censusVerdict({ disputed }: Census): Verdict {
  return disputed > 0
    ? {
        tone: 'fails',
        title: '一个点分到了几种颜色',
        reason: zh`$q=bq=b^{-1}q$，三个字却分属三块。图中有 ${disputed} 个点颜色冲突，画成了同心圆。`,
      }
    : {
        tone: 'holds',
        title: '一个字对应一个点',
        reason: zh`第 4 步已证明，不同的字把 $p$ 送到不同的位置。`,
      };
}

const REASONS: Record<Suspect, Rich> = {
  2: zh`一个字属于哪一块，看它的字母就知道，不用挑选。`,
  3: zh`两个旋转是具体写出的，证明只用了除以 3 的余数。`,
  4: zh`极点由旋转完全确定，而且是全部拿掉，不用挑选。`,
  5: zh`要从不可数条轨道里同时各取一点，又没有规则可循。其余各步都不需要这条公理。`,
  6: zh`这里只取了一根轴和一个角。做有限次选择不需要选择公理。`,
};

export const quizText = {
  question: '哪一步用到了选择公理？',
  verdict: (answer: Suspect): Verdict => ({
    tone: answer === CHOICE_STEP ? 'holds' : 'fails',
    title: answer === CHOICE_STEP ? '答对了' : '不是这一步',
    reason: REASONS[answer],
  }),
};
