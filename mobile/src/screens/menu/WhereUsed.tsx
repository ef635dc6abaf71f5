import type { Source } from '@coffee-cart/core/contracts/menu';
import { usesOf, type Use } from '@coffee-cart/core/costing';
import Coffee from 'lucide-react-native/icons/coffee';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Replace from 'lucide-react-native/icons/replace';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, type ReactElement } from 'react';
import { useBatches, useDrinks, useOptions } from '../../api/menu';
import { useIsOwner } from '../../auth/account';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useNav } from '../../navigation/use-nav';
import { FirstFew } from './FirstFew';

const KINDS = {
  drink: {
    icon: Coffee,
    tone: 'orange',
    forOwners: 'Drink',
    forStaff: 'RecipeCard',
  },
  batch: {
    icon: FlaskConical,
    tone: 'purple',
    forOwners: 'Batch',
    forStaff: 'Batch',
  },
  option: {
    icon: Replace,
    tone: 'teal',
    forOwners: 'MenuOptionForm',
    forStaff: null,
  },
} as const satisfies Record<Use['kind'], object>;

/** The recipes that hold an item or a batch; nothing when none does. */
export function WhereUsed({
  inventoryItemId,
  batchId,
}: Source): ReactElement | null {
  const { open } = useNav();
  const isOwner = useIsOwner();
  const { data: drinks } = useDrinks();
  const { data: batches } = useBatches();
  const { data: options } = useOptions();
  const uses = useMemo(
    () =>
      drinks && batches && options
        ? usesOf({ inventoryItemId, batchId }, { drinks, batches, options })
        : [],
    [inventoryItemId, batchId, drinks, batches, options],
  );
  if (uses.length === 0) return null;

  const whatIf =
    isOwner && inventoryItemId
      ? {
          label: 'What if',
          icon: TrendingUp,
          onPress: () => open('WhatIf', { inventoryItemId }),
        }
      : undefined;
  return (
    <Section title="Used in" action={whatIf}>
      <Card rows>
        <FirstFew items={uses}>
          {({ kind, id, name, through }) => {
            const { icon, tone, forOwners, forStaff } = KINDS[kind];
            const route = isOwner ? forOwners : forStaff;
            return (
              <ListRow
                key={id}
                icon={icon}
                tone={tone}
                title={name}
                subtitle={through && `Through ${through}`}
                onPress={route ? () => open(route, { id }) : undefined}
              />
            );
          }}
        </FirstFew>
      </Card>
    </Section>
  );
}
