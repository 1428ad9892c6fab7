import { fireEvent, screen } from '@testing-library/react-native';

import { ConvergenceScreen } from '@/components/screens/convergence/convergence-screen';
import { renderScreen, settle } from '@/tests/support/render-screen';

test('the matrix follows the sequence, and a row unfolds its reasons', async () => {
  await renderScreen(<ConvergenceScreen />, { url: '/convergence?n=50' });
  expect(screen.getByLabelText('一致收敛，不成立')).toBeTruthy();
  expect(screen.getByLabelText('误差的上确界，1，精确')).toBeTruthy();

  fireEvent.press(screen.getByTestId('sequence-tent'));
  expect(screen.getByLabelText('误差的上确界，0.02，精确')).toBeTruthy();
  expect(screen.queryByTestId('why-uniform')).toBeNull();
  fireEvent.press(screen.getByLabelText('一致收敛，成立'));
  expect(screen.getByTestId('why-uniform')).toBeTruthy();
});

test('the map loads the typewriter against “in measure implies almost everywhere”', async () => {
  await renderScreen(<ConvergenceScreen />, { url: '/convergence' });
  fireEvent.press(screen.getByTestId('pair-measure-ae'));
  expect(screen.getByTestId('theorem-riesz')).toBeTruthy();
  fireEvent.press(screen.getByTestId('pair-load'));
  await settle();
  expect(screen.getByLabelText('几乎处处收敛，不成立')).toBeTruthy();
  expect(screen.getByLabelText('依测度收敛，成立')).toBeTruthy();
});
