import {
  costPercent,
  figuresOf,
  formatMargin,
  servingName,
  type Coster,
} from '@coffee-cart/core/costing';
import { formatPercent } from '@coffee-cart/core/numbers';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMoney } from '../../../auth/account';
import { layout, onWeb } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space, typography, type Tone } from '../../../theme';
import { useCostsNow } from '../editor/LiveCosts';
import type { Column } from '../editor/rows';
import { STANDING_TONES } from '../standing';
import type { DrinkValues } from './drink-form';
import { useLivePricing } from './use-live-pricing';

const HEADINGS = ['Cost', 'Profit', 'Margin', 'Cost %'];

/** More sizes scroll, so that the keyboard leaves room for the form. */
const MOST_IN_VIEW = 4;
/** A row with more characters than this fits a phone only in small type. */
const MOST_AT_FULL_SIZE = 26;

/** Cost, profit, margin and cost percentage: a row for each size. */
export function LiveFigures({
  coster,
  columns,
}: {
  coster: Coster;
  columns: readonly Column[];
}): ReactElement {
  const { money } = useMoney();
  const pricing = useLivePricing();
  const costsOf = useCostsNow(coster);
  const sizes = useWatch<DrinkValues, 'sizes'>({ name: 'sizes' });
  const rows = columns.map(({ key, name }) => {
    const price = sizes.find((size) => size.key === key)?.price ?? '0';
    const figures = figuresOf(costsOf(key).total, price, pricing);
    return (
      <SizeRow
        key={key}
        name={name}
        cost={money(figures.cost)}
        profit={money(figures.profit)}
        margin={formatMargin(
          figures.marginPercent,
          pricing.targetMarginPercent,
        )}
        share={formatPercent(costPercent(figures))}
        tone={
          figures.marginPercent ? STANDING_TONES[figures.standing] : undefined
        }
      />
    );
  });
  return (
    <View style={styles.table}>
      <Headings hasSizes={columns.length > 1} />
      {rows.length > MOST_IN_VIEW ? (
        <ScrollView
          tabIndex={0}
          style={styles.sizes}
          contentContainerStyle={styles.table}
        >
          {rows}
        </ScrollView>
      ) : (
        rows
      )}
    </View>
  );
}

const Headings = memo(function Headings({ hasSizes }: { hasSizes: boolean }) {
  return (
    <View aria-hidden style={styles.row}>
      {hasSizes && <View style={layout.fill} />}
      {HEADINGS.map((heading) => (
        <Text
          key={heading}
          variant="caption"
          tone="muted"
          align={hasSizes ? 'right' : 'center'}
          style={layout.fill}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
});

type RowProps = Record<
  'name' | 'cost' | 'profit' | 'margin' | 'share',
  string
> & { tone?: Tone };

const SizeRow = memo(function SizeRow({
  name,
  cost,
  profit,
  margin,
  share,
  tone,
}: RowProps) {
  const values = [cost, profit, margin, share];
  const variant = name ? 'strong' : 'subtitle';
  const isCrowded = values.join('').length > MOST_AT_FULL_SIZE;
  return (
    <View style={[styles.row, sealed[variant]]}>
      {name !== '' && (
        <Text variant="label" numberOfLines={1} style={layout.fill}>
          {name}
        </Text>
      )}
      {HEADINGS.map((heading, index) => (
        <Text
          key={heading}
          role="group"
          aria-label={`${servingName(heading, name)}: ${values[index]}`}
          style={styles.figure}
          variant={isCrowded ? 'label' : variant}
          tone={heading === 'Margin' ? tone : undefined}
          align={name ? 'right' : 'center'}
          numeric
        >
          {values[index]}
        </Text>
      ))}
    </View>
  );
});

// As a sealed block, a new figure lays out its row and not the whole form.
const sealed = StyleSheet.create({
  strong: onWeb({
    contain: 'size layout',
    height: typography.strong.lineHeight,
  }),
  subtitle: onWeb({
    contain: 'size layout',
    height: typography.subtitle.lineHeight,
  }),
});

const styles = StyleSheet.create({
  table: onWeb({ display: 'block' }),
  figure: { flex: 1, ...onWeb({ minWidth: 'max-content' }) },
  sizes: { maxHeight: 21 * (MOST_IN_VIEW + 0.5) },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
