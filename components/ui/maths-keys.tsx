import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { useViewport } from '@/components/theme/viewport';
import { fieldText } from '@/lib/content/expr';
import { FUNCTION_NAMES, type Variable } from '@/lib/expr/tokens';
import { tex, type Copy } from '@/lib/text/rich';

import { Touchable, type TouchableProps } from './touchable';

const FACES: Record<string, Copy> = {
  x: tex('x'),
  n: tex('n'),
  e: tex('e'),
  pi: tex('\\pi'),
  '-': '−',
  '*': '×',
  '^': tex('{}^{\\wedge}'),
};

/** In a browser, a click would take the focus and the caret away from the field. */
const keepFocus: object = { onMouseDown: (event: Event) => event.preventDefault() };

interface Props {
  variables: readonly Variable[];
  onKey(key: string): void;
}

export function MathsKeys({ variables, onKey }: Props): ReactNode {
  const { gutter } = useViewport();
  const rows = [
    [...variables, ...'+-*/^()'],
    ['pi', 'e', ...FUNCTION_NAMES],
  ];
  return (
    <View
      role="toolbar"
      aria-label={fieldText.keys}
      style={{ marginHorizontal: -gutter }}
      {...keepFocus}
    >
      {rows.map((row) => (
        // The rows run to the screen's edge, where a cut key shows that they scroll.
        <ScrollView
          key={row[0]}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter - GAP }}
        >
          {row.map((key) => (
            <Key
              key={key}
              face={FACES[key] ?? key}
              aria-label={fieldText.key(key)}
              onPress={() => onKey(key)}
            />
          ))}
        </ScrollView>
      ))}
    </View>
  );
}

export function Key({ face, style, ...rest }: TouchableProps & { face: Copy }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable keepsKeyboard {...rest} style={[styles.touch, style]}>
      <View style={[styles.face, { backgroundColor: colors.sunken }]}>
        <Txt variant="control">{face}</Txt>
      </View>
    </Touchable>
  );
}

const GAP = 2.5;

const styles = StyleSheet.create({
  touch: { flexGrow: 1, minWidth: TOUCH, minHeight: TOUCH, padding: GAP },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.key,
  },
});
