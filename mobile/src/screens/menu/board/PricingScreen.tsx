import { MENU_LIMITS } from '@coffee-cart/core/contracts/menu';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { updateBusiness } from '../../../api/account';
import { FormScreen } from '../../../components/form/FormScreen';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { SwitchField } from '../../../components/form/SwitchField';
import { useSaveForm } from '../../../components/form/use-save-form';
import { useNav } from '../../../navigation/use-nav';
import { usePricing } from '../use-recipe-book';

export default function PricingScreen(): ReactElement {
  const { targetMarginPercent, pricesIncludeTax, taxPercent, priceStep } =
    usePricing();
  const form = useSaveForm({
    defaultValues: {
      targetMarginPercent,
      pricesIncludeTax,
      taxPercent,
      priceStep,
    },
    save: (values, changes) =>
      updateBusiness(
        values.pricesIncludeTax
          ? changes
          : { ...changes, taxPercent: undefined },
      ),
    onSaved: useNav().back,
  });
  const { control } = form;
  const hasTax = useWatch({ control, name: 'pricesIncludeTax' });
  return (
    <FormScreen form={form} title="Pricing">
      <NumberField
        control={control}
        name="targetMarginPercent"
        label="Target margin"
        suffix="%"
        hint="Drinks below it are flagged. A drink can have its own."
        max={MENU_LIMITS.targetPercent}
        required
      />
      <MoneyField
        control={control}
        name="priceStep"
        label="Price step"
        hint="Suggested prices are rounded up to a multiple of this."
        positive
        required
      />
      <SwitchField
        control={control}
        name="pricesIncludeTax"
        label="Menu prices include tax"
        hint="Margins are then worked out on the price without it."
      />
      {hasTax && (
        <NumberField
          control={control}
          name="taxPercent"
          label="Tax rate"
          suffix="%"
          max="100"
          required
        />
      )}
    </FormScreen>
  );
}
