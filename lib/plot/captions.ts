import { clamp } from '@/lib/math/numbers';
import type { Copy } from '@/lib/text/rich';

import type { Ink, Layer } from './figure';
import { scalesOf, type Box, type Frame } from './frame';
import { clipBox } from './pen';

export interface TextStyle {
  size: number;
  /** The typeface of plain text. Numbers and formulas have their own. */
  face: 'sans' | 'math';
}

export interface TextExtent {
  width: number;
  ascent: number;
  descent: number;
}

export type Measure = (text: Copy, style: TextStyle) => TextExtent;

/** One line of text, placed by the left end of its baseline. */
export interface Caption {
  text: Copy;
  style: TextStyle;
  x: number;
  y: number;
  color: Ink;
  /** Clears the background around the letters, so that they read over a curve. */
  halo?: boolean;
}

const OFFSET = 6;

function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/**
 * Places the labels whose points are in view, inside `bounds`. One that would cover an earlier
 * label takes another side of its point, if any is free.
 */
export function placeLabels(
  layers: readonly Layer[],
  frame: Frame,
  bounds: Box,
  style: TextStyle,
  measure: Measure,
): Caption[] {
  const { toX, toY } = scalesOf(frame);
  const taken: Box[] = [];
  return layers.flatMap((layer) => {
    if (layer.kind !== 'label') return [];
    const { text, color, side = 'ne' } = layer;
    const x = toX(layer.x);
    const y = toY(layer.y);
    if (!overlap({ left: x, right: x, top: y, bottom: y }, clipBox(frame))) return [];
    const { width, ascent, descent } = measure(text, style);
    const height = ascent + descent;
    const boxAt = (east: number, south: number): Box => {
      const left = clamp(
        x - width / 2 + east * (width / 2 + OFFSET),
        bounds.left,
        bounds.right - width,
      );
      const top = clamp(
        y - height / 2 + south * (height / 2 + (east ? OFFSET / 2 : OFFSET)),
        bounds.top,
        bounds.bottom - height,
      );
      return { left, top, right: left + width, bottom: top + height };
    };
    const east = Number(side.endsWith('e')) - Number(side.endsWith('w'));
    const south = Number(side.startsWith('s')) - Number(side.startsWith('n'));
    const places = [south, -south].flatMap((s) => [boxAt(east, s), boxAt(-east, s)]);
    const box = places.find((place) => !taken.some((other) => overlap(place, other))) ?? places[0];
    taken.push(box);
    const halo = color !== 'surface' && side !== 'center';
    return [{ text, style, x: box.left, y: box.top + ascent, color, halo }];
  });
}
