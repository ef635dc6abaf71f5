import type { RecipeLine } from '@coffee-cart/core/contracts/menu';
import { percentOf, type Cost, type Coster } from '@coffee-cart/core/costing';
import { formatPercent } from '@coffee-cart/core/numbers';
import { formatAmount } from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../auth/account';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValue } from '../../components/KeyValue';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNav } from '../../navigation/use-nav';
import { sizes } from '../../theme';

interface Props {
  lines: readonly RecipeLine[];
  cost: Cost;
  coster: Coster;
}

/** Each line's cost and share, with packaging subtotalled apart. */
export function Breakdown({ lines, cost, coster }: Props): ReactElement | null {
  const { open } = useNav();
  const { money } = useMoney();
  if (lines.length === 0) return null;

  return (
    <Card title="Where the cost goes">
      {lines.map((line, index) => {
        const { inventoryItemId, batchId, name } = line;
        const { total, packaging } = coster.line(line);
        const share = percentOf(total, cost.total);
        return (
          <Touchable
            key={index}
            style={styles.line}
            onPress={() =>
              batchId
                ? open('Batch', { id: batchId })
                : open('StockItem', { id: inventoryItemId ?? '' })
            }
          >
            <Row>
              <Stack grow gap="none">
                <Text variant="strong">{name}</Text>
                <Text variant="small" tone="muted">
                  {formatAmount(line.quantity, line.unit)}
                </Text>
              </Stack>
              <Stack gap="none" align="flex-end">
                <Text variant="strong" numeric>
                  {money(total)}
                </Text>
                <Text variant="small" tone="muted" numeric>
                  {formatPercent(share)}
                </Text>
              </Stack>
            </Row>
            {share && (
              <ProgressBar
                label={`${name}'s share of the cost`}
                fraction={share.valueOf() / 100}
                tone={total?.equals(packaging) ? 'muted' : 'primary'}
              />
            )}
          </Touchable>
        );
      })}
      <Divider />
      {cost.total && cost.packaging.gt(0) && (
        <>
          <KeyValue
            label="Ingredients"
            value={money(cost.total.sub(cost.packaging))}
          />
          <KeyValue label="Packaging" value={money(cost.packaging)} />
        </>
      )}
      <KeyValue label="Total" value={money(cost.total)} />
    </Card>
  );
}

const styles = StyleSheet.create({ line: { minHeight: sizes.target, gap: 6 } });
