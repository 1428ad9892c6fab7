import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DarbouxResults } from '@/components/darboux/results';
import { useDarboux } from '@/components/darboux/use-darboux';
import { DarbouxVerdict } from '@/components/darboux/verdict';
import { LessonView } from '@/components/module/lesson';
import { ModuleLayout } from '@/components/module/module-layout';
import { useModule } from '@/components/module/use-module';
import { Plot } from '@/components/plot/plot';
import { ExpressionField } from '@/components/ui/expression-field';
import { Segmented } from '@/components/ui/segmented';
import { workbenchLessons } from '@/lib/content/workbench/lessons';
import { workbenchText as text } from '@/lib/content/workbench/text';
import { problemOf, type Unposed } from '@/lib/darboux/problem';
import { type Tool, workbenchParams } from '@/lib/modules/workbench/params';

import { QuotientResults } from './quotient-results';
import { ToolControls } from './tool-controls';
import { useQuotients } from './use-quotients';
import { useSolid } from './use-solid';
import { VolumeHeadline, VolumeResults } from './volume-results';

/** Keeps the Darboux sums idle while another tab is open. */
const IDLE: Unposed = { fn: null, fault: 'expression' };

export function WorkbenchScreen(): ReactNode {
  const module = useModule('workbench', workbenchParams);
  const { params } = module;
  const { tool, expr, a, b, n, m, method, fx0, row } = params;
  const { set } = module.controls;

  const problem = problemOf('expr', expr, a, b);
  const quotients = useQuotients(params);
  const darboux = useDarboux(tool === 'darboux' ? problem : IDLE, n, m);
  const solid = useSolid(
    tool === 'volume' && problem.fn === 'expr' ? problem.integrand : null,
    method,
    n,
  );
  const { figure } = { diffquot: quotients, darboux, volume: solid }[tool];

  function openTool(next: Tool): void {
    // Leaving a field is what commits its text.
    Keyboard.dismiss();
    set({ tool: next });
  }

  return (
    <ModuleLayout
      module={module}
      tool={tool}
      caption={{ formula: text.formula(expr), parameters: text.caption(params) }}
      figure={
        <>
          <Segmented label={text.picker} options={text.tools} value={tool} onChange={openTool} />
          <Plot main figure={figure} onTap={tool === 'darboux' ? darboux.onTap : undefined} />
        </>
      }
      reading={<LessonView key={tool} lesson={workbenchLessons[tool]} onTry={set} />}
    >
      {tool === 'volume' && (
        <VolumeHeadline
          proven={solid.proven}
          midpoint={solid.midpoint}
          fault={problem.fn ? null : problem.fault}
        />
      )}
      <ExpressionField
        label={text.f}
        value={expr}
        onChange={(value) => set({ expr: value })}
        examples={text.examples[tool]}
      />
      <ToolControls module={module} probe={quotients.probe} />
      <QuotientResults
        probe={quotients.probe}
        rows={quotients.rows}
        fx0={fx0}
        chosen={row}
        onChoose={(chosen) => set({ row: chosen })}
      />
      {tool === 'darboux' && (
        <>
          <DarbouxVerdict darboux={darboux} onNarrow={set} />
          <DarbouxResults darboux={darboux} />
        </>
      )}
      <VolumeResults
        proven={solid.proven}
        table={solid.table}
        method={method}
        skipped={solid.midpoint?.skipped ?? 0}
        onNarrow={set}
      />
    </ModuleLayout>
  );
}
