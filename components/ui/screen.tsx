import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlainText } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { fontFamily } from '@/components/theme/fonts';
import { TextLimit, useTheme } from '@/components/theme/theme';
import { artColors, moduleColors } from '@/components/theme/tokens';
import { useRoomy, useViewport } from '@/components/theme/viewport';
import { shellText } from '@/lib/content/shell';
import { sectionMark, type ModuleId } from '@/lib/modules/ids';
import type { Copy } from '@/lib/text/rich';

import { Row } from './blocks';
import { IconButton } from './button';

interface Props {
  title: Copy;
  subtitle?: Copy;
  /** Shows this module's § tag. */
  section?: ModuleId;
  /** At the right end of the title bar. */
  actions?: ReactNode;
  /** Leaves out the rule under the title bar, where the surface continues. */
  seamless?: boolean;
  children: ReactNode;
}

/** A title bar with a back button, over content that keeps clear of notches and the keyboard. */
export function Screen({
  title,
  subtitle,
  section,
  actions,
  seamless,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { gutter } = useViewport();
  const roomy = useRoomy();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.paper }]}
    >
      <View
        role="banner"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: seamless ? colors.surface : colors.line,
            paddingTop: insets.top + 4,
            paddingLeft: insets.left + gutter - 16,
            paddingRight: insets.right + gutter,
          },
        ]}
      >
        <TextLimit>
          <IconButton
            icon={ChevronLeft}
            size={26}
            label={shellText.back}
            onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
          />
          {section && roomy && (
            <View style={[styles.tag, { backgroundColor: moduleColors[section] }]}>
              <PlainText style={styles.mark}>{sectionMark(section)}</PlainText>
            </View>
          )}
          <Row style={[styles.fill, styles.titles]}>
            <Txt variant="title" heading byClause={!roomy}>
              {title}
            </Txt>
            {subtitle && roomy ? (
              <Txt variant="caption" color="ink3">
                {subtitle}
              </Txt>
            ) : null}
          </Row>
          {actions}
        </TextLimit>
      </View>
      <View
        role="main"
        style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: 3, borderBottomWidth: 1 },
  titles: { marginRight: 4 },
  tag: {
    paddingHorizontal: 5,
    paddingVertical: 2,
    marginLeft: -4,
    marginRight: 8,
    borderRadius: 6,
  },
  mark: { fontFamily: fontFamily('math'), color: artColors.stroke },
});
