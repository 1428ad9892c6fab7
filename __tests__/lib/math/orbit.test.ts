import { INVERSE, LETTERS, pieceOf, wordsUpTo } from '@/lib/math/free-group';
import { act, FREE_POINT, onSphere, orbit, partTurn, POLE_OF_B } from '@/lib/math/orbit';

const distance = (u, v) => Math.hypot(...u.map((value, i) => value - v[i]));

test('different words up to length 8 give different orbit points', () => {
  expect(orbit(FREE_POINT, 8)).toHaveLength(2 * 3 ** 8 - 1);
});

test('a word of length n gives integers with x² + 2y² + z² = 2·9ⁿ', () => {
  const strays = wordsUpTo(8).filter((w) => {
    const [x, y, z] = act(w, FREE_POINT);
    return x * x + 2 * y * y + z * z !== 2 * 9 ** w.length;
  });
  expect(strays).toEqual([]);
});

test('nine states are reachable modulo 3, and in none is y a multiple of 3', () => {
  const states = new Map([['start', { last: null, triple: FREE_POINT }]]);
  for (const { last, triple } of states.values()) {
    for (const letter of LETTERS.filter((g) => INVERSE[g] !== last)) {
      const next = act(letter, triple).map((value) => ((value % 3) + 3) % 3);
      states.set(letter + next, { last: letter, triple: next });
    }
  }
  expect(states.size).toBe(9);
  expect([...states.values()].filter(({ triple }) => triple[1] === 0)).toEqual([]);
});

test('words act from the right, a about z and b about x', () => {
  const sine = (2 * Math.SQRT2) / 3;
  expect(distance(onSphere(act('a', FREE_POINT)), [-sine, 1 / 3, 0])).toBeLessThan(1e-15);
  expect(distance(onSphere(act('ba', FREE_POINT)), [-sine, 1 / 9, sine / 3])).toBeLessThan(1e-15);
});

test.each(LETTERS)('the drawn rotation %s lands on the integer orbit', (g) => {
  for (const w of wordsUpTo(3)) {
    const turned = partTurn(g, 1)(onSphere(act(w, FREE_POINT)));
    expect(distance(turned, onSphere(act(g + w, FREE_POINT)))).toBeLessThan(1e-14);
  }
});

test('the pole of b has 3ⁿ points within n letters, and three pieces claim it', () => {
  for (const n of [1, 2, 6]) expect(orbit(POLE_OF_B, n)).toHaveLength(3 ** n);
  expect(orbit(POLE_OF_B, 1)[0].words.map(pieceOf)).toEqual([1, 3, 4]);
});
