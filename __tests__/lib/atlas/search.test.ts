import fc from 'fast-check';

import { browse } from '@/lib/atlas/browse';
import { atlas } from '@/lib/atlas/catalogue';
import { highlight } from '@/lib/atlas/highlight';
import { atlasParams, cycle } from '@/lib/atlas/params';
import { search } from '@/lib/atlas/search';

const found = (text: string): string[] =>
  search(atlas.entries, text, atlas.pinyin).map(({ id }) => id);

test.each([
  ['黎曼函数', 'thomae'],
  ['托马', 'thomae'],
  ['Thomae', 'thomae'],
  ['Thomae’s function', 'thomae'],
  ['thomae function', 'thomae'],
  ['　ＴＨＯＭＡＥ ', 'thomae'],
  ['Thomae函数', 'thomae'],
  ['limanhanshu', 'thomae'],
  ["li'man'han'shu", 'thomae'],
  ['lí màn hán shù', 'thomae'],
  ['狄利克雷函数', 'dirichlet'],
  ['dilikelei', 'dirichlet'],
  ['dlkl', 'dirichlet'],
  ['魔鬼阶梯？', 'cantor-function'],
  ['tiaohejishu', 'harmonic-series'],
  ['zhanggao', 'tall-typewriter'],
  ['sin(1/x)', 'sin-reciprocal'],
  ['x²sin（1/x）', 'x2-sin-reciprocal'],
  ['x^2*sin(1/x^2)', 'x2-sin-reciprocal-square'],
  ['√x', 'square-root'],
  ['sum((-1)^n/√n+1/n)', 'equivalent-terms'],
])('%s finds %s first', (text, id) => {
  expect(found(text)[0]).toBe(id);
});

test('every entry is found by each of its aliases', () => {
  const missed = atlas.entries.flatMap(({ id, aliases }) =>
    aliases.filter((alias) => !found(alias).includes(id)),
  );
  expect(missed).toEqual([]);
});

test('several words must all match', () => {
  expect(found('锯齿 不可导')).toEqual(['takagi']);
  expect(found('锯齿 调和')).toEqual([]);
});

test('any text is only text to the search and to its highlight', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(found(text).length).toBeLessThanOrEqual(atlas.entries.length);
      const pieces = highlight(`a${text}b`, text).map((span) => ('text' in span ? span.text : ''));
      expect(pieces.join('')).toBe(`a${text}b`);
    }),
  );
  expect(found('.*')).toEqual([]);
});

test('a highlight takes in the 不 before a match', () => {
  const marked = highlight('一个可导，一个不可导', '可导').filter((span) => 'underlined' in span);
  expect(marked).toMatchObject([{ text: '可导' }, { text: '不可导' }]);
});

test('a chip goes from free to holding to failing to free', () => {
  const holding = cycle({ has: [], lacks: [] }, 'bounded');
  const failing = cycle(holding, 'bounded');
  expect([holding, failing, cycle(failing, 'bounded')]).toEqual([
    { has: ['bounded'], lacks: [] },
    { has: [], lacks: ['bounded'] },
    { has: [], lacks: [] },
  ]);
});

describe('a link', () => {
  const open = (query: Record<string, string>) =>
    browse(atlas, atlasParams.fromQuery(query).params);

  test('without a kind takes the kind of its properties', () => {
    expect(open({ has: 'pointwise', lacks: 'uniform' }).theory.kind).toBe('sequence');
  });

  test.each(['nonsense', 'constructor'])('with the unknown property %s is reported', (has) => {
    expect(atlasParams.fromQuery({ has }).remarks).toEqual([{ kind: 'unreadable', name: 'has' }]);
  });

  test('that both wants and refuses a property is impossible', () => {
    expect(open({ has: 'bounded', lacks: 'bounded' }).answer.kind).toBe('impossible');
  });

  test('whose search text hides every example still says that there are some', () => {
    const { answer, entries } = open({ has: 'continuous', q: '调和级数' });
    expect([answer.kind, entries]).toEqual(['examples', []]);
  });
});
