import { memoryServices, succeeded } from '@/tests/support/services';

test('the Banach–Tarski step is remembered until it is reset', async () => {
  const { banach, store } = memoryServices();
  await Promise.all([1, 2, 3].map(banach.setStep));
  expect(await succeeded(banach.read())).toMatchObject({ step: 3 });
  await banach.reset();
  expect(await succeeded(banach.read())).toBeNull();
  expect(store.entries.size).toBe(0);
});

test.each([8, -1, 1.5, '2'])('a stored step of %p counts as no progress', async (step) => {
  const { banach } = memoryServices({ initial: { banachProgress: { step, updatedAt: 1 } } });
  expect(await succeeded(banach.read())).toBeNull();
});

test('a missed statement owes two right answers, and another miss starts it over', async () => {
  const { practice } = memoryServices();
  const owed = [];
  for (const wasRight of [true, false, true, false, true, true, true]) {
    await practice.record('s', wasRight);
    owed.push((await succeeded(practice.read())).s.owed);
  }
  expect(owed).toEqual([0, 2, 1, 2, 1, 0, 0]);
  expect((await succeeded(practice.read())).s).toMatchObject({ seen: 7, right: 5 });
});

test('a damaged statement record is kept and hides no other', async () => {
  const { practice, store } = memoryServices({ initial: { practiceProgress: { odd: 'x' } } });
  await practice.record('s', true);
  expect(Object.keys(await succeeded(practice.read()))).toEqual(['s']);
  expect(store.json('practiceProgress').odd).toBe('x');
});
