// Arithmetic on functions of x in doubles, which picks the closures that make the fewest calls.
import { CLOSURES, type Sampler } from './closures';

/** A form as in `CLOSURES`, with what its letters stand for. */
interface Reading {
  form: string;
  functions: Sampler[];
  constants: number[];
  /** How many closures its functions of x run between them. */
  calls: number;
}

export interface Float {
  at: Sampler;
  /** The ways in which it can be written into a larger closure. */
  readings: Reading[];
}

const BARE = { functions: [], constants: [], calls: 0 };

function floatOf(at: Sampler, calls: number, readings: Reading[]): Float {
  return { at, readings: [...readings, { form: 'u', functions: [at], constants: [], calls }] };
}

export const X = floatOf((x) => x, 1, [{ ...BARE, form: 'x' }]);

export const constant = (c: number): Float =>
  floatOf(() => c, 1, [{ ...BARE, form: 'c', constants: [c] }]);

function cheapest(readings: Reading[]): Float {
  const known = readings.filter(({ form }) => form in CLOSURES).sort((a, b) => a.calls - b.calls);
  const [{ form, functions, constants, calls }] = known;
  const at = CLOSURES[form](functions, constants);
  return floatOf(at, at === functions[0] ? calls : calls + 1, known);
}

const asOperand = ({ form }: Reading): string =>
  /^(.²?|g\([^)]*\))$/.test(form) ? form : `(${form})`;

const joined = (u: Float, sign: string, v: Float): Reading[] =>
  u.readings.flatMap((left) =>
    v.readings.map((right) => ({
      form: asOperand(left) + sign + asOperand(right),
      functions: [...left.functions, ...right.functions],
      constants: [...left.constants, ...right.constants],
      calls: left.calls + right.calls,
    })),
  );

const commuting =
  (sign: string) =>
  (u: Float, v: Float): Float =>
    cheapest([...joined(u, sign, v), ...joined(v, sign, u)]);

export const add = commuting('+');
export const mul = commuting('*');
export const div = (u: Float, v: Float): Float => cheapest(joined(u, '/', v));
export const pow = (u: Float, v: Float): Float => cheapest(joined(u, '^', v));
export const neg = (u: Float): Float => mul(u, constant(-1));

export function sub(u: Float, v: Float): Float {
  const [{ form, constants }] = v.readings;
  return form === 'c' ? add(u, constant(-constants[0])) : cheapest(joined(u, '-', v));
}

export const square = (u: Float): Float =>
  cheapest(u.readings.map((base) => ({ ...base, form: `${asOperand(base)}²` })));

/** The operation that applies g. */
export const applying =
  (g: Sampler) =>
  (u: Float): Float =>
    cheapest(
      u.readings.map((inner) => ({
        ...inner,
        form: `g(${inner.form})`,
        functions: [g, ...inner.functions],
      })),
    );
