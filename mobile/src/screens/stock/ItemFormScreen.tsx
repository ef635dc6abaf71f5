import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { ownUnits, unitLabel } from '@coffee-cart/core/units';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import {
  createItem,
  deleteItem,
  updateItem,
  useInventory,
  useItem,
} from '../../api/inventory';
import { Columns } from '../../components/Columns';
import { DeleteButton } from '../../components/DeleteButton';
import { Disclosure } from '../../components/Disclosure';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { PickerField } from '../../components/form/PickerField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { toast } from '../../components/overlays/toast';
import { QueryScreen } from '../../components/QueryScreen';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { attachPhotos, PhotosField, type PickedImage } from '../../photos';
import { VendorField } from '../vendors/VendorField';
import { categoryOptions } from './categories';
import { DensityField } from './fields/DensityField';
import { PriceFields } from './fields/PriceFields';
import { UnitField } from './fields/UnitField';
import { UnitSizesField } from './fields/UnitSizesField';
import { changesTo, itemValues, NEW_ITEM, toItem } from './item-values';
import { noteChange } from './last-change';
import { UnitChange } from './UnitChange';

function ItemForm({ saved }: { saved?: InventoryItem }): ReactElement {
  // Changes are judged against the item as it was when the form opened.
  const [item] = useState(saved);
  const { back, backTo } = useNav();
  const form = useSaveForm({
    defaultValues: {
      ...(item ? itemValues(item) : NEW_ITEM),
      photos: [] as PickedImage[],
    },
    save: (values) =>
      item
        ? updateItem(item.id, changesTo(item, values))
        : createItem(toItem(values)),
    onSaved: (after, { photos }) => {
      attachPhotos({ ownerType: 'inventory', ownerId: after.id }, photos);
      if (item) noteChange({ before: item, after });
      else toast(`${after.name} added`, { tone: 'success' });
      back();
    },
  });
  const { control } = form;
  const [unit, unitSizes] = useWatch({ control, name: ['unit', 'unitSizes'] });
  const suffix = unitLabel(unit);
  const categories = categoryOptions(useInventory().data);
  const hasMeasures =
    item &&
    (item.unitSizes.length > 0 ||
      item.densityGPerMl !== null ||
      item.yieldPercent !== '100');

  return (
    <FormProvider {...form}>
      <FormScreen form={form} title={item ? 'Edit item' : 'New item'}>
        <TextField control={control} name="name" label="Name" required />
        <Columns>
          <PickerField
            control={control}
            name="category"
            label="Category"
            placeholder="None"
            options={categories}
            freeText
          />
          <UnitField
            control={control}
            name="unit"
            label="Unit"
            own={ownUnits({ unit, unitSizes })}
          />
        </Columns>
        {item && <UnitChange item={item} />}
        <Columns>
          <NumberField
            control={control}
            name="quantity"
            label="Quantity"
            placeholder="0"
            suffix={suffix}
            required={Boolean(item)}
          />
          <NumberField
            control={control}
            name="reorderLevel"
            label="Reorder level"
            placeholder="0"
            suffix={suffix}
          />
        </Columns>
        <NumberField
          control={control}
          name="adjustStep"
          label="Step"
          hint="What one tap of − or + moves."
          suffix={suffix}
          required
          positive
        />
        <PriceFields formerUnit={item?.unit} required={Boolean(item?.pack)} />
        <VendorField control={control} name="vendorId" />
        <PhotosField
          control={control}
          name="photos"
          saved={item && { ownerType: 'inventory', ownerId: item.id }}
        />
        <Disclosure title="For recipes" initiallyOpen={hasMeasures}>
          <UnitSizesField />
          <DensityField />
          <NumberField
            control={control}
            name="yieldPercent"
            label="Yield"
            hint="The share that is left after waste. Recipes pay for the rest too."
            suffix="%"
            required
            min="1"
            max="100"
          />
          <SwitchField
            control={control}
            name="isPackaging"
            label="Packaging"
            hint="Cups and lids are subtotalled apart in a recipe."
          />
        </Disclosure>
        {item && (
          <DeleteButton
            label="Delete item"
            question={`Delete ${item.name}?`}
            message="Its movements and price history go with it."
            remove={() => deleteItem(item.id)}
            onDeleted={() => {
              form.allowLeaving();
              backTo('Stock');
            }}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}

export default function ItemFormScreen({
  route,
}: RouteProps<'StockItemForm'>): ReactElement {
  const id = route.params?.id;
  const saved = useItem(id);
  if (!id) return <ItemForm />;
  return (
    <QueryScreen title="Edit item" query={saved}>
      {(item) => <ItemForm key={id} saved={item} />}
    </QueryScreen>
  );
}
