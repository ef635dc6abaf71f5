import type { MenuOption } from '@coffee-cart/core/contracts/menu';
import { describeOption } from '@coffee-cart/core/costing';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useMoney } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { Labelled } from '../../../components/inputs/Labelled';
import { Text } from '../../../components/Text';
import { useNav } from '../../../navigation/use-nav';
import { findById } from '../use-recipe-book';
import type { DrinkValues } from './drink-form';

export const OptionChoices = memo(function OptionChoices({
  options,
}: {
  options: readonly MenuOption[];
}): ReactElement {
  const { open } = useNav();
  const { money } = useMoney();
  const { value: offered, onChange } = useController<DrinkValues, 'optionIds'>({
    name: 'optionIds',
  }).field;

  // An option that was deleted meanwhile has no row to untick it by.
  useEffect(() => {
    const existing = offered.filter((id) => findById(options, id));
    if (existing.length < offered.length) onChange(existing);
  }, [offered, options, onChange]);

  return (
    <Labelled label="Swaps and add-ons offered">
      {options.map((option) => (
        <CheckRow
          key={option.id}
          label={option.name}
          detail={describeOption(option)}
          trailing={
            <Text tone="muted" numeric>
              +{money(option.upcharge)}
            </Text>
          }
          checked={offered.includes(option.id)}
          onChange={(on) =>
            onChange(
              on
                ? [...offered, option.id]
                : offered.filter((id) => id !== option.id),
            )
          }
        />
      ))}
      <Button
        variant="text"
        icon={Plus}
        label="New swap or add-on"
        onPress={() => open('MenuOptionForm')}
      />
    </Labelled>
  );
});
