import type { Experiment } from '@/lib/records/experiment';

/** A stored Weierstrass experiment. A higher `n` was saved later. */
export function experiment(n: number, fields: Partial<Experiment> = {}): Experiment {
  const time = Date.UTC(2026, 8, 1) + n * 60_000;
  return {
    id: `saved-${n}`,
    module: 'pathological',
    tool: null,
    title: `实验 ${n}`,
    note: '',
    params: { a: 0.5, b: 13, N: 10, x0: '0', x1: '1', probeX: '0.3', kMax: 10 },
    createdAt: time,
    updatedAt: time,
    ...fields,
  };
}

export function experiments(count: number, fields?: Partial<Experiment>): Experiment[] {
  return Array.from({ length: count }, (_, i) => experiment(i + 1, fields));
}

/** As many experiments with the longest Chinese note as fit: there is no room for another. */
export function fullList(): Experiment[] {
  const list = experiments(170, { note: '测'.repeat(2000) });
  while (Buffer.byteLength(JSON.stringify(list)) > 1_000_000) list.pop();
  return list;
}
