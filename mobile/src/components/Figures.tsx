import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** Inset tiles of equal width, each a figure over its name. */
export function Figures({
  figures,
}: {
  figures: readonly Figure[];
}): ReactElement {
  const long = figures.some(({ value }) => value.length > 8);
  return (
    <Row wrap align="stretch">
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <Text
            variant={long ? 'section' : 'subtitle'}
            tone={tone}
            align="center"
            numeric
          >
            {value}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 88,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
});
