import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';

import { useRoomy } from '@/components/theme/viewport';
import { Button, IconButton } from '@/components/ui/button';
import { plotText } from '@/lib/content/plot';

import type { Controls } from './controls';

interface Props {
  canZoomIn: boolean;
  canZoomOut: boolean;
  controls: () => Controls;
}

export function ZoomButtons({ canZoomIn, canZoomOut, controls }: Props): ReactElement {
  const roomy = useRoomy();
  const reset = {
    icon: RotateCcw,
    label: plotText.reset,
    onPress: () => controls().commands.reset?.(),
  };
  return (
    <>
      <IconButton
        icon={ZoomOut}
        label={plotText.zoomOut}
        color="accent"
        size={18}
        disabled={!canZoomOut}
        onPress={() => controls().commands.zoomOut?.()}
      />
      <IconButton
        icon={ZoomIn}
        label={plotText.zoomIn}
        color="accent"
        size={18}
        disabled={!canZoomIn}
        onPress={() => controls().commands.zoomIn?.()}
      />
      {roomy ? (
        <Button kind="text" {...reset} />
      ) : (
        <IconButton color="accent" size={18} {...reset} />
      )}
    </>
  );
}
