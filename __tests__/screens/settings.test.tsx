import { fireEvent, screen } from '@testing-library/react-native';

import { AboutScreen } from '@/components/screens/about/about-screen';
import { SettingsScreen } from '@/components/screens/settings/settings-screen';
import manifest from '@/package.json';
import stored from '@/tests/fixtures/store-v1.json';
import { memoryStore } from '@/tests/support/memory-store';
import { press, renderScreen, settle } from '@/tests/support/render-screen';

test('a chosen setting is stored and shown', async () => {
  const { store } = await renderScreen(<SettingsScreen />);
  for (const name of ['深色', '1000', '4π']) fireEvent.press(screen.getByRole('radio', { name }));
  await settle();
  expect(store.json('settings')).toEqual({ theme: 'dark', sampleDensity: 1000, windowAngle: 4 });
  expect(screen.getByLabelText('深色')).toBeChecked();
});

test('a reset clears one progress, and deleting all asks first and keeps the settings', async () => {
  const { store } = await renderScreen(<SettingsScreen />, {
    store: memoryStore({ initial: stored }),
  });
  await press(/^重置巴拿赫-塔斯基进度，已读到第 5 步/, /^删除全部数据，/, '取消');
  expect(Object.keys(stored).filter((key) => !store.entries.has(key))).toEqual(['banachProgress']);
  await press(/^删除全部数据，/, '全部删除');
  expect([...store.entries.keys()]).toEqual(['settings']);
  expect(screen.getByText(/^0 个实验/)).toBeOnTheScreen();
});

test('About explains the badges and carries a licence for every dependency', async () => {
  await renderScreen(<AboutScreen />);
  for (const badge of ['精确', '严格界', '估计']) expect(screen.getByText(badge)).toBeOnTheScreen();
  await press(/^Apache-2\.0/);
  expect(screen.getByText(/^Apache License/)).toBeOnTheScreen();
  await press(/^MIT/, /^ISC/, /^BSD-3/);
  const credited = screen.getAllByText(/./).flatMap(({ children }) => children.join().split(', '));
  // Through Victory, React Native, React Native for Web and the service worker.
  const indirect = ['d3-scale', 'whatwg-fetch', 'styleq', 'workbox-core'];
  const shipped = [...Object.keys(manifest.dependencies), ...indirect];
  expect(shipped.filter((name) => !credited.includes(name))).toEqual([]);
  expect(screen.getByText('Copyright (c) 2025 Robert Eisele')).toBeOnTheScreen();
});
