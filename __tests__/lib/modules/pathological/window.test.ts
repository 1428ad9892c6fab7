import fc from 'fast-check';

import { integers } from '@/lib/math/numbers';
import { analyse } from '@/lib/modules/pathological/analyse';
import { pathologicalParams } from '@/lib/modules/pathological/params';
import {
  closerToProbe,
  drawnTerms,
  endsOf,
  onNewestTerm,
  windowOf,
} from '@/lib/modules/pathological/window';
import { span } from '@/lib/plot/viewport';

test.each([
  [{ x0: '0.3', x1: '0.300001' }, '0.3', '0.300001'],
  [{ x0: '0.3', x1: '0.3000001' }, '0.3', '0.300001'],
  [{ x0: '2', x1: '2' }, '1.999999', '2'],
  [{ x0: '1/3', x1: '1/3' }, '1/3', '0.333334334'],
  [{ x0: 'pi/4', x1: 'pi/4' }, 'pi/4', '0.785399164'],
  [{ x0: 'pi/4', x1: 'pi/4+1e-6' }, 'pi/4', 'pi/4+1e-6'],
  [{ x0: '0.8', x1: '0.2' }, '0.2', '0.8'],
  [{ x0: '1.5' }, '1.5', '2'],
  [{ x0: '9' }, '1.999999', '2'],
  [{ x1: '-0.5' }, '-2', '-0.5'],
  [{ x1: '-9' }, '-2', '-1.999999'],
])('the window %j becomes [%s, %s]', (query, x0, x1) => {
  const { params } = pathologicalParams.fromQuery(query);
  expect(params).toMatchObject({ x0, x1 });
  expect(pathologicalParams.parse(params)).toEqual(params);
});

test('any window that a gesture ends on is stored as short decimals that need no mending', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(share, share, (zoom, place) => {
      const width = 1e-6 * 4e6 ** zoom;
      const from = -2 + place * (4 - width);
      const ends = endsOf([from, from + width]);
      expect(pathologicalParams.parse(ends)).toMatchObject(ends);
      expect(`${ends.x0} ${ends.x1}`).toMatch(/^(-?\d(\.\d{1,9})? ?){2}$/);
      expect(Math.abs(windowOf(ends)[0] - from)).toBeLessThanOrEqual(width / 1000);
    }),
  );
});

test('while N plays, the line always holds the newest term and the probe stays in view', () => {
  for (let b = 3; b <= 21; b += 2) {
    let params = { ...pathologicalParams.defaults, b };
    for (const N of integers(1, analyse(params).deepest)) {
      params = pathologicalParams.change(params, { N, ...onNewestTerm({ ...params, N }) });
      const window = windowOf(params);
      expect([drawnTerms(params, span(window)), window[0] < 0.3, 0.3 < window[1]]).toEqual([
        N,
        true,
        true,
      ]);
    }
  }
});

test('seven steps towards the probe reach the narrowest window', () => {
  let params = pathologicalParams.defaults;
  for (let step = 0; step < 7; step++) params = { ...params, ...closerToProbe(params, 10) };
  expect(params).toMatchObject({ x0: '0.2999995', x1: '0.3000005' });
  expect(closerToProbe(params, 10)).toBeNull();
});
