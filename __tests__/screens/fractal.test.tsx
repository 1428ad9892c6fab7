import { fireEvent, screen } from '@testing-library/react-native';

import { FractalScreen } from '@/components/screens/fractal/fractal-screen';
import { renderScreen } from '@/tests/support/render-screen';

test('two sizes of box give counts, no slope, and the reason', async () => {
  await renderScreen(<FractalScreen />, { url: '/fractal?shape=sierpinski&level=2' });
  expect(screen.getByTestId('boxes-1')).toHaveAccessibleName('方格数，7，精确');
  expect(screen.getByTestId('slope')).toHaveAccessibleName('拟合斜率，未能判定');
  expect(screen.getByTestId('too-few-rows')).toHaveTextContent(/只有 2 种.*调到 4/);
});

test('changing from level 8 of the triangle to Koch stops at level 6, on thirds', async () => {
  await renderScreen(<FractalScreen />, { url: '/fractal?shape=sierpinski&level=8&grid=2' });
  fireEvent.press(screen.getByRole('radio', { name: '科赫曲线' }));
  expect(screen.getByTestId('value-level')).toHaveDisplayValue('6');
  expect(screen.getByTestId('boxes-6')).toHaveAccessibleName('方格数，3748，精确');
});
