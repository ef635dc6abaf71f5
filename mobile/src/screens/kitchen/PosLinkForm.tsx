import {
  MERCHANT_ID_RULE,
  POS_TOKEN_RULE,
  type LinkPos,
  type PosConnection,
  type PosLink,
  type PosRegion,
} from '@coffee-cart/core/contracts/pos';
import type { ReactElement } from 'react';
import { linkPos } from '../../api/pos';
import { Text } from '../../components/Text';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { toast } from '../../components/overlays/toast';

export const REGION_NAMES: Record<PosRegion, string> = {
  na: 'US and Canada',
  eu: 'Europe',
  latam: 'Latin America',
  sandbox: 'Sandbox (for testing)',
};

const REGION_OPTIONS = Object.entries(REGION_NAMES).map(([value, label]) => ({
  value,
  label,
}));

const following =
  (rule: { value: RegExp; message: string }) =>
  (text: string): string | undefined =>
    rule.value.test(text.trim()) ? undefined : rule.message;

interface Props {
  /** The link that the new one replaces. */
  link: PosLink | null;
  onLinked: () => void;
}

export function PosLinkForm({ link, onLinked }: Props): ReactElement {
  const form = useSaveForm<LinkPos, PosConnection>({
    defaultValues: {
      region: link?.region ?? 'na',
      merchantId: link?.merchantId ?? '',
      token: '',
    },
    save: (account) => linkPos(account),
    onSaved: (connection) => {
      toast(`Connected to ${connection.link?.merchantName}`);
      onLinked();
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} title="Point of sale" saveLabel="Connect Clover">
      <Text tone="muted">
        Connect Clover to see its orders on the kitchen display. In your Clover
        dashboard, create an API token that may read Merchant, Orders and
        Inventory.
      </Text>
      <SelectField
        control={control}
        name="region"
        label="Region"
        options={REGION_OPTIONS}
      />
      <TextField
        control={control}
        name="merchantId"
        label="Merchant ID"
        hint="13 letters and digits."
        autoCapitalize="characters"
        autoCorrect={false}
        required
        validate={following(MERCHANT_ID_RULE)}
      />
      <TextField
        control={control}
        name="token"
        label="API token"
        hint="Kept encrypted on your server, and never shown again."
        secureTextEntry
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        required
        validate={following(POS_TOKEN_RULE)}
      />
    </FormScreen>
  );
}
