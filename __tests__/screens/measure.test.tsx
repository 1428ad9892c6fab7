import { fireEvent, screen } from '@testing-library/react-native';

import { MeasureScreen } from '@/components/screens/measure/measure-screen';
import { renderScreen } from '@/tests/support/render-screen';

test('the screen opens on level 5, with 1/4 in the set', async () => {
  await renderScreen(<MeasureScreen />, { url: '/measure' });
  expect(screen.getByTestId('length')).toHaveAccessibleName('总长度，0.1317，精确');
  expect(screen.getByTestId('membership')).toHaveAccessibleName(/^属于/);
  expect(screen.getByTestId('binary-digits')).toHaveAccessibleName('二进制，零点，循环节 0 1');
});

test('a walk adds rows as it goes, and ends when the probe is moved by other means', async () => {
  await renderScreen(<MeasureScreen />, { url: '/measure?level=0' });
  fireEvent.press(screen.getByRole('button', { name: '向左 0' }));
  fireEvent.press(screen.getByRole('button', { name: '向右 2' }));
  expect(screen.getByTestId('walk')).toHaveTextContent('已走 2 步：左右');
  expect(screen.getByTestId('count')).toHaveAccessibleName('区间个数，4，精确');
  fireEvent.press(screen.getByTestId('try-2'));
  expect(screen.getByTestId('value-probePoint')).toHaveDisplayValue('2/3');
  expect(screen.getByRole('button', { name: '退一步' })).toBeDisabled();
});
