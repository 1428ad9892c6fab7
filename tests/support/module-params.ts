import { banachParams } from '@/lib/modules/banach/params';
import { convergenceParams } from '@/lib/modules/convergence/params';
import { fractalParams } from '@/lib/modules/fractal/params';
import type { ModuleId } from '@/lib/modules/ids';
import { integralParams } from '@/lib/modules/integral/params';
import { measureParams } from '@/lib/modules/measure/params';
import { pathologicalParams } from '@/lib/modules/pathological/params';
import { workbenchParams } from '@/lib/modules/workbench/params';

export const moduleParams = {
  pathological: pathologicalParams,
  integral: integralParams,
  measure: measureParams,
  convergence: convergenceParams,
  fractal: fractalParams,
  banach: banachParams,
  workbench: workbenchParams,
} satisfies Record<ModuleId, unknown>;
