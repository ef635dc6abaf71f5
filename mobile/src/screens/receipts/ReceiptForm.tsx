import { LIMITS } from '@coffee-cart/core/contracts/limits';
import type { CostChange } from '@coffee-cart/core/contracts/menu';
import type { Receipt } from '@coffee-cart/core/contracts/receipts';
import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { deleteReceipt } from '../../api/receipts';
import { useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DeleteButton } from '../../components/DeleteButton';
import { DateField } from '../../components/form/DateField';
import { useLeaveGuard } from '../../components/form/leave-guard';
import { MoneyField } from '../../components/form/MoneyField';
import { SaveButton } from '../../components/form/SaveButton';
import { SwitchField } from '../../components/form/SwitchField';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/overlays/toast';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useNav } from '../../navigation/use-nav';
import { space } from '../../theme';
import { CostChanges } from '../menu/CostChanges';
import { VendorField } from '../vendors/VendorField';
import { ReceiptLines, SumWarning } from './ReceiptLines';
import { ReceiptPhoto } from './ReceiptPhoto';
import { useReceiptForm } from './use-receipt-form';

/** A refund's totals are negative. */
const SIGNED = { min: `-${LIMITS.number}` };

const SIDE_BY_SIDE_WIDTH = 700;

interface Props {
  /** None for a receipt entered by hand. */
  receipt?: Receipt;
  onReadAgain?: () => void;
}

export function ReceiptForm({ receipt, onReadAgain }: Props): ReactElement {
  const { back } = useNav();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const today = useToday();
  const [changes, setChanges] = useState<CostChange[]>([]);
  const form = useReceiptForm(receipt, ({ costChanges }) => {
    if (costChanges.length > 0) return setChanges(costChanges);
    toast('Receipt saved', { tone: 'success' });
    back();
  });
  const { control } = form;
  useLeaveGuard(form.dirty, form.mayLeave);

  const photoKey = receipt?.imageKey;
  const unread =
    photoKey && receipt.extractStatus === 'failed' && !receipt.savedAt;
  const readAgain =
    onReadAgain && !form.dirty
      ? { label: 'Try again', needsConnection: true, onPress: onReadAgain }
      : undefined;

  return (
    <Screen
      title={receipt?.savedAt || !photoKey ? 'Receipt' : 'Review receipt'}
      narrow={!photoKey}
      scroll={false}
      footer={<SaveButton form={form} label="Save receipt" />}
    >
      <View style={[layout.column, styles.columns, !photoKey && layout.narrow]}>
        {wide && photoKey && (
          <ReceiptPhoto photoKey={photoKey} style={styles.photoBeside} />
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={layout.fill}
          contentContainerStyle={styles.fields}
        >
          {unread && (
            <Notice
              tone="warning"
              title="The receipt could not be read"
              message="The photo is kept. Add the lines by hand."
              action={readAgain}
            />
          )}
          {!wide && photoKey && (
            <ReceiptPhoto photoKey={photoKey} style={styles.photoAbove} />
          )}
          <ReceiptLines control={control} receiptId={receipt?.id} />
          <SumWarning control={control} />
          <Columns>
            <MoneyField
              control={control}
              name="subtotal"
              label="Subtotal"
              {...SIGNED}
            />
            <MoneyField control={control} name="tax" label="Tax" {...SIGNED} />
          </Columns>
          <Columns>
            <MoneyField
              control={control}
              name="total"
              label="Total"
              required
              {...SIGNED}
            />
            <DateField
              control={control}
              name="date"
              label="Date"
              required
              max={today}
            />
          </Columns>
          <VendorField control={control} name="vendorId" />
          <SwitchField
            control={control}
            name="applyToStock"
            label="Add to stock and update costs"
            hint="For lines linked to stock. An item that was priced after this date keeps its cost."
          />
          {receipt && (
            <DeleteButton
              label="Delete receipt"
              question="Delete this receipt?"
              message={
                receipt.savedAt
                  ? 'The stock, prices and equipment costs that it added are taken back.'
                  : undefined
              }
              remove={() => deleteReceipt(receipt.id)}
              onDeleted={() => {
                form.allowLeaving();
                back();
              }}
            />
          )}
        </ScrollView>
      </View>
      {changes.length > 0 && (
        <Sheet
          title="Receipt saved"
          onClose={back}
          footer={<Button label="Done" onPress={back} />}
        >
          <CostChanges changes={changes} onLeave={() => setChanges([])} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', padding: 0, gap: 0 },
  fields: { padding: space.lg, gap: space.lg },
  photoBeside: { width: '42%', margin: space.lg, marginRight: 0 },
  photoAbove: { height: 240 },
});
