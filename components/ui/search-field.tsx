import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { shellText } from '@/lib/content/shell';

import { IconButton } from './button';
import { Icon } from './icon';
import { TextField } from './text-field';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  testID: string;
}

export function SearchField(props: Props): ReactNode {
  const input = useRef<TextInput>(null);

  function clear(): void {
    props.onChangeText('');
    input.current?.focus();
  }

  return (
    <TextField
      {...props}
      ref={input}
      hideLabel
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon of={Search} size={18} color="ink3" />}
      after={
        props.value !== '' && (
          <IconButton
            icon={X}
            keepsKeyboard
            size={18}
            color="ink3"
            label={shellText.clearSearch}
            onPress={clear}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginVertical: -2, marginRight: -12 } });
