import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/components/providers/services';
import { cancelAction, SheetActions } from '@/components/saving/sheet-actions';
import { useWrite } from '@/components/saving/use-write';
import { Txt } from '@/components/text/txt';
import { Card, Divided } from '@/components/ui/blocks';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { backupText, describeImport } from '@/lib/content/backup';
import type { Backup } from '@/lib/records/backup';
import type { ImportSummary } from '@/lib/records/merge';

/** A chosen file: what importing it would add, or why it cannot be imported. */
export type Offer = { name?: string } & (
  { backup: Backup; summary: ImportSummary } | { refusal: string }
);

export function ImportSheet({ offer, onClose }: { offer: Offer; onClose(): void }): ReactNode {
  const { allData } = useServices();
  const { fault, run } = useWrite();
  const fileName = offer.name ? (
    <Txt variant="caption" color="ink3">
      {offer.name}
    </Txt>
  ) : null;

  if ('refusal' in offer || !offer.summary.changesAnything) {
    const refused = 'refusal' in offer;
    const footer = (
      <SheetActions
        actions={[{ label: backupText.acknowledge, kind: 'primary', onPress: onClose }]}
      />
    );
    return (
      <Sheet
        visible
        title={refused ? backupText.refused : backupText.import}
        onClose={onClose}
        footer={footer}
      >
        {fileName}
        <Txt variant="prose" testID="import-message">
          {refused ? offer.refusal + backupText.untouched : backupText.nothingNew}
        </Txt>
      </Sheet>
    );
  }

  const confirm = () =>
    run(
      () => allData.importBackup(offer.backup),
      () => {
        toast(backupText.imported);
        onClose();
      },
    );
  const footer = (
    <SheetActions
      error={fault && backupText.faults[fault]}
      errorTestID="import-message"
      actions={[
        cancelAction(onClose),
        { label: backupText.confirm, kind: 'primary', testID: 'import-confirm', onPress: confirm },
      ]}
    />
  );
  return (
    <Sheet visible title={backupText.import} onClose={onClose} footer={footer}>
      {fileName}
      <Card testID="import-preview">
        <Divided>
          {describeImport(offer.summary).map(({ title, detail }) => (
            <View key={title}>
              <Txt strong>{title}</Txt>
              {detail ? (
                <Txt variant="small" color="ink2">
                  {detail}
                </Txt>
              ) : null}
            </View>
          ))}
        </Divided>
      </Card>
    </Sheet>
  );
}
