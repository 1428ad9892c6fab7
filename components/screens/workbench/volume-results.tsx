import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NarrowButton, type NarrowProps } from '@/components/darboux/verdict';
import { Txt } from '@/components/text/txt';
import { QuantityBadge } from '@/components/ui/badge';
import { Card, Notice, Row, Section } from '@/components/ui/blocks';
import { QuantityText, ResultRow } from '@/components/ui/results';
import { type Column, Table } from '@/components/ui/table';
import { VerdictBanner } from '@/components/ui/verdict';
import { integralText } from '@/lib/content/integral/text';
import { volumeVerdict } from '@/lib/content/integration';
import { volumeText as text } from '@/lib/content/workbench/text';
import type { Unposed } from '@/lib/darboux/problem';
import type { VolumeMethod } from '@/lib/integration/results';
import { headlineVolume } from '@/lib/modules/workbench/volumes';
import { num } from '@/lib/text/rich';

import type { Solid } from './use-solid';

const SIX_DIGITS = { digits: 6 };

const COLUMNS: Column[] = [
  { title: text.n },
  { title: text.volume, format: { digits: 8 }, testID: 'volume' },
  { title: text.change, testID: 'volume-change' },
];

/** It keeps its height when the input is wrong, so that the field below it stays still. */
export function VolumeHeadline({
  proven,
  midpoint,
  fault,
}: Pick<Solid, 'proven' | 'midpoint'> & { fault: Unposed['fault'] | null }): ReactNode {
  const volume = headlineVolume(proven, midpoint);
  const overruled = volume !== null && volume !== midpoint?.volume;
  return (
    <Card>
      <Row spread style={styles.headline}>
        <Txt variant="small" color="ink2">
          {overruled ? text.title : text.byMidpoints}
        </Txt>
        {fault ? (
          <Txt variant="small" color="fails" testID="input-fault">
            {fault === 'expression' ? text.badExpression : integralText.faults[fault]}
          </Txt>
        ) : (
          <Row style={styles.value}>
            <QuantityText
              name={text.volume}
              quantity={volume}
              format={SIX_DIGITS}
              variant="result"
              testID="volume"
            />
            {volume && <QuantityBadge of={[volume]} />}
          </Row>
        )}
      </Row>
    </Card>
  );
}

interface Props extends Pick<Solid, 'proven' | 'table'>, NarrowProps {
  method: VolumeMethod;
  skipped: number;
}

export function VolumeResults({ proven, table, method, skipped, onNarrow }: Props): ReactNode {
  if (!proven) return null;
  const { verdict, volume } = proven;
  const banner = (volume || verdict.kind === 'integrable') && (
    <VerdictBanner {...volumeVerdict(proven)} />
  );
  if (verdict.kind === 'undefined') {
    return (
      <>
        {banner}
        <NarrowButton to={verdict.narrowed} onNarrow={onNarrow} />
      </>
    );
  }
  return (
    <>
      {skipped > 0 && <Notice testID="skipped-midpoints">{text.skipped(skipped)}</Notice>}
      {banner}
      <Card>
        <ResultRow
          name={text.trueVolume}
          quantity={volume}
          format={{ digits: 7 }}
          method={text.trueMethod}
          testID="true-volume"
        />
      </Card>
      <Section title={text.table} aside={text.formulas[method]}>
        <Table
          columns={COLUMNS}
          rows={(table ?? []).map((row) => ({
            key: row.n,
            cells: [num(row.n), row.volume, row.change ?? '—'],
          }))}
        />
        <Txt variant="caption" color="ink3">
          {text.notes[method]}
        </Txt>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 30, alignContent: 'center' },
  value: { flexShrink: 1 },
});
