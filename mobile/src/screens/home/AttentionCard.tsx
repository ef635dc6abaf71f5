import type { Home } from '@coffee-cart/core/contracts/home';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNav } from '../../navigation/use-nav';
import { colors, radius, space, tones } from '../../theme';
import { concernsOf } from './attention';

const SHOWN_AT_FIRST = 4;

export function AttentionCard({ home }: { home: Home }): ReactElement {
  const concerns = concernsOf(home);
  const { open } = useNav();
  const [expanded, setExpanded] = useState(false);
  if (concerns.length === 0) {
    return (
      <ListRow
        card
        icon={CircleCheck}
        tone="success"
        title="Nothing needs attention"
        subtitle="No low stock, faults or care due."
      />
    );
  }
  const shown = expanded ? concerns : concerns.slice(0, SHOWN_AT_FIRST);
  const hidden = concerns.length - shown.length;
  return (
    <Card rows title="Needs attention">
      {shown.map(({ title, detail, tone, action, to }) => (
        <Touchable key={title} onPress={() => open(...to)} style={styles.row}>
          <View
            style={[styles.stripe, { backgroundColor: tones[tone].bright }]}
          />
          <Stack grow gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          </Stack>
          <View style={styles.action}>
            <Text variant="label" tone="primary">
              {action}
            </Text>
          </View>
        </Touchable>
      ))}
      {hidden > 0 && (
        <Button
          label={`Show ${hidden} more`}
          variant="text"
          compact
          onPress={() => setExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: radius.pill },
  action: {
    minWidth: 68,
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
});
