import { width } from '@/lib/math/interval';
import { archArea } from '@/lib/math/sine-integral';
import { holds, Precise } from '@/tests/support/precise';

// |Si(kπ) − Si((k − 1)π)|, from mpmath.
test.each([
  [1, '1.85193705198246617036105'],
  [2, '0.433785475849837720115273'],
  [3, '0.256610222847332815702659'],
  [10, '0.0670478122404154133248657'],
  [24, '0.0270925266092047005639697'],
])('arch %i of sin(x)/x has the area %s', (k, area) => {
  expect(holds(archArea(k), new Precise(area))).toBe(true);
  expect(width(archArea(k))).toBeLessThan(2e-9);
});
