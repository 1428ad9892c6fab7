import {
  builtInLebesgueReason,
  builtInVerdict,
  integrabilityVerdict,
  lebesgueReason,
  volumeVerdict,
} from '@/lib/content/integration';
import { typedIntegrand } from '@/lib/integration/integrand';
import { integralOf } from '@/lib/integration/verdict';
import { volumeOf } from '@/lib/integration/volume';
import { finish } from '@/lib/math/task';
import { plain } from '@/lib/text/plain';

test.each([
  ['x^2', '0', '1', '黎曼可积', '连续', '相等'],
  ['(x-2)/(x-2)', '1', '3', '黎曼可积', '2 处无定义', '相等'],
  ['tan(x)', '0', '2', '黎曼不可积（无界）', 'π/2 附近无界', '不能相减'],
  ['tan(x)', '0', '20', '黎曼不可积（无界）', '5π/2 等点附近', '不能相减'],
  ['1/(x^3-2)^2', '0', '2', '黎曼不可积（无界）', '1.25992 附近', '积分有值但不可积'],
  ['ln(x)', '0', '1', '黎曼不可积（无界）', '下确界', '勒贝格可积'],
  ['sqrt(x-1/3)', '0', '1', '无定义', '0 与 1/3 之间', '无定义'],
  ['(sin(1/x)^2+cos(1/x)^2-1)/x', '0', '1', '未能判定', '0 附近', '不给出数值'],
])('%s on [%s, %s] reads %s, with its place and cause', (f, a, b, title, reason, lebesgue) => {
  const integral = finish(integralOf(typedIntegrand(f, a, b)));
  const verdict = integrabilityVerdict(integral.verdict);
  expect(plain(verdict.title)).toBe(title);
  expect(plain(verdict.reason)).toContain(reason);
  expect(plain(lebesgueReason(integral))).toContain(lebesgue);
});

test('the region under 1/x on (0, 1] is finite about the y-axis and infinite about the x-axis', () => {
  const titles = (['shell', 'disk'] as const).map(
    (method) => volumeVerdict(finish(volumeOf(typedIntegrand('1/x', '0', '1'), method))).title,
  );
  expect(titles).toEqual(['体积有限', '体积无穷大']);
});

test.each([
  ['dirichlet', 'fails'],
  ['thomae', 'holds'],
  ['step', 'holds'],
] as const)(
  'Riemann integrability of the %s function %s, and measure gives its value',
  (fn, tone) => {
    expect(builtInVerdict(fn).tone).toBe(tone);
    expect(plain(builtInVerdict(fn).reason)).toMatch(/区间/);
    expect(plain(builtInLebesgueReason(fn))).toContain('测度');
  },
);
