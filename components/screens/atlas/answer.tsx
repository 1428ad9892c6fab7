import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Row, Section } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { VerdictBanner } from '@/components/ui/verdict';
import type { Browsing } from '@/lib/atlas/browse';
import { chainToClash } from '@/lib/atlas/chain';
import type { AtlasParams } from '@/lib/atlas/params';
import { answerText, atlasText, questionOf } from '@/lib/content/atlas/text';
import { shellText } from '@/lib/content/shell';

import { Chain } from './chain';

const TONES = { examples: 'holds', impossible: 'fails', unrecorded: 'undecided' } as const;

interface Props extends Browsing {
  searched: boolean;
  onChange(patch: Partial<AtlasParams>): void;
}

/** What stands above the rows: the answer, its count, and the proof or the way on if there are none. */
export function AnswerView({
  theory,
  wanted,
  answer,
  entries,
  searched,
  onChange,
}: Props): ReactNode {
  const asked = wanted.length > 0;
  const banner = asked || answer.kind !== 'examples';
  return (
    <>
      {banner && (
        <VerdictBanner
          testID="atlas-answer"
          tone={TONES[answer.kind]}
          title={answerText[answer.kind]}
          reason={asked ? questionOf(theory, wanted) : atlasText.noMatch}
        />
      )}
      <Row spread style={asked && { marginVertical: -12 }}>
        <Row aria-live="polite">
          {searched && !banner && (
            <Txt variant="small" color="holds" strong testID="atlas-answer">
              {answerText.examples}
            </Txt>
          )}
          <Txt variant="small" color="ink3" testID="atlas-count">
            {atlasText.count(entries.length)}
          </Txt>
        </Row>
        {asked && (
          <Button
            kind="text"
            label={atlasText.clearConditions}
            onPress={() => onChange({ has: [], lacks: [] })}
          />
        )}
      </Row>
      {answer.kind === 'impossible' && (
        <Section title={atlasText.why}>
          <Chain theory={theory} steps={chainToClash(answer.clash)} />
        </Section>
      )}
      {answer.kind === 'unrecorded' && asked && <Txt variant="prose">{atlasText.stillOpen}</Txt>}
      {answer.kind === 'examples' && entries.length === 0 && (
        <>
          <Txt variant="prose">
            {(asked ? atlasText.hiddenBySearch : atlasText.inOtherKinds)(answer.entries.length)}
          </Txt>
          <Button
            kind="outline"
            label={asked ? shellText.clearSearch : atlasText.searchEverything}
            onPress={() => onChange(asked ? { q: '' } : { kind: null })}
          />
        </>
      )}
    </>
  );
}
