import { peanoCentres } from '@/lib/math/peano';

function cellsOf(level: number, grid = level): number[][] {
  const { xs, ys } = peanoCentres(level);
  return xs.map((x, i) => [x, ys[i]].map((t) => Math.floor(t * 3 ** grid)));
}

describe.each([1, 2, 3])("level %i of Peano's curve", (level) => {
  test('visits every cell once, each from a neighbour', () => {
    const cells = cellsOf(level);
    expect(new Set(cells.map(String)).size).toBe(9 ** level);
    const steps = cells.slice(1).map(([x, y], i) => Math.hypot(x - cells[i][0], y - cells[i][1]));
    expect(steps).toEqual(Array(9 ** level - 1).fill(1));
  });

  test('spends nine steps in each cell of the level before, in the same order', () => {
    expect(cellsOf(level, level - 1)).toEqual(
      cellsOf(level - 1).flatMap((cell) => Array(9).fill(cell)),
    );
  });
});
