import { snapProbe } from '@/lib/plot/snap';

test('a tap snaps to a short decimal inside the window', () => {
  expect(snapProbe(0.30213, [0, 1])).toBe('0.3');
  expect(snapProbe(-0.0001, [-1, 1])).toBe('0');
  expect(snapProbe(0.3000001234, [0.2999995, 0.3000005])).toBe('0.30000012');
  expect(snapProbe(2.3, [-2, 2])).toBe('2');
});
