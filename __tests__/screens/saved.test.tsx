import { fireEvent, screen } from '@testing-library/react-native';

import { SavedScreen } from '@/components/screens/saved/saved-screen';
import stored from '@/tests/fixtures/store-v1.json';
import { memoryStore } from '@/tests/support/memory-store';
import { experiments } from '@/tests/support/records';
import { press, renderScreen } from '@/tests/support/render-screen';

const show = (options) => renderScreen(<SavedScreen />, { store: memoryStore(options) });
const titles = () =>
  screen.queryAllByTestId('saved-item').map((row) => row.props.accessibilityLabel.split('，')[0]);

test('a slow read shows a spinner', async () => {
  const store = {
    ...memoryStore(),
    get: async (key) => (key === 'experiments' ? new Promise(() => {}) : null),
  };
  await renderScreen(<SavedScreen />, { store });
  expect(screen.getByLabelText('正在加载')).toBeOnTheScreen();
});

test('a failed read shows an empty list with a retry', async () => {
  const { store } = await show({ initial: { experiments: experiments(2) }, failReads: true });
  expect(screen.getByText('还没有保存的实验')).toBeOnTheScreen();
  store.failReads = false;
  await press('重试');
  expect(titles()).toEqual(['实验 2', '实验 1']);
});

test('the list counts a damaged record, filters by module and searches notes', async () => {
  await show({ initial: stored });
  expect(titles()).toHaveLength(8);
  expect(screen.getByText(/有 1 条记录已损坏/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId('saved-search'), '依测度');
  expect(titles()).toEqual(['打字机序列']);
  await press('工作台');
  expect(screen.getByText('没有符合条件的实验')).toBeOnTheScreen();
  await press('清除搜索');
  expect(titles()).toEqual(['cone']);
});

test('a failed rename keeps its text, and a failed delete keeps the experiment', async () => {
  await show({ initial: { experiments: experiments(1) }, failWrites: true });
  await press('更多操作：实验 1');
  await press('重命名');
  fireEvent.changeText(screen.getByTestId('rename-title'), '新名字');
  await press('保存');
  expect(screen.getByText('保存失败，内容仍在，请重试。')).toBeOnTheScreen();
  expect(screen.getByTestId('rename-title')).toHaveDisplayValue('新名字');
  await press('取消');
  expect(screen.getByTestId('rename-title')).toHaveDisplayValue('新名字');
  await press('放弃', '更多操作：实验 1', '删除', '删除');
  expect(screen.getByText('删除失败，请重试。')).toBeOnTheScreen();
  await press('取消');
  expect(titles()).toEqual(['实验 1']);
});
