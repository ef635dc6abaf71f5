import { NO_FIGURE } from '@coffee-cart/core/numbers';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value?: string | null;
  tone?: Tone;
  /** In place of `value`: a pill or a button. */
  children?: ReactNode;
}

export function KeyValue({
  label,
  value,
  tone,
  children,
}: Props): ReactElement {
  return (
    <Row spread gap="lg">
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
      {children ?? (
        <Text variant="strong" tone={tone} align="right" selectable>
          {value || NO_FIGURE}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0, maxWidth: '60%' } });
