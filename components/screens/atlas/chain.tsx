import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { Row } from '@/components/ui/blocks';
import { Disclosure, Paragraphs } from '@/components/ui/disclosure';
import { citedBy, type Step } from '@/lib/atlas/chain';
import type { Fact, Ground } from '@/lib/atlas/deduce';
import type { Trait } from '@/lib/atlas/entry';
import { wordFor, type Theory } from '@/lib/atlas/theory';
import { atlasText, chainText, statementOf } from '@/lib/content/atlas/text';
import type { Copy } from '@/lib/text/rich';

interface Props {
  theory: Theory;
  steps: readonly Step[];
  /** The reasons for what is given, where that is an entry's traits and not a question. */
  traits?: readonly Trait[];
}

function justification(ground: Ground, cited: number[]): string {
  if (ground.kind === 'theorem') return chainText.byTheorem(cited, ground.contrapositive);
  return ground.kind === 'refutation' ? chainText.byRefutation(cited) : chainText[ground.kind];
}

function Assertion({
  children,
  why,
  color,
}: {
  children: Copy;
  why: string;
  color?: 'fails';
}): ReactNode {
  return (
    <Row>
      <Txt variant="heading" byClause color={color}>
        {children}
      </Txt>
      <Txt variant="caption" color="ink3">
        {why}
      </Txt>
    </Row>
  );
}

function FactLine({
  theory,
  traits,
  fact,
  cited,
}: Omit<Props, 'steps'> & { fact: Fact; cited: number[] }): ReactNode {
  const { ground } = fact;
  const stated =
    ground.kind === 'given' && traits?.find(({ property }) => property === fact.property);
  return (
    <>
      <Assertion why={stated ? atlasText.stated : justification(ground, cited)}>
        {wordFor(theory, fact)}
      </Assertion>
      {stated && <Txt variant="prose">{stated.reason}</Txt>}
      {ground.kind === 'theorem' && (
        <Disclosure
          key={ground.theorem.id}
          tag={chainText.theorem}
          title={statementOf(theory, ground.theorem)}
          testID={`theorem-${ground.theorem.id}`}
        >
          <Paragraphs>{ground.theorem.proof}</Paragraphs>
        </Disclosure>
      )}
    </>
  );
}

/** A numbered argument. Each theorem unfolds its proof, and lines under a supposition are set in. */
export function Chain({ steps, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="list" testID="atlas-chain">
      {steps.map((step, i) => (
        <View
          key={i}
          role="listitem"
          style={[
            styles.step,
            step.depth > 0 && [
              styles.supposed,
              { borderColor: colors.outline, paddingLeft: 12 * step.depth },
            ],
          ]}
        >
          <Txt variant="control" color="accent" style={styles.number}>{`${i + 1}.`}</Txt>
          <View style={styles.line}>
            {'fact' in step ? (
              <FactLine {...rest} fact={step.fact} cited={citedBy(steps, i)} />
            ) : (
              <Assertion color="fails" why={chainText.between(citedBy(steps, i))}>
                {chainText.clash}
              </Assertion>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 8, paddingVertical: 6 },
  supposed: { borderLeftWidth: 1, marginLeft: 4 },
  number: { flexShrink: 0 },
  line: { flex: 1, gap: 4 },
});
