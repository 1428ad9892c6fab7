import { fireEvent, screen } from '@testing-library/react-native';

import { Table } from '@/components/ui/table';
import { exact } from '@/lib/math/quantity';
import { num } from '@/lib/text/rich';
import { renderScreen } from '@/tests/support/render-screen';

const COLUMNS = [{ title: '数' }, { title: '平方' }, { title: '立方' }];
const ROWS = [20, 30].map((n) => ({ key: n, cells: [num(n), exact(n ** 2), exact(n ** 3)] }));

function readAt(width: number): string {
  fireEvent(screen.getByTestId('table'), 'layout', { nativeEvent: { layout: { width } } });
  return screen
    .getAllByLabelText(/\d/)
    .map((cell) => cell.props['aria-label'].replace('，精确', ''))
    .join(' ');
}

test('columns that do not fit continue below, and each value is read after its row', async () => {
  await renderScreen(<Table testID="table" columns={COLUMNS} rows={ROWS} />);
  expect(readAt(700)).toBe('20 平方，400 立方，8000 30 平方，900 立方，27000');
  expect(readAt(120)).toBe('20 平方，400 30 平方，900 20 立方，8000 30 立方，27000');
});
