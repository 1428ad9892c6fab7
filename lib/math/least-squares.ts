export interface Line {
  slope: number;
  intercept: number;
}

const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The line with the least sum of squared vertical errors. Needs two different values of x. */
export function leastSquares(xs: readonly number[], ys: readonly number[]): Line {
  const [x0, y0] = [mean(xs), mean(ys)];
  const slope =
    mean(xs.map((x, i) => (x - x0) * (ys[i] - y0))) / mean(xs.map((x) => (x - x0) ** 2));
  return { slope, intercept: y0 - slope * x0 };
}
