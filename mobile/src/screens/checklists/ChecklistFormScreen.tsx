import { findRepeatedStep } from '@coffee-cart/core/checklists';
import {
  CHECKLIST_KINDS,
  MOST_STEPS,
  type ChecklistKind,
  type ChecklistTemplate,
} from '@coffee-cart/core/contracts/checklists';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  createChecklist,
  deleteChecklist,
  updateChecklist,
  useChecklists,
} from '../../api/checklists';
import { recordIn } from '../../api/record-in';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { IconButton } from '../../components/IconButton';
import { Labelled } from '../../components/inputs/Labelled';
import { QueryScreen } from '../../components/QueryScreen';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { sizes } from '../../theme';
import { KINDS } from './kinds';

interface Values {
  kind: ChecklistKind;
  name: string;
  steps: { text: string }[];
}

const KIND_OPTIONS = CHECKLIST_KINDS.map((value) => ({
  value,
  label: KINDS[value].label,
}));

/** Rows that were left blank are dropped. */
const written = (steps: Values['steps']): string[] =>
  steps.map(({ text }) => text.replace(/\s+/g, ' ').trim()).filter(Boolean);

function Steps({ control }: { control: Control<Values> }): ReactElement {
  const { fields, insert, remove, swap } = useFieldArray({
    control,
    name: 'steps',
  });
  const isFull = fields.length >= MOST_STEPS;
  const addAt = (index: number): void => {
    if (!isFull) insert(index, { text: '' });
  };
  return (
    <Labelled label="Steps">
      {fields.map(({ id }, index) => (
        <Row key={id} gap="none" align="flex-start">
          <Stack grow>
            <TextField
              control={control}
              name={`steps.${index}.text`}
              label={`Step ${index + 1}`}
              hideLabel
              // It wraps, but is one line: Enter starts the next step.
              multiline
              maxLength={LIMITS.nameLength}
              style={styles.step}
              returnKeyType="next"
              submitBehavior="submit"
              blurOnSubmit
              onSubmitEditing={() => addAt(index + 1)}
              validate={(_, { steps }) => {
                const soFar = written(steps.slice(0, index + 1));
                return findRepeatedStep(soFar) === soFar.length - 1
                  ? 'This step is already in the list'
                  : undefined;
              }}
            />
          </Stack>
          <IconButton
            icon={ArrowUp}
            variant="quiet"
            label={`Move step ${index + 1} up`}
            disabled={index === 0}
            onPress={() => swap(index, index - 1)}
          />
          <IconButton
            icon={X}
            variant="quiet"
            label={`Remove step ${index + 1}`}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Button
        variant="tinted"
        icon={Plus}
        label="Add a step"
        disabled={isFull}
        onPress={() => addAt(fields.length)}
      />
    </Labelled>
  );
}

function ChecklistForm({
  template,
}: {
  template?: ChecklistTemplate;
}): ReactElement {
  const { back, backTo } = useNav();
  const form = useSaveForm<Values>({
    defaultValues: {
      kind: template?.kind ?? 'open',
      name: template?.name ?? '',
      steps: (template?.steps ?? ['']).map((text) => ({ text })),
    },
    save: (values, { steps, ...changes }) =>
      template
        ? updateChecklist(template.id, {
            ...changes,
            steps: steps && written(steps),
          })
        : createChecklist({ ...values, steps: written(values.steps) }),
    onSaved: back,
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={template ? 'Edit checklist' : 'New checklist'}
    >
      <TextField control={control} name="name" label="Name" required />
      <ChoiceField
        control={control}
        name="kind"
        label="When"
        options={KIND_OPTIONS}
        segmented
      />
      <Steps control={control} />
      {template && (
        <DeleteButton
          label="Delete checklist"
          question={`Delete ${template.name}?`}
          message="The days on which it was ticked are kept."
          remove={() => deleteChecklist(template.id)}
          onDeleted={() => {
            form.allowLeaving();
            backTo('Checklists');
          }}
        />
      )}
    </FormScreen>
  );
}

export default function ChecklistFormScreen({
  route,
}: RouteProps<'ChecklistForm'>): ReactElement {
  const id = route.params?.id;
  const saved = recordIn(useChecklists(), id);
  if (!id) return <ChecklistForm />;
  return (
    <QueryScreen title="Edit checklist" query={saved}>
      {(template) => <ChecklistForm template={template} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ step: { minHeight: sizes.target - 2 } });
