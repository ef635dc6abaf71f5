import { isDown } from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { PhotoCarousel } from '../../../photos';
import type { MachineProps } from '../editing';
import { CareSection } from './CareSection';
import { FactsSection } from './FactsSection';
import { LogEntry } from './LogEntry';
import { StatusCard } from './StatusCard';
import { useTimeline } from './use-timeline';
import { WarrantySection } from './WarrantySection';

const LATEST_SHOWN = 3;
const SIDE_BY_SIDE_FROM = 720;

interface Props extends MachineProps {
  /** When the machine was read. */
  dataUpdatedAt: number;
  onSeeHistory: () => void;
}

export function OverviewTab({
  dataUpdatedAt,
  onSeeHistory,
  ...parts
}: Props): ReactElement {
  const { machine, edit } = parts;
  const { width } = useWindowDimensions();
  const { entries, unsentIds } = useTimeline(machine);
  const latest = entries
    .flatMap((entry) => (entry.type === 'log' ? entry.log : []))
    .slice(0, LATEST_SHOWN);
  const lead = [
    <PhotoCarousel
      key="photos"
      owner={{ ownerType: 'equipment', ownerId: machine.id }}
      name={machine.name}
      coverKey={machine.photoKey}
    />,
    <StatusCard key="status" {...parts} dataUpdatedAt={dataUpdatedAt} />,
  ];
  // What is wrong with a machine matters more than how it looks.
  if (isDown(machine.status)) lead.reverse();
  const Lead = width >= SIDE_BY_SIDE_FROM && machine.photoKey ? Columns : Stack;
  return (
    <Stack>
      <Lead>{lead}</Lead>
      <CareSection {...parts} dataUpdatedAt={dataUpdatedAt} />
      <WarrantySection {...parts} />
      {latest.length > 0 && (
        <Section
          title="Latest maintenance"
          action={{ label: 'See all', onPress: onSeeHistory }}
        >
          <Card>
            {latest.map((log) => (
              <LogEntry
                key={log.id}
                log={log}
                edit={edit}
                isUnsent={unsentIds.has(log.id)}
              />
            ))}
          </Card>
        </Section>
      )}
      <FactsSection machine={machine} />
    </Stack>
  );
}
