import type { MenuItem } from '@coffee-cart/core/contracts/menu';
import {
  describeProblem,
  formatMargin,
  pricingFor,
} from '@coffee-cart/core/costing';
import { formatQuantity } from '@coffee-cart/core/numbers';
import Coffee from 'lucide-react-native/icons/coffee';
import { memo } from 'react';
import { useMoney } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNav } from '../../../navigation/use-nav';
import { MarginBar } from '../MarginBar';
import { StandingPill } from '../StandingPill';
import { usePricing } from '../use-recipe-book';
import { worstSize } from './board';

/** For owners: each size's margin against the target. */
export const MarginRow = memo(function MarginRow({
  drink,
}: {
  drink: MenuItem;
}) {
  const { open } = useNav();
  const { money } = useMoney();
  const { targetMarginPercent } = pricingFor(drink, usePricing());
  const worst = worstSize(drink);
  return (
    <Card
      onPress={() =>
        open('Drink', { id: drink.id, size: worst.name || undefined })
      }
    >
      <Row>
        <Stack grow gap="none">
          <Text variant="section">{drink.name}</Text>
          {drink.targetMarginPercent != null && (
            <Text variant="caption" tone="muted">
              Own target {formatQuantity(targetMarginPercent)}%
            </Text>
          )}
        </Stack>
        {worst.standing && <StandingPill standing={worst.standing} />}
      </Row>
      {drink.sizes.map(
        ({
          name,
          price,
          cost,
          marginPercent,
          standing = 'incomplete',
          problems = [],
        }) => (
          <Stack key={name} gap="none">
            <Row>
              <Text variant="small" tone="muted" numeric style={layout.fill}>
                {[
                  name,
                  money(price),
                  problems[0]
                    ? describeProblem(problems[0])
                    : `costs ${money(cost)}`,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
              <Text
                variant="strong"
                tone={standing === 'below_target' ? 'danger' : undefined}
                numeric
              >
                {formatMargin(marginPercent, targetMarginPercent)}
              </Text>
            </Row>
            <MarginBar
              marginPercent={marginPercent}
              targetPercent={targetMarginPercent}
              standing={standing}
            />
          </Stack>
        ),
      )}
    </Card>
  );
});

/** For employees: prices, and the way to the recipe card. */
export const PriceRow = memo(function PriceRow({ drink }: { drink: MenuItem }) {
  const { open } = useNav();
  const { money } = useMoney();
  return (
    <ListRow
      card
      icon={Coffee}
      tone="orange"
      title={drink.name}
      subtitle={drink.sizes
        .map(({ name, price }) => `${name} ${money(price)}`.trim())
        .join(' · ')}
      onPress={() => open('RecipeCard', { id: drink.id })}
    />
  );
});
