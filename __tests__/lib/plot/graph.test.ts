import { graphText } from '@/lib/content/expr';
import { constant } from '@/lib/expr/constant';
import { expression } from '@/lib/expr/parse';
import { finish, inStages } from '@/lib/math/task';
import { graphOf } from '@/lib/plot/graph';

function drawn(text: string, a: string, b: string, columns = 500) {
  const domain = [constant(a).approx, constant(b).approx] as const;
  const graph = graphOf(expression(text), { x: [-1e9, 1e9], columns, moving: false }, { domain });
  const points = (kind: 'line' | 'dots', hollow?: boolean) =>
    graph.layers.flatMap((layer) =>
      layer.kind === kind && (layer.kind === 'line' || layer.hollow === hollow)
        ? Array.from(layer.xs, (x, i) => ({ x, y: layer.ys[i] }))
        : [],
    );
  const bands = graph.layers.filter((layer) => layer.kind === 'band');
  const banded = bands
    .flatMap(({ xs, lower, upper }) =>
      Array.from(lower, (low, i) => ({ x: xs[i], low, high: upper[i] })),
    )
    .filter(({ low }) => !Number.isNaN(low));
  const line = points('line');
  const chords = line
    .slice(1)
    .map((to, i) => ({ from: line[i], to }))
    .filter(({ from, to }) => !Number.isNaN(from.y + to.y));
  const dots = (hollow: boolean) =>
    points('dots', hollow).map(({ x, y }) => [x, Math.round(y * 100) / 100 + 0]);
  return {
    ...graph,
    chords,
    top: Math.max(...chords.map(({ to }) => to.y)),
    crosses: (x: number) => chords.some(({ from, to }) => from.x < x && x < to.x),
    hollow: dots(true),
    filled: dots(false),
    band: bands[0],
    banded,
    labels: graph.legend.map(({ label }) => label),
  };
}

describe.each([200, 500, 1000])('in %i columns', (columns) => {
  test.each([
    ['tan(x)', Math.PI / 2],
    ['abs(1/(x-1))', 1],
    ['1/(x^2-2x+1)', 1],
    ['1/(x^2-2)', Math.SQRT2],
    ['x+1e-9/(x-0.3011)', 0.3011],
  ])('no line crosses the pole of %s, which does not stretch the heights', (text, pole) => {
    const graph = drawn(text, '0', '2.1', columns);
    expect(graph.crosses(pole)).toBe(false);
    expect(graph.y[1] - graph.y[0]).toBeLessThan(200);
  });

  test('no line crosses a jump, and the dots tell which end is included', () => {
    const graph = drawn('x-floor(x)', '0.1', '2', columns);
    expect(graph.chords.filter(({ from, to }) => to.y < from.y)).toEqual([]);
    expect(graph.hollow).toEqual([
      [1, 1],
      [2, 1],
    ]);
    expect(graph.filled).toEqual([
      [1, 0],
      [2, 0],
    ]);
  });

  test.each([
    ['(x-2)/(x-2)', '1', '3', [2, 1]],
    ['(x-2)/(x-2)', '1', 'pi', [2, 1]],
    ['(9x^2-1)/(3x-1)', '0', '1', [1 / 3, 2]],
    ['(1-cos(x))/x^2', '-1', '1.1', [0, 0.5]],
    ['sin(x)/(x-pi)', '0', '4', [Math.PI, -1]],
    ['x*ln(x)', '0', '1', [0, 0]],
  ])('%s on [%s, %s] has one hollow hole', (text, a, b, hole) => {
    const graph = drawn(text, a, b, columns);
    expect(graph).toMatchObject({ hollow: [hole], filled: [], undefinedPoints: 1 });
  });

  test.each([
    ['(x^2-2)/(x-sqrt(2))', Math.SQRT2, [2.83], []],
    ['(x^4-4)/(x^2-2)', Math.SQRT2, [4], []],
    ['(x^3-2)/(x^3-2)', Math.cbrt(2), [1], []],
    ['(exp(2x)-16)/(exp(x)-4)', Math.log(4), [8], []],
    ['floor(x^2)', Math.SQRT2, [1], [2]],
  ])('%s has its dots at an irrational point', (text, x, hollow, filled) => {
    const dots = (ys: number[]) => ys.map((y) => [expect.closeTo(x, 12), y]);
    expect(drawn(text, '1.1', '1.7', columns)).toMatchObject({
      hollow: dots(hollow),
      filled: dots(filled),
      undefinedPoints: 1 - filled.length,
    });
  });

  test.each(['1e8', '1e20'])('a spike of steepness %s is drawn to its top', (steepness) => {
    const graph = drawn(`exp(-${steepness}*(x-0.3)^2)`, '0', 'sqrt(2)', columns);
    expect(graph.top).toBeCloseTo(1, 2);
    expect(graph.y[1]).toBeGreaterThan(1);
  });

  test.each(['0', '-0.1', '-0.0731'])(
    'sin(1/x) from %s is a band from −1 to 1 right up to 0',
    (a) => {
      const { banded, labels } = drawn('sin(1/x)', a, '0.1', columns);
      const column = (0.1 - Number(a)) / columns;
      for (let x = Math.max(Number(a), -0.002); x < 0.002; x += column / 3) {
        const { low, high } = banded.find((it) => it.x <= x && x <= it.x + 1.001 * column);
        expect([low, high]).toEqual([expect.closeTo(-1, 1), expect.closeTo(1, 1)]);
      }
      expect(labels).toContain(graphText.band);
    },
  );

  test('a band has the true amplitude, though the bounds are loose', () => {
    const { banded } = drawn('sin(20000x)+cos(20000x)', '0', '1', columns);
    expect(banded).toHaveLength(columns);
    const reaches = banded.flatMap(({ low, high }) => [-low, high]);
    expect(Math.max(...reaches)).toBeLessThanOrEqual(Math.SQRT2);
    expect(Math.min(...reaches)).toBeGreaterThan(0.97 * Math.SQRT2);
  });

  test('a band spans a jump only in the jump’s own column', () => {
    const { banded } = drawn('floor(x)+sin(20000x)/10', '0.5', '1.6', columns);
    expect(banded).toHaveLength(columns);
    const spanning = banded.filter(({ low, high }) => low < 0.89 && high > 0.11);
    expect(spanning).toEqual([banded.findLast(({ x }) => x < 1)]);
  });
});

