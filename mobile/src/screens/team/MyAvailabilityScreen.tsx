import type { ReactElement } from 'react';
import { useMember } from '../../auth/account';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { AvailabilityGrid } from './AvailabilityGrid';

export default function MyAvailabilityScreen(): ReactElement {
  return (
    <Screen title="My availability" narrow>
      <Text tone="muted">
        The hours you can usually work, which owners see when they staff an
        event. Tap a day to change it.
      </Text>
      <AvailabilityGrid memberId={useMember().id} />
    </Screen>
  );
}
