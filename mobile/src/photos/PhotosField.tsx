import type { PhotoOwner } from '@coffee-cart/core/contracts/photos';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { PhotoPicker } from './PhotoPicker';
import { PhotoStrip } from './PhotoStrip';

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  name: FieldPath<Form>;
  /** A saved record, whose photos are changed in place. */
  saved?: PhotoOwner;
  label?: string;
}

/** A form's photos. Those of a new record wait in the field for `attachPhotos`. */
export function PhotosField<Form extends FieldValues>({
  saved,
  label,
  ...binding
}: Props<Form>): ReactElement {
  const { field } = useController(binding);
  return saved ? (
    <PhotoStrip owner={saved} label={label} />
  ) : (
    <PhotoPicker label={label} value={field.value} onChange={field.onChange} />
  );
}
