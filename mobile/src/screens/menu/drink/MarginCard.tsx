import type { Pricing } from '@coffee-cart/core/contracts/account';
import type { MenuItem, MenuSize } from '@coffee-cart/core/contracts/menu';
import {
  costPercent,
  describePricing,
  figuresOf,
  formatMargin,
  netPrice,
  servingName,
  suggestedPrice,
} from '@coffee-cart/core/costing';
import {
  formatPercent,
  toDecimal,
  type Decimal,
  type Exact,
} from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { drinkWrites } from '../../../api/menu';
import { useWrite } from '../../../api/use-write';
import { useMoney } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Figures } from '../../../components/Figures';
import { toast } from '../../../components/overlays/toast';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { MarginBar } from '../MarginBar';
import { needsPrice } from '../standing';
import { StandingPill } from '../StandingPill';

interface Props {
  drink: MenuItem;
  size: MenuSize;
  cost: Exact | null;
  pricing: Pricing;
}

interface Repricing {
  drink: MenuItem;
  sizeName: string;
  price: Decimal;
}

function reprice({
  drink: { id, sizes, version },
  sizeName,
  price,
}: Repricing): Promise<MenuItem> {
  return drinkWrites.update(id, {
    version,
    sizes: sizes.map(({ name, lines, ...size }) => ({
      name,
      lines,
      price: name === sizeName ? price : size.price,
    })),
  });
}

export function MarginCard({
  drink,
  size,
  cost,
  pricing,
}: Props): ReactElement {
  const { money } = useMoney();
  const figures = figuresOf(cost, size.price, pricing);
  const margin = formatMargin(
    figures.marginPercent,
    pricing.targetMarginPercent,
  );
  const suggested = suggestedPrice(cost, pricing);
  const undo = useWrite(reprice);
  const apply = useWrite(
    (change: Repricing & { was: Decimal }) => reprice(change),
    {
      onSuccess: (saved, { sizeName, price, was }) =>
        toast(`${servingName(saved.name, sizeName)} is now ${money(price)}`, {
          action: {
            label: 'Undo',
            onPress: () => undo.mutate({ drink: saved, sizeName, price: was }),
          },
        }),
    },
  );

  return (
    <Card>
      <Row spread align="flex-start">
        <Stack
          gap="none"
          accessible
          role="group"
          aria-label={`Margin: ${margin}`}
        >
          <Text variant="label" tone="muted">
            Margin
          </Text>
          <Text variant="display" numeric>
            {margin}
          </Text>
        </Stack>
        <Stack gap="sm" align="flex-end">
          <StandingPill standing={figures.standing} />
          {figures.marginPercent && (
            <Text variant="small" tone="muted" numeric>
              Cost is {formatPercent(costPercent(figures))}
            </Text>
          )}
        </Stack>
      </Row>
      <Stack gap="xs">
        <MarginBar {...figures} targetPercent={pricing.targetMarginPercent} />
        <Text variant="small" tone="muted">
          {describePricing(pricing)}
          {suggested && ` · met from ${money(suggested)}`}
        </Text>
      </Stack>
      <Figures
        figures={[
          pricing.pricesIncludeTax
            ? {
                label: `${money(size.price)} less tax`,
                value: money(netPrice(size.price, pricing)),
              }
            : { label: 'Price', value: money(size.price) },
          { label: 'Cost', value: money(cost) },
          { label: 'Profit', value: money(figures.profit) },
        ]}
      />
      {suggested && needsPrice(figures.standing) && (
        <Button
          label={`Set the price to ${money(suggested)}`}
          needsConnection
          busy={apply.isPending}
          onPress={() =>
            apply.mutate({
              drink,
              sizeName: size.name,
              price: toDecimal(suggested),
              was: size.price,
            })
          }
        />
      )}
    </Card>
  );
}
