import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useType } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { fieldText } from '@/lib/content/expr';
import { FUNCTION_NAMES, type Variable } from '@/lib/expr/tokens';
import { inColumns } from '@/lib/text/fold';
import { tex, type Copy } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';

import { Touchable, type TouchableProps } from './touchable';
import { useWidth } from './use-width';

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

/** Every key at once, in equal columns and as few rows as their width allows. */
export function MathsKeys({ variables, onKey }: Props): ReactNode {
  const em = useType({ variant: 'control' }).size;
  const [width, onLayout] = useWidth();
  const rows = inColumns(
    [...variables, ...'+-*/^()', 'pi', 'e', ...FUNCTION_NAMES],
    (key) => Math.max(TOUCH, em * widthOf(FACES[key] ?? key) + 4 * GAP),
    width,
  );
  return (
    <View
      role="toolbar"
      aria-label={fieldText.keys}
      onLayout={onLayout}
      style={styles.keys}
      {...keepFocus}
    >
      {rows.map((row, i) => (
        <View key={i} style={styles.row}>
          {row.map((key) => (
            <Key
              key={key}
              face={FACES[key] ?? key}
              aria-label={fieldText.key(key)}
              onPress={() => onKey(key)}
              style={{ flexGrow: 0, width: `${100 / rows[0].length}%` }}
            />
          ))}
        </View>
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
  keys: { marginHorizontal: -GAP },
  row: { flexDirection: 'row' },
  touch: { flexGrow: 1, minWidth: TOUCH, minHeight: TOUCH, padding: GAP },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
  },
});
