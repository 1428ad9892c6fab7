import { translatesText as text } from '@/lib/content/atlas/views';
import { pointEnds } from '@/lib/math/ends';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { fromDecimal } from '@/lib/math/rational';
import type { Rich } from '@/lib/text/rich';

import { intervalRows } from './rows';
import { boxes, guide } from './shapes';
import { defineView, type EntryView } from './view';

/** Points of [0, 1/2] whose differences are irrational, so that some Vitali set holds them all. */
export const REPRESENTATIVES = [2, 3, 5, 13, 17, 35].map((k) => (Math.sqrt(k) % 1) / 2);

/** Disjoint translates of a set within [0,1], over the length that they would need if measurable. */
export function translatesView(set: Rich, lookFor: Rich): EntryView {
  return defineView({
    controls: {
      a: { label: text.assumed, min: 0, max: 0.2, step: 0.02, initial: 0.12 },
      n: { label: text.copies, min: 1, max: 60, step: 1, initial: 6 },
    },
    lookFor,
    schematic: text.schematic,
    show({ a, n }) {
      const copies = integers(1, n);
      const moved = copies.flatMap((k) => REPRESENTATIVES.map((x) => x + 1 / (k + 1)));
      const total = fromDecimal(a).mul(n);
      return {
        figure: intervalRows(
          { x: [0, 1.25], summary: text.summary },
          [
            { name: set, ends: pointEnds(REPRESENTATIVES) },
            { name: text.moved, ends: pointEnds(moved) },
            { name: text.sum, ends: [] },
          ],
          boxes(
            copies.flatMap((k) => [(k - 1) * a, -2.15, k * a, -1.85]),
            { label: text.each },
          ),
          guide('x', 1, { label: text.room }),
        ),
        readouts: [
          { name: text.total, symbol: text.totalSymbol, quantity: exact(total) },
          { name: text.left, symbol: text.leftSymbol, quantity: exact(total.neg().add(1)) },
        ],
      };
    },
  });
}
