import Info from 'lucide-react-native/icons/info';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { useStacked } from '@/components/theme/viewport';
import type { Copy } from '@/lib/text/rich';

import { Icon } from './icon';

/** A bordered surface. A `flush` card has no padding, for rows that reach its edges. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.line },
        style,
      ]}
    />
  );
}

interface RowProps extends ViewProps {
  /** Pushes them apart. */
  spread?: boolean;
  /** Lines up their tops, so that an error under one control does not move the next. */
  top?: boolean;
}

/** Things side by side that wrap when they do not fit. */
export function Row({ spread, top, style, ...rest }: RowProps): ReactNode {
  return <View {...rest} style={[styles.row, spread && styles.spread, top && styles.top, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

/** Puts a divider between each two of its children. */
export function Divided({ children }: { children: ReactNode }): ReactNode {
  return Children.map(children, (child, i) => (
    <>
      {i > 0 && <Divider />}
      {child}
    </>
  ));
}

interface SectionProps {
  title: Copy;
  /** A caption at the other end of the title's line. */
  aside?: Copy;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactNode {
  const stacked = useStacked();
  return (
    <View style={styles.section}>
      <Row spread>
        <Txt variant="heading" heading byClause={stacked}>
          {title}
        </Txt>
        {aside ? (
          <Txt variant="caption" color="ink3">
            {aside}
          </Txt>
        ) : null}
      </Row>
      {children}
    </View>
  );
}

interface NoticeProps {
  children: Copy;
  tone?: 'notice' | 'fails' | 'accent';
  /** A button that deals with it. */
  action?: ReactNode;
  testID?: string;
}

/** A message that stays, such as a cap or a warning. */
export function Notice({ children, tone = 'notice', action, testID }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row spread testID={testID} style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <View style={styles.message}>
        <Icon of={Info} size={16} color={tone} />
        <Txt variant="small" color={tone}>
          {children}
        </Txt>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card },
  padded: { padding: 12, gap: 8 },
  flush: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  section: { gap: 8 },
  notice: { paddingHorizontal: 12, borderRadius: radius.field },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 8,
  },
  action: { marginLeft: 'auto', maxWidth: '100%' },
});
