import { MENU_LIMITS } from '@coffee-cart/core/contracts/menu';
import { addCosts } from '@coffee-cart/core/costing';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, memo, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { Problems } from '../Problems';
import type { Book } from '../use-recipe-book';
import { LineRow } from './LineRow';
import { useLiveCosts } from './LiveCosts';
import { columnKey, ONLY_COLUMN, type Column, type RowsValues } from './rows';
import { SourcePicker, type PickedSource } from './SourcePicker';

interface Props {
  book: Book;
  columns?: readonly Column[];
  /** The batch being edited, if it is one. */
  within?: string;
}

/** The ingredients of a drink, batch or add-on. It goes inside a `RecipeForm`. */
export const LinesEditor = memo(function LinesEditor({
  book,
  columns = ONLY_COLUMN,
  within,
}: Props): ReactElement {
  const { fields, append, remove } = useFieldArray<RowsValues>({
    name: 'rows',
  });

  function add(source: PickedSource): void {
    append(
      {
        ...source,
        quantities: Object.fromEntries(columns.map(({ key }) => [key, null])),
      },
      {
        focusName: `rows.${fields.length}.quantities.${columns[0]?.key ?? columnKey(0)}`,
      },
    );
  }

  return (
    <>
      <Card title="Ingredients" style={styles.card}>
        {fields.map((row, index) => (
          <Fragment key={row.id}>
            <LineRow
              index={index}
              row={row}
              source={book.coster.find(row)}
              columns={columns}
              onRemove={() => remove(index)}
            />
            <Divider />
          </Fragment>
        ))}
        <Subtotals columns={columns} />
        <SourcePicker book={book} within={within} onPick={add}>
          {(open) => (
            <Button
              variant="tinted"
              icon={Plus}
              label="Add ingredient"
              disabled={fields.length >= MENU_LIMITS.lines}
              onPress={open}
            />
          )}
        </SourcePicker>
      </Card>
      <LiveProblems columns={columns} />
    </>
  );
});

function Subtotals({
  columns,
}: {
  columns: readonly Column[];
}): ReactElement | null {
  const { money } = useMoney();
  const costsOf = useLiveCosts();
  const subtotals = columns.flatMap(({ key, name }) => {
    const { total, packaging } = costsOf(key);
    if (!total || packaging.equals(0)) return [];
    return `${name && `${name}: `}Ingredients ${money(total.sub(packaging))} · Packaging ${money(packaging)}`;
  });
  return subtotals.length > 0 ? (
    <Text variant="small" tone="muted" numeric>
      {subtotals.join('\n')}
    </Text>
  ) : null;
}

function LiveProblems({
  columns,
}: {
  columns: readonly Column[];
}): ReactElement {
  const costsOf = useLiveCosts();
  return (
    <Problems
      problems={addCosts(columns.map(({ key }) => costsOf(key))).problems}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
