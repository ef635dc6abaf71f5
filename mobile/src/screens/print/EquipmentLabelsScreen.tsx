import { isLoopback } from '@coffee-cart/core/labels';
import { countOf } from '@coffee-cart/core/text';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEquipmentList } from '../../api/equipment';
import { useBusiness } from '../../auth/account';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Divider } from '../../components/Divider';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { toChoice } from './label-choice';

export default function EquipmentLabelsScreen({
  route,
}: RouteProps<'EquipmentLabels'>): ReactElement {
  const onlyId = route.params?.equipmentId;
  const { open } = useNav();
  const business = useBusiness();

  const equipment = useEquipmentList();
  const machines =
    equipment.data?.filter(
      ({ id, status }) => status !== 'retired' || id === onlyId,
    ) ?? [];

  const [picked, setPicked] = useState<string[] | 'all'>(
    onlyId ? [onlyId] : 'all',
  );
  const ids = picked === 'all' ? machines.map(({ id }) => id) : picked;
  const chosen = machines.filter(({ id }) => ids.includes(id));
  const hasAny = machines.length > 0;

  return (
    <Screen
      title="Equipment labels"
      scroll={false}
      footer={
        hasAny && (
          <Button
            label={`Preview ${countOf(chosen.length, 'label')}`}
            icon={QrCode}
            disabled={chosen.length === 0}
            onPress={() =>
              open(
                'LabelsPdf',
                picked === 'all' ? undefined : { only: toChoice(picked) },
              )
            }
          />
        )
      }
    >
      <List
        query={equipment}
        items={machines}
        contentContainerStyle={styles.rows}
        header={
          hasAny && (
            <>
              <Text tone="muted">
                Stick a label on each machine. Scanning it opens that machine,
                to log care or report a fault.
              </Text>
              {isLoopback(business.publicUrl) && (
                <Notice
                  tone="warning"
                  title="Only this app's scanner can open these"
                  message={`They point to ${business.publicUrl}, which other devices can't reach. For a phone's own camera, set the server's PUBLIC_URL before printing.`}
                />
              )}
              <CheckRow
                label="All machines"
                checked={chosen.length === machines.length}
                onChange={(all) => setPicked(all ? 'all' : [])}
              />
              <Divider />
            </>
          )
        }
        renderItem={({ id, name, location, serial }) => (
          <CheckRow
            label={name}
            detail={[location, serial].filter(Boolean).join(' · ')}
            checked={ids.includes(id)}
            onChange={(wanted) =>
              setPicked(
                wanted ? [...ids, id] : ids.filter((other) => other !== id),
              )
            }
          />
        )}
        empty={{
          icon: QrCode,
          title: 'No equipment to label',
          message: 'Add a machine, then print its label here.',
          action: {
            label: 'Go to Equipment',
            onPress: () => open('Equipment'),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0 } });
