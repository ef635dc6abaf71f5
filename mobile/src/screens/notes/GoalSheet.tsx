import type { Goal } from '@coffee-cart/core/contracts/goals';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { createGoal, deleteGoal, updateGoal } from '../../api/goals';
import { DeleteButton } from '../../components/DeleteButton';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { ProgressSlider } from './ProgressSlider';

interface Props {
  goal?: Goal;
  onClose: () => void;
}

export function GoalSheet({ goal, onClose }: Props): ReactElement {
  const form = useSaveForm({
    defaultValues: {
      title: goal?.title ?? '',
      targetDate: goal?.targetDate ?? null,
      progress: goal?.progress ?? 0,
      done: goal?.done ?? false,
    },
    save: (values, changes) =>
      goal ? updateGoal(goal.id, changes) : createGoal(values),
    onSaved: onClose,
  });
  const { control } = form;
  const progress = useController({ control, name: 'progress' }).field;
  return (
    <FormSheet
      form={form}
      title={goal ? 'Edit goal' : 'New goal'}
      onClose={onClose}
    >
      <TextField control={control} name="title" label="Title" required />
      <DateField control={control} name="targetDate" label="Target date" />
      <ProgressSlider value={progress.value} onChange={progress.onChange} />
      <SwitchField control={control} name="done" label="Done" />
      {goal && (
        <DeleteButton
          label="Delete goal"
          question={`Delete “${goal.title}”?`}
          remove={() => deleteGoal(goal.id)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
