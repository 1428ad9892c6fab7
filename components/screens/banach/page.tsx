import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigurePanes, useFigureRoom } from '@/components/module/figure-panes';
import { RelatedEntries } from '@/components/module/related-entries';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { useStacked } from '@/components/theme/viewport';
import { Row } from '@/components/ui/blocks';
import { Disclosure, Paragraphs } from '@/components/ui/disclosure';
import { onKeys } from '@/components/ui/keys';
import { Landing } from '@/components/ui/landing';
import { NumberControl } from '@/components/ui/number-control';
import { banachText as text } from '@/lib/content/banach/screen';
import { steps } from '@/lib/content/banach/steps';
import { banachParams, CHOICE_STEP } from '@/lib/modules/banach/params';

import type { ControlsProps, Interaction } from './interaction';
import { PoleControls, PolePicture } from './poles';
import { Quiz } from './quiz';
import { OrbitControls, OrbitPicture, TreeControls, TreePicture } from './reassembly';
import { Schematic } from './schematic';
import { CircleControls, CirclePicture, NaturalsControls } from './shifts';
import { TurnControls, TurnPicture } from './turns';
import { WordControls, WordPicture } from './words';

const INTERACTIONS: readonly Interaction[] = [
  { Picture: () => <Schematic name="doubling" />, Controls: NaturalsControls, still: true },
  { Picture: WordPicture, Controls: WordControls },
  { Picture: TreePicture, Controls: TreeControls, deep: true },
  { Picture: TurnPicture, Controls: TurnControls },
  { Picture: PolePicture, Controls: PoleControls, deep: true },
  { Picture: OrbitPicture, Controls: OrbitControls, deep: true },
  { Picture: CirclePicture, Controls: CircleControls },
  { Picture: () => <Schematic name="reassembly" />, Controls: Quiz, still: true },
];

const REPRESENTATIVES = { title: text.representatives, plot: <Schematic name="representatives" /> };

interface Props extends ControlsProps {
  step: number;
  notices: ReactNode;
  sharing: ReactNode;
}

export function Page({ step, params, set, notices, sharing }: Props): ReactNode {
  const { title, idea, formula, details } = steps[step];
  const { Picture, Controls, deep, still } = INTERACTIONS[step];
  const { pinnable } = useFigureRoom();
  // A picture that scrolls away must stay in view of what moves it.
  const controlsFirst = !pinnable && !still;
  const controls = <Controls params={params} set={set} />;
  const stacked = useStacked();
  const current = step === params.step;
  const turnTo = (other: number) => steps[other] && ((): void => set({ step: other }));
  const place = (
    <Txt variant="caption" strong color="accent">
      {text.place(step)}
    </Txt>
  );
  const heading = (
    <Landing
      due={current}
      {...onKeys({ ArrowLeft: turnTo(step - 1), ArrowRight: turnTo(step + 1) })}
    >
      <Txt
        variant={pinnable && !stacked ? 'step' : 'title'}
        heading
        byClause
        testID={current ? 'step-title' : undefined}
      >
        {title}
      </Txt>
    </Landing>
  );
  return (
    <FigurePanes
      heading={
        <>
          {place}
          {heading}
        </>
      }
      figure={<Picture params={params} />}
      secondFigure={step === CHOICE_STEP ? REPRESENTATIVES : null}
      reading={
        <>
          {details.map(({ paragraphs, ...head }, i) => (
            <Disclosure key={i} {...head} testID={`proof-${i + 1}`}>
              <Paragraphs>{paragraphs}</Paragraphs>
            </Disclosure>
          ))}
          {step === steps.length - 1 && <RelatedEntries module="banach" />}
          {sharing}
        </>
      }
    >
      {notices}
      {controlsFirst && controls}
      <View style={styles.words}>
        <Row spread style={styles.place}>
          {pinnable && place}
          <ChoiceStrip step={step} />
        </Row>
        {pinnable && heading}
        <Txt variant="prose">{idea}</Txt>
        <Txt variant="prose" align="center">
          {formula}
        </Txt>
      </View>
      {!controlsFirst && controls}
      {deep && (
        <NumberControl
          name="depth"
          label={text.depth}
          track={banachParams.fields.depth}
          value={params.depth}
          onChange={(depth) => set({ depth })}
        />
      )}
    </FigurePanes>
  );
}

/** Says whether the axiom of choice has been used yet. */
function ChoiceStrip({ step }: { step: number }): ReactNode {
  const { colors } = useTheme();
  const tone = step < CHOICE_STEP ? 'accent' : 'notice';
  return (
    <Row
      accessible
      testID="choice"
      style={[styles.strip, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Txt variant="caption" strong color={tone}>
        {text.axiom}
      </Txt>
      <Txt variant="caption" strong={step === CHOICE_STEP} color="ink2">
        {steps[step].choice}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { gap: 4 },
  place: { rowGap: 4 },
  strip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.field,
  },
});
