import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { shellText } from '@/lib/content/shell';

import { SaveSheet, type SaveProps } from './save-sheet';

export function SaveButton(props: SaveProps): ReactNode {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button
        label={shellText.save}
        icon={Bookmark}
        testID="save"
        onPress={() => setVisible(true)}
      />
      <SaveSheet {...props} visible={visible} onClose={() => setVisible(false)} />
    </>
  );
}
