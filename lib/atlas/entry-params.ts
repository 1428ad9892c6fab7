import { defineParams, type ParamsDefinition } from '@/lib/params/define';
import { choice, real, type Field } from '@/lib/params/fields';

import type { EntryView } from './views/view';

type EntryFields = Record<string, Field<string | number>>;

/** An entry's controls as parameters, so that its state is linked and saved like a module's. */
export function entryParams({ controls }: EntryView): ParamsDefinition<EntryFields> {
  const fields: EntryFields = {};
  for (const [name, control] of Object.entries(controls)) {
    fields[name] =
      'options' in control
        ? choice(Object.keys(control.options), Object.keys(control.options)[0])
        : real(control);
  }
  return defineParams(fields);
}
