import { MENU_LIMITS } from '@coffee-cart/core/contracts/menu';
import { servingName, sizeNameProblems } from '@coffee-cart/core/costing';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { columnKey, type Column } from '../editor/rows';
import type { DrinkValues } from './drink-form';
import { Suggestion } from './Suggestion';

/** One price, until a second size is added; then a name and a price for each. */
export const SizeFields = memo(function SizeFields({
  columns,
}: {
  columns: readonly Column[];
}): ReactElement {
  const { control, getValues, setValue } = useFormContext<DrinkValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'sizes' });
  const hasSizes = fields.length > 1;

  /** The new size starts as a copy of the last. */
  function addSize(): void {
    const { sizes, rows } = getValues();
    const last = sizes.at(-1);
    let number = 0;
    while (sizes.some(({ key }) => key === columnKey(number))) number++;
    const key = columnKey(number);
    rows.forEach(({ quantities }, row) =>
      setValue(
        `rows.${row}.quantities.${key}`,
        (last && quantities[last.key]) ?? null,
      ),
    );
    append(
      { key, name: '', price: last?.price ?? null },
      {
        focusName: `sizes.${last?.name ? sizes.length : sizes.length - 1}.name`,
      },
    );
  }

  function removeSize(index: number): void {
    remove(index);
    if (fields.length === 2) setValue('sizes.0.name', '');
  }

  const add = (
    <Button
      variant="text"
      icon={Plus}
      label="Add a size"
      disabled={fields.length >= MENU_LIMITS.sizes}
      onPress={addSize}
      style={!hasSizes && styles.besideField}
    />
  );
  return (
    <Stack gap="sm">
      {hasSizes && <Text variant="label">Sizes and prices</Text>}
      {fields.map(({ id, key }, index) => {
        const name = columns[index]?.name ?? '';
        return (
          <Stack key={id} gap="none">
            <Row align="flex-start">
              {hasSizes && (
                <Stack grow>
                  <TextField
                    control={control}
                    name={`sizes.${index}.name`}
                    label={`Name of size ${index + 1}`}
                    hideLabel
                    placeholder="Size, as 12 oz"
                    required="Name this size."
                    validate={(_, { sizes }) =>
                      sizeNameProblems(sizes)[`sizes.${index}.name`]
                    }
                  />
                </Stack>
              )}
              <Stack grow>
                <MoneyField
                  control={control}
                  name={`sizes.${index}.price`}
                  label={servingName('Price', name)}
                  hideLabel={hasSizes}
                />
              </Stack>
              {hasSizes ? (
                <IconButton
                  icon={X}
                  variant="quiet"
                  label={`Remove ${name}`}
                  onPress={() => removeSize(index)}
                />
              ) : (
                add
              )}
            </Row>
            <Suggestion sizeKey={key} index={index} />
          </Stack>
        );
      })}
      {hasSizes && add}
    </Stack>
  );
});

// Clears the field's label, so that the button lines up with its box.
const styles = StyleSheet.create({ besideField: { marginTop: 24 } });
