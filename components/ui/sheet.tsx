import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Txt } from '@/components/text/txt';
import { TextLimit, useTheme } from '@/components/theme/theme';
import { artColors, radius } from '@/components/theme/tokens';
import { useViewport } from '@/components/theme/viewport';
import { shellText } from '@/lib/content/shell';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { IconButton } from './button';

interface Props {
  visible: boolean;
  title: Copy;
  /** Called by the close button, a tap outside, Escape and Android's back button. */
  onClose(): void;
  children: ReactNode;
  /** A row of buttons that stays in view while the rest scrolls. */
  footer?: ReactNode;
  testID?: string;
}

/** A bottom sheet on phones and a dialog on tablets. It rises above the keyboard. */
export function Sheet(props: Props): ReactNode {
  if (!props.visible) return null;
  // The button that opens it may stand in a bar.
  return (
    <TextLimit most={Infinity}>
      <OpenSheet {...props} />
    </TextLimit>
  );
}

function OpenSheet({ title, onClose, children, footer, testID }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const { tablet } = useViewport();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={plain(title)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + 12 }, tablet && styles.centred]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          testID={testID}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              borderColor: colors.line,
              maxWidth: 520 * Math.max(1, textScale),
            },
            tablet ? styles.dialog : { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Txt variant="title" heading byClause>
              {title}
            </Txt>
            <IconButton icon={X} label={shellText.close} color="ink2" onPress={onClose} />
          </View>
          <ScrollView
            // Text alone gives a keyboard nothing else to scroll by.
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={styles.footer}>
              <TextLimit>{footer}</TextLimit>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: artColors.scrim,
  },
  centred: { justifyContent: 'center', paddingHorizontal: 24 },
  sheet: {
    width: '100%',
    flexShrink: 1,
    // In the dark theme the scrim alone does not set it off.
    borderWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: { borderRadius: radius.card, marginBottom: 24 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
    paddingLeft: 16,
  },
  scroller: { flexGrow: 0 },
  body: { gap: 12, paddingHorizontal: 16, paddingBottom: 16, paddingTop: 2 },
  footer: { flexDirection: 'row', gap: 8, padding: 16, paddingTop: 8 },
});
