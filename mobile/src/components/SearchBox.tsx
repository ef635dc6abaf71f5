import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useOptimistic, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { IconButton } from './IconButton';
import { InputFrame } from './inputs/InputFrame';

interface Props {
  /** Both the placeholder and the name, such as "Search stock". */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

/** Shows each key at once, and lets the screen catch up with the text. */
export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: Props): ReactElement {
  const [typed, showTyped] = useOptimistic(value);
  const isEmpty = typed === '';
  const type = (text: string): void =>
    startTransition(() => {
      showTyped(text);
      onChange(text);
    });
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={typed}
      onChangeText={type}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Search size={20} color={colors.muted} />}
      button={
        <View aria-hidden={isEmpty} style={isEmpty && styles.unseen}>
          <IconButton
            icon={X}
            variant="quiet"
            label={isEmpty ? '' : 'Clear search'}
            onPress={() => type('')}
            disabled={isEmpty}
          />
        </View>
      }
    />
  );
}

// It keeps its room, so that the first key moves nothing.
const styles = StyleSheet.create({ unseen: { opacity: 0 } });
