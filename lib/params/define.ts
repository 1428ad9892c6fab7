import type { Adjustment, Field } from './fields';

export type Fields = Record<string, Field<unknown>>;
export type ValuesOf<F extends Fields> = { [K in keyof F]: F[K]['initial'] };
export type ParamsOf<D extends { defaults: unknown }> = D['defaults'];
export type Query = Record<string, string | string[] | undefined>;

/** Something done to an input that the learner should be told of. */
export type Remark =
  { kind: Adjustment; name: string; value: string } | { kind: 'unreadable'; name: string };

interface Settled<P> {
  params: P;
  remarks: Remark[];
}

export interface ParamsDefinition<F extends Fields> {
  fields: F;
  defaults: ValuesOf<F>;
  /** Applies a change, and then the rules between fields. */
  change(params: ValuesOf<F>, patch: Partial<ValuesOf<F>>): ValuesOf<F>;
  /** Reads link parameters or typed text over `base`, clamping as needed. */
  fromQuery(query: Query, base?: ValuesOf<F>): Settled<ValuesOf<F>>;
  toQuery(params: ValuesOf<F>): Record<string, string>;
  /** Reads stored parameters strictly: null if any would need adjusting. Newer fields may be absent. */
  parse(stored: unknown): ValuesOf<F> | null;
}

/**
 * Declares a module's parameters once. `mend` enforces the rules between fields: it returns the
 * values that must change, preferably among those in `patch`, which have just been set.
 */
export function defineParams<F extends Fields>(
  fields: F,
  mend?: (params: ValuesOf<F>, patch: Partial<ValuesOf<F>>) => Partial<ValuesOf<F>> | null,
): ParamsDefinition<F> {
  type P = ValuesOf<F>;
  const entries = Object.entries(fields);
  const defaults = Object.fromEntries(entries.map(([name, field]) => [name, field.initial])) as P;

  function change(params: P, patch: Partial<P>): P {
    const next = { ...params, ...patch };
    return { ...next, ...mend?.(next, patch) };
  }

  function fromQuery(query: Query, base: P = defaults): Settled<P> {
    const patch: Record<string, unknown> = {};
    const adjusted: Record<string, Adjustment | undefined> = {};
    const remarks: Remark[] = [];
    for (const [name, field] of entries) {
      const given = query[name];
      if (given === undefined) continue;
      const reading = field.read(Array.isArray(given) ? given[given.length - 1] : given);
      if (reading.ok) [patch[name], adjusted[name]] = [reading.value, reading.adjusted];
      else remarks.push({ kind: 'unreadable', name });
    }
    const params = change(base, patch as Partial<P>);
    for (const name of Object.keys(patch)) {
      const value = fields[name].write(params[name]);
      const kind = value === fields[name].write(patch[name]) ? adjusted[name] : 'clamped';
      if (kind) remarks.push({ kind, name, value });
    }
    return { params, remarks };
  }

  function parse(stored: unknown): P | null {
    if (typeof stored !== 'object' || stored === null) return null;
    const query: Query = {};
    for (const [name, value] of Object.entries(stored)) {
      if (!entries.some(([known]) => known === name)) continue;
      const items: unknown[] = Array.isArray(value) ? value : [value ?? ''];
      if (items.some((item) => typeof item === 'object')) return null;
      // A null in a field that takes none marks a parameter that the stored tool does not use.
      if (value !== null || fields[name].read('').ok) query[name] = items.join(',');
    }
    const { params, remarks } = fromQuery(query);
    return Object.keys(query).length > 0 && remarks.length === 0 ? params : null;
  }

  const toQuery = (params: P): Record<string, string> =>
    Object.fromEntries(entries.map(([name, field]) => [name, field.write(params[name])]));

  return { fields, defaults, change, fromQuery, toQuery, parse };
}
