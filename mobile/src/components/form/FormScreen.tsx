import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '../Screen';
import { Stack } from '../Stack';
import { useLeaveGuard } from './leave-guard';
import { SaveButton } from './SaveButton';
import type { SaveState } from './use-save-form';

interface Props extends Omit<ScreenProps, 'scroll'> {
  form: SaveState;
  saveLabel?: string;
}

/** `footer` goes above the save button, for a live total. */
export function FormScreen({
  form,
  saveLabel,
  footer,
  children,
  ...screen
}: Props): ReactElement {
  useLeaveGuard(form.dirty, form.mayLeave);
  return (
    <Screen
      narrow
      {...screen}
      footer={
        <>
          {footer}
          <SaveButton form={form} label={saveLabel} />
        </>
      }
    >
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
