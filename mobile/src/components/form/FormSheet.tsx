import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '../Sheet';
import { confirmDiscard } from './leave-guard';
import { SaveButton } from './SaveButton';
import type { SaveState } from './use-save-form';

interface Props extends Omit<SheetProps, 'scroll'> {
  form: SaveState;
  saveLabel?: string;
}

export function FormSheet({
  form,
  saveLabel,
  footer,
  onClose,
  ...sheet
}: Props): ReactElement {
  const close = async (): Promise<void> => {
    if (!form.dirty || form.mayLeave() || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          {footer}
          <SaveButton form={form} label={saveLabel} />
        </>
      }
    />
  );
}
