import { experiment, fullList } from '@/tests/support/records';
import { memoryServices, succeeded } from '@/tests/support/services';

const content = (title: string, note = '') =>
  ({ module: 'fractal', tool: null, params: { level: 5 }, title, note }) as const;

const titles = async ({ experiments }) =>
  (await succeeded(experiments.list())).experiments.map(({ title }) => title);

describe('experiments', () => {
  test('a fresh install has none, and looking writes nothing', async () => {
    const device = memoryServices();
    expect(await titles(device)).toEqual([]);
    expect(device.store.entries.size).toBe(0);
  });

  test('a saved one is found with every field, its title trimmed and its note as typed', async () => {
    const { experiments } = memoryServices();
    const { id } = await succeeded(experiments.create(content('\u3000科赫 ', ' 一\n二 ')));
    const time = Date.UTC(2027, 0, 1) + 1;
    expect(await experiments.find(id)).toEqual({
      id,
      ...content('科赫', ' 一\n二 '),
      createdAt: time,
      updatedAt: time,
    });
    expect(await experiments.find('another')).toBeNull();
  });

  test('renaming moves one to the top, and deleting removes only that one', async () => {
    const device = memoryServices({
      initial: { experiments: [2, 1, 3].map((n) => experiment(n)) },
    });
    await device.experiments.rename('saved-1', '新名字');
    expect(await titles(device)).toEqual(['新名字', '实验 3', '实验 2']);
    await device.experiments.remove('saved-3');
    expect(await titles(device)).toEqual(['新名字', '实验 2']);
  });

  test('an update keeps the id, the creation time and fields from a later release', async () => {
    const opened = experiment(1, { module: 'fractal' });
    const { experiments, store } = memoryServices({
      initial: { experiments: [{ ...opened, tags: ['期中'] }] },
    });
    await experiments.update(opened, content('改过'));
    expect(store.json('experiments')).toEqual([
      { ...opened, ...content('改过'), tags: ['期中'], updatedAt: Date.UTC(2027, 0, 1) + 1 },
    ]);
  });

  test('updating one that was changed or deleted elsewhere saves a new one', async () => {
    const device = memoryServices({ initial: { experiments: [experiment(1)] } });
    await device.experiments.update(experiment(1), content('这边'));
    await device.experiments.update(experiment(1), content('那边'));
    await device.experiments.update(experiment(2), content('已删'));
    expect(await titles(device)).toEqual(['已删', '那边', '这边']);
  });
});

describe('nothing is lost', () => {
  test('fifty saves, a rename and a delete begun at once all take effect', async () => {
    const device = memoryServices({ initial: { experiments: [experiment(1), experiment(2)] } });
    const names = Array.from({ length: 50 }, (_, i) => `第 ${i} 个`);
    await Promise.all([
      ...names.map((name) => device.experiments.create(content(name))),
      device.experiments.remove('saved-1'),
      device.experiments.rename('saved-2', '最后'),
    ]);
    expect(await titles(device)).toEqual([...names, '最后'].reverse());
  });

  test('a failed write is reported, changes nothing and does not block the next', async () => {
    const device = memoryServices({ initial: { experiments: [experiment(1)] }, failWrites: true });
    expect(await device.experiments.create(content('一'))).toEqual({ ok: false, fault: 'write' });
    device.store.failWrites = false;
    await device.experiments.create(content('二'));
    expect(await titles(device)).toEqual(['二', '实验 1']);
  });

  test('a failed read never leads to an overwrite', async () => {
    const { experiments, store } = memoryServices({
      initial: { experiments: [experiment(1)] },
      failReads: true,
    });
    const outcomes = await Promise.all([
      experiments.list(),
      experiments.create(content('一')),
      experiments.update(experiment(1), content('二')),
      experiments.rename('saved-1', '三'),
      experiments.remove('saved-2'),
    ]);
    expect(outcomes).toEqual(Array(5).fill({ ok: false, fault: 'read' }));
    expect(store.json('experiments')).toEqual([experiment(1)]);
  });

  test.each(['[{"id":"a","title":"断', '{"not":"a list"}', 'null'])(
    'the unreadable text %s is set aside before the next write',
    async (text) => {
      const device = memoryServices({ initial: { experiments: text } });
      expect(await succeeded(device.experiments.list())).toEqual({
        experiments: [],
        skipped: 0,
        unreadable: true,
      });
      await device.experiments.create(content('新的'));
      expect(device.store.entries.get('experiments.unreadable.1')).toBe(text);
      expect(await titles(device)).toEqual(['新的']);
    },
  );

  test('a second unreadable text does not replace the first', async () => {
    const { experiments, store } = memoryServices({
      initial: { experiments: '[二', 'experiments.unreadable.1': '[一' },
    });
    await experiments.create(content('新的'));
    expect([1, 2].map((n) => store.entries.get(`experiments.unreadable.${n}`))).toEqual([
      '[一',
      '[二',
    ]);
  });

  test('unreadable text that cannot be set aside stays where it is', async () => {
    const { experiments, store } = memoryServices({
      initial: { experiments: '[坏' },
      failWrites: (key) => key !== 'experiments',
    });
    expect(await experiments.create(content('新的'))).toEqual({ ok: false, fault: 'write' });
    expect([...store.entries]).toEqual([['experiments', '[坏']]);
  });

  test('a damaged or unknown record neither hides the others nor gets dropped', async () => {
    const odd = [
      null,
      7,
      { id: 'saved-1' },
      { ...experiment(8), module: 'topology' },
      experiment(9, { updatedAt: 9e15 }),
    ];
    const device = memoryServices({
      initial: { experiments: [...odd, experiment(1), experiment(2)] },
    });
    await device.experiments.create(content('新的'));
    await device.experiments.rename('saved-2', '改名');
    await device.experiments.remove('saved-1');
    expect(await titles(device)).toEqual(['改名', '新的']);
    expect((await succeeded(device.experiments.list())).skipped).toBe(5);
    expect(device.store.json('experiments').slice(0, 5)).toEqual(odd);
  });

  test('a record that lacks only its note, tool or parameters is still shown', async () => {
    const sparse = experiment(1, { note: null, tool: undefined, params: undefined });
    const { experiments } = memoryServices({ initial: { experiments: [sparse] } });
    expect(await experiments.find('saved-1')).toEqual(experiment(1, { params: undefined }));
  });

  test('of two records with one id, deleting the one shown reveals the other', async () => {
    const device = memoryServices({
      initial: { experiments: [experiment(1), experiment(2, { id: 'saved-1' })] },
    });
    expect(await titles(device)).toEqual(['实验 1']);
    await device.experiments.remove('saved-1');
    expect(await titles(device)).toEqual(['实验 2']);
  });
});

describe('the size limit', () => {
  test('it holds 160 of the longest Chinese notes, and refuses one more', async () => {
    const list = fullList();
    const { experiments, store } = memoryServices({ initial: { experiments: list } });
    expect(list).toHaveLength(160);
    expect(await experiments.create(content('多一个', list[0].note))).toEqual({
      ok: false,
      fault: 'limit',
    });
    expect(store.json('experiments')).toEqual(list);
    await experiments.remove('saved-1');
    expect((await experiments.create(content('多一个', list[0].note))).ok).toBe(true);
  });

  test('a list that is over it can still be shrunk', async () => {
    const list = [experiment(1), experiment(2, { note: 'x'.repeat(1_100_000) })];
    const device = memoryServices({ initial: { experiments: list } });
    await device.experiments.remove('saved-1');
    expect(await titles(device)).toEqual(['实验 2']);
  });
});
