// The files are those of expo-file-system's own in-memory mock.
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { SettingsScreen } from '@/components/screens/settings/settings-screen';
import { shareFile } from '@/services/share-file';
import backup from '@/tests/fixtures/backup-v1.json';
import stored from '@/tests/fixtures/store-v1.json';
import { memoryStore } from '@/tests/support/memory-store';
import { press, renderScreen } from '@/tests/support/render-screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function write(text, ...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

const namesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : entry.name));

/** Has the picker answer as its native code does: iOS always copies, and either copies on request. */
function choose(text) {
  const original = write(text, Paths.document, 'chosen.json');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true } = {}) => {
    let file = original;
    if (Platform.OS === 'ios') file = write(text, Paths.cache, 'Inbox', original.name);
    if (copyToCacheDirectory) file = write(text, Paths.cache, 'DocumentPicker', 'copy.json');
    return { assets: [{ name: original.name, uri: file.uri }] };
  });
  return original;
}

const open = (options) => renderScreen(<SettingsScreen />, { store: memoryStore(options) });

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

test('an import is previewed, survives a failed write, and has nothing to add a second time', async () => {
  choose(JSON.stringify(backup));
  const { store } = await open({ failWrites: true });
  await press(/^导入备份，/);
  expect(screen.getByTestId('import-preview')).toHaveTextContent(/新增 8 个实验/);
  await press('导入');
  expect(screen.getByTestId('import-message')).toHaveTextContent(/存储空间可能已满/);
  store.failWrites = false;
  await press('导入', /^导入备份，/);
  expect(store.json('experiments')).toEqual(backup.experiments);
  expect(screen.getByTestId('import-message')).toHaveTextContent(/没有新的内容/);
});

test.each([
  ['a backup', JSON.stringify(backup), 'import-preview'],
  ['a file that is refused', 'a diary', 'import-message'],
])('picking %s leaves the original and no copy', async (_, text, answer) => {
  const original = choose(text);
  await open();
  await press(/^导入备份，/);
  expect(screen.getByTestId(answer)).toBeOnTheScreen();
  expect(namesIn(Paths.cache)).toEqual([]);
  expect(original.textSync()).toBe(text);
});

test('deleting all data takes every copy of a file from the cache, and nothing else', async () => {
  write('', Paths.cache, 'font.ttf');
  write('', Paths.cache, 'DocumentPicker', 'interrupted.json');
  await shareFile({ name: 'figure.png', mimeType: 'image/png', content: Uint8Array.of(137) });
  await open({ initial: stored });
  await press(/^导出备份，/);
  const [shared] = shareAsync.mock.lastCall;
  expect(JSON.parse(new File(shared).textSync()).experiments).toEqual(stored.experiments);
  expect(namesIn(Paths.cache)).toHaveLength(4);

  await press(/^删除全部数据，/, '全部删除');
  expect(namesIn(Paths.cache)).toEqual(['font.ttf']);
});

test('a copy that cannot be deleted is reported, and the records go all the same', async () => {
  const { store } = await open({ initial: stored });
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('refused');
  });
  await press(/^导出备份，/, /^删除全部数据，/, '全部删除');
  expect(screen.getByText('没能全部删除，请重试。')).toBeOnTheScreen();
  expect([...store.entries.keys()]).toEqual(['settings']);
  await press('全部删除');
  expect(namesIn(Paths.cache)).toEqual([]);
});

test('a share sheet or picker that fails is reported, and a cancelled picker is not', async () => {
  shareAsync.mockRejectedValueOnce(new Error('refused'));
  getDocumentAsync.mockResolvedValueOnce({ assets: null }).mockRejectedValueOnce(new Error('no'));
  await open();
  await press(/^导出备份，/, /^导入备份，/);
  expect(screen.getByText('没能导出备份，请重试。')).toBeOnTheScreen();
  expect(screen.queryByTestId('import-message')).toBeNull();
  await press(/^导入备份，/);
  expect(screen.getByTestId('import-message')).toHaveTextContent(/没能打开这个文件/);
});
