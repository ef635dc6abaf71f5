import type { RecipeLine } from '@coffee-cart/core/contracts/menu';
import { cardAmount, methodSteps } from '@coffee-cart/core/costing';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { layout } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNav } from '../../navigation/use-nav';
import { sizes, space } from '../../theme';

interface Props {
  lines: readonly RecipeLine[];
  method: string;
}

/** Quantities and steps in type that reads at arm's length. It shows no costs. */
export function RecipeCard({ lines, method }: Props): ReactElement {
  const { open } = useNav();
  const steps = methodSteps(method);
  return (
    <>
      <Card style={styles.lines}>
        {lines.length === 0 && <Text tone="muted">No ingredients yet.</Text>}
        {lines.map(({ name, batchId, quantity, unit }, index) => {
          const Line = batchId ? Touchable : Row;
          return (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <Line
                style={styles.line}
                {...(batchId && {
                  onPress: () => open('Batch', { id: batchId }),
                })}
              >
                <Text
                  style={[
                    styles.large,
                    layout.fill,
                    batchId ? styles.link : null,
                  ]}
                >
                  {name}
                </Text>
                <Text variant="title" tone="primary" numeric>
                  {cardAmount(quantity, unit)}
                </Text>
              </Line>
            </Fragment>
          );
        })}
      </Card>
      {steps.length > 0 && (
        <Card title="Method">
          {steps.map((step, index) => (
            <Row key={index} gap="md" align="baseline">
              <Text variant="subtitle" tone="primary" numeric>
                {index + 1}
              </Text>
              <Text style={[styles.large, layout.fill]}>{step}</Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  large: { fontSize: 20, lineHeight: 28 },
  link: { textDecorationLine: 'underline' },
});
