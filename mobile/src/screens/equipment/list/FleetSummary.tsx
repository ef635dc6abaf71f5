import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import {
  fleetValue,
  matchesFilter,
  type FleetFilter,
} from '@coffee-cart/core/equipment';
import { countOf } from '@coffee-cart/core/text';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOwner, useMoney, useToday } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNav } from '../../../navigation/use-nav';
import { colors, radius, space, tones, type Tone } from '../../../theme';

export const SHORTCUTS = {
  down: { label: 'Down', tone: 'danger', filter: { status: 'down' } },
  care: { label: 'Care due', tone: 'orange', filter: { careDue: true } },
  expiring: {
    label: 'Cover ending',
    tone: 'warning',
    filter: { coverEnding: true },
  },
} satisfies Record<string, { label: string; tone: Tone; filter: FleetFilter }>;

interface Props {
  machines: readonly Equipment[];
  filter: FleetFilter;
  onFilter: (filter: FleetFilter) => void;
}

/** What is down, due and running out of cover. A tap on a figure lists them. */
export const FleetSummary = memo(function FleetSummary({
  machines,
  filter,
  onFilter,
}: Props): ReactElement {
  const today = useToday();
  const isOwner = useIsOwner();
  const { money } = useMoney();
  const { open } = useNav();
  const { count, value } = fleetValue(machines);
  return (
    <Card style={[styles.card, isOwner && styles.withValue]}>
      <Row align="stretch">
        {Object.values(SHORTCUTS).map(({ label, tone, filter: own }) => {
          const found = machines.filter((machine) =>
            matchesFilter(machine, own, today),
          ).length;
          const isOn = filter === own;
          return (
            <Touchable
              key={label}
              role="checkbox"
              aria-checked={isOn}
              aria-label={`${label}: ${found}`}
              onPress={() => onFilter(isOn ? {} : own)}
              style={[
                styles.tile,
                found > 0 && { backgroundColor: tones[tone].tint },
                isOn && { borderColor: tones[tone].text },
              ]}
            >
              <Text variant="title" tone={found > 0 ? tone : 'muted'} numeric>
                {found}
              </Text>
              <Text
                variant="tag"
                tone={found > 0 ? tone : 'muted'}
                align="center"
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {isOwner && (
        <ListRow
          title="Value and costs"
          subtitle={`${countOf(count, 'machine')} in service`}
          trailing={
            <Text variant="strong" numeric>
              {money(value)}
            </Text>
          }
          onPress={() => open('FleetCosts')}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  withValue: { paddingBottom: space.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.inset,
  },
});
