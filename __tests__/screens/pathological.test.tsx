import { act, fireEvent, screen } from '@testing-library/react-native';

import { PathologicalScreen } from '@/components/screens/pathological/pathological-screen';
import { memoryStore } from '@/tests/support/memory-store';
import { renderScreen } from '@/tests/support/render-screen';

const open = (query = '', store = memoryStore()) =>
  renderScreen(<PathologicalScreen />, { url: `/pathological?${query}`, store });

test('terms past a phase of 1e15 still count, and a notice says what the line leaves out', async () => {
  await open('a=0.95&b=21&N=30');
  expect(screen.getByTestId('probe-value')).toHaveAccessibleName('部分和，9.232，严格界');
  expect(screen.getByTestId('cap-notice')).toBeOnTheScreen();
});

test('the window opens at the angle chosen in Settings', async () => {
  await open('', memoryStore({ initial: { settings: { windowAngle: 4 } } }));
  expect(screen.getByTestId('value-x0')).toHaveDisplayValue('-2');
  expect(screen.getByTestId('value-x1')).toHaveDisplayValue('2');
});

test('Weierstrass’s steps are withheld without his condition, which one tap restores', async () => {
  await open('b=3&table=witness');
  expect(screen.queryByTestId('quotients')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: '改用满足条件的参数' }));
  // 6.5·(2/3 − π/5.5)
  expect(screen.getByTestId('witness-floor-1')).toHaveAccessibleName(
    '绝对值的下界，0.6205，严格界',
  );
});

test('playing counts N up from 1 and stops at the last term that a window can show', async () => {
  await open();
  fireEvent.press(screen.getByTestId('play'));
  expect(screen.getByTestId('value-N')).toHaveDisplayValue('1');
  for (let beat = 0; beat < 10; beat++) await act(() => jest.advanceTimersByTimeAsync(1200));
  expect(screen.getByTestId('value-N')).toHaveDisplayValue('8');
  expect(screen.getByTestId('value-x0')).toHaveDisplayValue('0.2999995');
});
