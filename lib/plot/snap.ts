import { clamp } from '@/lib/math/numbers';

import type { Range } from './figure';
import { span } from './viewport';

/** Writes units × 10^−places. */
export function decimalText(units: number, places: number): string {
  return (units / 10 ** places).toFixed(places).replace(/\.?0+$/, '');
}

/** The decimal places that tell `parts` parts of a window apart. */
export function placesFor(window: Range, parts: number): number {
  return clamp(Math.ceil(Math.log10(parts / span(window)) - 1e-6), 1, 9);
}

/** The short decimal that a tap at x means. */
export function snapProbe(x: number, window: Range): string {
  const places = placesFor(window, 100);
  const unit = 10 ** places;
  const [least, most] = [Math.ceil(window[0] * unit), Math.floor(window[1] * unit)];
  return decimalText(clamp(Math.round(x * unit), least, most), places);
}
