import { readSettings, updateSettings } from '@/services/settings';
import { memoryServices, succeeded } from '@/tests/support/services';

const defaults = { theme: 'system', sampleDensity: 500, windowAngle: 1, lastModule: null };

test.each([{}, { settings: '{"theme":' }])(
  'settings default when the store is %j',
  async (initial) => {
    expect(await succeeded(readSettings(memoryServices({ initial }).storage))).toEqual(defaults);
  },
);

test('one bad setting takes its default and spoils no other', async () => {
  const { storage } = memoryServices({
    initial: { settings: { theme: 'dark', sampleDensity: 7 } },
  });
  expect(await succeeded(readSettings(storage))).toEqual({ ...defaults, theme: 'dark' });
});

test('changes made at once all hold, beside settings from a later release', async () => {
  const { storage, store } = memoryServices({ initial: { settings: { language: 'en' } } });
  await Promise.all([
    updateSettings(storage, { theme: 'dark' }),
    updateSettings(storage, { windowAngle: 4 }),
  ]);
  expect(store.json('settings')).toEqual({ language: 'en', theme: 'dark', windowAngle: 4 });
});
