import { countOf } from '@coffee-cart/core/text';
import Monitor from 'lucide-react-native/icons/monitor';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useBusiness } from '../../auth/account';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';
import { SignOutButton } from './SignOutButton';

export default function SettingsScreen(): ReactElement {
  const { name, currency, expiryWarnDays } = useBusiness();
  const { open } = useNav();
  return (
    <Screen title="Settings" narrow>
      <Card rows>
        <ListRow
          icon={Store}
          title="Business profile"
          subtitle={`${name} · ${currency} · warns ${countOf(expiryWarnDays, 'day')} ahead`}
          onPress={() => open('BusinessProfile')}
        />
        <ListRow
          icon={Monitor}
          tone="success"
          title="Point of sale"
          subtitle="Clover orders on the kitchen display"
          onPress={() => open('PosSettings')}
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
