import { screen } from '@testing-library/react-native';

import { HomeScreen } from '@/components/screens/home/home-screen';
import { NotFoundScreen } from '@/components/shell/dead-ends';
import { memoryStore } from '@/tests/support/memory-store';
import { renderScreen } from '@/tests/support/render-screen';

test('a fresh Home lists seven modules and nothing to continue', async () => {
  await renderScreen(<HomeScreen />);
  expect(screen.getAllByTestId(/^module-/)).toHaveLength(7);
  expect(screen.queryByTestId('resume')).toBeNull();
});

test('Home offers the last module and shows Banach–Tarski progress', async () => {
  const initial = {
    settings: { lastModule: 'fractal' },
    banachProgress: { step: 2, updatedAt: 1 },
  };
  await renderScreen(<HomeScreen />, { store: memoryStore({ initial }) });
  expect(screen.getByTestId('resume')).toHaveTextContent(/分形测度/);
  expect(screen.getByTestId('module-banach')).toHaveTextContent(/第 3 步/);
});

test('an unknown link offers the way home', async () => {
  await renderScreen(<NotFoundScreen />);
  expect(screen.getByRole('button', { name: '回到首页' })).toBeOnTheScreen();
});
