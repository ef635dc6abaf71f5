import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RevealField } from './form/reveal-field';

interface Props {
  title?: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

/** Closed fields stay in their form, and one with an error opens it. */
export function Disclosure({
  title = 'More options',
  initiallyOpen = false,
  children,
}: Props): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  const reveal = useCallback(() => setOpen(true), []);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Stack gap="xs">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Text variant="strong" tone="primary">
          {title}
        </Text>
        <Chevron size={20} color={colors.primary} />
      </Touchable>
      <RevealField value={reveal}>
        <Stack gap="lg" style={!open && styles.closed}>
          {children}
        </Stack>
      </RevealField>
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  closed: { display: 'none' },
});
