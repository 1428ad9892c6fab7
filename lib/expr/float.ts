// Arithmetic on functions of x in doubles. Without a JIT a call costs more than the arithmetic in
// it, so the simplest operands, such as x and a constant c, are written into their user's closure.
// Every shortcut rounds exactly as the general case would.

/** NaN stands for undefined. */
export type Sampler = (x: number) => number;

export interface Float {
  at: Sampler;
  /** How it was made, as a key of the tables below: `x`, `c`, `x*c`, `u+v` and so on. */
  form: string;
  /** The constant in `form`, if it has one. */
  c: number;
}

type Builders = Record<string, (c: number, u: Sampler, v: Sampler) => Sampler>;

const BINARY: Builders = {
  'u+v': (_, u, v) => (x) => u(x) + v(x),
  'u+x': (_, u) => (x) => u(x) + x,
  'u+c': (c, u) => (x) => u(x) + c,
  'u+x²': (_, u) => (x) => u(x) + x * x,
  'x+c': (c) => (x) => x + c,
  'x²+c': (c) => (x) => x * x + c,

  'u-v': (_, u, v) => (x) => u(x) - v(x),
  'u-x': (_, u) => (x) => u(x) - x,
  'x-v': (_, __, v) => (x) => x - v(x),
  'c-v': (c, _, v) => (x) => c - v(x),
  'c-x': (c) => (x) => c - x,
  'c-x²': (c) => (x) => c - x * x,

  'u*v': (_, u, v) => (x) => u(x) * v(x),
  'u*x': (_, u) => (x) => u(x) * x,
  'u*c': (c, u) => (x) => u(x) * c,
  'u*x²': (_, u) => (x) => u(x) * (x * x),
  'x*c': (c) => (x) => x * c,
  'x²*c': (c) => (x) => x * x * c,

  'u/v': (_, u, v) => (x) => u(x) / (v(x) || NaN),
  'u/x': (_, u) => (x) => u(x) / (x || NaN),
  'u/c': (c, u) => (x) => u(x) / (c || NaN),
  'x/v': (_, __, v) => (x) => x / (v(x) || NaN),
  'x/c': (c) => (x) => x / (c || NaN),
  'c/v': (c, _, v) => (x) => c / (v(x) || NaN),
  'c/x': (c) => (x) => c / (x || NaN),

  'u^v': (_, u, v) => (x) => {
    const base = u(x);
    const exponent = v(x);
    return base || exponent > 0 ? Math.pow(base, exponent) : NaN;
  },
};

const COMPOSED: Builders = {
  u: (_, g, u) => (x) => g(u(x)),
  x: (_, g) => g,
  'x+c': (c, g) => (x) => g(x + c),
  'x*c': (c, g) => (x) => g(x * c),
  'c/x': (c, g) => (x) => g(c / (x || NaN)),
};

export const X: Float = { form: 'x', c: NaN, at: (x) => x };

export const constant = (c: number): Float => ({ form: 'c', c, at: () => c });

/** The operands that are written in, ending with the simplest. */
const INLINED = ['x²', 'x', 'c'];

const letter = ({ form }: Float, otherwise: string): string =>
  INLINED.includes(form) ? form : otherwise;

function combine(u: Float, sign: string, v: Float): Float {
  const form = letter(u, 'u') + sign + letter(v, 'v');
  const c = u.form === 'c' ? u.c : v.c;
  return { form, c, at: (BINARY[form] ?? BINARY[`u${sign}v`])(c, u.at, v.at) };
}

/** Puts the simpler operand on the right, where the table expects it. */
const commuting =
  (sign: string) =>
  (u: Float, v: Float): Float =>
    INLINED.indexOf(u.form) > INLINED.indexOf(v.form) ? combine(v, sign, u) : combine(u, sign, v);

export const add = commuting('+');
export const mul = commuting('*');
export const sub = (u: Float, v: Float): Float =>
  v.form === 'c' ? add(u, constant(-v.c)) : combine(u, '-', v);
export const div = (u: Float, v: Float): Float => combine(u, '/', v);
export const pow = (u: Float, v: Float): Float => combine(u, '^', v);
export const neg = (u: Float): Float => mul(u, constant(-1));

/** The operation that applies g. */
export const applying =
  (g: Sampler) =>
  ({ form, c, at }: Float): Float => ({
    form: 'g(u)',
    c: NaN,
    at: (COMPOSED[form] ?? COMPOSED.u)(c, g, at),
  });

export function square(u: Float): Float {
  const result = applying((v) => v * v)(u);
  return u === X ? { ...result, form: 'x²' } : result;
}
