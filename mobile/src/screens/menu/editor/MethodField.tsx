import { memo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';

export const MethodField = memo(function MethodField(): ReactElement {
  const { control } = useFormContext<{ method: string }>();
  return (
    <TextField
      control={control}
      name="method"
      label="Method"
      hint="One step to a line. It goes on the recipe card."
      multiline
    />
  );
});
