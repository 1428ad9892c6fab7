import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { SaveButton } from '@/components/saving/save-button';
import { memoryStore } from '@/tests/support/memory-store';
import { experiment, fullList } from '@/tests/support/records';
import { renderScreen, settle } from '@/tests/support/render-screen';

const draft = { module: 'pathological', tool: null, params: { N: 3 } } as const;
const type = (field, text) => fireEvent.changeText(screen.getByTestId(`save-${field}`), text);

async function press(...testIDs) {
  for (const testID of testIDs) fireEvent.press(screen.getByTestId(testID));
  await settle();
}

function Module({ initial }) {
  const [opened, setOpened] = useState(initial);
  return <SaveButton draft={draft} suggestedTitle="建议" opened={opened} onSaved={setOpened} />;
}

async function openSheet(options = {}, opened = null) {
  const { store } = await renderScreen(<Module initial={opened} />, {
    store: memoryStore(options),
  });
  await press('save');
  return store;
}

test('a double tap saves once and closes the sheet', async () => {
  const store = await openSheet();
  type('note', '笔记');
  await press('save-confirm', 'save-confirm');
  expect(store.json('experiments')).toMatchObject([{ ...draft, title: '建议', note: '笔记' }]);
  expect(screen.queryByTestId('save-title')).toBeNull();
});

test('saving again updates under the same title, and adds under another', async () => {
  const store = await openSheet();
  for (const [field, text] of [
    ['title', '一'],
    ['note', '补记'],
    ['title', '二'],
  ]) {
    type(field, text);
    await press('save-confirm');
    await press('save');
  }
  expect(store.json('experiments')).toMatchObject([{ title: '一', note: '补记' }, { title: '二' }]);
});

test('a blank title and overlong text are refused by name', async () => {
  const store = await openSheet();
  type('title', ' ');
  type('note', '记'.repeat(2001));
  await press('save-confirm');
  expect(screen.getByTestId('save-error')).toHaveTextContent('请填写标题。');
  type('title', '题'.repeat(62));
  expect(screen.getByTestId('save-error')).toHaveTextContent('标题最多 60 个字符，现在多了 2 个。');
  type('title', '题');
  await press('save-confirm');
  expect(screen.getByTestId('save-error')).toHaveTextContent(/笔记最多 2000 个字符/);
  expect(store.entries.size).toBe(0);
});

test.each(['failWrites', 'failReads'])(
  '%s keeps the sheet open with its text, for a retry',
  async (fault) => {
    const store = await openSheet({ [fault]: true, initial: { experiments: [experiment(1)] } });
    type('note', '别丢');
    await press('save-confirm');
    expect(screen.getByTestId('save-error')).toHaveTextContent('保存失败，内容仍在，请重试。');
    store[fault] = false;
    await press('save-confirm');
    expect(store.json('experiments')).toMatchObject([experiment(1), { note: '别丢' }]);
  },
);

test('a save past the size limit names the limit', async () => {
  await openSheet({ initial: { experiments: fullList() } });
  type('note', '记'.repeat(2000));
  await press('save-confirm');
  expect(screen.getByTestId('save-error')).toHaveTextContent(/不能超过 1 MB/);
});

test('closing with typed text asks first', async () => {
  await openSheet();
  type('note', '别丢');
  fireEvent.press(screen.getByLabelText('关闭'));
  fireEvent.press(screen.getByLabelText('继续编辑'));
  expect(screen.getByTestId('save-note')).toHaveDisplayValue('别丢');
  fireEvent.press(screen.getByLabelText('取消'));
  fireEvent.press(screen.getByLabelText('放弃'));
  expect(screen.queryByTestId('save-note')).toBeNull();
});

test.each([
  ['save-confirm', [{ id: 'saved-1', params: { N: 3 } }]],
  ['save-as-new', [experiment(1), { id: 'id-1', title: '实验 1', params: { N: 3 } }]],
])('%s on an opened experiment stores what it says', async (button, expected) => {
  const store = await openSheet({ initial: { experiments: [experiment(1)] } }, experiment(1));
  await press(button);
  expect(store.json('experiments')).toMatchObject(expected);
});
