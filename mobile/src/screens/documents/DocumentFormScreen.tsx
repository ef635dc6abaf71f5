import type {
  BusinessDocument,
  CreateDocument,
} from '@coffee-cart/core/contracts/documents';
import { expiryProblem } from '@coffee-cart/core/documents';
import { countOf } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import {
  createDocument,
  deleteDocument,
  updateDocument,
  useDocuments,
} from '../../api/documents';
import { recordIn } from '../../api/record-in';
import { useBusiness } from '../../auth/account';
import { DeleteButton } from '../../components/DeleteButton';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { QueryScreen } from '../../components/QueryScreen';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import {
  attachPhotos,
  PhotoPicker,
  PhotoStrip,
  type PickedImage,
} from '../../photos';
import { TYPE_OPTIONS } from './document-looks';

type Values = Required<CreateDocument> & { images: PickedImage[] };

function DocumentForm({
  document,
}: {
  document?: BusinessDocument;
}): ReactElement {
  const { back } = useNav();
  const { expiryWarnDays } = useBusiness();
  const form = useSaveForm<Values, BusinessDocument>({
    defaultValues: {
      type: document?.type ?? 'permit',
      title: document?.title ?? '',
      issuer: document?.issuer ?? null,
      issueDate: document?.issueDate ?? null,
      expiryDate: document?.expiryDate ?? null,
      images: [],
    },
    save: ({ images, ...values }, changes) =>
      document ? updateDocument(document.id, changes) : createDocument(values),
    onSaved: ({ id }, { images }) => {
      attachPhotos({ ownerType: 'document', ownerId: id }, images);
      back();
    },
  });

  const { control } = form;
  return (
    <FormScreen form={form} title={document?.title ?? 'New document'}>
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        options={TYPE_OPTIONS}
      />
      <TextField control={control} name="title" label="Title" required />
      <TextField control={control} name="issuer" label="Issuer" nullable />
      <DateField control={control} name="issueDate" label="Issue date" />
      <DateField
        control={control}
        name="expiryDate"
        label="Expiry date"
        hint={`Home warns you ${countOf(expiryWarnDays, 'day')} before. Leave it empty if it never expires.`}
        validate={(_, values) => expiryProblem(values)}
      />
      {document ? (
        <>
          <PhotoStrip
            label="Images"
            owner={{ ownerType: 'document', ownerId: document.id }}
          />
          <DeleteButton
            label="Delete document"
            question={`Delete “${document.title}”?`}
            message="Its images are deleted with it."
            remove={() => deleteDocument(document.id)}
            onDeleted={() => {
              form.allowLeaving();
              back();
            }}
          />
        </>
      ) : (
        <Controller
          control={control}
          name="images"
          render={({ field }) => (
            <PhotoPicker
              label="Images"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </FormScreen>
  );
}

function SavedDocument({ id }: { id: string }): ReactElement {
  return (
    <QueryScreen title="Document" query={recordIn(useDocuments(), id)}>
      {(document) => <DocumentForm key={id} document={document} />}
    </QueryScreen>
  );
}

export default function DocumentFormScreen({
  route,
}: RouteProps<'DocumentForm'>): ReactElement {
  const id = route.params?.id;
  return id ? <SavedDocument id={id} /> : <DocumentForm />;
}
