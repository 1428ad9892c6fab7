import Activity from 'lucide-react-native/icons/activity';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';

import { useFigureRoom } from '@/components/module/figure-panes';
import { PlayButton } from '@/components/module/play-button';
import { useScrollToTop } from '@/components/module/scroll-to-top';
import { Txt } from '@/components/text/txt';
import { Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { pathologicalText as text } from '@/lib/content/pathological/screen';
import type { Analysis } from '@/lib/modules/pathological/analyse';
import type { PathologicalParams } from '@/lib/modules/pathological/params';
import { closerToProbe, onNewestTerm } from '@/lib/modules/pathological/window';

interface Props {
  params: PathologicalParams;
  analysis: Analysis;
  onChange(patch: Partial<PathologicalParams>): void;
}

/** The three guided ways into the graph: term by term, to the last term, and onto the probe. */
export function ZoomActions({
  params,
  analysis: { deepest, atDeepest },
  onChange,
}: Props): ReactNode {
  const closer = closerToProbe(params, params.table === 'witness' ? params.b : 10);
  const { pinnable } = useFigureRoom();
  const scrollToTop = useScrollToTop();
  // A figure that is not pinned has scrolled away by now, and the buttons would seem to do nothing.
  const showFigure = pinnable ? undefined : scrollToTop;
  const zoom = (patch: Partial<PathologicalParams>): void => {
    onChange(patch);
    showFigure?.();
  };
  return (
    <>
      <Row>
        <PlayButton
          label={text.play}
          value={params.N}
          first={1}
          last={deepest}
          intervalMs={1100}
          onStart={showFigure}
          onChange={(N) => onChange({ N, ...onNewestTerm({ ...params, N }) })}
        />
        <Button
          icon={Activity}
          label={text.newest}
          testID="zoom-newest"
          onPress={() => zoom(onNewestTerm(params))}
        />
        <Button
          icon={Crosshair}
          label={text.closer}
          testID="zoom-probe"
          disabled={!closer}
          onPress={() => closer && zoom(closer)}
        />
      </Row>
      {atDeepest && (
        <Txt variant="caption" color="ink3" testID="too-fine">
          {text.tooFine(deepest)}
        </Txt>
      )}
    </>
  );
}
