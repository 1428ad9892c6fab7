/**
 * Keeps the results for the `size` keys used last, and hands older ones to `forget`. The key must
 * determine the result.
 */
export function memoise<Args extends unknown[], Result>(
  size: number,
  compute: (...args: Args) => Result,
  keyOf: (...args: NoInfer<Args>) => unknown = (...args) => args.join('\n'),
  forget?: (result: Result) => void,
): (...args: Args) => Result {
  const kept = new Map<unknown, Result>();
  return (...args) => {
    const key = keyOf(...args);
    const result = kept.get(key) ?? compute(...args);
    kept.delete(key);
    kept.set(key, result);
    if (kept.size > size) {
      const [[oldest, dropped]] = kept;
      kept.delete(oldest);
      forget?.(dropped);
    }
    return result;
  };
}

/** Keeps the result for an object for as long as the object lives. */
export function oncePer<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const kept = new WeakMap<Key, Result>();
  return (key) => {
    let result = kept.get(key);
    if (result === undefined) kept.set(key, (result = compute(key)));
    return result;
  };
}
