import type { PosLink } from '@coffee-cart/core/contracts/pos';
import { formatInstant } from '@coffee-cart/core/dates';
import KeyRound from 'lucide-react-native/icons/key-round';
import Monitor from 'lucide-react-native/icons/monitor';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { unlinkPos, usePosConnection } from '../../api/pos';
import { useWrite } from '../../api/use-write';
import { useBusiness } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { KeyValue } from '../../components/KeyValue';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { confirm } from '../../components/overlays/dialog';
import { useNav } from '../../navigation/use-nav';
import { PosLinkForm, REGION_NAMES } from './PosLinkForm';

function LinkDetail({
  link,
  onReplace,
}: {
  link: PosLink;
  onReplace: () => void;
}): ReactElement {
  const { timeZone } = useBusiness();
  const { backTo } = useNav();
  const unlink = useWrite(unlinkPos, { awaitRefresh: true });

  async function askToUnlink(): Promise<void> {
    const agreed = await confirm({
      tone: 'danger',
      title: 'Disconnect Clover?',
      message:
        'The kitchen display stops showing orders, and the token is deleted from your server.',
      confirmLabel: 'Disconnect',
    });
    if (agreed) unlink.mutate();
  }

  return (
    <Screen title="Point of sale" narrow>
      <Card title="Clover">
        <KeyValue label="Merchant" value={link.merchantName} />
        <KeyValue label="Merchant ID" value={link.merchantId} />
        <KeyValue label="Region" value={REGION_NAMES[link.region]} />
        <KeyValue
          label="Connected"
          value={formatInstant(link.connectedAt, timeZone)}
        />
      </Card>
      <Button
        label="Open the kitchen display"
        icon={Monitor}
        onPress={() => backTo('Kitchen')}
      />
      <Button
        label="Replace the token"
        icon={KeyRound}
        variant="tinted"
        needsConnection
        onPress={onReplace}
      />
      <Button
        label="Disconnect"
        icon={Unplug}
        variant="dangerTinted"
        needsConnection
        busy={unlink.isPending}
        onPress={askToUnlink}
      />
    </Screen>
  );
}

export default function PosSettingsScreen(): ReactElement {
  const [replacing, setReplacing] = useState(false);
  return (
    <QueryScreen title="Point of sale" query={usePosConnection()}>
      {({ link }) =>
        link && !replacing ? (
          <LinkDetail link={link} onReplace={() => setReplacing(true)} />
        ) : (
          <PosLinkForm link={link} onLinked={() => setReplacing(false)} />
        )
      }
    </QueryScreen>
  );
}
