import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { builderText as text } from '@/lib/content/measure/address';
import { builtPoint } from '@/lib/modules/measure/moves';
import { MAX_LEVEL } from '@/lib/modules/measure/params';
import type { Probe } from '@/lib/modules/measure/probe';

interface Props {
  probe: Probe;
  onBuild(choices: string, repeat: boolean): void;
}

const TAILS = [
  { value: true, label: text.repeat },
  { value: false, label: text.thenLeft },
];

/** Makes a member of the set from choices of left and right. */
export function PointBuilder({ probe, onBuild }: Props): ReactNode {
  const [walk, setWalk] = useState({ choices: '', repeat: true });
  const { repeat } = walk;
  // A walk is over once the probe has been moved by other means.
  const choices = probe.point.fraction?.equals(builtPoint(walk.choices, repeat))
    ? walk.choices
    : '';
  const full = choices.length >= MAX_LEVEL;

  function build(next: string, repeating = repeat): void {
    setWalk({ choices: next, repeat: repeating });
    if (next) onBuild(next, repeating);
  }

  return (
    <>
      <Row>
        <Button label={text.left} disabled={full} onPress={() => build(`${choices}0`)} />
        <Button label={text.right} disabled={full} onPress={() => build(`${choices}1`)} />
        <Button
          kind="text"
          icon={Undo2}
          label={text.undo}
          disabled={!choices}
          onPress={() => build(choices.slice(0, -1))}
        />
      </Row>
      <Txt variant="small" color="ink2" testID="walk">
        {choices ? text.walked(choices, full) : text.hint}
      </Txt>
      {choices !== '' && (
        <Segmented
          label={text.tail}
          options={TAILS}
          value={repeat}
          onChange={(value) => build(choices, value)}
        />
      )}
    </>
  );
}
