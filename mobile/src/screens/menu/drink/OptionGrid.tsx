import type { Pricing } from '@coffee-cart/core/contracts/account';
import type { MenuItem } from '@coffee-cart/core/contracts/menu';
import {
  costOption,
  formatMargin,
  servingName,
  type OptionFigures,
} from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../theme';
import { Problems } from '../Problems';
import { STANDING_TONES } from '../standing';
import type { Book } from '../use-recipe-book';

interface Props {
  book: Book;
  drink: MenuItem;
  pricing: Pricing;
}

/** The margin of each size with each option, and whether the upcharge pays for it. */
export function OptionGrid({
  book,
  drink,
  pricing,
}: Props): ReactElement | null {
  const { money } = useMoney();
  const offered = book.options.filter(({ id }) => drink.optionIds.includes(id));
  if (offered.length === 0) return null;

  return (
    <Card title="With swaps and add-ons">
      {offered.map((option) => {
        const cells = drink.sizes.map((size) =>
          costOption(size, option, book.coster, pricing),
        );
        return (
          <Stack key={option.id} gap="sm">
            <Row>
              <Text variant="strong" style={layout.fill}>
                {option.name}
              </Text>
              <Text tone="muted" numeric>
                +{money(option.upcharge)}
              </Text>
            </Row>
            <Row wrap align="stretch">
              {drink.sizes.map(({ name }, index) => (
                <Cell
                  key={name}
                  title={servingName(option.name, name)}
                  sizeName={name}
                  figures={cells[index] ?? null}
                  target={pricing.targetMarginPercent}
                />
              ))}
            </Row>
            <Problems
              problems={
                cells.find((cell) => cell?.problems.length)?.problems ?? []
              }
            />
          </Stack>
        );
      })}
    </Card>
  );
}

function Cell({
  title,
  sizeName,
  figures,
  target,
}: {
  title: string;
  sizeName: string;
  figures: OptionFigures | null;
  target: Decimal;
}): ReactElement {
  const { money } = useMoney();
  const extra = figures?.extraCost;
  return (
    <View role="group" aria-label={title} style={styles.cell}>
      {sizeName !== '' && (
        <Text variant="tag" tone="muted" numberOfLines={1}>
          {sizeName}
        </Text>
      )}
      <Text
        variant="subtitle"
        tone={
          figures?.marginPercent ? STANDING_TONES[figures.standing] : 'muted'
        }
        numeric
      >
        {formatMargin(figures?.marginPercent, target)}
      </Text>
      {!figures && (
        <Text variant="caption" tone="muted">
          Does not apply
        </Text>
      )}
      {figures?.standing === 'below_target' && (
        <Text variant="caption" tone="danger">
          Below target
        </Text>
      )}
      {figures && extra && (
        <>
          <Text variant="caption" tone="muted" numeric>
            Cost {money(figures.cost)}
          </Text>
          <Text variant="caption" tone="muted" numeric>
            {extra.lt(0) ? 'Saves' : 'Adds'} {money(extra.abs())}
          </Text>
          <Text variant="tag" tone={figures.isCovered ? 'success' : 'danger'}>
            {figures.isCovered ? 'Covered' : 'Not covered'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexBasis: 92,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
});
