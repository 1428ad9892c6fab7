/** The centres of the 9ⁿ cells of the unit square, in the order that Peano's curve visits them. */
export function peanoCentres(n: number): { xs: number[]; ys: number[] } {
  const xs: number[] = [];
  const ys: number[] = [];
  // A cell is crossed along its diagonal (dx, dy), which each step to a neighbour mirrors.
  const visit = (x: number, y: number, dx: number, dy: number, left: number): void => {
    if (left === 0) {
      xs.push(x);
      ys.push(y);
      return;
    }
    const u = dx / 3;
    for (let column = -1; column <= 1; column++) {
      const v = (column ? dy : -dy) / 3;
      for (let row = -1; row <= 1; row++)
        visit(x + column * u, y + row * v, row ? u : -u, v, left - 1);
    }
  };
  visit(0.5, 0.5, 1, 1, n);
  return { xs, ys };
}
