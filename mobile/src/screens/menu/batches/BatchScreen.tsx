import type { Batch } from '@coffee-cart/core/contracts/menu';
import { measuresOf } from '@coffee-cart/core/costing';
import { exact, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { formatAmount, unitLabel, unitsFor } from '@coffee-cart/core/units';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { batchWrites, useBatches } from '../../../api/menu';
import { recordIn } from '../../../api/record-in';
import { useIsOwner } from '../../../auth/account';
import { Chip } from '../../../components/Chip';
import { Columns } from '../../../components/Columns';
import { editAction } from '../../../components/header-actions';
import { NumberBox } from '../../../components/inputs/NumberBox';
import { SelectBox } from '../../../components/inputs/SelectBox';
import { Notice } from '../../../components/Notice';
import { QueryScreen } from '../../../components/QueryScreen';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import type { RouteProps } from '../../../navigation/routes';
import { useNav } from '../../../navigation/use-nav';
import { Breakdown } from '../Breakdown';
import { Problems } from '../Problems';
import { RecipeActions } from '../RecipeActions';
import { RecipeCard } from '../RecipeCard';
import { useRecipeBook } from '../use-recipe-book';
import { WhereUsed } from '../WhereUsed';
import { BatchFigures } from './BatchFigures';
import { scaledTo } from './scaled-to';

const MULTIPLES = [
  ['Half', '0.5'],
  ['Whole', '1'],
  ['Double', '2'],
  ['Triple', '3'],
] as const;

export default function BatchScreen({
  route,
}: RouteProps<'Batch'>): ReactElement {
  const query = recordIn(useBatches(), route.params.id);
  return (
    <QueryScreen title="Batch" query={query}>
      {(batch) => <BatchCard key={batch.version} batch={batch} />}
    </QueryScreen>
  );
}

function BatchCard({ batch }: { batch: Batch }): ReactElement {
  const { open } = useNav();
  const isOwner = useIsOwner();

  const { id, yieldQuantity, yieldUnit } = batch;
  const [wanted, setWanted] = useState<{
    quantity: Decimal | null;
    unit: string;
  }>({ quantity: yieldQuantity, unit: yieldUnit });
  const scaled = scaledTo(batch, wanted);
  const card = scaled ?? batch;

  return (
    <Screen
      narrow
      title={batch.name}
      subtitle={`Makes ${formatAmount(yieldQuantity, yieldUnit)}`}
      actions={[
        isOwner && {
          label: 'Print',
          icon: Printer,
          onPress: () =>
            open('BatchPdf', {
              id,
              quantity: card.yieldQuantity,
              unit: card.yieldUnit,
            }),
        },
        isOwner && editAction(() => open('BatchForm', { id })),
      ]}
    >
      {batch.archived && (
        <Notice
          tone="muted"
          message="Archived: it is not offered for new recipes."
        />
      )}
      <Columns>
        <NumberBox
          label="Amount wanted"
          value={wanted.quantity}
          hint={scaled ? undefined : 'Showing one whole batch.'}
          onChange={(quantity) => setWanted({ ...wanted, quantity })}
        />
        <SelectBox
          label="Unit"
          options={unitsFor(measuresOf(batch)).map((value) => ({
            value,
            label: unitLabel(value),
          }))}
          value={wanted.unit}
          onChange={(unit) => setWanted({ ...wanted, unit })}
        />
      </Columns>
      <Row wrap>
        {MULTIPLES.map(([label, times]) => {
          const quantity = toDecimal(exact(yieldQuantity).mul(times));
          return (
            <Chip
              key={label}
              label={label}
              selected={
                wanted.quantity === quantity && wanted.unit === yieldUnit
              }
              onPress={() => setWanted({ quantity, unit: yieldUnit })}
            />
          );
        })}
      </Row>
      <RecipeCard lines={card.lines} method={batch.method} />
      {isOwner && <BatchCosts batch={batch} />}
      <WhereUsed batchId={id} />
      {isOwner && (
        <RecipeActions
          recipe={batch}
          writes={batchWrites}
          onDuplicate={() => open('BatchForm', { copyOf: id })}
        />
      )}
    </Screen>
  );
}

function BatchCosts({ batch }: { batch: Batch }): ReactElement | null {
  const coster = useRecipeBook().data?.coster;
  if (!coster) return null;
  const cost = coster.batch(batch);
  return (
    <Section title="One whole batch">
      <Problems problems={cost.problems} />
      <BatchFigures {...batch} cost={cost.total} />
      <Breakdown lines={batch.lines} cost={cost} coster={coster} />
    </Section>
  );
}
