import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useBanachProgress } from '@/components/providers/progress';
import { useServices } from '@/components/providers/services';
import { cancelAction, SheetActions } from '@/components/saving/sheet-actions';
import { useWrite } from '@/components/saving/use-write';
import { Txt } from '@/components/text/txt';
import { Card, Divider } from '@/components/ui/blocks';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { settingsText } from '@/lib/content/settings';
import { shellText } from '@/lib/content/shell';
import { BANACH_STEPS } from '@/lib/records/banach-progress';

import { ActionRow } from './action-row';

export function Deletions(): ReactNode {
  const { step, reset } = useBanachProgress();
  const [asking, setAsking] = useState(false);
  return (
    <Card flush>
      <ActionRow
        icon={RotateCcw}
        title={settingsText.resetBanach}
        hint={
          step === null
            ? settingsText.banachUnstarted
            : shellText.stepReached(step + 1, BANACH_STEPS)
        }
        testID="reset-banach"
        onPress={async () =>
          toast((await reset()).ok ? settingsText.banachReset : settingsText.resetFailed)
        }
      />
      <Divider />
      <ActionRow
        destructive
        icon={Trash}
        title={settingsText.deleteAll}
        hint={settingsText.deleteAllHint}
        testID="delete-all"
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteAllSheet onClose={() => setAsking(false)} />}
    </Card>
  );
}

function DeleteAllSheet({ onClose }: { onClose(): void }): ReactNode {
  const { allData } = useServices();
  const { fault, run } = useWrite();
  const deleteAll = () =>
    run(allData.deleteAll, () => {
      toast(settingsText.allDeleted);
      onClose();
    });
  const footer = (
    <SheetActions
      error={fault && settingsText.deleteAllFailed}
      actions={[
        cancelAction(onClose),
        {
          label: settingsText.deleteAllConfirm,
          kind: 'danger',
          testID: 'delete-all-confirm',
          onPress: deleteAll,
        },
      ]}
    />
  );
  return (
    <Sheet visible title={settingsText.deleteAllQuestion} onClose={onClose} footer={footer}>
      <Txt variant="prose">{settingsText.deleteAllWarning}</Txt>
    </Sheet>
  );
}
