import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/components/providers/services';
import { Txt } from '@/components/text/txt';
import { Card, Divider, Notice } from '@/components/ui/blocks';
import { backupText, describeBackupFault } from '@/lib/content/backup';
import { openBackup } from '@/services/all-data';
import type { IncomingFile } from '@/services/incoming-file';
import { pickFile } from '@/services/pick-file';
import { shareFile } from '@/services/share-file';

import { ActionRow } from './action-row';
import { ImportSheet, type Offer } from './import-sheet';

export function Backups(): ReactNode {
  const { allData } = useServices();
  const [exportFailed, setExportFailed] = useState(false);
  const [offer, setOffer] = useState<Offer | null>(null);

  async function exportBackup(): Promise<void> {
    const file = await allData.exportBackup();
    setExportFailed(!file.ok);
    if (file.ok) await shareFile(file.value).catch(() => setExportFailed(true));
  }

  async function examine(file: IncomingFile): Promise<Offer> {
    const { name } = file;
    const backup = await openBackup(file);
    if (!backup.ok) return { name, refusal: describeBackupFault(backup.fault) };
    const summary = await allData.previewImport(backup.value);
    if (!summary.ok) return { name, refusal: backupText.faults[summary.fault] };
    return { name, backup: backup.value, summary: summary.value };
  }

  const unopened = (): Offer => ({ refusal: describeBackupFault({ kind: 'unopened' }) });

  return (
    <>
      <Txt variant="caption" color="ink3">
        {backupText.advice}
      </Txt>
      <Card flush>
        <ActionRow
          icon={Upload}
          title={backupText.export}
          hint={backupText.exportHint}
          testID="backup-export"
          onPress={exportBackup}
        />
        <Divider />
        <ActionRow
          icon={Download}
          title={backupText.import}
          hint={backupText.importHint}
          testID="backup-import"
          onPress={() => pickFile(examine).catch(unopened).then(setOffer)}
        />
      </Card>
      {exportFailed && (
        <View role="alert">
          <Notice tone="fails">{backupText.exportFailed}</Notice>
        </View>
      )}
      {offer && <ImportSheet offer={offer} onClose={() => setOffer(null)} />}
    </>
  );
}
