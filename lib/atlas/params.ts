import { defineParams, type ParamsOf } from '@/lib/params/define';
import { choice, freeText, nullable, type Field } from '@/lib/params/fields';

import { atlas } from './catalogue';
import { KINDS, type Theory } from './theory';

const hasProperty = ({ properties }: Theory, id: string): boolean =>
  Object.keys(properties).includes(id);

const propertyList: Field<readonly string[]> = {
  initial: [],
  read(text) {
    const value = [...new Set(text.toLowerCase().split(/[\s,\uff0c]+/))].filter(Boolean);
    const known = value.every((id) => atlas.theories.some((theory) => hasProperty(theory, id)));
    return known ? { ok: true, value } : { ok: false, refusal: { cause: 'unknown-choice' } };
  },
  write: (ids) => ids.join(','),
};

/** Conditions belong to one kind. A link that names none gets the first kind that has them all. */
export const atlasParams = defineParams(
  {
    q: freeText(''),
    kind: nullable(choice(KINDS, 'function'), null),
    has: propertyList,
    lacks: propertyList,
  },
  ({ kind, has, lacks }) => {
    const ids = [...has, ...lacks];
    if (ids.length === 0) return null;
    const theory =
      atlas.theories.find((one) =>
        kind ? one.kind === kind : ids.every((id) => hasProperty(one, id)),
      ) ?? atlas.theories[0];
    const own = (id: string): boolean => hasProperty(theory, id);
    return { kind: theory.kind, has: has.filter(own), lacks: lacks.filter(own) };
  },
);

export type AtlasParams = ParamsOf<typeof atlasParams>;

type Conditions = Pick<AtlasParams, 'has' | 'lacks'>;

/** Whether a property is asked to hold, asked to fail, or left free. */
export function conditionOn({ has, lacks }: Conditions, id: string): boolean | undefined {
  return has.includes(id) || (lacks.includes(id) ? false : undefined);
}

/** Moves a property on from free to holding, to failing, and back to free. */
export function cycle(conditions: Conditions, id: string): Conditions {
  const now = conditionOn(conditions, id);
  const [has, lacks] = [conditions.has, conditions.lacks].map((ids) =>
    ids.filter((other) => other !== id),
  );
  return { has: now === undefined ? [...has, id] : has, lacks: now ? [...lacks, id] : lacks };
}
