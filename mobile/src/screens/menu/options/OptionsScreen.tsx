import { describeOption } from '@coffee-cart/core/costing';
import { countOf } from '@coffee-cart/core/text';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import type { ReactElement } from 'react';
import { useDrinks, useOptions } from '../../../api/menu';
import { useMoney } from '../../../auth/account';
import { addAction } from '../../../components/header-actions';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useNav } from '../../../navigation/use-nav';

export default function OptionsScreen(): ReactElement {
  const { open } = useNav();
  const { money } = useMoney();
  const options = useOptions();
  const { data: drinks = [] } = useDrinks();
  const add = addAction(() => open('MenuOptionForm'));
  return (
    <Screen title="Swaps and add-ons" scroll={false} actions={[add]}>
      <List
        query={options}
        items={options.data}
        extraData={drinks}
        empty={{
          icon: Replace,
          tone: 'teal',
          title: 'No options yet',
          message:
            'Define oat milk or an extra shot once, with its upcharge, and offer it on any drink.',
          action: { ...add, label: 'Add an option' },
        }}
        renderItem={(option) => {
          const { length } = drinks.filter(
            ({ archived, optionIds }) =>
              !archived && optionIds.includes(option.id),
          );
          return (
            <ListRow
              card
              icon={option.swap ? Replace : Plus}
              tone="teal"
              title={option.name}
              subtitle={describeOption(option)}
              trailing={
                <Text variant="strong" numeric>
                  +{money(option.upcharge)}
                </Text>
              }
              onPress={() => open('MenuOptionForm', { id: option.id })}
            >
              <Text variant="small" tone="muted">
                {length > 0
                  ? `On ${countOf(length, 'drink')}`
                  : 'Tick it in a drink’s editor to offer it'}
              </Text>
            </ListRow>
          );
        }}
      />
    </Screen>
  );
}
