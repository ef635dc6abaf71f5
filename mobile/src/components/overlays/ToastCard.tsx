import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, sizes, space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { dismissToast, type Toast } from './toast';

/** Taps pass through it, except on its action, so it never blocks the header. */
export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { message, tone = 'success', action } = toast;
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.place, { top: top + space.sm }]}>
      <Card stripe={tone} style={styles.card}>
        <Text variant="strong" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="tinted"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    ...shadows.floating,
    width: '100%',
    maxWidth: 460,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingRight: space.xs,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: space.sm, pointerEvents: 'none' },
});
