import type { MenuItem } from '@coffee-cart/core/contracts/menu';
import { pricingFor, sizeCost } from '@coffee-cart/core/costing';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useState, type ReactElement } from 'react';
import { drinkWrites } from '../../../api/menu';
import { partOf } from '../../../api/record-in';
import { editAction } from '../../../components/header-actions';
import { Notice } from '../../../components/Notice';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import { useNav } from '../../../navigation/use-nav';
import { Breakdown } from '../Breakdown';
import { Problems } from '../Problems';
import { RecipeActions } from '../RecipeActions';
import { findById, useRecipeBook, type Book } from '../use-recipe-book';
import { CostHistory } from './CostHistory';
import { MarginCard } from './MarginCard';
import { OptionGrid } from './OptionGrid';
import { SizeChooser, sizeNamed } from './SizeChooser';

export default function DrinkScreen({
  route: { params },
}: RouteProps<'Drink'>): ReactElement {
  const query = partOf(useRecipeBook(), (book) => {
    const drink = findById(book.drinks, params.id);
    return drink && { book, drink };
  });
  return (
    <QueryScreen title="Drink" query={query}>
      {(found) => <Drink {...found} firstSize={params.size} />}
    </QueryScreen>
  );
}

function Drink({
  book,
  drink,
  firstSize,
}: {
  book: Book;
  drink: MenuItem;
  firstSize?: string;
}): ReactElement {
  const { open } = useNav();
  const [sizeName, setSizeName] = useState(firstSize);
  const { id } = drink;
  const size = sizeNamed(drink, sizeName);
  const cost = sizeCost(drink, size, book.coster);
  const pricing = pricingFor(drink, book.pricing);

  return (
    <Screen
      title={drink.name}
      subtitle={drink.category}
      actions={[
        {
          label: 'Recipe card',
          icon: BookOpenText,
          onPress: () => open('RecipeCard', { id }),
        },
        editAction(() => open('DrinkForm', { id })),
      ]}
    >
      {drink.archived && (
        <Notice
          tone="muted"
          message="Archived: it is off the menu and out of the alerts."
        />
      )}
      <SizeChooser drink={drink} size={size} onChange={setSizeName} />
      <Problems
        problems={cost.problems}
        onEdit={() => open('DrinkForm', { id })}
      />
      <MarginCard
        drink={drink}
        size={size}
        cost={cost.total}
        pricing={pricing}
      />
      <Breakdown lines={size.lines} cost={cost} coster={book.coster} />
      <OptionGrid book={book} drink={drink} pricing={pricing} />
      <CostHistory id={id} sizeIndex={drink.sizes.indexOf(size)} />
      <RecipeActions
        recipe={drink}
        writes={drinkWrites}
        onDuplicate={() => open('DrinkForm', { copyOf: id })}
      />
    </Screen>
  );
}
