import type { Constant } from '@/lib/expr/constant';
import { parse } from '@/lib/expr/parse';
import { toTex } from '@/lib/expr/tex';
import type { VolumeMethod } from '@/lib/integration/results';
import { formatQuantity } from '@/lib/math/format';
import type { Tool, WorkbenchParams } from '@/lib/modules/workbench/params';
import type { QuotientRow } from '@/lib/modules/workbench/quotients';
import { type Copy, num, type Rich, tex, zh } from '@/lib/text/rich';

const SLICE = { disk: '圆盘', shell: '柱壳' };

export const workbenchText = {
  picker: '工具',
  tools: [
    { value: 'diffquot', label: '差商', testID: 'tool-diffquot' },
    { value: 'darboux', label: '达布和', testID: 'tool-darboux' },
    { value: 'volume', label: '旋转体体积', testID: 'tool-volume' },
  ] as const,
  f: tex('f(x)='),
  examples: {
    diffquot: ['x^2', 'sin(x)', 'ln(x)', 'abs(x-1)', '(x-1)^(1/3)', 'floor(x)'],
    darboux: ['x^2', 'sin(1/x)', 'floor(5x)', '1/sqrt(x)', 'x*ln(x)', 'tan(2x)'],
    volume: ['x', 'sqrt(1-x^2)', '1+sin(6x)/2', 'sin(pi*x)', 'exp(-4x^2)', '1/x'],
  } satisfies Record<Tool, string[]>,
  m: zh`$m$ 采样数`,
  formula(text: string): Copy {
    const parsed = parse(text);
    return parsed.ok ? tex(`f(x)=${toTex(parsed.expr)}`) : text;
  },
  caption({ tool, a, b, n, method, x0, hList, row }: WorkbenchParams): Rich {
    if (tool === 'diffquot') return zh`在 ${x0} 处的差商，步长 ${hList[row - 1]}`;
    return zh`[${a}, ${b}] 上的${tool === 'darboux' ? '达布和' : `${SLICE[method]}法`}，$n$ ${num(`= ${n}`)}`;
  },
};

export const quotientText = {
  title: '差商表',
  hint: '点一行，图中就画出它的割线',
  x0: zh`$x_0$ 位置`,
  fx0: zh`补充定义 $f(x_0)$`,
  fx0Placeholder: '如 0',
  steps: zh`$h$ 步长`,
  value: { name: '函数值', symbol: tex('f(x_0)') },
  undecidedValue: zh`舍入误差太大，未能判定 $f(x_0)$ 的值。补充定义只用于已证明无定义的点，在这里不起作用。`,
  needsValue: zh`表达式在 $x_0$ 处无定义。填入补充定义，才能算两个单侧差商。`,
  unusedValue: zh`表达式在 $x_0$ 处已有函数值，补充定义没有用上。`,
  h: { title: tex('h') },
  step({ expr, rational }: Constant): Rich {
    if (expr.kind !== 'number')
      return rational && rational.d < 1e6 ? num(rational.toFraction()) : tex(toTex(expr));
    const [digits, power] = expr.text.split('e');
    if (power === undefined) return num(digits);
    return num(digits === '1' ? '10' : `${digits}×10`, { raised: Number(power) });
  },
  graph: tex('f'),
  forward: { title: '向前', name: '向前差商' },
  backward: { title: '向后', name: '向后差商' },
  central: { title: '中心', name: '中心差商' },
  definitions: zh`向前、向后差商是 $x_0$ 与 $x_0+h$、$x_0-h$ 之间割线的斜率，中心差商则连接 $x_0-h$ 与 $x_0+h$。有限的几行不能判定是否可导。步长用逗号隔开，最多 $20$ 个，也可以写成 1/3、pi/100。`,
  method: zh`能用有理数就精确计算；否则用区间运算，并借助泰勒公式或高精度运算，避开两个相近的数相减造成的误差。`,
  summary: ({ forward, backward }: QuotientRow): string =>
    `函数在所选位置附近的图像和割线。向前差商：${formatQuantity(forward).spoken}；向后差商：${formatQuantity(backward).spoken}`,
};

export const volumeText = {
  picker: '求体积的方法',
  methods: [
    { value: 'disk', label: zh`圆盘法（绕 $x$ 轴）`, testID: 'method-disk' },
    { value: 'shell', label: zh`柱壳法（绕 $y$ 轴）`, testID: 'method-shell' },
  ] as const,
  volume: '体积',
  title: zh`体积 $V$`,
  byMidpoints: zh`体积 $V$，中点法`,
  badExpression: '请先改正表达式',
  trueVolume: '体积的真值',
  trueMethod: zh`先证明体积的积分收敛，再用区间运算求出它的上界和下界。结果与 $n$ 无关。`,
  table: '收敛表',
  formulas: {
    disk: tex('V=\\pi\\int_a^b f(x)^2\\,\\mathrm{d}x'),
    shell: tex('V=2\\pi\\int r\\,H(r)\\,\\mathrm{d}r'),
  },
  notes: {
    disk: zh`旋转的是图像与 $x$ 轴之间的区域。图中横向与纵向的比例尺不同。`,
    shell: zh`$H(r)$ 是半径为 $r$ 的柱壳的高；$y$ 轴两侧扫过同一处时只算一次。图中横向与纵向的比例尺不同。`,
  },
  n: tex('n'),
  change: '与上一行之差',
  skipped: (count: number): Rich => zh`有 ${count} 个中点处得不到函数值，求和时按 $0$ 计。`,
  axes: { x: tex('x'), y: tex('y') },
  curve: tex('y=f(x)'),
  slices: (method: VolumeMethod, count: number, thinned: boolean): string =>
    (thinned ? `${SLICE[method]}太薄，按 ${count} 个示意` : `${count} 个${SLICE[method]}`) +
    (method === 'shell' ? '（剖去前半）' : ''),
  summary: (method: VolumeMethod, count: number): string =>
    `图像与横轴之间的区域绕${method === 'disk' ? '横' : '纵'}轴旋转所得的立体，画成 ${count} 个${SLICE[method]}`,
};
