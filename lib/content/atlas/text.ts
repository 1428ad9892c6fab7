import type { Topic } from '@/lib/atlas/entry';
import type { Answer } from '@/lib/atlas/query';
import { literalsOf, wordFor, type Literal, type Theorem, type Theory } from '@/lib/atlas/theory';
import { zh, type Copy, type Rich } from '@/lib/text/rich';

export const topicText: Record<Topic, string> = {
  continuity: '连续性',
  derivative: '导数与微分',
  integral: '积分',
  series: '级数',
  measure: '点集与测度',
  convergence: '收敛方式',
  multivariable: '多元函数',
};

export const answerText: Record<Answer['kind'], string> = {
  examples: '有例子',
  impossible: '不可能',
  unrecorded: '尚未收录',
};

/** A found word is highlighted together with one of these before it, lest it read as its opposite. */
export const NEGATING_PREFIXES = '不非';

export const atlasText = {
  search: '搜索反例',
  searchHint: '名称、拼音或外文名',
  clearConditions: '清除性质',
  kind: '对象的类别',
  everything: '全部',
  properties: '性质',
  chipHint: '点一下要求具有，再点一下要求不具有',
  chipState: (holds: boolean | undefined): string =>
    holds === undefined ? '不限' : holds ? '要求具有' : '要求不具有',
  unfold: '展开全部性质',
  fold: '收起性质',
  count: (n: number): string => `${n} 个结果`,
  noMatch: '没有与搜索词相符的条目。换个说法，或者改按性质查找。',
  hiddenBySearch: (n: number): string => `有 ${n} 个例子符合这些条件，但都与搜索词不符。`,
  inOtherKinds: (n: number): string => `这个类别以外，有 ${n} 个条目与搜索词相符。`,
  searchEverything: '在全部中查找',
  stillOpen: '图鉴里没有这样的例子，已收录的定理也不能排除它。去掉一两个条件，可以找到相近的例子。',
  why: '推理过程',
  missing: '没有这个反例',
  browse: '浏览反例图鉴',

  falseClaim: '错误的命题',
  construction: '构造',
  whyFalse: '命题为什么不成立',
  repair: '补救',
  schematic: '示意图',
  schematicNote: (note: Copy): Rich => zh`示意图：${note}`,
  traitsHint: '点一项，看它的理由',
  subject: (subject: Rich): Rich => zh`所指对象：${subject}`,
  stated: '直接验证',
  deduced: '由定理推出',
  undecided: '未能判定',
  undecidedReason: '已验证的性质与已收录的定理，都不足以判定这一项。',
  definition: '定义',
  defines: (name: Copy, definition: Rich): Rich => zh`${name}：${definition}`,
  openIn: (module: string): string => `在“${module}”中打开`,
  related: '相关反例',
};

const linesText = (lines: readonly number[]): string => `第 ${lines.join('、')} 步`;

export const chainText = {
  given: '题设',
  supposed: '反证法的假设',
  byTheorem: (lines: readonly number[], contrapositive: boolean): string =>
    `${lines.length > 0 ? `由${linesText(lines)}，` : ''}用下面${contrapositive ? '定理的逆否命题' : '的定理'}`,
  byRefutation: (lines: readonly number[]): string => `因为${linesText(lines)}的假设引出了矛盾`,
  clash: '矛盾',
  between: (lines: readonly number[]): string => `${linesText(lines)}不能同时成立`,
  theorem: '定理',
};

function listed(theory: Theory, literals: readonly Literal[]): Rich {
  return literals.flatMap((literal, i) => zh`${i > 0 ? '、' : ''}${wordFor(theory, literal)}`);
}

export function statementOf(theory: Theory, { name, given, gives }: Theorem): Rich {
  const [from, to] = [given, gives].map((side) => {
    const words = listed(theory, literalsOf(side));
    return words[0].kind === 'tex' ? zh` ${words}` : words;
  });
  return zh`若${from}，则${to}${name ? `（${name}）` : ''}`;
}

export function questionOf(theory: Theory, wanted: readonly Literal[]): Rich {
  const [has, lacks] = [true, false].map((side) =>
    listed(
      theory,
      wanted.filter(({ holds }) => holds === side),
    ),
  );
  return zh`${theory.scope}：${has}${has.length > 0 && lacks.length > 0 ? '，但' : ''}${lacks}`;
}

export function settingsText(
  settings: readonly (readonly [label: Copy, value: Copy | number])[],
): Rich {
  return settings.flatMap(([label, value], i) => zh`${i > 0 ? '，' : ''}${label} ${value}`);
}
