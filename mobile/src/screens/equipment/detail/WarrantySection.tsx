import type { Cover } from '@coffee-cart/core/contracts/warranty';
import { describeDay, formatDate } from '@coffee-cart/core/dates';
import {
  COVER_LABELS,
  coverageOn,
  describeCoverage,
  describeDaysLeft,
  WARRANTY_LABELS,
  warrantyOn,
} from '@coffee-cart/core/equipment';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useIsOwner, useToday } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { space } from '../../../theme';
import type { MachineProps } from '../editing';
import { line, WARRANTY_TONES } from '../looks';
import { axisOf, CoverBar } from './CoverBar';

function CoverRow({
  machine,
  cover,
  edit,
}: MachineProps & { cover: Cover }): ReactElement {
  const today = useToday();
  const isOwner = useIsOwner();
  const { warrantyState } = warrantyOn(
    [cover],
    today,
    useBusiness().expiryWarnDays,
  );
  const tone = WARRANTY_TONES[warrantyState];
  const start = cover.startDate ?? machine.purchaseDate;
  const Frame = isOwner ? Touchable : View;
  return (
    <Frame
      {...(isOwner && { onPress: () => edit({ sheet: 'cover', cover }) })}
      style={styles.cover}
    >
      <Row spread>
        <Text variant="strong">
          {line(COVER_LABELS[cover.kind], cover.provider)}
        </Text>
        <Text variant="label" tone={tone} align="right">
          {start && warrantyState === 'none'
            ? `Starts ${describeDay(start, today)}`
            : describeDaysLeft(cover.lastDay, today)}
        </Text>
      </Row>
      <CoverBar cover={cover} axis={axisOf(machine, today)} tone={tone} />
      <Text variant="caption" tone="muted">
        {line(
          start && `From ${formatDate(start)}`,
          cover.lastDay &&
            `${start ? 'until' : 'Until'} ${formatDate(cover.lastDay)}`,
        )}
      </Text>
      {cover.terms ? (
        <Text variant="small" tone="muted">
          {cover.terms}
        </Text>
      ) : null}
    </Frame>
  );
}

export function WarrantySection({ machine, edit }: MachineProps): ReactElement {
  const today = useToday();
  const { covers, warrantyState } = machine;
  const coverage = coverageOn(covers, today);
  const add = {
    label: 'Add cover',
    icon: Plus,
    needsConnection: true,
    onPress: () => edit({ sheet: 'cover' }),
  };
  return (
    <Section title="Warranty" action={useIsOwner() ? add : undefined}>
      <Card>
        <Row wrap>
          <Pill
            label={WARRANTY_LABELS[warrantyState]}
            tone={WARRANTY_TONES[warrantyState]}
          />
          {coverage.parts !== coverage.labour && (
            <Text variant="small" tone="muted">
              {describeCoverage(coverage)}
            </Text>
          )}
        </Row>
        {covers.map((cover) => (
          <CoverRow
            key={cover.id}
            machine={machine}
            cover={cover}
            edit={edit}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ cover: { gap: space.xs } });
