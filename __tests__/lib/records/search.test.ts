import { excerpt, searchExperiments, searchWords } from '@/lib/records/search';
import { experiment } from '@/tests/support/records';

const list = [
  experiment(1, { title: 'Koch 曲线', note: '斜率（约 1.26）', module: 'fractal' }),
  experiment(2, { title: '差商', note: '斜率不收敛' }),
];
const found = (query, module = null) =>
  searchExperiments(list, module, searchWords(query)).map(({ id }) => id);

test('every word must be in the title or the note', () => {
  expect(found('斜率')).toEqual(['saved-1', 'saved-2']);
  expect(found(' 斜率\u3000差商 ')).toEqual(['saved-2']);
  expect(found('斜率', 'fractal')).toEqual(['saved-1']);
});

test('case and width do not matter, and punctuation stands for itself', () => {
  expect(found('ｋＯＣＨ (约')).toEqual(['saved-1']);
  expect(found('.*')).toEqual([]);
});

test('an excerpt starts shortly before a late match, even after characters that fold longer', () => {
  expect(excerpt('𝔽……一二三\n四五 ＫＯＣＨ 六', ['koch'], 3)).toEqual([
    { text: '…四五 ', matches: false },
    { text: 'ＫＯＣＨ', matches: true },
    { text: ' 六', matches: false },
  ]);
});
