import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { useStacked } from '@/components/theme/viewport';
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

function statedTrait({ ground, property }: Fact, traits: Props['traits']): Trait | undefined {
  return ground.kind === 'given' ? traits?.find((trait) => trait.property === property) : undefined;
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

/** What stands under a fact: the reason that its entry gives, or its theorem. */
function Support({ theory, traits, fact }: Omit<Props, 'steps'> & { fact: Fact }): ReactNode {
  const { ground } = fact;
  if (ground.kind !== 'theorem') {
    const stated = statedTrait(fact, traits);
    return stated && <Txt variant="prose">{stated.reason}</Txt>;
  }
  return (
    <Disclosure
      key={ground.theorem.id}
      tag={chainText.theorem}
      title={statementOf(theory, ground.theorem)}
      testID={`theorem-${ground.theorem.id}`}
    >
      <Paragraphs>{ground.theorem.proof}</Paragraphs>
    </Disclosure>
  );
}

function Line({ theory, traits, steps, index }: Props & { index: number }): ReactNode {
  const { colors } = useTheme();
  const stacked = useStacked();
  const step = steps[index];
  const cited = citedBy(steps, index);
  const fact = 'fact' in step && step.fact;
  const support = fact && <Support theory={theory} traits={traits} fact={fact} />;
  return (
    <View
      role="listitem"
      style={[
        styles.step,
        step.depth > 0 && [
          styles.supposed,
          { borderColor: colors.outline, paddingLeft: 12 * step.depth },
        ],
      ]}
    >
      <View style={styles.numbered}>
        <Txt variant="control" color="accent" style={styles.number}>{`${index + 1}.`}</Txt>
        <View style={styles.line}>
          {fact ? (
            <Assertion
              why={statedTrait(fact, traits) ? atlasText.stated : justification(fact.ground, cited)}
            >
              {wordFor(theory, fact)}
            </Assertion>
          ) : (
            <Assertion color="fails" why={chainText.between(cited)}>
              {chainText.clash}
            </Assertion>
          )}
          {!stacked && support}
        </View>
      </View>
      {stacked && support}
    </View>
  );
}

/** A numbered argument. Each theorem unfolds its proof, and lines under a supposition are set in. */
export function Chain(props: Props): ReactNode {
  return (
    <View role="list" testID="atlas-chain">
      {props.steps.map((_, i) => (
        <Line key={i} {...props} index={i} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 4, paddingVertical: 6 },
  numbered: { flexDirection: 'row', gap: 8 },
  supposed: { borderLeftWidth: 1, marginLeft: 4 },
  number: { flexShrink: 0 },
  line: { flex: 1, gap: 4 },
});
