import type { Quantity } from '@/lib/math/quantity';
import type { Track } from '@/lib/params/track';
import type { Figure } from '@/lib/plot/figure';
import type { Copy, Rich } from '@/lib/text/rich';

export interface Slider extends Track {
  label: Copy;
  initial: number;
}

export interface Choice {
  label: string;
  /** Labels by the value that links carry. The first is chosen at the start. */
  options: Readonly<Record<string, Copy>>;
}

export type Controls = Readonly<Record<string, Slider | Choice>>;

type ValueOf<C> = C extends Choice ? keyof C['options'] : number;

export type ControlValues<C extends Controls = Controls> = { [K in keyof C]: ValueOf<C[K]> };

export interface Readout {
  /** Plain words, which a screen reader hears before the value. */
  name: string;
  /** A formula shown after the name. It must not change with the controls. */
  symbol?: Copy;
  quantity: Quantity;
}

export interface Showing {
  figure: Figure;
  readouts: readonly Readout[];
  /** For a figure that would not read at the size of a thumbnail. */
  thumbnail?: Figure;
}

export interface EntryView<C extends Controls = Controls> {
  /** One or two, by link parameter. The opening values also draw the entry's thumbnail. */
  controls: C;
  /** What to do with the controls, and what to look for. */
  lookFor: Rich;
  /** Where the object cannot be drawn: what the picture shows in its place. */
  schematic?: Copy;
  show(values: ControlValues<C>): Showing;
}

/** Types the values that `show` receives from the controls beside it. */
export function defineView<C extends Controls>(view: EntryView<C>): EntryView {
  return view;
}
