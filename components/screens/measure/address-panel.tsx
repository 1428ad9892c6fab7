import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { VerdictBanner } from '@/components/ui/verdict';
import { addressText as text, membershipVerdict } from '@/lib/content/measure/address';
import { expansionOf, isCutShort, MOST_DIGITS } from '@/lib/modules/measure/digits';
import { closeUp, moveTo, type Move } from '@/lib/modules/measure/moves';
import { MAX_LEVEL } from '@/lib/modules/measure/params';
import type { Probe } from '@/lib/modules/measure/probe';

import { DigitRow } from './digit-row';

interface Props {
  probe: Probe;
  onMove(move: Move): void;
}

/** A probe's digits in both bases, and whether it belongs to the set. */
export function AddressPanel({ probe, onMove }: Props): ReactNode {
  const { address, standing, point, image } = probe;
  const verdict = membershipVerdict(standing);
  const removed = standing.kind === 'removed';
  const gapDrawn = removed && standing.level <= MAX_LEVEL;
  const twin = standing.kind === 'gap-end' ? standing.twin : null;
  return (
    <>
      <DigitRow
        label={text.ternary}
        expansion={expansionOf(address, 3)}
        name={text.point}
        sum={point.quantity}
        testID="ternary"
      />
      <DigitRow
        label={text.binary}
        expansion={expansionOf(address, 2)}
        name={verdict.tone === 'holds' ? text.binaryImage : text.staircase}
        sum={image.quantity}
        testID="binary"
      />
      {isCutShort(address) && (
        <Txt variant="caption" color="notice" testID="cut-short">
          {text.cutShort(MOST_DIGITS)}
        </Txt>
      )}
      {removed && (
        <Txt variant="caption" color="ink3">
          {text.noAddress(gapDrawn)}
        </Txt>
      )}
      <VerdictBanner {...verdict} testID="membership" />
      <Row spread>
        <Button
          kind="text"
          icon={ScanSearch}
          label={gapDrawn ? text.seeGap : text.closeUp}
          onPress={() => onMove(({ level }) => closeUp(probe, level))}
        />
        {twin && (
          <Button
            kind="text"
            icon={ArrowLeftRight}
            label={text.twin}
            onPress={() => onMove(() => moveTo(twin))}
          />
        )}
      </Row>
    </>
  );
}
