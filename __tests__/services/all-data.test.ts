import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { openBackup } from '@/services/all-data';
import { readSettings } from '@/services/settings';
import stored from '@/tests/fixtures/store-v1.json';
import { experiment, fullList } from '@/tests/support/records';
import { incomingFile, memoryServices, succeeded } from '@/tests/support/services';

const fixture = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const open = (content) => succeeded(openBackup(incomingFile(content)));
const exported = async ({ allData }) => open((await succeeded(allData.exportBackup())).content);
const backupOf = (initial) => exported(memoryServices({ initial }));

describe('the first formats open whole', () => {
  test('the stored sample', async () => {
    const { experiments, banach, practice, storage, allData } = memoryServices({ initial: stored });
    expect(await succeeded(experiments.list())).toEqual({
      experiments: stored.experiments.slice(0, 8).reverse(),
      skipped: 1,
      unreadable: false,
    });
    expect(await succeeded(banach.read())).toEqual(stored.banachProgress);
    expect(await succeeded(practice.read())).toEqual(stored.practiceProgress);
    expect(await succeeded(readSettings(storage))).toEqual(stored.settings);
    expect(await succeeded(allData.usage())).toEqual({
      experiments: 8,
      bytes: Buffer.byteLength(JSON.stringify(stored.experiments)),
      unreadable: 2,
    });
  });

  test('the exported sample holds what the stored one does', async () => {
    expect(await open(fixture)).toEqual(await backupOf(stored));
  });
});

test('deleting all leaves only the settings, and an import brings every byte back', async () => {
  const device = memoryServices({ initial: stored });
  const before = new Map(device.store.entries);
  const backup = await exported(device);
  await device.allData.deleteAll();
  expect([...device.store.entries.keys()]).toEqual(['settings']);
  await device.allData.importBackup(backup);
  expect(device.store.entries).toEqual(before);
});

test('an entry that the device cannot read back can be deleted, but not exported as empty', async () => {
  const { allData, store } = memoryServices({
    initial: stored,
    failReads: (key) => key === 'experiments',
  });
  expect(await allData.exportBackup()).toEqual({ ok: false, fault: 'read' });
  await succeeded(allData.deleteAll());
  expect(store.entries.has('experiments')).toBe(false);
});

test('unreadable text is exported whether or not it has been set aside yet', async () => {
  const { unreadable } = await backupOf({ experiments: '[二', 'experiments.unreadable.1': '[一' });
  expect(unreadable.map(({ text }) => text)).toEqual(['[一', '[二']);
});

describe('import', () => {
  test('a preview says what would be added and adds nothing', async () => {
    const initial = { experiments: [stored.experiments[0]], settings: { theme: 'light' } };
    const { allData, store } = memoryServices({ initial });
    const before = new Map(store.entries);
    expect(await succeeded(allData.previewImport(await open(fixture)))).toEqual({
      added: stored.experiments.slice(1, 8),
      conflicts: [],
      present: 1,
      banachStep: 4,
      statements: 2,
      settings: ['sampleDensity', 'windowAngle'],
      unreadable: 2,
      changesAnything: true,
    });
    expect(store.entries).toEqual(before);
  });

  test('a conflict keeps both sides', async () => {
    const [mine, theirs] = ['我的', '你的'].map((note) => experiment(1, { note }));
    const { allData, store } = memoryServices({ initial: { experiments: [mine] } });
    await allData.importBackup(await backupOf({ experiments: [theirs] }));
    expect(store.json('experiments')).toEqual([
      mine,
      { ...theirs, id: expect.stringMatching(/^id-/), copyOf: mine.id },
    ]);
  });

  test('the same file with its keys in another order adds nothing', async () => {
    const reversed = JSON.stringify(JSON.parse(fixture), (_key, value) =>
      value && typeof value === 'object' && !Array.isArray(value)
        ? Object.fromEntries(Object.entries(value).reverse())
        : value,
    );
    const { allData } = memoryServices({ initial: stored });
    expect(await succeeded(allData.importBackup(await open(reversed)))).toMatchObject({
      present: 9,
      changesAnything: false,
    });
  });

  test('progress takes the further step, the larger counts and what the later answer owes', async () => {
    const answers = (seen, right, owed, updatedAt) => ({ seen, right, owed, updatedAt });
    const { allData, store } = memoryServices({
      initial: {
        banachProgress: { step: 0, updatedAt: 9 },
        practiceProgress: { a: answers(5, 4, 0, 1), b: answers(1, 0, 2, 9) },
      },
    });
    await allData.importBackup(
      await backupOf({
        banachProgress: { step: 5, updatedAt: 1 },
        practiceProgress: { a: answers(1, 0, 2, 2), b: answers(3, 3, 0, 2) },
      }),
    );
    expect(store.json('banachProgress').step).toBe(5);
    expect(store.json('practiceProgress')).toEqual({
      a: answers(5, 4, 2, 2),
      b: answers(3, 3, 2, 9),
    });
  });

  test.each([
    'experiments',
    'banachProgress',
    'practiceProgress',
    'settings',
    'experiments.unreadable.1',
  ])('a failure at %s changes nothing', async (failing) => {
    const initial = { experiments: [experiment(1)], banachProgress: '{坏' };
    const { allData, store } = memoryServices({ initial, failWrites: (key) => key === failing });
    const before = new Map(store.entries);
    expect(await allData.importBackup(await open(fixture))).toEqual({ ok: false, fault: 'write' });
    expect(store.entries).toEqual(before);
  });

  test('a merge past the size limit is refused at the preview', async () => {
    const { allData } = memoryServices({ initial: { experiments: fullList() } });
    const backup = await backupOf({ experiments: [experiment(900, { note: '测'.repeat(2000) })] });
    expect(await allData.previewImport(backup)).toEqual({ ok: false, fault: 'limit' });
  });

  test('two devices that swap backups hold the same notes, and further swaps add nothing', async () => {
    const record = fc
      .tuple(fc.nat(4), fc.constantFrom('甲', '乙', '丙'))
      .map(([n, note]) => experiment(n, { note }));
    const list = fc.uniqueArray(record, { selector: ({ id }) => id });
    const notes = (records) => records.map(({ title, note }) => title + note).sort();
    await fc.assert(
      fc.asyncProperty(list, list, async (...lists) => {
        const [a, b] = lists.map((experiments) => memoryServices({ initial: { experiments } }));
        const first = await exported(a);
        await b.allData.importBackup(first);
        await a.allData.importBackup(await exported(b));
        for (const { store, allData } of [a, b]) {
          expect(notes(store.json('experiments'))).toEqual([...new Set(notes(lists.flat()))]);
          for (const backup of [first, await exported(a), await exported(b)]) {
            expect((await succeeded(allData.importBackup(backup))).changesAnything).toBe(false);
          }
        }
      }),
    );
  });
});

