import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { TOUCH } from '@/components/theme/tokens';
import { Card, Divided } from '@/components/ui/blocks';
import { Touchable } from '@/components/ui/touchable';
import { banachText } from '@/lib/content/banach/screen';

interface Props<Step> {
  label: string;
  offered: readonly Step[];
  value: Step | null;
  onChange(step: Step): void;
  /** Shown right under the chosen step. */
  children?: ReactNode;
}

/** A choice among steps, by number and title. */
export function StepList<Step extends number>({
  label,
  offered,
  value,
  onChange,
  children,
}: Props<Step>): ReactNode {
  const { colors } = useTheme();
  return (
    <Card flush role="radiogroup" aria-label={label}>
      <Divided>
        {offered.map((step) => {
          const chosen = step === value;
          return (
            <Fragment key={step}>
              <Touchable
                role="radio"
                aria-checked={chosen}
                onPress={() => onChange(step)}
                style={[styles.row, chosen && { backgroundColor: colors.accentSoft }]}
              >
                <Txt byClause strong={chosen} color={chosen ? 'accent' : 'ink'}>
                  {banachText.named(step)}
                </Txt>
              </Touchable>
              {chosen && children}
            </Fragment>
          );
        })}
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, justifyContent: 'center', padding: 12, outlineOffset: -2 },
});
