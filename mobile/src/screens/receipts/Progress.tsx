import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PhotoImage, type PickedImage } from '../../photos';
import { colors, radius } from '../../theme';

interface Props {
  photo: string | PickedImage | null;
  title: string;
  message: string;
  /** A way to stop waiting. */
  action: ButtonProps;
}

/** The screen while a photo is sent or read. */
export function Progress({
  photo,
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <Screen
      narrow
      title="Receipt"
      footer={<Button variant="tinted" {...action} />}
    >
      <Card>
        <Row gap="md" role="status">
          <ActivityIndicator aria-label={title} color={colors.primary} />
          <Stack grow gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {message}
            </Text>
          </Stack>
        </Row>
      </Card>
      {photo && <PhotoImage photo={photo} fit="contain" style={styles.photo} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: {
    height: 420,
    borderRadius: radius.lg,
    backgroundColor: colors.inset,
  },
});
