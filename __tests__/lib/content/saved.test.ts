import { recentText } from '@/lib/content/saved';

test('today and yesterday end at local midnight', () => {
  const at = (local: string) => new Date(local).getTime();
  const now = at('2027-01-01T00:10');
  expect(recentText(at('2027-01-01T00:05'), now)).toBe('今天 00:05');
  expect(recentText(at('2026-12-31T23:59'), now)).toBe('昨天 23:59');
  expect(recentText(at('2026-12-30T23:59'), now)).toBe('2026 年 12 月 30 日');
  expect(recentText(at('2027-01-02T08:00'), now)).toBe('2027 年 1 月 2 日');
});
