import { atlasText, settingsText } from '@/lib/content/atlas/text';
import type { Rich } from '@/lib/text/rich';

import { mark, overlay } from './chart';
import type { ControlValues, EntryView, Showing } from './view';

const SCHEMATIC = mark([], { mark: 'none', color: 'ink3', label: atlasText.schematic });

/** A view with its settings in words. A schematic says so in its legend, and so in an export too. */
export function present(view: EntryView, values: ControlValues): Showing & { settings: Rich } {
  const { figure, readouts } = view.show(values);
  const settings = settingsText(
    Object.entries(view.controls).map(([name, control]) => [
      control.label,
      'options' in control ? control.options[values[name]] : values[name],
    ]),
  );
  return { figure: view.schematic ? overlay(figure, SCHEMATIC) : figure, readouts, settings };
}
