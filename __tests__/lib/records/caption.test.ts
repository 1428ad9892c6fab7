import { fitTitle, noteProblem, titleProblem } from '@/lib/records/caption';

test.each(['', '  ', '\u3000\u200b\n'])('the title %j is blank', (title) => {
  expect(titleProblem(title)).toEqual({ kind: 'blank' });
});

test('a title holds 60 characters and a note 2000, however many code units they take', () => {
  expect(titleProblem(` ${'𝔽'.repeat(60)} `)).toBeUndefined();
  expect(titleProblem('题'.repeat(61))).toEqual({ kind: 'long', limit: 60, excess: 1 });
  expect(noteProblem('𝔽'.repeat(2000))).toBeUndefined();
  expect(noteProblem('记'.repeat(2003))).toEqual({ kind: 'long', limit: 2000, excess: 3 });
});

test('a long suggestion is cut to a title that can be saved', () => {
  expect(fitTitle('𝔽'.repeat(60))).toBe('𝔽'.repeat(60));
  expect(fitTitle('𝔽'.repeat(61))).toBe(`${'𝔽'.repeat(59)}…`);
});
