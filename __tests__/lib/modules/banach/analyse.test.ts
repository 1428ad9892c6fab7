import { steps } from '@/lib/content/banach/steps';
import { wordsUpTo } from '@/lib/math/free-group';
import { FREE_POINT, orbit } from '@/lib/math/orbit';
import { censusOf, coverOf, landingOf } from '@/lib/modules/banach/analyse';
import { dragged, HOME_CAMERA, project } from '@/lib/modules/banach/camera';
import { banachParams } from '@/lib/modules/banach/params';
import { readWord, withoutLast } from '@/lib/modules/banach/read-word';
import { orbitFigure } from '@/lib/modules/banach/sphere-figures';
import { piecesFigure, vertexOf } from '@/lib/modules/banach/tree-figures';
import { BANACH_STEPS } from '@/lib/records/banach-progress';
import { plain } from '@/lib/text/plain';
import { drawOnPhone } from '@/tests/bench/draw';

test.each([2, 3, 6])('the counts at depth %i match their closed forms', (n) => {
  const total = 2 * 3 ** (n - 1) - 1;
  const branch = (total - 1) / 4;
  expect(coverOf('a', n)).toEqual({ total, stayed: branch + n, moved: total - branch - n });
  expect(coverOf('b', n)).toEqual({ total, stayed: branch, moved: total - branch });
  const words = 2 * 3 ** n - 1;
  expect(censusOf(false, n)).toEqual({ words, points: words, disputed: 0 });
  expect(censusOf(true, n)).toEqual({ words, points: 3 ** n, disputed: n });
});

test('a negative y has a remainder of 1 or 2', () => {
  expect(landingOf('aa')).toEqual({ triple: [-8, -7, 0], remainder: 2 });
});

describe.each([1, -1])('at the end of the move to phase %i', (phase) => {
  const key = ({ x, y }) => [x, y].map((value) => Math.round(value * 1e7)).join();
  const coloured = (figure, kind) =>
    drawOnPhone(figure).layers.filter((layer) => layer.kind === kind && /^s\d/.test(layer.color));

  test('the coloured edges lead to each vertex one level up exactly once', () => {
    const reached = coloured(piecesFigure(5, phase), 'segments').flatMap(({ ends }) =>
      ends.flatMap((x, i) => (i % 4 === 2 ? [key({ x, y: ends[i + 1] })] : [])),
    );
    const wanted = wordsUpTo(4).map((w) => key(vertexOf(w)));
    expect(reached.filter((at) => wanted.includes(at)).sort()).toEqual(wanted.sort());
  });

  test('the coloured dots cover the orbit one level up', () => {
    const figure = orbitFigure({ pole: false, depth: 5, phase, name: 'm' }, HOME_CAMERA);
    const drawn = coloured(figure, 'dots').flatMap(({ xs, ys }) =>
      xs.map((x, i) => key({ x, y: ys[i] })),
    );
    const wanted = orbit(FREE_POINT, 4).map(({ at }) => key(project(HOME_CAMERA, at)));
    expect(drawn).toEqual(expect.arrayContaining(wanted));
  });
});

test('the nearest point of the sphere follows a drag', () => {
  const { x, y } = project(dragged(HOME_CAMERA, 12, 6), HOME_CAMERA.out);
  expect(x).toBeCloseTo(0.1, 2);
  expect(y).toBeCloseTo(-0.05, 2);
});

test.each(['aBB', 'a b^-2', 'ab⁻¹b⁻¹', 'a·b^{-2}', 'ａ ｂ＾（－２）', 'e a*B2', 'ab^−2a^0'])(
  '%s reads as a b⁻¹ b⁻¹',
  (text) => expect(readWord(text)).toEqual({ ok: true, word: 'aBB' }),
);

test('a word that cannot be read names its fault', () => {
  expect(readWord('ab球')).toEqual({ ok: false, fault: { cause: 'character', at: 3 } });
  expect(readWord('a^99999999999')).toEqual({ ok: false, fault: { cause: 'too-long' } });
});

test('erasing takes back a whole letter', () => {
  expect(['ab^-1', 'a^3', 'ab😀'].map(withoutLast)).toEqual(['a', 'aa', 'ab']);
});

test('every state survives a link and a save', () => {
  for (const patch of [{}, { step: 7, word: '', turns: '', answer: 5, rotate: 'b' }]) {
    const params = { ...banachParams.defaults, ...patch };
    expect(banachParams.fromQuery(banachParams.toQuery(params))).toEqual({ params, remarks: [] });
    expect(banachParams.parse(JSON.parse(JSON.stringify(params)))).toEqual(params);
  }
});

test('every formula of the eight pages typesets', () => {
  expect(steps).toHaveLength(BANACH_STEPS);
  for (const { idea, formula, details } of steps) {
    const copies = [idea, formula, ...details.flatMap(({ paragraphs }) => paragraphs)];
    expect(() => copies.map(plain)).not.toThrow();
  }
});
