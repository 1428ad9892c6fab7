import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PlainText } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { Card } from '@/components/ui/blocks';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { savedText } from '@/lib/content/saved';

const ACTIONS = [
  { task: 'rename', icon: Pencil, fill: 'accent' },
  { task: 'delete', icon: Trash, fill: 'fails' },
] as const;

interface Props {
  onAction(task: 'rename' | 'delete'): void;
  /** A mouse that has dragged the row also clicks it, so presses go through `unlessSwiped`. */
  children(unlessSwiped: (press: () => void) => void): ReactNode;
}

/** A card that slides left to show Rename and Delete. */
export function SwipeActions({ onAction, children }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const [swiped, setSwiped] = useState(false);

  // The buttons exist only while they show, or the keyboard and screen readers would stop at them.
  const renderActions = (_progress: unknown, _offset: unknown, row: SwipeableMethods) => (
    <View style={[styles.actions, { width: 2 * (36 + 40 * textScale) }]}>
      {swiped &&
        ACTIONS.map(({ task, icon, fill }) => (
          <Touchable
            key={task}
            aria-label={savedText[task]}
            onPress={() => {
              row.close();
              onAction(task);
            }}
            style={[styles.action, { backgroundColor: colors[fill] }]}
          >
            <Icon of={icon} size={18} color="onAccent" />
            <PlainText variant="small" color="onAccent" strong>
              {savedText[task]}
            </PlainText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Card flush style={styles.card}>
      <Swipeable
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
      >
        {children((press) => swiped || press())}
      </Swipeable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, outlineOffset: -4 },
});
