import { atTrialPrice, costChanges } from '@coffee-cart/core/costing';
import { formatPack } from '@coffee-cart/core/stock';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useBusiness } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PickerSheet } from '../../../components/inputs/PickerSheet';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import { CostChanges } from '../CostChanges';
import { findById, useRecipeBook, type Book } from '../use-recipe-book';
import { newTrial, trialPrice, TrialCard, type Trial } from './TrialCard';

export default function WhatIfScreen({
  route,
}: RouteProps<'WhatIf'>): ReactElement {
  return (
    <Screen narrow title="What if" subtitle="Nothing here is saved">
      <QueryView query={useRecipeBook()}>
        {(book) => (
          <Trials book={book} firstId={route.params?.inventoryItemId} />
        )}
      </QueryView>
    </Screen>
  );
}

function Trials({
  book,
  firstId,
}: {
  book: Book;
  firstId?: string;
}): ReactElement {
  const { currency } = useBusiness();
  const [trials, setTrials] = useState<Trial[]>(() => {
    const item = findById(book.ingredients, firstId);
    return item ? [newTrial(item)] : [];
  });
  const [isPicking, setPicking] = useState(false);
  const settled = useDeferredValue(trials);
  const changes = useMemo(
    () =>
      costChanges(
        book,
        settled.map((trial) => atTrialPrice(trial.item, trialPrice(trial))),
      ),
    [book, settled],
  );
  const pick = {
    label: 'Choose an ingredient',
    icon: Plus,
    onPress: () => setPicking(true),
  };

  return (
    <>
      {trials.map((trial) => (
        <TrialCard
          key={trial.item.id}
          trial={trial}
          onChange={(changed) =>
            setTrials(
              trials.map((other) => (other === trial ? changed : other)),
            )
          }
          onRemove={() => setTrials(trials.filter((other) => other !== trial))}
        />
      ))}
      {trials.length === 0 ? (
        <EmptyState
          icon={TrendingUp}
          tone="blue"
          title="Try a price"
          message="See what a dearer or cheaper ingredient would do to each drink."
          action={pick}
        />
      ) : (
        <Button {...pick} variant="text" label="Add another ingredient" />
      )}
      {settled.length > 0 && changes.length === 0 && (
        <Notice tone="muted" message="No drink’s cost moves at these prices." />
      )}
      <CostChanges changes={changes} />
      {isPicking && (
        <PickerSheet
          title="Ingredient"
          options={book.ingredients
            .filter(({ id }) => !trials.some(({ item }) => item.id === id))
            .map(({ id, name, pack }) => ({
              value: id,
              label: name,
              detail: pack ? formatPack(pack, currency) : 'No price yet',
            }))}
          onPick={(id) =>
            setTrials([
              ...trials,
              ...book.ingredients
                .filter((item) => item.id === id)
                .map(newTrial),
            ])
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
