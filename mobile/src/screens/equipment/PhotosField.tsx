import type { PhotoOwner } from '@coffee-cart/core/contracts/photos';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { PhotoPicker, PhotoStrip } from '../../photos';

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  name: FieldPath<Form>;
  /** A saved record, whose photos are changed in place. */
  saved?: PhotoOwner;
}

export function PhotosField<Form extends FieldValues>({
  saved,
  ...binding
}: Props<Form>): ReactElement {
  const { field } = useController(binding);
  return saved ? (
    <PhotoStrip owner={saved} />
  ) : (
    <PhotoPicker value={field.value} onChange={field.onChange} />
  );
}
