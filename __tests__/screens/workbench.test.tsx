import { fireEvent, screen } from '@testing-library/react-native';

import { WorkbenchScreen } from '@/components/screens/workbench/workbench-screen';
import { renderScreen, settle } from '@/tests/support/render-screen';

const spoken = (testID: string) => expect(screen.getByTestId(testID));

test('the quotients of abs(x-1) at 1 are 1, −1 and 0, and an error clears them', async () => {
  await renderScreen(<WorkbenchScreen />, { url: '/workbench?expr=abs(x-1)' });
  spoken('forward-8').toHaveAccessibleName('向前差商，1，精确');
  spoken('backward-8').toHaveAccessibleName('向后差商，-1，精确');
  spoken('central-8').toHaveAccessibleName('中心差商，0，精确');
  fireEvent.changeText(screen.getByTestId('expr-input'), 'x*4 5');
  spoken('expr-error').toHaveTextContent(/第 5 个字符/);
  expect(screen.queryByTestId('forward-1')).toBeNull();
});

test('a function key wraps the selected text', async () => {
  await renderScreen(<WorkbenchScreen />, { url: '/workbench?expr=1-2x' });
  const field = screen.getByTestId('expr-input');
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 2, end: 4 } } });
  fireEvent.press(screen.getByRole('button', { name: '输入 cos' }));
  expect(field).toHaveDisplayValue('1-cos(2x)');
});

test('a volume that does not exist offers a narrower interval', async () => {
  await renderScreen(<WorkbenchScreen />, { url: '/workbench?tool=volume&expr=sqrt(x)&a=-1' });
  spoken('volume').toHaveAccessibleName('体积，无定义，精确');
  fireEvent.press(screen.getByTestId('narrow'));
  await settle();
  spoken('volume').toHaveAccessibleName('体积，1.57080，估计');
});

test('the Darboux tab bounds 2^x on one cell by 1 and 2', async () => {
  await renderScreen(<WorkbenchScreen />, { url: '/workbench?tool=darboux&expr=2%5Ex&n=1' });
  spoken('lower').toHaveAccessibleName(/^达布下和，1(\.0+)?，/);
  spoken('upper').toHaveAccessibleName(/^达布上和，2(\.0+)?，/);
});
