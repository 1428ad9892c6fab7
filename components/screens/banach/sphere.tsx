import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { IconButton } from '@/components/ui/button';
import { banachText as text } from '@/lib/content/banach/screen';
import { plotText } from '@/lib/content/plot';
import { dragged, HOME_CAMERA, type Camera } from '@/lib/modules/banach/camera';
import type { Figure } from '@/lib/plot/figure';

/** The drag, in points, that a button stands for. */
const NUDGE = 40;
const SMALL = { size: 16, color: 'accent' } as const;

/** A figure on the sphere, which a drag, the arrow keys or its buttons turn. */
export function Sphere({ seenFrom }: { seenFrom(camera: Camera): Figure }): ReactNode {
  const [camera, setCamera] = useState(HOME_CAMERA);
  const turn = (dx: number, dy: number): void => setCamera((from) => dragged(from, dx, dy));
  return (
    <Plot
      main
      figure={seenFrom(camera)}
      onDrag={({ dx, dy }) => turn(dx, dy)}
      actions={
        <>
          <IconButton
            {...SMALL}
            icon={ArrowRight}
            label={text.turnAcross}
            onPress={() => turn(NUDGE, 0)}
          />
          <IconButton
            {...SMALL}
            icon={ArrowDown}
            label={text.turnDown}
            onPress={() => turn(0, NUDGE)}
          />
          <IconButton
            {...SMALL}
            icon={RotateCcw}
            label={plotText.reset}
            onPress={() => setCamera(HOME_CAMERA)}
          />
        </>
      }
    />
  );
}
