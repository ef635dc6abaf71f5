import type { MenuItem } from '@coffee-cart/core/contracts/menu';
import { appliesTo, describeOption } from '@coffee-cart/core/costing';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useDrinks, useOptions } from '../../../api/menu';
import { recordIn } from '../../../api/record-in';
import { useIsOwner, useMoney } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { RouteProps } from '../../../navigation/routes';
import { useNav } from '../../../navigation/use-nav';
import { RecipeCard } from '../RecipeCard';
import { SizeChooser, sizeNamed } from './SizeChooser';

export default function RecipeCardScreen({
  route,
}: RouteProps<'RecipeCard'>): ReactElement {
  const query = recordIn(useDrinks(), route.params.id);
  return (
    <QueryScreen title="Recipe" query={query}>
      {(drink) => <DrinkCard drink={drink} />}
    </QueryScreen>
  );
}

function DrinkCard({ drink }: { drink: MenuItem }): ReactElement {
  const { money } = useMoney();
  const { open } = useNav();
  const { data: options = [] } = useOptions();
  const [sizeName, setSizeName] = useState<string>();
  const size = sizeNamed(drink, sizeName);
  const offered = options.filter(
    (option) => drink.optionIds.includes(option.id) && appliesTo(option, size),
  );
  const print = {
    label: 'Print',
    icon: Printer,
    onPress: () => open('MenuPdf', { sheet: 'cards', drinkId: drink.id }),
  };

  return (
    <Screen
      narrow
      title={drink.name}
      subtitle={drink.category}
      actions={[useIsOwner() && print]}
    >
      <SizeChooser drink={drink} size={size} onChange={setSizeName} />
      <Row spread>
        <Text variant="title">{size.name || 'Price'}</Text>
        <Text variant="title" numeric>
          {money(size.price)}
        </Text>
      </Row>
      <RecipeCard lines={size.lines} method={drink.method} />
      {offered.length > 0 && (
        <Card rows title="Swaps and add-ons">
          {offered.map((option) => (
            <ListRow
              key={option.id}
              title={option.name}
              subtitle={describeOption(option)}
              trailing={
                <Text variant="subtitle" numeric>
                  +{money(option.upcharge)}
                </Text>
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
