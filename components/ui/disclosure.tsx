import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { radius } from '@/components/theme/tokens';
import { useStacked } from '@/components/theme/viewport';
import { spokenText } from '@/lib/content/certainty';
import { plain } from '@/lib/text/plain';
import type { Copy, Rich } from '@/lib/text/rich';

import { Card } from './blocks';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface Props {
  /** A word in the accent colour before the title, such as 证明. */
  tag?: string;
  title: Copy;
  /** False for a title that a user wrote, which only the platform can break safely. */
  byClause?: boolean;
  children: ReactNode;
  initiallyOpen?: boolean;
  testID?: string;
}

/** A card that unfolds. Its content is not rendered while folded. */
export function Disclosure({
  tag,
  title,
  byClause = true,
  children,
  initiallyOpen = false,
  testID,
}: Props): ReactNode {
  const stacked = useStacked() && Boolean(tag);
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <Card flush>
      <Touchable
        aria-expanded={open}
        aria-label={spokenText.list(tag, plain(title))}
        testID={testID}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <View style={styles.line}>
          {tag ? (
            <Txt strong color="accent" style={stacked ? styles.fill : styles.tag}>
              {tag}
            </Txt>
          ) : null}
          {!stacked && (
            <Txt byClause={byClause} strong={!tag} style={styles.fill}>
              {title}
            </Txt>
          )}
          <Icon of={open ? ChevronUp : ChevronDown} size={18} color="ink3" />
        </View>
        {stacked && <Txt byClause={byClause}>{title}</Txt>}
      </Touchable>
      {open && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

export function Paragraphs({ children }: { children: readonly Rich[] }): ReactNode {
  return children.map((paragraph, i) => (
    <Txt key={i} variant="prose">
      {paragraph}
    </Txt>
  ));
}

const styles = StyleSheet.create({
  head: { padding: 12, borderRadius: radius.card, outlineOffset: -2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  tag: { flexShrink: 0, maxWidth: '40%' },
  fill: { flex: 1 },
  body: { gap: 10, paddingHorizontal: 12, paddingBottom: 12 },
});
