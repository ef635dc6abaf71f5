import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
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

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: Props): ReactElement {
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Search size={20} color={colors.muted} />}
      button={
        value !== '' && (
          <IconButton
            icon={X}
            variant="quiet"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
