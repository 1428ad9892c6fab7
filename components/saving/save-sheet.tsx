import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/providers/services';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { noteError, savingText, titleError } from '@/lib/content/saving';
import { shellText } from '@/lib/content/shell';
import { CAPTION_LIMITS, characterCount, fitTitle } from '@/lib/records/caption';
import type { Experiment, ExperimentDraft } from '@/lib/records/experiment';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { cancelAction, DiscardQuestion, SheetActions } from './sheet-actions';
import { TitleField } from './title-field';
import { useWrite } from './use-write';

export interface SaveProps {
  draft: ExperimentDraft;
  suggestedTitle: Copy;
  /** The saved experiment on screen, which can be updated or saved as a new one. */
  opened: Experiment | null;
  onSaved(experiment: Experiment): void;
}

type FormProps = SaveProps & { onClose(): void };

export function SaveSheet({ visible, ...form }: FormProps & { visible: boolean }): ReactNode {
  const [createdId, setCreatedId] = useState<string | null>(null);
  const onSaved = (saved: Experiment) => {
    if (saved.id !== form.opened?.id) setCreatedId(saved.id);
    form.onSaved(saved);
  };
  return (
    visible && <SaveForm {...form} onSaved={onSaved} inSeries={form.opened?.id === createdId} />
  );
}

/**
 * `inSeries` says that `opened` was created on this visit. Someone who then types another title is
 * saving one experiment after another, and the main button must not replace the last one.
 */
function SaveForm({
  draft,
  suggestedTitle,
  opened,
  inSeries,
  onSaved,
  onClose,
}: FormProps & { inSeries: boolean }): ReactNode {
  const { iconScale } = useTheme();
  const { experiments } = useServices();
  const [initial] = useState(() => opened ?? { title: fitTitle(plain(suggestedTitle)), note: '' });
  const [title, setTitle] = useState(initial.title);
  const [note, setNote] = useState(initial.note);
  // Pinyin is longer than the characters that it becomes, so errors wait for the first try.
  const [tried, setTried] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const { fault, run } = useWrite();

  const errors = { title: titleError(title), note: noteError(note) };
  const invalid = errors.title ?? errors.note;
  const edited = title !== initial.title || note !== initial.note;
  const askToClose = () => (edited ? setLeaving(true) : onClose());
  const noteLength = characterCount(note);

  function save(replacing: Experiment | null): void {
    setTried(true);
    setLeaving(false);
    if (invalid) return;
    const content = { ...draft, title, note };
    void run(
      () => (replacing ? experiments.update(replacing, content) : experiments.create(content)),
      (saved) => {
        if (!replacing) toast(savingText.saved);
        else toast(saved.id === replacing.id ? savingText.updated : savingText.savedBeside);
        onSaved(saved);
        onClose();
      },
    );
  }

  const create = {
    label: opened ? savingText.saveAsNew : shellText.save,
    testID: 'save-as-new',
    onPress: () => save(null),
  };
  const update = { label: savingText.update, onPress: () => save(opened) };
  const updates = opened && !(inSeries && title !== opened.title);
  const [other, main] = updates
    ? [create, update]
    : [opened ? update : cancelAction(askToClose), create];

  const footer = leaving ? (
    <DiscardQuestion onKeep={() => setLeaving(false)} onDiscard={onClose} />
  ) : (
    <SheetActions
      error={(tried && invalid) || (fault && savingText.faults[fault])}
      errorTestID="save-error"
      actions={[other, { ...main, kind: 'primary', testID: 'save-confirm' }]}
    />
  );

  return (
    <Sheet visible title={savingText.heading} onClose={askToClose} footer={footer}>
      <TitleField
        testID="save-title"
        value={title}
        onChangeText={setTitle}
        selectTextOnFocus={!opened && title === initial.title}
        onSubmitEditing={main.onPress}
        invalid={tried && errors.title !== null}
      />
      <TextField
        multiline
        label={savingText.note}
        aside={
          <Txt variant="caption" color={errors.note ? 'fails' : 'ink3'}>
            {savingText.count(noteLength, CAPTION_LIMITS.note)}
          </Txt>
        }
        placeholder={savingText.notePrompt}
        testID="save-note"
        value={note}
        onChangeText={setNote}
        invalid={tried && errors.note !== null}
        style={{ minHeight: NOTE.least * iconScale, maxHeight: NOTE.most * iconScale }}
      />
      {opened && (
        <Txt variant="caption" color="ink3">
          {savingText.updating(opened.title)}
        </Txt>
      )}
    </Sheet>
  );
}

/** A phone's field grows with its text. Past the most it scrolls. */
const NOTE = { least: 112, most: 180 };
