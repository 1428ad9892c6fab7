import { Skia } from '@shopify/react-native-skia';

import { paintDrawing } from '@/components/plot/paint';
import { palettes } from '@/components/theme/tokens';
import { integers } from '@/lib/math/numbers';
import { shapesOf } from '@/lib/plot/shapes';

const [WIDTH, HEIGHT] = [400, 40];

/** The opacity of every pixel of a band, column by column. A unit is a pixel, counted downward. */
function painted(columns, lower, upper, margin = 0) {
  const xs = integers(0, columns).map((i) => (i * WIDTH) / columns);
  const box = { left: margin, top: 0, right: WIDTH - margin, bottom: HEIGHT };
  const shapes = shapesOf(
    { kind: 'band', xs, lower: xs.map(lower), upper: xs.map(upper), color: 's1', opacity: 0.4 },
    { ...box, x: [0, WIDTH], y: [HEIGHT, 0], pixel: 1 },
  );
  const surface = Skia.Surface.Make(WIDTH, HEIGHT);
  paintDrawing(surface.getCanvas(), { shapes, captions: [] }, { colors: palettes.light });
  const pixels = surface.makeImageSnapshot().readPixels();
  return eachPixel((x, y) => pixels[4 * (y * WIDTH + x) + 3] / 255);
}

const eachPixel = (value) =>
  integers(0, WIDTH - 1).map((x) => integers(0, HEIGHT - 1).map((y) => value(x, y)));

test.each([20, 200, 400])(
  'a ragged band of %i columns fills each of its pixels once',
  (columns) => {
    const lower = (x) => (x >= 20 && x < 40 ? NaN : (x * x) % 17);
    const upper = (x) => 18 + ((7 * x) % 19);
    const start = (x) => x - (x % (WIDTH / columns));
    expect(painted(columns, lower, upper)).toEqual(
      eachPixel((x, y) => (y >= lower(start(x)) && y < upper(start(x)) ? 0.4 : 0)),
    );
  },
);

test('a long band much thinner than a pixel is unbroken', () => {
  const lower = (x) => 5 + x / 13;
  const columns = painted(1000, lower, (x) => lower(x) + 0.01);
  expect(columns.filter((column) => column.includes(0.4))).toHaveLength(WIDTH);
});

test.each([0.25, 0.5, 0.75])(
  'a band that ends %d of a pixel in keeps a spike at each end',
  (margin) => {
    const upper = (x) => (x === 0 || x > WIDTH - 0.5 ? 30 : 5 + (x % 3));
    const row = painted(1000, () => 0, upper, margin).map((column) => column[20]);
    expect(row).toEqual([0.4, ...Array(WIDTH - 2).fill(0), 0.4]);
  },
);

test('two long bands that end in one pixel fill it once', () => {
  const lower = (x) => (x === 200.25 ? NaN : 0);
  const row = painted(1600, lower, (x) => 30 + (x % 3)).map((column) => column[20]);
  expect(row).toEqual(Array(WIDTH).fill(0.4));
});
