import { LIMITS } from '@/lib/expr/grammar';
import type { ExprError } from '@/lib/expr/parse';
import { foldText, FUNCTION_NAMES } from '@/lib/expr/tokens';

const SIGN_HINTS: [RegExp, string][] = [
  [/\|/, '绝对值请写成 abs(…)'],
  [/√/, '平方根请写成 sqrt(…)'],
  [/[[\]{}【】\u230a\u230b]/, '括号只用圆括号，取整请写成 floor(…)'],
  [/—/, '这是破折号，减号请用 -'],
  [/=/, '只需写出等号右边的式子'],
  [/,/, '数字中不加逗号，小数点请用“.”'],
  [/\./, '小数点要紧挨着数字'],
];

function describeName(place: string, token: string): string {
  const name = foldText(token).toLowerCase();
  if (name === 'x') return `${place}不能用 x：这里要填一个确定的数`;
  if (name === 'n') return `${place}不能用 n：只有函数列的通项含 n，极限函数和其他式子都不含`;
  if (name === 'y' || name === 'f') return `${place}不能用“${token}”：只需写出等号右边的式子`;
  if (name === 'log' || name === 'lg') return `${place}不能用“${token}”：对数请用自然对数 ln 表示`;
  const shown = token.length > 12 ? `${token.slice(0, 12)}…` : token;
  return `${place}的“${shown}”无法识别：常数有 pi、e，函数有 ${FUNCTION_NAMES.join('、')}`;
}

/** One sentence, without a full stop, that names the place and the cause. */
export function describeExprError({ cause, at, token, mends }: ExprError): string {
  const place = `第 ${at + 1} 个字符处`;
  switch (cause) {
    case 'empty':
      return `${place}还没有内容，请输入数或式子`;
    case 'too-long':
      return `${place}超出长度：最多 ${LIMITS.length} 个字符`;
    case 'too-deep':
      return `${place}嵌套太深：最多 ${LIMITS.depth} 层`;
    case 'too-many-digits':
      return `${place}的数太长：最多 ${LIMITS.digits} 位有效数字`;
    case 'number-out-of-range':
      return `${place}的数超出范围：非零的数须在 1e-${LIMITS.exponent} 与 1e${LIMITS.exponent} 之间`;
    case 'unknown-name':
      return describeName(place, token);
    case 'unknown-sign': {
      const hint = SIGN_HINTS.find(([sign]) => sign.test(foldText(token)))?.[1];
      return `${place}不能用“${token}”：${hint ?? '运算符只有 + - * / ^'}`;
    }
    case 'missing-operand':
      if (mends.length > 0) return `${place}多了一个乘号：乘方请用 ^`;
      return `${place}缺少数或式子`;
    case 'missing-operator':
      return foldText(token)[0] === '.' ? `${place}多了一个小数点` : `${place}的数前面缺少运算符`;
    case 'missing-open':
      if (foldText(token)[0] === '^') return `${place}缺少左括号：函数的乘方要写在右括号之后`;
      return `${place}缺少左括号：函数名后面要紧跟括号`;
    case 'missing-close':
      return `${place}缺少右括号`;
    case 'extra-close':
      return `${place}多了一个右括号`;
    case 'ambiguous-divisor':
      return `${place}有两种读法：请用括号标明分母到哪里为止`;
    case 'ambiguous-exponent':
      return `${place}有两种读法：请标明指数到哪里为止`;
    case 'ambiguous-tower':
      return `${place}有两种读法：请用括号标明先算哪个乘方`;
    case 'undefined-value':
      return '这个式子无定义，请检查分母、根号和对数';
    case 'undecided-value':
      return '舍入误差太大，无法确定这个式子的值';
    case 'value-out-of-range':
      return '这个数太大，无法计算';
  }
}

export const graphText = {
  band: '像素内的振荡',
  incomplete: '有一段因溢出或舍入画不出来',
  /** Only sampled points and holes are counted, and there may be more between them. */
  undefinedPoints: (count: number): string => `至少有 ${count} 个点无定义`,
};

const KEY_NAMES: Record<string, string> = {
  '+': '加号',
  '-': '减号',
  '*': '乘号',
  '/': '除号',
  '^': '乘方',
  '(': '左括号',
  ')': '右括号',
  pi: '圆周率',
  sqrt: '平方根',
  abs: '绝对值',
  floor: '向下取整',
};

export const fieldText = {
  name: (label: string): string => `${label} 的表达式`,
  placeholder: '例如 x^2',
  keys: '数学按键',
  key: (key: string): string => `输入${KEY_NAMES[key] ?? ` ${key}`}`,
  echo: '读作',
  examples: '例子',
  mend: (text: string): string => `改为 ${text}`,
};
