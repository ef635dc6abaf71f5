import type { CostChange } from '@coffee-cart/core/contracts/menu';
import {
  formatMargin,
  servingName,
  worstFirst,
} from '@coffee-cart/core/costing';
import { countOf } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { useMoney } from '../../auth/account';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { FirstFew } from './FirstFew';
import { StandingPill } from './StandingPill';

interface Props {
  changes: readonly CostChange[];
  /** Runs before a drink opens, so that a sheet can close. */
  onLeave?: () => void;
}

/** Drinks before and after a change of prices, the worst off first. */
export function CostChanges({ changes, onLeave }: Props): ReactElement | null {
  const { open } = useNav();
  const { money, unitCost } = useMoney();
  if (changes.length === 0) return null;
  const drinks = new Set(changes.map(({ menuItemId }) => menuItemId)).size;

  return (
    <Card rows title={`${countOf(drinks, 'drink')} affected`}>
      <FirstFew
        items={[...changes].sort((a, b) => worstFirst(a.after, b.after))}
      >
        {(
          {
            menuItemId,
            name,
            sizeName,
            optionName,
            targetMarginPercent,
            before,
            after,
          },
          index,
        ) => {
          // A move of less than a cent would otherwise look like none.
          const cost =
            money(before.cost) === money(after.cost) ? unitCost : money;
          const isBelow = after.standing === 'below_target';
          return (
            <ListRow
              key={index}
              title={`${servingName(name, sizeName)}${optionName ? ` with ${optionName}` : ''}`}
              subtitle={`Cost ${cost(before.cost)} → ${cost(after.cost)}`}

              onPress={() => {
                onLeave?.();
                open('Drink', { id: menuItemId, size: sizeName || undefined });
              }}
            >
              <Text variant="small" tone={isBelow ? 'danger' : 'muted'}>
                Margin {formatMargin(before.marginPercent, targetMarginPercent)}{' '}
                → {formatMargin(after.marginPercent, targetMarginPercent)}
              </Text>
              {after.standing !== 'on_target' && (
                <Row wrap>
                  <StandingPill standing={after.standing} />
                  {isBelow && (
                    <Text variant="small" tone="muted">
                      Suggested {money(after.suggestedPrice)}
                    </Text>
                  )}
                </Row>
              )}
            </ListRow>
          );
        }}
      </FirstFew>
    </Card>
  );
}
