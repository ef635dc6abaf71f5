import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import { isDown, STATUS_LABELS } from '@coffee-cart/core/equipment';
import SearchX from 'lucide-react-native/icons/search-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { List } from '../../components/List';
import { SearchBox } from '../../components/SearchBox';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFoundRows } from '../../components/use-found-rows';
import { Thumbnail } from '../../photos';
import { space, tones } from '../../theme';
import { useMachineSearch } from './use-machine-search';

const SEARCH_FROM = 9;

interface Props {
  machines: readonly Equipment[];
  onPick: (id: string) => void;
}

/** Large targets, two to a row, for choosing a machine with one thumb. */
export function MachineTiles({ machines, onPick }: Props): ReactElement {
  const [text, setText] = useState('');
  const found = useFoundRows(text, useMachineSearch(machines));
  return (
    <List
      items={found}
      reuseRows
      numColumns={2}
      columnWrapperStyle={styles.pair}
      contentContainerStyle={layout.narrow}
      header={
        machines.length >= SEARCH_FROM && (
          <SearchBox label="Search equipment" value={text} onChange={setText} />
        )
      }
      empty={
        text
          ? { icon: SearchX, tone: 'muted', title: 'No machine matches' }
          : {
              icon: Wrench,
              title: 'No equipment yet',
              message:
                'A fault can be reported once an owner has added the machine.',
            }
      }
      renderItem={({ id, name, photoKey, location, status }) => (
        <Card
          onPress={() => onPick(id)}
          style={[styles.tile, isDown(status) && styles.down]}
        >
          <Thumbnail photoKey={photoKey} icon={Wrench} size={56} />
          <Stack gap="none">
            <Text variant="strong">{name}</Text>
            <Text variant="small" tone={isDown(status) ? 'danger' : 'muted'}>
              {isDown(status) ? STATUS_LABELS[status] : location}
            </Text>
          </Stack>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pair: { justifyContent: 'space-between' },
  tile: { width: '48.3%', gap: space.sm, padding: space.md },
  down: { backgroundColor: tones.danger.tint },
});
