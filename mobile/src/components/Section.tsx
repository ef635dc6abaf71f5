import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Stack style={styles.section}>
      <Row spread>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && (
          <Button variant="text" compact {...action} style={styles.action} />
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  action: { marginVertical: -space.md, marginRight: -space.sm },
});
