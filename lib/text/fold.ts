const total = (widths: readonly number[]): number => widths.reduce((sum, width) => sum + width, 0);

/**
 * Deals items, in order, into the fewest lines that each fit in `room` and differ in length by at
 * most one item. Each gets an equal share of its line, or what it needs if that is more.
 */
export function fold<T>(
  items: readonly T[],
  need: (item: T) => number,
  room: number,
): { item: T; width: number }[][] {
  const needs = items.map(need);
  for (let count = 1; ; count++) {
    const lines = evenRuns(items.length, count);
    if (count < items.length && lines.some((run) => total(needs.slice(...run)) > room)) continue;
    return lines.map(([from, to]) =>
      shares(needs.slice(from, to), room).map((width, i) => ({ item: items[from + i], width })),
    );
  }
}

/**
 * Deals items, in order, into the fewest lines of equal columns that the widest item fits. Only the
 * last line may be short, and it is as full as it can be.
 */
export function inColumns<T>(items: readonly T[], need: (item: T) => number, room: number): T[][] {
  const most = Math.max(1, Math.floor(room / Math.max(...items.map(need))));
  const lines = Math.ceil(items.length / most);
  const columns = Math.ceil(items.length / lines);
  return Array.from({ length: lines }, (_, i) => items.slice(i * columns, (i + 1) * columns));
}

/** Cuts 0…length into `count` runs, the longer ones first. */
function evenRuns(length: number, count: number): [number, number][] {
  const start = (i: number): number => i * Math.floor(length / count) + Math.min(i, length % count);
  return Array.from({ length: count }, (_, i) => [start(i), start(i + 1)]);
}

function shares(needs: readonly number[], room: number): number[] {
  let [left, sharers] = [room, needs.length];
  for (const need of [...needs].sort((p, q) => q - p)) {
    if (need <= left / sharers || sharers === 1) break;
    left -= need;
    sharers--;
  }
  return needs.map((need) => Math.min(room, Math.max(need, left / sharers)));
}
