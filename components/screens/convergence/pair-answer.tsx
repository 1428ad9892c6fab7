import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useScrollToTop } from '@/components/module/scroll-to-top';
import { Txt } from '@/components/text/txt';
import { Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { Disclosure, Paragraphs } from '@/components/ui/disclosure';
import { VerdictBanner } from '@/components/ui/verdict';
import type { Theorem } from '@/lib/atlas/theory';
import { statementOf } from '@/lib/content/atlas/text';
import { sequenceTheory } from '@/lib/content/atlas/theories/sequence';
import { mapText, pairVerdict } from '@/lib/content/convergence/map';
import { shellText } from '@/lib/content/shell';
import type { BuiltInId } from '@/lib/modules/convergence/ids';
import type { Implication } from '@/lib/modules/convergence/implications';

function Proofs({ theorems, open }: { theorems: readonly Theorem[]; open?: boolean }): ReactNode {
  return theorems.map((theorem) => (
    <Disclosure
      key={theorem.id}
      tag={shellText.proof}
      title={statementOf(sequenceTheory, theorem)}
      initiallyOpen={open}
      testID={`theorem-${theorem.id}`}
    >
      <Paragraphs>{theorem.proof}</Paragraphs>
    </Disclosure>
  ));
}

interface Props {
  pair: Implication;
  onLoad(sequence: BuiltInId): void;
}

/** The proof of one implication, or its counterexample and whatever can be saved of it. */
export function PairAnswer({ pair, onLoad }: Props): ReactNode {
  const scrollToTop = useScrollToTop();
  const banner = <VerdictBanner {...pairVerdict(pair)} testID="pair-verdict" />;
  if (pair.holds) {
    return (
      <>
        {banner}
        <Proofs theorems={pair.chain} open />
      </>
    );
  }
  const { entry, sequence, extended } = pair.refutation;
  return (
    <>
      {banner}
      {extended && <Txt color="ink2">{mapText.extended}</Txt>}
      <Row spread>
        <Button
          label={mapText.load}
          testID="pair-load"
          onPress={() => {
            onLoad(sequence);
            scrollToTop();
          }}
        />
        <Button
          kind="text"
          role="link"
          label={mapText.read}
          onPress={() => router.push(`/atlas/${entry.id}`)}
        />
      </Row>
      {pair.partial.length > 0 && <Txt color="ink2">{mapText.partial}</Txt>}
      <Proofs theorems={pair.partial} />
    </>
  );
}
