import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Card, Notice, Row } from '@/components/ui/blocks';
import { Button, IconButton } from '@/components/ui/button';
import { NumberControl } from '@/components/ui/number-control';
import { ResultGrid, ResultRow, ResultTile } from '@/components/ui/results';
import { VerdictBanner } from '@/components/ui/verdict';
import { integralText as text } from '@/lib/content/integral/text';
import { shellText } from '@/lib/content/shell';

import type { Darboux } from './use-darboux';

interface VerdictProps {
  darboux: Darboux;
  onNarrow(ends: { a?: string; b?: string }): void;
}

export function DarbouxVerdict({
  darboux: { problem, judgement },
  onNarrow,
}: VerdictProps): ReactNode {
  if (!problem.fn) {
    // An expression's error stands under its own field.
    return (
      problem.fault !== 'expression' && (
        <Notice tone="fails" testID="input-fault">
          {text.faults[problem.fault]}
        </Notice>
      )
    );
  }
  if (!judgement)
    return (
      <VerdictBanner
        tone="undecided"
        title={shellText.computing}
        reason={text.proving}
        testID="proving"
      />
    );
  const { verdict, narrowed } = judgement;
  return (
    <>
      <VerdictBanner {...verdict} />
      {narrowed && (
        <Button label={text.narrow} testID="narrow" onPress={() => onNarrow(narrowed)} />
      )}
    </>
  );
}

/** The proven sums and the Lebesgue integral, the sampled sums, and one cell in detail. */
export function DarbouxResults({ darboux }: { darboux: Darboux }): ReactNode {
  const { problem, judgement, sums, sampled, missed, m } = darboux;
  if (!problem.fn) return null;
  const method = text.sampledMethod(m);
  return (
    <>
      <ResultGrid>
        <ResultTile {...text.upper} quantity={sums && sums.upper} testID="upper" />
        <ResultTile {...text.lower} quantity={sums && sums.lower} testID="lower" />
        <ResultTile {...text.gap} quantity={sums && sums.gap} testID="gap" />
        <LebesgueTile darboux={darboux} />
        {problem.fn === 'expr' && (
          <>
            <ResultTile
              name={text.sampledUpper}
              quantity={sampled && sampled.upper}
              method={method}
              testID="upper-sampled"
            />
            <ResultTile
              name={text.sampledLower}
              quantity={sampled && sampled.lower}
              method={method}
              testID="lower-sampled"
            />
          </>
        )}
      </ResultGrid>
      {missed !== null && <Notice testID="sampling-missed">{text.missed(missed + 1)}</Notice>}
      {sampled?.undefinedCount ? (
        <Txt variant="caption" color="ink3">
          {text.skipped(sampled.undefinedCount)}
        </Txt>
      ) : null}
      {judgement && (
        <Txt variant="small" color="ink2">
          {text.lebesgueNote(judgement.lebesgueReason)}
        </Txt>
      )}
      <CellInspector darboux={darboux} />
    </>
  );
}

const SIX_DIGITS = { digits: 6 };

export function LebesgueTile({ darboux: { judgement, problem } }: { darboux: Darboux }): ReactNode {
  return (
    <ResultTile
      name={text.lebesgue}
      quantity={judgement && judgement.lebesgue}
      format={problem.fn === 'expr' ? SIX_DIGITS : undefined}
      testID="lebesgue"
    />
  );
}

function CellInspector({ darboux: { sums, chosen, choose } }: { darboux: Darboux }): ReactNode {
  if (!sums?.cells) return null;
  if (chosen === null) {
    return (
      <Row spread>
        <Txt variant="caption" color="ink3">
          {text.tapHint}
        </Txt>
        <Button
          kind="text"
          label={text.firstCell}
          testID="inspect-cells"
          onPress={() => choose(0)}
        />
      </Row>
    );
  }
  const cell = sums.cell(chosen);
  return (
    <Card testID="cell">
      <Row spread>
        <NumberControl
          layout="stepper"
          name="cell"
          label={text.cellNumber}
          track={{ min: 1, max: sums.n, step: 1 }}
          value={chosen + 1}
          onChange={(i) => choose(i - 1)}
        />
        <IconButton
          icon={X}
          size={18}
          color="ink3"
          label={shellText.close}
          onPress={() => choose(null)}
        />
      </Row>
      <Txt variant="small" color="ink2" testID="cell-span">
        {text.cellSpan(cell)}
      </Txt>
      <ResultRow {...text.sup} quantity={cell.sup} testID="cell-sup" />
      <ResultRow {...text.inf} quantity={cell.inf} testID="cell-inf" />
    </Card>
  );
}
