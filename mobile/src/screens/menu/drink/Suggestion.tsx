import { figuresOf, suggestedPrice } from '@coffee-cart/core/costing';
import {
  formatQuantity,
  toDecimal,
  type Decimal,
} from '@coffee-cart/core/numbers';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useMoney } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useLiveCosts } from '../editor/LiveCosts';
import { needsPrice } from '../standing';
import type { DrinkValues } from './drink-form';
import { useLivePricing } from './use-live-pricing';

/** The price that would meet the target, under a size that misses it. */
export function Suggestion({
  sizeKey,
  index,
}: {
  sizeKey: string;
  index: number;
}): ReactElement | null {
  const pricing = useLivePricing();
  const typed = useDeferredValue(
    useWatch<DrinkValues, `sizes.${number}.price`>({
      name: `sizes.${index}.price`,
    }),
  );
  const { total } = useLiveCosts()(sizeKey);
  const { cost, standing } = figuresOf(total, typed ?? '0', pricing);
  const price = needsPrice(standing) && suggestedPrice(cost, pricing);
  if (!price) return null;
  return (
    <Offer
      index={index}
      price={toDecimal(price)}
      target={pricing.targetMarginPercent}
      isBelow={standing === 'below_target'}
    />
  );
}

interface OfferProps {
  index: number;
  price: Decimal;
  target: Decimal;
  isBelow: boolean;
}

const Offer = memo(function Offer({
  index,
  price,
  target,
  isBelow,
}: OfferProps) {
  const { setValue } = useFormContext<DrinkValues>();
  const { money } = useMoney();
  return (
    <Row>
      <Text
        variant="small"
        tone={isBelow ? 'danger' : 'muted'}
        style={layout.fill}
      >
        {`${isBelow ? 'Below' : 'For'} the ${formatQuantity(target)}% target`}
      </Text>
      <Button
        compact
        variant="text"
        label={`Use ${money(price)}`}
        onPress={() =>
          setValue(`sizes.${index}.price`, price, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </Row>
  );
});
