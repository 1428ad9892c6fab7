import { defineTheory } from '@/lib/atlas/theory';
import { zh } from '@/lib/text/rich';

import { measureTheorems } from './set/measure';
import { properties } from './set/properties';
import { topologyTheorems } from './set/topology';

export const setTheory = defineTheory({
  kind: 'set',
  name: '点集',
  scope: zh`$[0,1]$ 的非空子集`,
  properties,
  theorems: [...topologyTheorems, ...measureTheorems],
});
