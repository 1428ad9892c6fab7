import { useIsFocused } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { shellText } from '@/lib/content/shell';

interface Props {
  label?: string;
  value: number;
  first: number;
  last: number;
  /** How long each value stays. */
  intervalMs: number;
  onChange(value: number): void;
  onStart?(): void;
}

/** Counts a whole number upward. At `last` it stops, and the next press starts from `first`. */
export function PlayButton({
  label = shellText.play,
  value,
  first,
  last,
  intervalMs,
  onChange,
  onStart,
}: Props): ReactNode {
  const [playing, setPlaying] = useState(false);
  const focused = useIsFocused();
  if (playing && (value >= last || !focused)) setPlaying(false);

  const advance = useEffectEvent(() => onChange(value + 1));
  useEffect(() => {
    if (!playing) return;
    const timer = setTimeout(advance, intervalMs);
    return () => clearTimeout(timer);
  }, [playing, value, intervalMs]);

  return (
    <Button
      icon={playing ? Pause : Play}
      label={playing ? shellText.pause : label}
      testID="play"
      onPress={() => {
        setPlaying(!playing);
        if (playing) return;
        onChange(value >= last ? first : value + 1);
        onStart?.();
      }}
    />
  );
}
