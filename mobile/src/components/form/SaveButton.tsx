import type { ReactElement } from 'react';
import { useOnline } from '../../offline/connection';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { SaveState } from './use-save-form';

interface Props {
  form: SaveState;
  label?: string;
}

/** The button, under the reason why the last save failed or none can be made. */
export function SaveButton({ form, label = 'Save' }: Props): ReactElement {
  const blocked = !useOnline() && !form.worksOffline;
  return (
    <>
      {form.failure && <Notice tone="danger" message={form.failure} />}
      {blocked && (
        <Text variant="small" tone="muted" align="center">
          You can save this when you are back online.
        </Text>
      )}
      <Button
        label={label}
        busy={form.saving}
        disabled={blocked}
        onPress={form.submit}
      />
    </>
  );
}
