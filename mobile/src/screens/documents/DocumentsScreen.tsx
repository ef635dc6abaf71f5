import type {
  BusinessDocument,
  DocumentType,
} from '@coffee-cart/core/contracts/documents';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useDocuments } from '../../api/documents';
import { Chips } from '../../components/Chips';
import { addAction } from '../../components/header-actions';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';
import { TYPE_OPTIONS } from './document-looks';
import { DocumentRow } from './DocumentRow';

const FILTERS = [{ value: 'all', label: 'All' } as const, ...TYPE_OPTIONS];
const NEVER = '9999';

const soonestFirst = (a: BusinessDocument, b: BusinessDocument): number =>
  (a.expiryDate ?? NEVER).localeCompare(b.expiryDate ?? NEVER);

export default function DocumentsScreen(): ReactElement {
  const { open } = useNav();
  const documents = useDocuments();
  const [filter, setFilter] = useState<DocumentType | 'all'>('all');
  const add = addAction(() => open('DocumentForm'));
  const hasAny = Boolean(documents.data?.length);
  return (
    <Screen title="Documents" scroll={false} actions={[add]}>
      <List
        query={documents}
        items={documents.data
          ?.filter(({ type }) => filter === 'all' || type === filter)
          .sort(soonestFirst)}
        header={
          hasAny && (
            <Chips
              scroll
              label="Type"
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        renderItem={(document) => <DocumentRow document={document} />}
        empty={{
          icon: FileText,
          title: hasAny ? 'None of this type' : 'No documents yet',
          message:
            'Keep permits, licenses, insurance and contracts here, and get a warning before one expires.',
          action: { ...add, label: 'Add a document' },
        }}
      />
    </Screen>
  );
}
