import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface Props extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Children side by side. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
