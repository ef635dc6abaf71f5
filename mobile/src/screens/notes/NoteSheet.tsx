import type { Note } from '@coffee-cart/core/contracts/notes';
import type { ReactElement } from 'react';
import { createNote, deleteNote, updateNote } from '../../api/notes';
import { DeleteButton } from '../../components/DeleteButton';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';

interface Props {
  note?: Note;
  onClose: () => void;
}

export function NoteSheet({ note, onClose }: Props): ReactElement {
  const form = useSaveForm({
    defaultValues: { body: note?.body ?? '', pinned: note?.pinned ?? false },
    save: (values, changes) =>
      note ? updateNote(note.id, changes) : createNote(values),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={note ? 'Edit note' : 'New note'}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="body"
        label="Note"
        hint="Every owner can read it."
        multiline
        required
        autoFocus={!note}
      />
      <SwitchField control={form.control} name="pinned" label="Pin to Home" />
      {note && (
        <DeleteButton
          label="Delete note"
          question="Delete this note?"
          remove={() => deleteNote(note.id)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
