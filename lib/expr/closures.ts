// Without a JIT a call costs more than the arithmetic in it, so operations that often stand
// together share one closure. Each rounds exactly as its operations would apart.

/** A function in doubles. NaN stands for undefined. */
export type Sampler = (x: number) => number;

/**
 * Closures by their form, in which u is any function of x, g any function of its argument, and c
 * any constant. Each is given what its letters stand for, from left to right. The first of a group
 * is the general case, and a sum or a product needs listing in one order only.
 */
// prettier-ignore
export const CLOSURES: Record<string, (functions: Sampler[], constants: number[]) => Sampler> = {
  'u+u': ([u, v]) => (x) => u(x) + v(x),
  'u+x': ([u]) => (x) => u(x) + x,
  'u+c': ([u], [c]) => (x) => u(x) + c,
  'u+x²': ([u]) => (x) => u(x) + x * x,
  'x+c': (_, [c]) => (x) => x + c,
  'x²+c': (_, [c]) => (x) => x * x + c,
  'u+(x*c)': ([u], [c]) => (x) => u(x) + x * c,
  'u+(u*u)': ([u, v, w]) => (x) => u(x) + v(x) * w(x),
  'u+g(x*c)': ([u, g], [c]) => (x) => u(x) + g(x * c),
  '(x*c)+c': (_, [c, d]) => (x) => x * c + d,
  '(u*c)+c': ([u], [c, d]) => (x) => u(x) * c + d,
  'g(u)+c': ([g, u], [c]) => (x) => g(u(x)) + c,

  'u-u': ([u, v]) => (x) => u(x) - v(x),
  'u-x': ([u]) => (x) => u(x) - x,
  'x-u': ([u]) => (x) => x - u(x),
  'c-u': ([u], [c]) => (x) => c - u(x),
  'c-x': (_, [c]) => (x) => c - x,
  'c-x²': (_, [c]) => (x) => c - x * x,
  'u-(x*c)': ([u], [c]) => (x) => u(x) - x * c,

  'u*u': ([u, v]) => (x) => u(x) * v(x),
  'u*x': ([u]) => (x) => u(x) * x,
  'u*c': ([u], [c]) => (x) => u(x) * c,
  'u*x²': ([u]) => (x) => u(x) * (x * x),
  'x*c': (_, [c]) => (x) => x * c,
  'x²*c': (_, [c]) => (x) => x * x * c,
  'u*(x+c)': ([u], [c]) => (x) => u(x) * (x + c),
  'u*(u+c)': ([u, v], [c]) => (x) => u(x) * (v(x) + c),
  'u*g(x*c)': ([u, g], [c]) => (x) => u(x) * g(x * c),
  'g(c/x)*x': ([g], [c]) => (x) => g(c / (x || NaN)) * x,
  'g(c/x)*x²': ([g], [c]) => (x) => g(c / (x || NaN)) * (x * x),

  'u/u': ([u, v]) => (x) => u(x) / (v(x) || NaN),
  'u/x': ([u]) => (x) => u(x) / (x || NaN),
  'u/c': ([u], [c]) => (x) => u(x) / (c || NaN),
  'x/u': ([u]) => (x) => x / (u(x) || NaN),
  'x/c': (_, [c]) => (x) => x / (c || NaN),
  'c/u': ([u], [c]) => (x) => c / (u(x) || NaN),
  'c/x': (_, [c]) => (x) => c / (x || NaN),
  'u/(x+c)': ([u], [c]) => (x) => u(x) / (x + c || NaN),
  'u/(x²+c)': ([u], [c]) => (x) => u(x) / (x * x + c || NaN),
  'u/(u+c)': ([u, v], [c]) => (x) => u(x) / (v(x) + c || NaN),

  'g(u)': ([g, u]) => (x) => g(u(x)),
  'g(x)': ([g]) => g,
  'g(x²)': ([g]) => (x) => g(x * x),
  'g(x+c)': ([g], [c]) => (x) => g(x + c),
  'g(x*c)': ([g], [c]) => (x) => g(x * c),
  'g(x/c)': ([g], [c]) => (x) => g(x / (c || NaN)),
  'g(c/x)': ([g], [c]) => (x) => g(c / (x || NaN)),
  'g(u+c)': ([g, u], [c]) => (x) => g(u(x) + c),
  'g(u*c)': ([g, u], [c]) => (x) => g(u(x) * c),
  'g(u/c)': ([g, u], [c]) => (x) => g(u(x) / (c || NaN)),
  'g((x*c)+c)': ([g], [c, d]) => (x) => g(x * c + d),

  'u²': ([u]) => (x) => {
    const y = u(x);
    return y * y;
  },
  'x²': () => (x) => x * x,
  '(x+c)²': (_, [c]) => (x) => (x + c) * (x + c),

  'u^u': ([u, v]) => (x) => {
    const base = u(x);
    const exponent = v(x);
    return base || exponent > 0 ? Math.pow(base, exponent) : NaN;
  },
};