test.each(['exp(x)*exp(-x)', 'sin(x)^2+cos(x)^2-1'])('rounding in %s is not magnified', (text) => {
  const graph = drawn(text, '-3', '3');
  expect(graph.y[1] - graph.y[0]).toBeGreaterThan(0.9);
  expect(graph.chords).toHaveLength(500);
});

test('a small function still fills the heights', () => {
  expect(drawn('1e-20*sin(x)', '0', '7').y[1]).toBeLessThan(2e-20);
});

test('x^0.5 leaves a gap on the left, and its undefined samples are counted', () => {
  const graph = drawn('x^0.5', '-4', '4');
  expect(graph.undefinedPoints).toBe(250);
  expect(graph.chords[0].from).toEqual({ x: 0, y: 0 });
});

test('overflow is not counted as undefined', () => {
  expect(drawn('exp(x)/exp(x)', '0', '1000').undefinedPoints).toBe(0);
});

test('loose bounds do not cut a continuous graph', () => {
  const { chords } = drawn('sqrt(x^2-2x+1)', '0', '3');
  expect(chords.reduce((length, { from, to }) => length + to.x - from.x, 0)).toBeCloseTo(3, 4);
});

test('oscillation finer than a column is a band, even when it matches the columns', () => {
  const { band, chords } = drawn('sin(4000pi*x)', '0', '1');
  expect(chords).toEqual([]);
  expect(new Set(Array.from(band?.upper ?? []))).toEqual(new Set([1]));
  expect(drawn('sin(1/x)', '-0.5', '1')).toMatchObject({ undefinedPoints: 1, hollow: [] });
});

test('a band does not borrow heights from across a jump', () => {
  const { banded } = drawn('sin(1/x)+3*abs(x)/x', '-1', '1');
  expect(banded.length).toBeGreaterThan(2);
  expect(banded.filter(({ low, high }) => low < 1.99 && high > -1.99)).toEqual([]);
});

test.each([
  ['sin(6000x)+0.9*exp(-10^12*(x-1/3)^2)', Math.sin(2000) + 0.9],
  ['sin(300x)+5*exp(-10^10*(x-0.7163)^2)', Math.sin(214.89) + 5],
])('oscillation does not hide the spike of %s', (text, peak) => {
  const { banded, chords } = drawn(text, '0', '1');
  const heights = [...banded.map(({ high }) => high), ...chords.map(({ to }) => to.y)];
  expect(Math.max(...heights)).toBeCloseTo(peak, 1);
});

test.each([600, 1000, 20_000])('a jump of floor(3x) keeps its dots under sin(%ix)', (k) => {
  const { filled } = drawn(`sin(${k}x)+floor(3x)`, '0.1', '0.9');
  expect(filled.map(([x]) => x)).toEqual([expect.closeTo(1 / 3, 9), expect.closeTo(2 / 3, 9)]);
});

