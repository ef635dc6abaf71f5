import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

export interface LabelProps {
  label: string;
  /** Keeps the label for screen readers only, as in a table row. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
