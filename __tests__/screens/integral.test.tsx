import { fireEvent, screen } from '@testing-library/react-native';

import { IntegralScreen } from '@/components/screens/integral/integral-screen';
import { renderScreen } from '@/tests/support/render-screen';

test("a cell of Thomae's function names the fraction that attains its sup", async () => {
  await renderScreen(<IntegralScreen />, { url: '/integral?fn=thomae&a=0.3&b=0.4&n=1' });
  fireEvent.press(screen.getByTestId('inspect-cells'));
  expect(screen.getByLabelText('上确界，0.3333，精确')).toBeOnTheScreen();
  expect(screen.getByTestId('cell-span')).toHaveTextContent(/1\/3/);
});
