import ImageDown from 'lucide-react-native/icons/image-down';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { toast } from '@/components/ui/toast';
import { plotText } from '@/lib/content/plot';
import { slideFileName, type Slide } from '@/lib/plot/slide';
import { shareFile } from '@/services/share-file';

import { figureToPng } from './figure-to-png';
import { useMainFigure } from './main-figure';

/** Saves the screen's main plot as it is zoomed now. Shows nothing on a screen without one. */
export function ExportFigureButton(
  text: Pick<Slide, 'title' | 'formula' | 'parameters'>,
): ReactNode {
  const readMain = useMainFigure();
  const [busy, setBusy] = useState(false);
  if (!readMain) return null;

  const save = (): void => {
    if (busy) return;
    setBusy(true);
    const { figure, viewport } = readMain();
    const name = slideFileName(text.title);
    figureToPng({ ...text, figure, window: viewport.x, middle: viewport.middle })
      .then((content) => shareFile({ name, mimeType: 'image/png', content }))
      .catch(() => toast(plotText.exportFailed))
      .finally(() => setBusy(false));
  };

  return (
    <Button
      icon={ImageDown}
      label={plotText.export}
      aria-busy={busy}
      onPress={save}
      testID="export-figure"
    />
  );
}