test.each([
  ['(cos(x)-1+x^2/2)/x^4', '-0.37', '1'],
  ['(exp(x)-1-x)/x^2', '-0.00037', '0.001'],
  ['(x-sin(x))/x^3', '-0.0037', '0.01'],
])('rounding in %s near 0 does not pass for oscillation', (text, a, b) => {
  expect(drawn(text, a, b).banded).toEqual([]);
});

test('a band has no gaps where every column runs from a crest to a trough', () => {
  expect(drawn('cos(3500pi*x)', '0', '1').banded).toHaveLength(500);
});

test('a band does not alternate with strokes at two and a half turns a column', () => {
  const { banded, chords } = drawn('sin(4000x)', '0', '1');
  expect(banded[0].x).toBeLessThan(0.01);
  expect(chords.filter(({ from }) => from.x > banded[0].x)).toEqual([]);
});

test('a line reaches every one of more peaks than the halvings could find', () => {
  // The crests are at 3000x = π/4 + 2kπ, for k from 0 to 477.
  const { chords } = drawn('sin(3000x)+cos(3000x)', '0', '1');
  const crests = chords
    .filter(({ to }) => to.y > 0.97 * Math.SQRT2)
    .map(({ to }) => Math.floor((3000 * to.x) / (2 * Math.PI)));
  expect(new Set(crests).size).toBe(478);
});

test('a graph that outlasts its frame is a draft first, broken at the pole, and then whole', () => {
  const view = { x: [0.01, 2], columns: 500, moving: false } as const;
  const f = expression('tan(x)+sin(1/x)');
  let clock = 0;
  const stages = () =>
    inStages(
      (attempt) => graphOf(f, { ...view, attempt }),
      () => (clock += 10),
    );
  const line = stages()
    .next()
    .value.layers.find((layer) => layer.kind === 'line');
  expect(line.xs.length).toBeLessThan(100);
  expect(line.ys[Array.from(line.xs).findIndex((x) => x > Math.PI / 2) - 1]).toBeNaN();
  // The first task was abandoned, and a second takes up its work.
  expect(finish(stages())).toEqual(graphOf({ ...f }, view));
  expect(stages().next().done).toBe(true);
});

describe('while a slow graph is under way', () => {
  /** The ends and length of the line at each stage. An attempt has time for two steps. */
  function frameAt(f, x, domain?) {
    let clock = 0;
    return inStages(
      (attempt) => {
        const { layers } = graphOf(f, { x, columns: 500, moving: true, attempt }, { domain });
        const { xs } = layers.find((layer) => layer.kind === 'line');
        return { from: xs[0], to: xs[xs.length - 1], draft: xs.length < 200 };
      },
      () => (clock += 5),
    );
  }
  const fresh = () => ({ ...expression('sin(100x)') });

  test('a gesture shows a recent window in full, and its own once it pauses', () => {
    const f = fresh();
    finish(frameAt(f, [0, 4]));
    for (let step = 1; step <= 100; step++) {
      const shown = frameAt(f, [step / 32, 4 + step / 32]).next().value;
      expect(shown.draft).toBe(false);
      expect(step / 32 - shown.from).toBeGreaterThan(0);
    }
    expect(finish(frameAt(f, [3.5, 7.5]))).toEqual({ from: 3.5, to: 7.5, draft: false });
  });

  test.each([
    ['far away', [3, 7], undefined, [3, 7]],
    ['much narrower', [1, 1.875], undefined, [1, 1.875]],
    ['in a new domain', [0, 4], [0, 3.5], [0, 3.5]],
  ])('a window %s gets a draft of its own', (_, x, domain, [from, to]) => {
    const f = fresh();
    finish(frameAt(f, [0, 4]));
    expect(frameAt(f, x, domain).next().value).toEqual({ from, to, draft: true });
  });
});

test.each([
  ['x^x', '1999', '2001', true],
  ['exp(x)', '0', '1000', true],
  ['exp(x)', '700', '709', true],
  ['exp(x)/exp(x)', '800', '900', true],
  ['exp(x)', '0', '600', false],
  ['tan(x)', '0', 'pi', false],
  ['sin(1/x)', '-1', '1', false],
  ['sqrt(x)', '-1', '1', false],
  ['floor(x)/x', '-3', '3', false],
])('%s on [%s, %s] has a stretch that doubles cannot draw: %p', (text, a, b, expected) => {
  expect(drawn(text, a, b).labels.includes(graphText.incomplete)).toBe(expected);
});
