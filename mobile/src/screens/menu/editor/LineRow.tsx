import {
  percentOf,
  servingName,
  type Measurable,
} from '@coffee-cart/core/costing';
import { formatPercent } from '@coffee-cart/core/numbers';
import { STANDARD_UNITS, unitLabel, unitsFor } from '@coffee-cart/core/units';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../../auth/account';
import { NumberField } from '../../../components/form/NumberField';
import { SelectField } from '../../../components/form/SelectField';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { useLiveCosts } from './LiveCosts';
import type { Column, RowsValues, RowValues } from './rows';

interface Props {
  index: number;
  row: RowValues;
  source: Measurable | undefined;
  columns: readonly Column[];
  onRemove: () => void;
}

export function LineRow({
  index,
  row,
  source,
  columns,
  onRemove,
}: Props): ReactElement {
  const { control } = useFormContext<RowsValues>();
  const name = source?.name ?? row.name;
  const isUnused = useWatch({
    control,
    name: `rows.${index}.quantities`,
    compute: (quantities) => columns.every(({ key }) => !quantities?.[key]),
  });
  // Those that convert come first; choosing another asks for what it needs.
  const units = new Set([
    ...(source ? unitsFor(source) : []),
    row.unit,
    ...STANDARD_UNITS.keys(),
  ]);
  const hasSizes = columns.length > 1;

  const unit = (
    <SelectField
      control={control}
      name={`rows.${index}.unit`}
      label={`Unit of ${name}`}
      hideLabel
      options={[...units].map((value) => ({ value, label: unitLabel(value) }))}
    />
  );
  const quantity = (column: Column, isFirst: boolean): ReactElement => (
    <NumberField
      control={control}
      name={`rows.${index}.quantities.${column.key}`}
      label={`Quantity of ${servingName(name, column.name)}`}
      hideLabel
      placeholder={hasSizes ? 'None' : 'Quantity'}
      positive
      required={isUnused && isFirst && 'Enter a quantity'}
    />
  );

  return (
    <Stack gap="xs">
      <Row>
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
        {hasSizes && <View style={styles.unit}>{unit}</View>}
        <IconButton
          icon={X}
          variant="quiet"
          label={`Remove ${name}`}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      <Row wrap={hasSizes} align="flex-start">
        {columns.map((column, position) =>
          hasSizes ? (
            <Stack key={column.key} gap="xs" style={styles.cell}>
              <Text variant="tag" tone="muted" numberOfLines={1}>
                {column.name}
              </Text>
              {quantity(column, position === 0)}
              <CellCost row={index} column={column.key} />
            </Stack>
          ) : (
            <Row key={column.key} grow align="flex-start">
              <Stack grow>{quantity(column, true)}</Stack>
              <View style={styles.unit}>{unit}</View>
              <CellCost row={index} column={column.key} stacked />
            </Row>
          ),
        )}
      </Row>
    </Stack>
  );
}

function CellCost({
  row,
  column,
  stacked = false,
}: {
  row: number;
  column: string;
  stacked?: boolean;
}): ReactElement {
  const { money } = useMoney();
  const { cells, total } = useLiveCosts()(column);
  const cell = cells[row];
  const share = cell && percentOf(cell.total, total);
  return (
    <CostText
      cost={cell ? money(cell.total) : ''}
      share={share ? formatPercent(share) : ''}
      stacked={stacked}
    />
  );
}

const CostText = memo(function CostText({
  cost,
  share,
  stacked,
}: {
  cost: string;
  share: string;
  stacked: boolean;
}) {
  return stacked ? (
    <View style={styles.stacked}>
      <Text variant="strong" numeric>
        {cost}
      </Text>
      <Text variant="caption" tone="muted" numeric>
        {share}
      </Text>
    </View>
  ) : (
    <Text variant="caption" tone="muted" numeric style={styles.inline}>
      {share ? `${cost} · ${share}` : cost}
    </Text>
  );
});

const styles = StyleSheet.create({
  unit: { width: 108 },
  remove: { marginRight: -space.md },
  cell: { flexGrow: 1, flexBasis: 88 },
  stacked: { minWidth: 64, paddingTop: 5, alignItems: 'flex-end' },
  inline: { minHeight: 16 },
});
