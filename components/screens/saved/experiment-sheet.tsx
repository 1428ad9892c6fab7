import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/providers/services';
import { cancelAction, DiscardQuestion, SheetActions } from '@/components/saving/sheet-actions';
import { TitleField } from '@/components/saving/title-field';
import { useWrite } from '@/components/saving/use-write';
import { PlainText } from '@/components/text/plain-text';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { moduleText } from '@/lib/content/modules';
import { savedText } from '@/lib/content/saved';
import { savingText, titleError } from '@/lib/content/saving';
import { shellText } from '@/lib/content/shell';
import type { Experiment } from '@/lib/records/experiment';

export interface Selection {
  experiment: Experiment;
  task: 'view' | 'rename' | 'delete';
}

interface Props extends Selection {
  onOpen(experiment: Experiment): void;
  onSelect(selection: Selection | null): void;
}

/** One sheet turns from task to task, since iOS cannot present a modal while another is leaving. */
export function ExperimentSheet({ experiment, task, onOpen, onSelect }: Props): ReactNode {
  const { experiments } = useServices();
  const [title, setTitle] = useState(experiment.title);
  const [tried, setTried] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const { fault, run } = useWrite();
  const close = () => onSelect(null);
  const edited = title !== experiment.title;
  const askToClose = () => (edited ? setLeaving(true) : close());

  function finish(message: string): void {
    toast(message);
    close();
  }

  function open(): void {
    close();
    onOpen(experiment);
  }

  function rename(): void {
    setTried(true);
    setLeaving(false);
    if (!edited) return close();
    if (titleError(title)) return;
    void run(
      () => experiments.rename(experiment.id, title),
      (renamed) => finish(renamed ? savedText.renamed : savedText.gone),
    );
  }

  const remove = () =>
    run(
      () => experiments.remove(experiment.id),
      () => finish(savedText.deleted),
    );

  if (task === 'rename') {
    const refusal = tried ? titleError(title) : null;
    const footer = leaving ? (
      <DiscardQuestion onKeep={() => setLeaving(false)} onDiscard={close} />
    ) : (
      <SheetActions
        error={refusal ?? (fault && savingText.faults[fault])}
        actions={[
          cancelAction(askToClose),
          { label: shellText.save, kind: 'primary', testID: 'rename-confirm', onPress: rename },
        ]}
      />
    );
    return (
      <Sheet visible title={savedText.rename} onClose={askToClose} footer={footer}>
        <TitleField
          autoFocus
          selectTextOnFocus={!edited}
          testID="rename-title"
          value={title}
          onChangeText={setTitle}
          onSubmitEditing={rename}
          invalid={refusal !== null}
        />
      </Sheet>
    );
  }

  if (task === 'delete') {
    const footer = (
      <SheetActions
        error={fault && savedText.deleteFailed}
        actions={[
          cancelAction(close),
          { label: savedText.delete, kind: 'danger', testID: 'delete-confirm', onPress: remove },
        ]}
      />
    );
    return (
      <Sheet visible title={savedText.deleteQuestion} onClose={close} footer={footer}>
        <PlainText variant="prose">{savedText.deleteWarning(experiment.title)}</PlainText>
      </Sheet>
    );
  }

  // Delete stands where Cancel will, so that a double tap on it confirms nothing.
  const footer = (
    <SheetActions
      actions={[
        { label: savedText.delete, onPress: () => onSelect({ experiment, task: 'delete' }) },
        { label: savedText.rename, onPress: () => onSelect({ experiment, task: 'rename' }) },
        { label: savedText.open, kind: 'primary', onPress: open },
      ]}
    />
  );
  return (
    <Sheet visible title={moduleText[experiment.module].title} onClose={close} footer={footer}>
      <PlainText selectable variant="heading">
        {experiment.title}
      </PlainText>
      {experiment.note ? (
        <PlainText selectable variant="prose">
          {experiment.note}
        </PlainText>
      ) : (
        <PlainText color="ink2">{savedText.noNote}</PlainText>
      )}
      <PlainText variant="caption" color="ink3">
        {savedText.history(experiment.createdAt, experiment.updatedAt)}
      </PlainText>
    </Sheet>
  );
}
