import Play from 'lucide-react-native/icons/play';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { Card, Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { banachText, shiftText } from '@/lib/content/banach/screen';
import { circleFigure, naturalsFigure } from '@/lib/modules/banach/shift-figures';

import type { ControlsProps, FigureProps } from './interaction';
import { useMotion } from './use-motion';

function ShiftButton({
  name,
  params,
  set,
}: ControlsProps & { name: keyof typeof shiftText }): ReactNode {
  const { action, before, after } = shiftText[name];
  const done = params[name];
  return (
    <Row spread>
      <Txt variant="small" color="ink2" testID="shift-state">
        {done ? after : before}
      </Txt>
      <Button
        icon={done ? Undo : Play}
        label={done ? banachText.undo : action}
        testID="shift"
        onPress={() => set({ [name]: !done })}
      />
    </Row>
  );
}

export function NaturalsControls(props: ControlsProps): ReactNode {
  const share = useMotion(Number(props.params.absorbed));
  return (
    <Card style={{ gap: 0, paddingVertical: 2 }}>
      <Plot main noLegend figure={naturalsFigure(share)} height={84} />
      <ShiftButton name="absorbed" {...props} />
    </Card>
  );
}

export function CirclePicture({ params }: FigureProps): ReactNode {
  return <Plot main figure={circleFigure(useMotion(Number(params.filled)))} />;
}

export function CircleControls(props: ControlsProps): ReactNode {
  return <ShiftButton name="filled" {...props} />;
}
