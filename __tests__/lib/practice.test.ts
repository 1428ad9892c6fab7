import fc from 'fast-check';

import { atlas } from '@/lib/atlas/catalogue';
import { candidates } from '@/lib/content/practice/candidates';
import { PRACTICE_TOPICS, statements, statementsIn } from '@/lib/practice/bank';
import { dealRound, markOf } from '@/lib/practice/round';
import { afterAnswer } from '@/lib/records/practice-progress';
import { plain } from '@/lib/text/plain';

const pairs = [...new Set(statements.map(({ pair }) => pair))];

test('there are at least 100 distinct statements, and every formula typesets', () => {
  expect(statements.length).toBeGreaterThanOrEqual(100);
  for (const read of [(s) => s.id, (s) => plain(s.text), (s) => plain(s.reason)]) {
    expect(new Set(statements.map(read)).size).toBe(statements.length);
  }
});

test('each false statement offers four different objects, and its counterexample is in the atlas', () => {
  for (const { counterexample, decoys } of pairs) {
    expect(new Set([counterexample, ...decoys].map((id) => plain(candidates[id]))).size).toBe(4);
  }
  expect(pairs.map((pair) => pair.counterexample).filter((id) => !atlas.find(id))).toEqual([]);
});

test('neither length nor a telltale word gives the answer away', () => {
  const longer = pairs.filter(
    (pair) => plain(pair.true.text).length > plain(pair.false.text).length,
  );
  expect(longer.length / pairs.length).toBeLessThan(0.6);
  expect(statements.filter(({ text }) => /一定|必|总是|可能/.test(plain(text)))).toEqual([]);
});

test('a round has ten statements from ten different pairs', () => {
  const draws = fc.infiniteStream(fc.integer({ min: 0, max: 999 }));
  fc.assert(
    fc.property(fc.constantFrom('mixed', ...PRACTICE_TOPICS), draws, (deck, stream) => {
      const round = dealRound(deck, {}, () => stream.next().value / 1000);
      expect(new Set(round.map(({ pair }) => pair)).size).toBe(10);
    }),
  );
});

test('two rounds cover a topic', () => {
  const first = dealRound('measure', {}, () => 0.5);
  const progress = Object.fromEntries(first.map(({ id }) => [id, afterAnswer(undefined, true, 1)]));
  const both = [...first, ...dealRound('measure', progress, () => 0.5)];
  expect(new Set(both.map(({ id }) => id)).size).toBe(20);
});

test('a false statement is right only with its counterexample', () => {
  const statement = statements.find(({ isTrue }) => !isTrue);
  const { counterexample, decoys } = statement.pair;
  expect(markOf(statement, false, null)).toBeNull();
  expect(markOf(statement, false, counterexample)).toBe('right');
  expect(markOf(statement, false, decoys[0])).toBe('wrong-pick');
  expect(markOf(statement, true, counterexample)).toBe('wrong');
});

test('a missed statement leaves the mistake book after two right answers', () => {
  const { id } = statements[0];
  let progress = {};
  const sizes = [false, true, true].map((right) => {
    progress = { [id]: afterAnswer(progress[id], right, 1) };
    return statementsIn('mistakes', progress).length;
  });
  expect(sizes).toEqual([1, 1, 0]);
});
