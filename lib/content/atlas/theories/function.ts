import { defineTheory } from '@/lib/atlas/theory';
import { zh } from '@/lib/text/rich';

import { continuityTheorems } from './function/continuity';
import { integralTheorems } from './function/integral';
import { properties } from './function/properties';
import { variationTheorems } from './function/variation';

export const functionTheory = defineTheory({
  kind: 'function',
  name: '函数',
  scope: zh`$[0,1]$ 上的实值函数`,
  properties,
  theorems: [...continuityTheorems, ...variationTheorems, ...integralTheorems],
});