describe('opening a file', () => {
  const json = JSON.parse(fixture);
  const changed = (fields) => JSON.stringify({ ...json, ...fields });
  const faultOf = async (content) => (await openBackup(incomingFile(content))).fault;

  test.each([
    ['a byte-order mark', `\ufeff${fixture}`],
    ['CRLF', fixture.replaceAll('\n', '\r\n')],
    ['tabs', JSON.stringify(json, null, '\t')],
    ['no spaces', JSON.stringify(json)],
    [
      'escaped Chinese',
      fixture.replace(/[\u1000-\uffff]/g, (c) => `\\u${c.charCodeAt(0).toString(16)}`),
    ],
  ])('saved again with %s, it is the same backup', async (_name, text) => {
    expect(await open(text)).toEqual(await open(fixture));
  });

  test.each([
    [{ kind: 'empty' }, ' \n'],
    [{ kind: 'foreign' }, '{"name":"fanlijing","version":1}'],
    [{ kind: 'foreign' }, 'title,note\n甲,乙'],
    [{ kind: 'foreign' }, 'null'],
    [{ kind: 'not-utf-8' }, Buffer.from(`\ufeff${fixture}`, 'utf16le')],
    [{ kind: 'not-json' }, fixture.replace('"version": 1,', '"version": 1')],
    [{ kind: 'not-json' }, fixture.replace('"version"', '"version')],
    [{ kind: 'newer', version: 2 }, changed({ version: 2, experiments: {} })],
    [{ kind: 'damaged', field: 'version' }, changed({ version: '1' })],
    [{ kind: 'damaged', field: 'experiments' }, changed({ experiments: undefined })],
    [{ kind: 'damaged', field: 'banachProgress' }, changed({ banachProgress: { step: 8 } })],
  ])('the cause %j is named', async (fault, content) => {
    expect(await faultOf(content)).toEqual(fault);
  });

  test('cut at any byte, it is reported as cut off', async () => {
    const bytes = Buffer.from(fixture.trim());
    const kinds = new Set();
    for (let end = 1; end < bytes.length; end++)
      kinds.add((await faultOf(bytes.subarray(0, end))).kind);
    expect([...kinds]).toEqual(['cut-off']);
  });

  test('an oversized one is refused unread, and an unreadable one is reported', async () => {
    const arrayBuffer = jest.fn(() => Promise.reject(new Error('gone')));
    expect((await openBackup({ name: 'film', size: 20_000_001, arrayBuffer })).fault).toEqual({
      kind: 'oversized',
    });
    expect(arrayBuffer).not.toHaveBeenCalled();
    expect((await openBackup({ name: 'gone', size: 1, arrayBuffer })).fault).toEqual({
      kind: 'unopened',
    });
  });
});
